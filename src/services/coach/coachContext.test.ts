import { addDays, toCalendarDay } from '@/domain/dates';
import { createEntry, createGoal } from '@test/factories';
import { createTestDatabase } from '@test/sqlite';

import type { RecordSet } from '../../../dev/recordSet';
import { buildCoachContext } from './coachContext';

async function buildContextFrom(records: RecordSet) {
  return buildCoachContext(await createTestDatabase(records));
}

describe('buildCoachContext', () => {
  it('reduces an entry to title, area, mood and 500 characters', async () => {
    const { context } = await buildContextFrom({
      entry: [createEntry({ title: 'Lake', body: '🌱'.repeat(501) })],
    });
    expect(context.entries).toEqual([
      { title: 'Lake', area: 'personal', mood: 'calm', excerpt: '🌱'.repeat(500) },
    ]);
  });

  it('takes the newest 20 entries', async () => {
    const entries = Array.from({ length: 21 }, (_, index) =>
      createEntry({ entryDate: `${addDays('2026-03-31', -index)}T08:00:00+00:00` }),
    );
    const { entryIds } = await buildContextFrom({ entry: entries });
    expect(entryIds).toEqual(entries.slice(0, 20).map(({ id }) => id));
  });

  it('leaves out an entry that is hidden from the coach', async () => {
    const { context } = await buildContextFrom({ entry: [createEntry({ hiddenFromCoach: true })] });
    expect(context.entries).toEqual([]);
  });

  it('leaves out goals that are not active', async () => {
    const { context } = await buildContextFrom({
      goal: [createGoal({ status: 'completed' }), createGoal({ status: 'suggested' })],
    });
    expect(context.goals).toEqual([]);
  });

  it('gives the progress of a goal and its remaining days instead of a date', async () => {
    const goal = createGoal({ progress: 40, timeBound: addDays(toCalendarDay(Date.now()), 5) });
    const { context } = await buildContextFrom({ goal: [goal] });
    expect(context.goals).toEqual([
      {
        title: goal.title,
        specific: goal.specific,
        measurable: goal.measurable,
        progress: 40,
        daysLeft: 5,
      },
    ]);
  });
});
