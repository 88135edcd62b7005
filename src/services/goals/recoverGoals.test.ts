import { GOAL_EDIT_DRAFT_KEY_PREFIX, NEW_GOAL_DRAFT_KEY } from '@/domain/goalDraft';
import { createGoal } from '@test/factories';
import { createMemoryStorage } from '@test/fakes/storage';
import { createTestDatabase } from '@test/sqlite';

import { createDraftStorage } from '../account/draftStorage';
import { recoverGoals } from './recoverGoals';

it('deletes only the drafts of goals that no longer exist', async () => {
  const goal = createGoal();
  const database = await createTestDatabase({ goal: [goal] });
  const drafts = createDraftStorage(createMemoryStorage(), 'user-a');
  const expectedKeys = [NEW_GOAL_DRAFT_KEY, GOAL_EDIT_DRAFT_KEY_PREFIX + goal.id];
  for (const key of [...expectedKeys, `${GOAL_EDIT_DRAFT_KEY_PREFIX}deleted`])
    await drafts.saveDraft(key, { title: 'Run 5 km' });

  await recoverGoals({ database, drafts });

  expect(await drafts.listDraftKeys()).toEqual(expectedKeys);
});
