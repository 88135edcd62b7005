import { findRecord } from '@/database/records';
import { createAiConfigHandler, createFakeNetwork } from '@test/fakes/network';
import { createTestDatabase } from '@test/sqlite';

import { createApiClient } from '../api/apiClient';
import { assertAiConsent, saveAiConsent } from './aiConsent';

async function createAccount({ granted = true, currentProviderName = 'Provider A' } = {}) {
  const database = await createTestDatabase();
  await saveAiConsent(database, { granted, providerName: 'Provider A' });
  return {
    database,
    api: createApiClient(createFakeNetwork(createAiConfigHandler(currentProviderName))),
  };
}

describe('assertAiConsent', () => {
  it('passes for the provider that was named', async () => {
    await expect(assertAiConsent(await createAccount())).resolves.toBeUndefined();
  });

  it('rejects after a withdrawal', async () => {
    const account = await createAccount({ granted: false });
    await expect(assertAiConsent(account)).rejects.toMatchObject({ code: 'consent_required' });
  });

  it('withdraws consent when the provider has changed', async () => {
    const account = await createAccount({ currentProviderName: 'Provider B' });
    await expect(assertAiConsent(account)).rejects.toMatchObject({ code: 'consent_required' });
    expect(await findRecord(account.database, 'aiConsent', 'current')).toMatchObject({
      granted: false,
    });
  });
});
