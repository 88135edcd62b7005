import { findRecord } from '@/database/records';
import { GOAL_EDIT_DRAFT_KEY_PREFIX } from '@/domain/goalDraft';

import type { AccountStorage } from '../account/accountStorage';
import { dismissOpenSuggestions } from './goalSuggestions';

/** Dismisses the suggestions that a terminated process left open, and drops orphaned drafts. */
export async function recoverGoals({
  database,
  drafts,
}: Pick<AccountStorage, 'database' | 'drafts'>): Promise<void> {
  await database.runTransaction(dismissOpenSuggestions);

  for (const key of await drafts.listDraftKeys()) {
    if (!key.startsWith(GOAL_EDIT_DRAFT_KEY_PREFIX)) continue;
    const goal = await findRecord(database, 'goal', key.slice(GOAL_EDIT_DRAFT_KEY_PREFIX.length));
    if (!goal) await drafts.deleteDraft(key);
  }
}
