import { randomUUID } from 'node:crypto';

import { findRecord } from '@/database/records';
import { listSuggestedGoals } from '@/database/repositories/goalRepository';
import type { Goal } from '@/domain/goal';
import { createGoal, createPurpose } from '@test/factories';
import { createAiConfigHandler, createFakeNetwork } from '@test/fakes/network';
import { createGoals, createGoalsResponse, getRelativeDay } from '@test/goalSupport';
import { createTestDatabase } from '@test/sqlite';

import { createApiClient } from '../api/apiClient';
import { saveAiConsent } from '../coach/aiConsent';
import { buildCoachContext } from '../coach/coachContext';
import { suggestGoals } from './goalSuggestions';

const ROUTE = 'POST /ai/goals';

async function setUpAccount({
  goals = [] as Goal[],
  granted = true,
  response = createGoalsResponse() as object,
} = {}) {
  const database = await createTestDatabase({ purpose: [createPurpose()], goal: goals });
  await saveAiConsent(database, { granted, providerName: 'Test Provider' });
  const network = createFakeNetwork({ ...createAiConfigHandler(), [ROUTE]: () => response });
  return { database, network, api: createApiClient(network), createId: () => randomUUID() };
}

it('sends only the locale, the local date and the coach context', async () => {
  const account = await setUpAccount({ goals: [createGoal()] });
  await suggestGoals(account, 'es');
  const { context } = await buildCoachContext(account.database);
  expect(account.network.getRequestBodies(ROUTE)).toEqual([
    { locale: 'es', today: getRelativeDay(0), context },
  ]);
});

it('stores a suggestion with all its SMART fields', async () => {
  const response = createGoalsResponse(['Walk daily']);
  const account = await setUpAccount({ response });
  await suggestGoals(account, 'en');
  expect(await listSuggestedGoals(account.database)).toMatchObject([
    { ...response.goals[0], origin: 'ai', progress: 0 },
  ]);
});

it('dismisses the suggestions of the previous request', async () => {
  const goal = createGoal({ status: 'suggested' });
  const account = await setUpAccount({ goals: [goal] });
  await suggestGoals(account, 'en');
  expect(await findRecord(account.database, 'goal', goal.id)).toMatchObject({
    status: 'dismissed',
  });
});

it.each([
  ['consent_required', { granted: false }],
  ['limit_reached', { goals: createGoals(20) }],
])('rejects with %s before it sends a request', async (code, options) => {
  const account = await setUpAccount(options);
  await expect(suggestGoals(account, 'en')).rejects.toMatchObject({ code });
  expect(account.network.getRequestBodies(ROUTE)).toEqual([]);
});
