import type { IconName } from '@/components/ui';
import type { SyncStatus } from '@/services/sync/syncStatus';

export const STATUS_ICONS: Record<SyncStatus['kind'], IconName> = {
  synced: 'cloud-done-outline',
  syncing: 'sync-outline',
  incomplete: 'alert-circle-outline',
  off: 'cloud-offline-outline',
};
