import { createGoal } from '@test/factories';
import { createGoals } from '@test/goalSupport';
import { createTestDatabase } from '@test/sqlite';

import { COMPLETED_GOAL_PAGE_SIZE, listActiveGoals, listCompletedGoals } from './goalRepository';

it('lists only active goals, the earliest due date first', async () => {
  const database = await createTestDatabase({
    goal: [
      createGoal({ id: 'a', timeBound: '2027-06-01' }),
      createGoal({ id: 'b', timeBound: '2027-02-01' }),
      createGoal({ status: 'suggested' }),
      createGoal({ status: 'completed' }),
    ],
  });
  expect(await listActiveGoals(database)).toMatchObject([{ id: 'b' }, { id: 'a' }]);
});

it('lists only completed goals, the latest completion first', async () => {
  const database = await createTestDatabase({
    goal: [
      createGoal({ id: 'b', status: 'completed', completedAt: 1000 }),
      createGoal({ id: 'a', status: 'completed', completedAt: 2000 }),
      createGoal(),
    ],
  });
  expect(await listCompletedGoals(database)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

it.each([1000, null])('pages through goals that share completedAt %s', async (completedAt) => {
  const goals = createGoals(COMPLETED_GOAL_PAGE_SIZE + 5, { status: 'completed', completedAt });
  const database = await createTestDatabase({ goal: goals });

  const firstPage = await listCompletedGoals(database);
  const secondPage = await listCompletedGoals(database, firstPage.at(-1));

  const listedIds = [...firstPage, ...secondPage].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(goals.map(({ id }) => id).sort());
});
