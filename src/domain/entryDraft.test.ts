import { createEntry } from '@test/factories';

import {
  applyDraft,
  createDraftFromEntry,
  createNewDraft,
  hasContentConflict,
  hasUnsavedChanges,
  validateDraft,
  type EntryDraft,
} from './entryDraft';

const entry = createEntry({ body: 'A' });

function createDraft(changes: Partial<EntryDraft>): EntryDraft {
  return { ...createDraftFromEntry(entry), ...changes };
}

describe('validateDraft', () => {
  it('requires an area, a mood and a body', () => {
    expect(validateDraft(createNewDraft('id'))).toEqual({
      area: 'areaMissing',
      mood: 'moodMissing',
      body: 'bodyMissing',
    });
  });

  it('rejects a body of whitespace', () => {
    expect(validateDraft(createDraft({ body: ' \n\t' }))).toEqual({ body: 'bodyMissing' });
  });

  it('rejects text one character over the limit', () => {
    const draft = createDraft({ title: 'a'.repeat(81), body: 'a'.repeat(10_001) });
    expect(validateDraft(draft)).toEqual({ title: 'tooLong', body: 'tooLong' });
  });

  it('counts an emoji as one character', () => {
    const draft = createDraft({ title: '🌱'.repeat(80), body: '🌱'.repeat(10_000) });
    expect(validateDraft(draft)).toEqual({});
    expect(applyDraft(draft, entry).body).toBe(draft.body);
  });
});

describe('hasUnsavedChanges', () => {
  it('ignores a new entry that has only a mood', () => {
    expect(hasUnsavedChanges({ ...createNewDraft('id'), mood: 'sad' })).toBe(false);
  });

  it('reports a new entry that has only a photo', () => {
    expect(hasUnsavedChanges({ ...createNewDraft('id'), photoIds: ['photo'] })).toBe(true);
  });

  it('reports a changed mood of an existing entry', () => {
    expect(hasUnsavedChanges(createDraft({ mood: 'sad' }))).toBe(true);
  });
});

describe('applyDraft', () => {
  it('stores a blank title as null', () => {
    expect(applyDraft(createDraft({ title: '  ' }), entry).title).toBeNull();
  });

  it('keeps the creation time and the voice session', () => {
    const origin = { createdAt: 5, source: 'voice', voiceSessionId: 'session' } as const;
    expect(applyDraft(createDraft({ body: 'A B' }), { ...entry, ...origin })).toMatchObject(origin);
  });

  it('keeps "Hide from coach" when another device set it during the edit', () => {
    const savedEntry = applyDraft(createDraft({ body: 'A B' }), {
      ...entry,
      hiddenFromCoach: true,
    });
    expect(savedEntry).toMatchObject({ body: 'A B', hiddenFromCoach: true });
  });

  it('keeps the text of another device when only the mood was edited', () => {
    const savedEntry = applyDraft(createDraft({ mood: 'sad' }), { ...entry, body: 'A C' });
    expect(savedEntry).toMatchObject({ body: 'A C', mood: 'sad' });
  });
});

describe('hasContentConflict', () => {
  it.each([
    ['both devices changed the body', { body: 'A C' }, true],
    ['both devices made the same change', { body: 'A B' }, false],
    ['the devices changed different fields', { title: 'C' }, false],
    ['only this device changed the entry', {}, false],
  ])('when %s', (_situation, remoteChanges, expected) => {
    const draft = createDraft({ body: 'A B' });
    expect(hasContentConflict(draft, { ...entry, ...remoteChanges })).toBe(expected);
  });
});
