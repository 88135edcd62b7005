import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationBar } from '@/components/common/NavigationBar';
import { STATUS_ICONS } from '@/components/sync/statusIcons';
import { SyncDetails } from '@/components/sync/SyncDetails';
import { Button, IconBadge, Screen, ScrollBody, Tag, Text } from '@/components/ui';
import { useFormatSyncTime } from '@/hooks/sync/useFormatSyncTime';
import { useSync, useSyncState } from '@/hooks/sync/useSync';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useDeviceState } from '@/hooks/useAppServices';
import { space } from '@/theme';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { scheduler } = useSync();
  const { isSyncing, lastSyncedAt } = useSyncState();
  const { status, explanation } = useSyncStatus();
  const formatSyncTime = useFormatSyncTime();
  const isOnline = useDeviceState('isOnline');

  return (
    <Screen>
      <NavigationBar title={t('sync.title')} />
      <ScrollBody
        footer={
          <Button
            label={t('sync.syncNow')}
            icon="sync-outline"
            disabled={!isOnline}
            isLoading={isSyncing}
            onPress={() => scheduler.syncNow()}
          />
        }
      >
        <View style={styles.summary}>
          <IconBadge icon={STATUS_ICONS[status.kind]} size={80} />
          <Text role="heading" aria-live="polite" variant="statement" align="center">
            {t(`sync.status.${status.kind}`)}
          </Text>
          <Text color="textMuted" align="center">
            {explanation}
          </Text>
          {lastSyncedAt !== null && (
            <Tag
              icon="time-outline"
              label={t('sync.lastSynced', { time: formatSyncTime(lastSyncedAt) })}
            />
          )}
        </View>
        <SyncDetails />
        <Text variant="small" color="textMuted">
          {t('sync.note')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space[3],
    width: '100%',
    maxWidth: 400,
    paddingVertical: space[4],
  },
});
