import type { Mood } from './mood';
import {
  computeTrend,
  countMoods,
  findHeadline,
  findNearestDay,
  summarizeDays,
} from './moodHistory';

function createSamples(moods: Mood[], day = '2026-03-10') {
  return moods.map((mood) => ({ day, mood, area: 'personal' as const }));
}

describe('summarizeDays', () => {
  it('uses the mean valence of a day', () => {
    const [summary] = summarizeDays(createSamples(['joyful', 'tired']));
    expect(summary.meanValence).toBe(0.5);
  });

  it('represents a day by the mood closest to its mean', () => {
    const [summary] = summarizeDays(createSamples(['joyful', 'neutral', 'sad']));
    expect(summary.mood).toBe('neutral');
  });

  it('has no summary for a day without entries', () => {
    const samples = [
      ...createSamples(['calm'], '2026-03-10'),
      ...createSamples(['sad'], '2026-03-12'),
    ];
    expect(summarizeDays(samples).map(({ day }) => day)).toEqual(['2026-03-10', '2026-03-12']);
  });
});

describe('computeTrend', () => {
  it('averages two points that are equally near', () => {
    expect(
      computeTrend(
        [
          { dayIndex: 0, valence: 2 },
          { dayIndex: 2, valence: 0 },
        ],
        1,
        3,
      ),
    ).toBeCloseTo(1);
  });

  it('gives a distant point no weight', () => {
    expect(
      computeTrend(
        [
          { dayIndex: 0, valence: 2 },
          { dayIndex: 60, valence: -2 },
        ],
        0,
        3,
      ),
    ).toBeCloseTo(2);
  });
});

describe('countMoods', () => {
  it('lists the most frequent mood first', () => {
    expect(countMoods(createSamples(['calm', 'sad', 'sad']))).toEqual([
      { mood: 'sad', count: 2 },
      { mood: 'calm', count: 1 },
    ]);
  });
});

describe('findHeadline', () => {
  it('returns null below three entries', () => {
    expect(findHeadline(createSamples(['calm', 'calm']))).toBeNull();
  });

  it('reports a majority above half of the entries', () => {
    expect(findHeadline(createSamples(['calm', 'calm', 'sad']))).toEqual({
      kind: 'majority',
      mood: 'calm',
      count: 2,
    });
  });

  it('reports no majority at exactly half of the entries', () => {
    expect(findHeadline(createSamples(['calm', 'calm', 'sad', 'proud']))?.kind).toBe(
      'mostFrequent',
    );
  });

  it('reports a mix when two moods tie', () => {
    expect(findHeadline(createSamples(['calm', 'sad', 'calm', 'sad']))?.kind).toBe('mixed');
  });
});

describe('findNearestDay', () => {
  it('returns the closest day that has entries', () => {
    const summaries = summarizeDays([
      ...createSamples(['calm'], '2026-03-01'),
      ...createSamples(['sad'], '2026-03-20'),
    ]);
    expect(findNearestDay(summaries, '2026-03-08')).toBe('2026-03-01');
  });
});
