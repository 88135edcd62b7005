import { z } from 'zod';

import { recordIdSchema } from './baseRecord';
import { toEntryDate } from './dates';
import { ENTRY_BODY_MAX_LENGTH, ENTRY_TITLE_MAX_LENGTH, entrySchema, type Entry } from './entry';
import type { Mood } from './mood';
import { photoSchema } from './photo';
import { countCharacters } from './text';

/** The editor's fields. Unlike an entry's, they may be empty or too long. */
const fieldsSchema = entrySchema
  .pick({ photoIds: true, hiddenFromCoach: true, entryDate: true })
  .extend({
    area: entrySchema.shape.area.nullable(),
    mood: entrySchema.shape.mood.nullable(),
    title: z.string(),
    body: z.string(),
  });

export const entryDraftSchema = fieldsSchema.extend({
  entryId: recordIdSchema,
  isNewEntry: z.boolean(),
  /** True if the person chose to continue later, false if the editor was interrupted. */
  isPostponed: z.boolean(),
  /** The values that editing started from: the base of the merge in `applyDraft`. */
  initialFields: fieldsSchema,
  /** Photos that have a file but no record yet, including any that were removed again. */
  addedPhotos: z.array(photoSchema.pick({ id: true, width: true, height: true })),
});

const entryInputSchema = entrySchema.omit({ updatedAt: true });

export type EntryDraft = z.infer<typeof entryDraftSchema>;
type EntryFields = z.infer<typeof fieldsSchema>;
type EntryInput = z.infer<typeof entryInputSchema>;
type FieldName = keyof EntryFields;

export interface DraftErrors {
  area?: 'areaMissing';
  mood?: 'moodMissing';
  title?: 'tooLong';
  body?: 'bodyMissing' | 'tooLong';
}

const FIELD_NAMES = fieldsSchema.keyof().options;
const CONTENT_FIELD_NAMES: FieldName[] = ['title', 'body', 'photoIds'];

export function createNewDraft(entryId: string, mood: Mood | null = null): EntryDraft {
  return createDraft(
    { entryId, isNewEntry: true },
    {
      area: null,
      mood,
      title: '',
      body: '',
      photoIds: [],
      hiddenFromCoach: false,
      entryDate: toEntryDate(Date.now()),
    },
  );
}

export function createDraftFromEntry(entry: Entry): EntryDraft {
  return createDraft({ entryId: entry.id, isNewEntry: false }, getFields(entry));
}

/** A new entry with nothing but an area, a mood or a date has nothing to lose. */
export function hasUnsavedChanges(draft: EntryDraft): boolean {
  const fieldNames = draft.isNewEntry ? CONTENT_FIELD_NAMES : FIELD_NAMES;
  return fieldNames.some((name) => isFieldDifferent(name, draft, draft.initialFields));
}

/** Returns an empty object if `draft` can be saved. */
export function validateDraft({ area, mood, title, body }: EntryDraft): DraftErrors {
  const errors: DraftErrors = {};
  const bodyLength = countCharacters(body.trim());
  if (area === null) errors.area = 'areaMissing';
  if (mood === null) errors.mood = 'moodMissing';
  if (countCharacters(title.trim()) > ENTRY_TITLE_MAX_LENGTH) errors.title = 'tooLong';
  if (bodyLength === 0) errors.body = 'bodyMissing';
  if (bodyLength > ENTRY_BODY_MAX_LENGTH) errors.body = 'tooLong';
  return errors;
}

/**
 * Returns the entry to save, or throws if `draft` is invalid. Another device may have changed or
 * deleted `storedEntry` since editing started, so only the edited fields replace its values.
 */
export function applyDraft(draft: EntryDraft, storedEntry: Entry | null): EntryInput {
  const fields = storedEntry
    ? { ...getFields(storedEntry), ...getEditedFields(draft) }
    : { ...draft, photoIds: getNewPhotos(draft).map(({ id }) => id) };
  return entryInputSchema.parse({
    id: draft.entryId,
    source: 'written',
    voiceSessionId: null,
    createdAt: Date.now(),
    ...storedEntry,
    ...fields,
    title: fields.title.trim() || null,
    body: fields.body.trim(),
  });
}

/** True if saving `draft` replaces text or photos of `storedEntry` that its editor never showed. */
export function hasContentConflict(draft: EntryDraft, storedEntry: Entry): boolean {
  const storedFields = getFields(storedEntry);
  const savedFields = getFields(applyDraft(draft, storedEntry));
  return CONTENT_FIELD_NAMES.some(
    (name) =>
      isFieldDifferent(name, storedFields, draft.initialFields) &&
      isFieldDifferent(name, storedFields, savedFields),
  );
}

/** The photos that were added in `draft` and are still attached. */
export function getNewPhotos({ addedPhotos, photoIds }: EntryDraft): EntryDraft['addedPhotos'] {
  return addedPhotos.filter(({ id }) => photoIds.includes(id));
}

export function getRemovedPhotoIds({ initialFields, addedPhotos, photoIds }: EntryDraft): string[] {
  const shownIds = [...initialFields.photoIds, ...addedPhotos.map(({ id }) => id)];
  return shownIds.filter((id) => !photoIds.includes(id));
}

function createDraft(
  target: Pick<EntryDraft, 'entryId' | 'isNewEntry'>,
  initialFields: EntryFields,
): EntryDraft {
  return { ...target, ...initialFields, initialFields, isPostponed: false, addedPhotos: [] };
}

function getFields(entry: EntryInput): EntryFields {
  return fieldsSchema.parse({ ...entry, title: entry.title ?? '' });
}

function getEditedFields(draft: EntryDraft): Partial<EntryFields> {
  const names = FIELD_NAMES.filter((name) => isFieldDifferent(name, draft, draft.initialFields));
  return Object.fromEntries(names.map((name) => [name, draft[name]]));
}

function isFieldDifferent(name: FieldName, first: EntryFields, second: EntryFields): boolean {
  return JSON.stringify(first[name]) !== JSON.stringify(second[name]);
}
