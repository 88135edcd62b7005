import { countDaysBetween } from './dates';
import { groupBy } from './groupBy';
import type { LifeArea } from './lifeArea';
import { MOODS, type Mood } from './mood';

export const HISTORY_RANGES = [30, 90, 365] as const;
const MIN_HISTORY_ENTRY_COUNT = 3;
export const MAX_VALENCE = 2;

const VALENCE_BY_MOOD: Record<Mood, number> = {
  joyful: 2,
  grateful: 2,
  proud: 2,
  calm: 1,
  hopeful: 1,
  neutral: 0,
  tired: -1,
  anxious: -1,
  frustrated: -1,
  sad: -2,
  angry: -2,
};

export type HistoryRange = (typeof HISTORY_RANGES)[number];

/** The part of one entry that the history uses. */
export interface MoodSample {
  day: string;
  area: LifeArea;
  mood: Mood;
}

export interface MoodCount {
  mood: Mood;
  count: number;
}

export interface DaySummary {
  day: string;
  meanValence: number;
  /** The day's mood that is closest to the mean. The later one wins a tie. */
  mood: Mood;
}

export interface Headline extends MoodCount {
  kind: 'majority' | 'mostFrequent' | 'mixed';
}

/** `samples` must be in chronological order. A day without entries has no summary. */
export function summarizeDays(samples: MoodSample[]): DaySummary[] {
  const samplesByDay = groupBy(samples, (sample) => sample.day);
  return Array.from(samplesByDay, ([day, daySamples]) => {
    const moods = daySamples.map((sample) => sample.mood);
    const meanValence = moods.reduce((sum, mood) => sum + VALENCE_BY_MOOD[mood], 0) / moods.length;
    const mood = findClosest(moods, (candidate) => VALENCE_BY_MOOD[candidate] - meanValence);
    return { day, meanValence, mood };
  });
}

/** Returns the mean of `points` around `dayIndex`, weighted by a Gaussian of `deviationDays`. */
export function computeTrend(
  points: { dayIndex: number; valence: number }[],
  dayIndex: number,
  deviationDays: number,
): number {
  let weightSum = 0;
  let weightedValenceSum = 0;
  for (const point of points) {
    const weight = Math.exp(-0.5 * ((point.dayIndex - dayIndex) / deviationDays) ** 2);
    weightSum += weight;
    weightedValenceSum += weight * point.valence;
  }
  return weightedValenceSum / weightSum;
}

/** Returns the moods that occur in `samples`, the most frequent first. */
export function countMoods(samples: MoodSample[]): MoodCount[] {
  const counts = new Map<Mood, number>();
  for (const { mood } of samples) counts.set(mood, (counts.get(mood) ?? 0) + 1);
  return MOODS.map((mood) => ({ mood, count: counts.get(mood) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Claims a majority only for more than half of the entries, and no leader in a tie. */
export function findHeadline(samples: MoodSample[]): Headline | null {
  const [first, second] = countMoods(samples);
  if (!first || samples.length < MIN_HISTORY_ENTRY_COUNT) return null;
  if (first.count === second?.count) return { ...first, kind: 'mixed' };
  return { ...first, kind: first.count > samples.length / 2 ? 'majority' : 'mostFrequent' };
}

/** `summaries` must not be empty. */
export function findNearestDay(summaries: DaySummary[], day: string): string {
  return findClosest(summaries, (summary) => countDaysBetween(summary.day, day)).day;
}

function findClosest<Item>(items: Item[], getOffset: (item: Item) => number): Item {
  return items.reduce((closest, item) =>
    Math.abs(getOffset(item)) <= Math.abs(getOffset(closest)) ? item : closest,
  );
}
