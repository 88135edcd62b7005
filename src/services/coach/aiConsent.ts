import type { Database } from '@/database/Database';
import { findRecord, saveRecords } from '@/database/records';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';

import type { Account } from '../account/account';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import type { ApiSchemas } from '../api/types';

export function saveAiConsent(
  database: Database,
  consent: { granted: boolean; providerName: string },
): Promise<void> {
  return database.runTransaction((transaction) =>
    saveRecords(transaction, 'aiConsent', [{ id: SINGLETON_RECORD_ID, ...consent }]),
  );
}

/** Every service calls this before it sends the person's text or voice to the model. */
export async function assertAiConsent(
  { api, database }: Pick<Account, 'api' | 'database'>,
  signal?: AbortSignal,
): Promise<void> {
  const consent = await findRecord(database, 'aiConsent', SINGLETON_RECORD_ID);
  if (!consent?.granted) throw new ApiError('consent_required', 'AI consent is not granted');

  // The operator can change the provider at any time, so a cached name proves nothing.
  const { providerName } = await requestAiConfig(api, signal);
  if (providerName === consent.providerName) return;
  await saveAiConsent(database, { granted: false, providerName });
  throw new ApiError('consent_required', `AI consent does not cover provider ${providerName}`);
}

export async function requestAiConfig(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<ApiSchemas['AiConfig']> {
  return (await api.http.get<ApiSchemas['AiConfig']>('/ai/config', { signal })).data;
}
