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
    switch (status.kind) {
      case 'synced':
        return t('sync.row.synced', { time: formatSyncTime(status.syncedAt) });
      case 'syncing':
        return status.pendingCount > 0
          ? t('sync.row.pending', { count: status.pendingCount })
          : t('sync.status.syncing');
      case 'incomplete':
        return t('sync.row.failed', { count: status.failedCount });
      case 'off':
        return t(`sync.row.off.${status.reason}`);
    }
  }

  return (
    <ListRow
      icon={STATUS_ICONS[status.kind]}
      label={t('sync.title')}
      value={getValue()}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
