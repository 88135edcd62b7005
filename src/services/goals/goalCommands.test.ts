import { findRecord } from '@/database/records';
import { countGoals } from '@/database/repositories/goalRepository';
import { syncMetadata } from '@/database/schema/sync';
import type { Goal } from '@/domain/goal';
import { createEmptyGoalContent } from '@/domain/goalDraft';
import { createGoal } from '@test/factories';
import { createGoals } from '@test/goalSupport';
import { createTestDatabase } from '@test/sqlite';

import { addGoal, deleteGoal, transitionGoal, updateGoal } from './goalCommands';

const GOAL_ID = 'goal-1';
const CONTENT = { ...createEmptyGoalContent('2027-01-09'), title: 'Run 5 km' };

async function setUpGoal(overrides: Partial<Goal> = {}, otherGoals: Goal[] = []) {
  const database = await createTestDatabase({
    goal: [createGoal({ id: GOAL_ID, ...overrides }), ...otherGoals],
  });
  return { database, readGoal: () => findRecord(database, 'goal', GOAL_ID) };
}

describe('writing a goal', () => {
  it('adds an active manual goal without progress', async () => {
    const database = await createTestDatabase();
    await addGoal(database, GOAL_ID, CONTENT);
    expect(await findRecord(database, 'goal', GOAL_ID)).toMatchObject({
      ...CONTENT,
      status: 'active',
      origin: 'manual',
      progress: 0,
    });
  });

  it('changes only the given fields', async () => {
    const { database, readGoal } = await setUpGoal({ progress: 40 });
    await updateGoal(database, GOAL_ID, { title: 'Run 10 km' });
    expect(await readGoal()).toMatchObject({ title: 'Run 10 km', progress: 40 });
  });

  it('rejects an update of a deleted goal', async () => {
    const { database } = await setUpGoal();
    await deleteGoal(database, GOAL_ID);
    await expect(updateGoal(database, GOAL_ID, { progress: 5 })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('queues a tombstone for a deleted goal', async () => {
    const { database } = await setUpGoal();
    await deleteGoal(database, GOAL_ID);
    expect(await database.client.select().from(syncMetadata)).toMatchObject([
      { recordId: GOAL_ID, deleted: true, pending: true },
    ]);
  });
});

describe('status transitions', () => {
  it('records the time of a completion', async () => {
    const { database, readGoal } = await setUpGoal();
    await transitionGoal(database, GOAL_ID, 'complete');
    expect(await readGoal()).toMatchObject({
      status: 'completed',
      completedAt: expect.any(Number),
    });
  });

  it('reopens a goal with the progress that it had', async () => {
    const { database, readGoal } = await setUpGoal({ progress: 65 });
    await transitionGoal(database, GOAL_ID, 'complete');
    await transitionGoal(database, GOAL_ID, 'reopen');
    expect(await readGoal()).toMatchObject({ status: 'active', progress: 65, completedAt: null });
  });

  it('queues only the accepted suggestion for sync', async () => {
    const otherGoal = createGoal({ status: 'suggested' });
    const { database } = await setUpGoal({ status: 'suggested' }, [otherGoal]);
    await transitionGoal(database, GOAL_ID, 'accept');
    await transitionGoal(database, otherGoal.id, 'dismiss');
    expect(await database.client.select().from(syncMetadata)).toMatchObject([
      { recordId: GOAL_ID, pending: true },
    ]);
  });

  it('ignores the dismissal of an accepted goal', async () => {
    const { database, readGoal } = await setUpGoal({ status: 'active' });
    await transitionGoal(database, GOAL_ID, 'dismiss');
    expect(await readGoal()).toMatchObject({ status: 'active' });
  });
});

describe('limit of 20 active goals', () => {
  it('rejects a 21st goal', async () => {
    const database = await createTestDatabase({ goal: createGoals(20) });
    await expect(addGoal(database, GOAL_ID, CONTENT)).rejects.toMatchObject({
      code: 'limit_reached',
    });
  });

  it.each([
    ['accept', 'suggested'],
    ['reopen', 'completed'],
  ] as const)('rejects %s', async (transition, status) => {
    const { database } = await setUpGoal({ status }, createGoals(20));
    await expect(transitionGoal(database, GOAL_ID, transition)).rejects.toMatchObject({
      code: 'limit_reached',
    });
  });

  it('admits only one of two concurrent writes as the 20th goal', async () => {
    const { database } = await setUpGoal({ status: 'suggested' }, createGoals(19));
    await Promise.allSettled([
      transitionGoal(database, GOAL_ID, 'accept'),
      addGoal(database, 'goal-2', CONTENT),
    ]);
    expect(await countGoals(database, 'active')).toBe(20);
  });

  it('allows a completion when sync has exceeded the limit', async () => {
    const { database, readGoal } = await setUpGoal({}, createGoals(22));
    await transitionGoal(database, GOAL_ID, 'complete');
    expect(await readGoal()).toMatchObject({ status: 'completed' });
  });
});
