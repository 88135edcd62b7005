import type { Database, Queryable } from '@/database/Database';
import { findRecord, saveRecords } from '@/database/records';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';

import { ApiError } from '../api/ApiError';

export function saveAiConsent(
  database: Database,
  consent: { granted: boolean; providerName: string },
): Promise<void> {
  return database.runTransaction((transaction) =>
    saveRecords(transaction, 'aiConsent', [{ id: SINGLETON_RECORD_ID, ...consent }]),
  );
}

/** Every service calls this before it sends the person's text or voice to the model. */
export async function assertAiConsent(database: Queryable): Promise<void> {
  const consent = await findRecord(database, 'aiConsent', SINGLETON_RECORD_ID);
  if (!consent?.granted) throw new ApiError('consent_required', 'AI consent is not granted');
}
