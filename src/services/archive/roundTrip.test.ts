import * as fc from 'fast-check';

import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { LIFE_AREAS } from '@/domain/lifeArea';
import { MOODS } from '@/domain/mood';
import { PERSONA_IDS } from '@/domain/persona';
import { getPhotoFileName } from '@/domain/photo';
import { DEFAULT_SETTINGS, LANGUAGE_OPTIONS } from '@/domain/profile';
import {
  createExportSource,
  createPhotoBytes,
  createTestAccount,
  exportToBytes,
  importBytes,
  readAccountContent,
} from '@test/archive';
import { replaceMembers } from '@test/zip';
import * as factories from '@test/factories';

const SPECIAL_TEXTS = [
  '"',
  '\\',
  '\n',
  '\r\n',
  '\t',
  '\u2028',
  '\uFEFF',
  'e\u0301',
  '🌱',
  '{{a}}',
  ' ',
];
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', 'PK\x07\x08'];

const id = fc.stringMatching(/^[A-Za-z0-9_-]{1,40}$/);
const timestamp = fc.integer({ min: 1, max: Date.UTC(2100, 0) });
const character = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 1 })
  .filter((value) => value !== '\0');
const text = fc.string({
  unit: fc.oneof(character, fc.constantFrom(...SPECIAL_TEXTS)),
  minLength: 1,
  maxLength: 12,
});
const longText = fc
  .tuple(text, fc.integer({ min: 1, max: 160 }))
  .map(([value, count]) => value.repeat(count));
const entryDate = fc
  .tuple(timestamp, fc.constantFrom('-06:00', '+00:00', '+05:45'))
  .map(([time, offset]) => new Date(time).toISOString().slice(0, 19) + offset);
const entryContent = {
  title: fc.option(text),
  body: longText,
  photoIds: fc.uniqueArray(id, { maxLength: 5 }),
};

/** Spans several read chunks, and contains the signatures at which a scanning reader would stop. */
const photoBytes = fc
  .tuple(fc.uint8Array(), fc.constantFrom(...ZIP_SIGNATURES), fc.nat(100_000))
  .map(([noise, signature, length]) =>
    createPhotoBytes(Buffer.alloc(length, Buffer.concat([noise, Buffer.from(signature)]))),
  );

function generateRecords(createRecord, fields, maxLength = 4) {
  const record = fc.record({ id, updatedAt: timestamp, ...fields }).map(createRecord);
  return fc.uniqueArray(record, { selector: (value) => value.id, maxLength, size: 'max' });
}

const singletonId = fc.constant(SINGLETON_RECORD_ID);
const accountRecords = fc.record({
  profile: generateRecords(
    (fields) => ({ ...DEFAULT_SETTINGS, ...fields }),
    { id: singletonId, language: fc.constantFrom(...LANGUAGE_OPTIONS), hapticsOn: fc.boolean() },
    1,
  ),
  onboardingAnswers: generateRecords(
    factories.createOnboardingAnswers,
    { id: singletonId, passions: text, vision: text, completed: fc.boolean() },
    1,
  ),
  purpose: generateRecords(factories.createPurpose, {
    version: fc.integer({ min: 1 }),
    statement: text,
    sourceEntryIds: fc.array(id),
    createdAt: timestamp,
  }),
  entry: generateRecords(
    factories.createEntry,
    {
      ...entryContent,
      area: fc.constantFrom(...LIFE_AREAS),
      mood: fc.constantFrom(...MOODS),
      hiddenFromCoach: fc.boolean(),
      voiceSessionId: fc.option(id),
      entryDate,
      createdAt: timestamp,
    },
    60,
  ),
  entryRevision: generateRecords(factories.createEntryRevision, {
    ...entryContent,
    entryId: id,
    writtenAt: timestamp,
  }),
  photo: generateRecords(factories.createPhoto, {
    entryId: id,
    width: fc.integer({ min: 1, max: 2048 }),
  }),
  voiceSession: generateRecords(factories.createVoiceSession, {
    personaId: fc.constantFrom(...PERSONA_IDS),
    entryId: id,
    summary: fc.option(text),
    transcript: fc.array(
      fc.record({ role: fc.constantFrom('user', 'coach'), text, at: timestamp }),
    ),
  }),
  chatThread: generateRecords(factories.createChatThread, { title: text, createdAt: timestamp }),
  chatMessage: generateRecords(factories.createChatMessage, {
    threadId: id,
    role: fc.constantFrom('user', 'assistant'),
    text: longText,
    blockReason: fc.constantFrom(null, 'refusal', 'crisis'),
  }),
  goal: generateRecords(factories.createGoal, {
    title: text,
    specific: text,
    progress: fc.nat(100),
    status: fc.constantFrom('active', 'completed'),
    completedAt: fc.option(timestamp),
  }),
});

/** Import skips a photo that no entry references. */
function attachPhotosToEntry(records) {
  const entry = factories.createEntry({ photoIds: records.photo.map((photo) => photo.id) });
  const photos = records.photo.map((photo) => ({ ...photo, entryId: entry.id }));
  return { ...records, entry: [...records.entry, entry], photo: photos };
}

it.each([
  ['as exported', (bytes: Uint8Array) => bytes],
  ['zipped again', (bytes: Uint8Array) => replaceMembers(bytes, {})],
])('reproduces every record and photo from an archive %s', async (_description, transformBytes) => {
  const photoContents = fc.array(photoBytes, { minLength: 4, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(accountRecords, photoContents, async (records, contents) => {
      const source = await createTestAccount(attachPhotosToEntry(records));
      for (const [index, photo] of records.photo.entries()) {
        await source.photoFiles.writeFile(getPhotoFileName(photo.id), contents[index]);
      }
      const { bytes } = await exportToBytes(createExportSource(source));
      const destination = await createTestAccount();

      await importBytes(destination, transformBytes(bytes));

      expect(await readAccountContent(destination)).toEqual(await readAccountContent(source));
    }),
    { seed: 20270109, numRuns: 30 },
  );
});
