import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SyncScheduler } from '@/services/sync/SyncScheduler';
import type { SyncService } from '@/services/sync/SyncService';
import type { SyncState } from '@/stores/syncStore';

export interface SyncServices {
  service: SyncService;
  scheduler: SyncScheduler;
}

export const SyncServicesContext = createContext<SyncServices | null>(null);

export function useSync(): SyncServices {
  const services = use(SyncServicesContext);
  if (!services) throw new Error('useSync requires a SyncProvider');
  return services;
}

export function useSyncState(): SyncState {
  return useStore(useSync().service.store);
}
