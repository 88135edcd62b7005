import { saveRecords } from '@/database/records';
import { addPurposeVersion } from '@/database/repositories/purposeRepository';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import type { AnswersDraft } from '@/domain/onboarding';
import type { Locale } from '@/domain/profile';

import type { Account } from '../account/account';
import type { ApiSchemas } from '../api/types';
import { assertAiConsent } from './aiConsent';
import { buildCoachContext, PURPOSE_ENTRY_COUNT } from './coachContext';

interface GenerationOptions {
  answers: AnswersDraft;
  /** `answers.tags` as the person read them. */
  tagLabels: string[];
  locale: Locale;
  signal?: AbortSignal;
}

/** Stores the answers and the next purpose version together. A failure or block stores nothing. */
export async function generatePurpose(
  { api, database, createId }: Account,
  { answers, tagLabels, locale, signal }: GenerationOptions,
): Promise<ApiSchemas['PurposeResponse']> {
  await assertAiConsent({ api, database }, signal);
  const { context, entryIds } = await buildCoachContext(database, PURPOSE_ENTRY_COUNT);
  const { passions, talents, values, vision } = answers;
  const request: ApiSchemas['PurposeRequest'] = {
    locale,
    answers: { passions, talents, values, vision, tags: tagLabels },
    goals: context.goals,
    entries: context.entries,
  };
  const { data: response } = await api.http.post<ApiSchemas['PurposeResponse']>(
    '/ai/purpose',
    request,
    { signal },
  );
  if (response.blocked) return response;

  const { statement, analysis } = response;
  await database.runTransaction(async (transaction) => {
    await saveRecords(transaction, 'onboardingAnswers', [
      { ...answers, id: SINGLETON_RECORD_ID, completed: true },
    ]);
    await addPurposeVersion(transaction, {
      id: createId(),
      statement,
      analysis,
      sourceEntryIds: entryIds,
    });
  });
  return response;
}
