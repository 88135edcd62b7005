import { unzipSync } from 'fflate';

import {
  createArchiveBytes,
  createEntryWithPhotos,
  createExportSource,
  createPhotoBytes,
  createTestAccount,
  exportToBytes,
} from '@test/archive';
import { readTextMember } from '@test/zip';
import {
  createChatMessage,
  createChatThread,
  createEntry,
  createEntryRevision,
  createGoal,
  createPhoto,
  createPurpose,
  createVoiceSession,
} from '@test/factories';

import { ApiError } from '../api/ApiError';

async function createSourceWithoutPhotoFiles(...photoIds: string[]) {
  const account = await createTestAccount(createEntryWithPhotos(...photoIds));
  await account.photoFiles.deleteAllFiles();
  return createExportSource(account);
}

describe('records', () => {
  it('writes the records under the format name and version', async () => {
    const entry = createEntry();
    const bytes = await createArchiveBytes({ entry: [entry] });
    expect(JSON.parse(readTextMember(bytes, 'norte.json'))).toMatchObject({
      format: 'norte-archive',
      version: 1,
      records: { entry: [entry] },
    });
  });

  it('omits unfinished records', async () => {
    const bytes = await createArchiveBytes({
      goal: [createGoal({ status: 'suggested' })],
      voiceSession: [createVoiceSession({ entryId: null })],
    });
    const { records } = JSON.parse(readTextMember(bytes, 'norte.json'));
    expect(records).toMatchObject({ goal: [], voiceSession: [] });
  });

  it('exports an empty account', async () => {
    const bytes = await createArchiveBytes({});
    expect(Object.keys(unzipSync(bytes))).toEqual(['README.md', 'norte.json']);
  });

  it('reports progress that never decreases', async () => {
    const fractions: number[] = [];
    const source = createExportSource(await createTestAccount(createEntryWithPhotos('a', 'b')));
    await exportToBytes(source, async (fraction) => void fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('photos', () => {
  it('stores a photo uncompressed', async () => {
    const bytes = await createArchiveBytes(createEntryWithPhotos('a'));
    const storedMembers = unzipSync(bytes, { filter: ({ compression }) => compression === 0 });
    expect(storedMembers).toEqual({ 'photos/a.jpg': createPhotoBytes('content of a') });
  });

  it('downloads a photo that is not on the device', async () => {
    const source = await createSourceWithoutPhotoFiles('a');
    const downloadPhoto = () => source.photoFiles.writeFile('a.jpg', createPhotoBytes('remote'));
    const { bytes } = await exportToBytes({ ...source, downloadPhoto });
    expect(unzipSync(bytes)['photos/a.jpg']).toEqual(createPhotoBytes('remote'));
  });

  it('counts the photos that the server does not have', async () => {
    const { summary } = await exportToBytes(await createSourceWithoutPhotoFiles('a', 'b'));
    expect(summary).toMatchObject({ missingPhotoCount: 2, counts: { photo: 0 } });
  });

  it('counts a photo whose record has not been synced yet as missing', async () => {
    const account = await createTestAccount({ entry: [createEntry({ photoIds: ['a'] })] });
    const { summary } = await exportToBytes(createExportSource(account));
    expect(summary.missingPhotoCount).toBe(1);
  });

  it('states the number of missing photos in the README', async () => {
    const { bytes } = await exportToBytes(await createSourceWithoutPhotoFiles('a', 'b'));
    expect(readTextMember(bytes, 'README.md')).toContain('2 photos are missing');
  });

  it('stops downloading after a failed request', async () => {
    const source = await createSourceWithoutPhotoFiles('a', 'b', 'c');
    const downloadPhoto = jest.fn().mockRejectedValue(new ApiError('timeout', 'Timed out'));
    const { summary } = await exportToBytes({ ...source, downloadPhoto });
    expect(downloadPhoto).toHaveBeenCalledTimes(1);
    expect(summary.missingPhotoCount).toBe(3);
  });

  it('fails when a downloaded photo cannot be written', async () => {
    const source = await createSourceWithoutPhotoFiles('a');
    const downloadPhoto = () => Promise.reject(new Error('ENOSPC'));
    await expect(exportToBytes({ ...source, downloadPhoto })).rejects.toThrow('ENOSPC');
  });
});

describe('Markdown', () => {
  const entry = createEntry({
    title: 'Late *walk*',
    body: '# Not a heading\nSecond line',
    area: 'family',
    mood: 'calm',
    photoIds: ['a'],
    entryDate: '2026-03-31T23:30:00-06:00',
  });

  it('shows an entry at the local time at which it was written', async () => {
    const photo = createPhoto({ id: 'a', entryId: entry.id });
    const bytes = await createArchiveBytes({ entry: [entry], photo: [photo] });
    expect(readTextMember(bytes, 'journal/2026-03.md').trimEnd().split('\n\n')).toEqual([
      '# March 2026',
      '## Late \\*walk\\*',
      '_Tuesday, March 31, 2026 · 11:30 PM · Family · Calm_',
      '\\# Not a heading  \nSecond line',
      '![Photo 1](../photos/a.jpg)',
    ]);
  });

  it('uses the current language', async () => {
    const bytes = await createArchiveBytes({ entry: [entry] }, 'es');
    expect(readTextMember(bytes, 'README.md')).toContain('- [Marzo de 2026](journal/2026-03.md)');
  });

  const text = '<b>text</b>';
  const transcript = [{ role: 'user' as const, text, at: 1 }];
  it.each([
    [
      'a transcript',
      'journal/2026-03.md',
      { voiceSession: [createVoiceSession({ entryId: entry.id, transcript })] },
    ],
    [
      'a revision',
      'journal/2026-03.md',
      { entryRevision: [createEntryRevision({ entryId: entry.id, body: text })] },
    ],
    ['a purpose', 'purpose.md', { purpose: [createPurpose({ statement: text })] }],
    ['a goal', 'goals.md', { goal: [createGoal({ specific: text })] }],
    [
      'a chat message',
      'chat.md',
      {
        chatThread: [createChatThread({ id: 'a' })],
        chatMessage: [createChatMessage({ threadId: 'a', text })],
      },
    ],
  ])('includes %s as escaped text', async (_description, memberName, records) => {
    const bytes = await createArchiveBytes({ entry: [entry], ...records });
    expect(readTextMember(bytes, memberName)).toContain('\\<b\\>text\\</b\\>');
  });
});
