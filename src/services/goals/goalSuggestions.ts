import type { Transaction } from '@/database/Database';
import { saveRecords } from '@/database/records';
import { listSuggestedGoals } from '@/database/repositories/goalRepository';
import { toCalendarDay } from '@/domain/dates';
import { buildNewGoal } from '@/domain/goal';
import type { Locale } from '@/domain/profile';

import type { Account } from '../account/account';
import type { ApiSchemas } from '../api/types';
import { assertAiConsent } from '../coach/aiConsent';
import { buildCoachContext } from '../coach/coachContext';
import { assertBelowGoalLimit } from './goalCommands';

export type SuggestionResult =
  ApiSchemas['BlockedResponse'] | { blocked: false; goalIds: string[] };

/** Stores new suggestions, which replace the open ones. A failure or block stores nothing. */
export async function suggestGoals(
  { api, database, createId }: Pick<Account, 'api' | 'database' | 'createId'>,
  locale: Locale,
  signal?: AbortSignal,
): Promise<SuggestionResult> {
  await assertAiConsent({ api, database }, signal);
  await assertBelowGoalLimit(database);
  const { context } = await buildCoachContext(database);
  const request: ApiSchemas['GoalsRequest'] = { locale, today: toCalendarDay(Date.now()), context };
  const { data: response } = await api.http.post<ApiSchemas['GoalsResponse']>(
    '/ai/goals',
    request,
    { signal },
  );
  if (response.blocked) return response;

  const goals = response.goals.map((content) =>
    buildNewGoal({ ...content, id: createId(), status: 'suggested', origin: 'ai' }),
  );
  await database.runTransaction(async (transaction) => {
    await dismissOpenSuggestions(transaction);
    await saveRecords(transaction, 'goal', goals);
  });
  return { blocked: false, goalIds: goals.map(({ id }) => id) };
}

export async function dismissOpenSuggestions(transaction: Transaction): Promise<void> {
  const goals = await listSuggestedGoals(transaction);
  await saveRecords(
    transaction,
    'goal',
    goals.map((goal) => ({ ...goal, status: 'dismissed' })),
  );
}
