import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useFormatSyncTime } from '@/hooks/sync/useFormatSyncTime';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { STATUS_ICONS } from './statusIcons';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatSyncTime = useFormatSyncTime();
  const { status } = useSyncStatus();

  function getValue(): string {
    if (status.kind === 'synced')
      return t('sync.row.synced', { time: formatSyncTime(status.syncedAt) });
    if (status.kind === 'incomplete') return t('sync.row.failed', { count: status.failedCount });
    if (status.kind === 'syncing' && status.pendingCount > 0) {
      return t('sync.row.pending', { count: status.pendingCount });
    }
    return t(`sync.status.${status.kind}`);
  }

  return (
    <ListRow
      icon={STATUS_ICONS[status.kind]}
      label={t('sync.title')}
      value={getValue()}
      description={status.kind === 'off' ? t(`sync.row.offReasons.${status.reason}`) : undefined}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
