import dayjs from 'dayjs';

import { toEntryDate } from '@/domain/dates';
import type { Entry } from '@/domain/entry';
import type { Locale } from '@/domain/profile';
import type { RecordInput } from '@/domain/records';

import { DEMO_PHOTO_SIZE, type DemoPhotoName } from './demoPhotos';
import entryTemplates from './entryTemplates.json';

type EntryTemplate = Pick<Entry, 'area' | 'mood'> &
  Record<Locale, Pick<Entry, 'title' | 'body'>> & { photoNames: DemoPhotoName[] };

/** The templates repeat until they fill a year; only the recent ones have photos. */
const REPETITION_COUNT = 10;
const PHOTO_ENTRY_COUNT = 46;
const MEAN_INTERVAL_DAYS = 1.58;

interface DemoEntry {
  entry: RecordInput<'entry'>;
  photos: { record: RecordInput<'photo'>; name: DemoPhotoName }[];
}

/** Returns a year of entries, the newest first. */
export function createDemoEntries(locale: Locale): DemoEntry[] {
  const templates = Array.from({ length: REPETITION_COUNT }, (_, repetition) =>
    reorderTemplates(repetition + 1),
  ).flat();
  return templates.map((template, index) => {
    const id = `demo-entry-${index}`;
    const createdAt = getCreationTime(index);
    const photoNames = index < PHOTO_ENTRY_COUNT ? template.photoNames : [];
    const photos = photoNames.map((name) => ({
      name,
      record: { id: `${id}-${name}`, entryId: id, ...DEMO_PHOTO_SIZE },
    }));
    const entry: RecordInput<'entry'> = {
      ...template[locale],
      id,
      area: template.area,
      mood: template.mood,
      photoIds: photos.map(({ record }) => record.id),
      source: 'written',
      voiceSessionId: null,
      hiddenFromCoach: false,
      entryDate: toEntryDate(createdAt),
      createdAt,
    };
    return { entry, photos };
  });
}

/** Each `stride` gives another order; 1 keeps the order of the file. */
function reorderTemplates(stride: number): EntryTemplate[] {
  const templates = entryTemplates as EntryTemplate[];
  return templates.flatMap((_, index) => templates[(index * stride) % templates.length] ?? []);
}

function getCreationTime(index: number): number {
  const time = dayjs()
    .subtract(Math.floor(index * MEAN_INTERVAL_DAYS), 'day')
    .hour(index % 3 === 0 ? 8 : 17 + (index % 5))
    .minute((12 + index * 17) % 60);
  return Math.min(time.valueOf(), Date.now());
}
