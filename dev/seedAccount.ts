import { findRecord } from '@/database/records';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { resolveLocale } from '@/domain/profile';
import type { PlatformServices } from '@/platform/PlatformServices';
import { openAccountStorage } from '@/services/account/accountStorage';
import { createApiClient } from '@/services/api/apiClient';
import type { Session } from '@/services/auth/session';
import { requestAiConfig, saveAiConsent } from '@/services/coach/aiConsent';

import { seedDemoData } from './demo/seedDemoData';
import { saveRecordSet, type RecordSet } from './recordSet';

export interface AccountSeed {
  hasDemoData?: boolean;
  records?: RecordSet;
}

/** Grants AI consent and writes `seed`, unless this device already has data for the account. */
export async function seedAccount(
  platform: PlatformServices,
  session: Session,
  seed: AccountSeed,
): Promise<void> {
  const config = await requestAiConfig(createApiClient(platform.network, session));
  const storage = await openAccountStorage(platform, session.userId);
  try {
    if (await findRecord(storage.database, 'aiConsent', SINGLETON_RECORD_ID)) return;
    await saveAiConsent(storage.database, { granted: true, providerName: config.providerName });
    if (seed.hasDemoData)
      await seedDemoData(storage, resolveLocale('system', platform.getDeviceLocale().languages));
    await saveRecordSet(storage.database, seed.records ?? {});
  } finally {
    await storage.database.close();
  }
}
