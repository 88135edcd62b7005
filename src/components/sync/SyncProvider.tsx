import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { SyncServicesContext } from '@/hooks/sync/useSync';
import { useAccount } from '@/hooks/useAccount';
import { useAppServices, useShowToast } from '@/hooks/useAppServices';
import { useAsyncResource } from '@/hooks/useAsyncResource';
import { createSyncService } from '@/services/sync/createSyncService';
import { SyncScheduler } from '@/services/sync/SyncScheduler';
import type { ErasureOrigin } from '@/services/sync/SyncService';

import { SyncGate } from './SyncGate';

export function SyncProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { platform, reminderStore, translations } = useAppServices();
  const account = useAccount();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [erasureCount, setErasureCount] = useState(0);

  async function resetAppState(origin: ErasureOrigin): Promise<void> {
    queryClient.clear();
    setErasureCount((count) => count + 1);
    await platform.clearImageCache();
    await reminderStore.getState().updateReminder({ isEnabled: false });
    if (origin === 'server') showToast(translations.t('sync.deletion.applied'));
  }

  const services = useAsyncResource(async () => {
    const service = await createSyncService(platform, account, resetAppState);
    return { service, scheduler: new SyncScheduler(service) };
  });

  useEffect(
    () => services?.scheduler.startTriggers(account.database, platform),
    [account, platform, services],
  );

  return (
    services && (
      <SyncServicesContext value={services}>
        {/* The key discards the state of every screen after an erasure. */}
        <SyncGate key={erasureCount}>{children}</SyncGate>
      </SyncServicesContext>
    )
  );
}
