import { and, asc, gte, lt } from 'drizzle-orm';

import { addDays, getEntryDay } from '@/domain/dates';
import type { MoodSample } from '@/domain/moodHistory';

import type { Queryable } from '../Database';
import { entries } from '../schema/journal';

/** Returns one sample for each entry from `startDay` through `endDay`, the oldest first. */
export async function listMoodSamples(
  { client }: Queryable,
  startDay: string,
  endDay: string,
): Promise<MoodSample[]> {
  const rows = await client
    .select({ entryDate: entries.entryDate, area: entries.area, mood: entries.mood })
    .from(entries)
    .where(and(gte(entries.entryDate, startDay), lt(entries.entryDate, addDays(endDay, 1))))
    .orderBy(asc(entries.entryDate));
  return rows.map(({ entryDate, area, mood }) => ({ day: getEntryDay(entryDate), area, mood }));
}
