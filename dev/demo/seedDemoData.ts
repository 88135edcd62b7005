import { getPhotoFileName } from '@/domain/photo';
import type { Locale } from '@/domain/profile';
import type { AccountStorage } from '@/services/account/accountStorage';
import { PURPOSE_ENTRY_COUNT } from '@/services/coach/coachContext';

import { saveRecordSet, type RecordSet } from '../recordSet';
import { createDemoEntries } from './demoEntries';
import { loadDemoPhoto } from './demoPhotos';
import {
  createChatRecords,
  createGoalRecords,
  createPurposeRecords,
  createVoiceRecords,
} from './demoRecords';
import { en } from './en';
import { es } from './es';

/** The ids are fixed, so seeding on a second device adds no duplicates. */
export async function seedDemoData(
  { database, photoFiles }: AccountStorage,
  locale: Locale,
): Promise<void> {
  const text = { en, es }[locale];
  const demoEntries = createDemoEntries(locale);
  const entries = demoEntries.map(({ entry }) => entry);
  const photos = demoEntries.flatMap((demoEntry) => demoEntry.photos);
  const sourceEntryIds = entries.slice(0, PURPOSE_ENTRY_COUNT).map(({ id }) => id);

  for (const { record, name } of photos)
    await photoFiles.writeFile(getPhotoFileName(record.id), await loadDemoPhoto(name));

  const recordSets: RecordSet[] = [
    { entry: entries, photo: photos.map(({ record }) => record) },
    createPurposeRecords(text, sourceEntryIds),
    createGoalRecords(text),
    createVoiceRecords(text),
    createChatRecords(text),
  ];
  for (const records of recordSets) await saveRecordSet(database, records);
}
