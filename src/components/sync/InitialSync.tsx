import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermaMark } from '@/components/artwork/PermaMark';
import { Button, IconBadge, ProgressBar, StateMessage, Text } from '@/components/ui';
import { useSync, useSyncState } from '@/hooks/sync/useSync';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAuth } from '@/hooks/useAppServices';
import type { PullProgress } from '@/services/sync/pullChanges';
import { space } from '@/theme';

export function InitialSync(): ReactElement {
  const { t } = useTranslation();
  const { scheduler } = useSync();
  const { pullProgress } = useSyncState();
  const { status, explanation } = useSyncStatus();
  const { mutate: signOut } = useMutation({ mutationFn: useAuth().signOut });

  if (status.kind === 'off') {
    const isOffline = status.reason === 'offline';
    return (
      <StateMessage
        illustration={<IconBadge icon="cloud-offline-outline" size={88} />}
        title={t('sync.initial.failedTitle')}
        message={isOffline ? t('sync.initial.offline') : explanation}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          disabled={isOffline}
          onPress={() => scheduler.syncNow()}
        />
        <Button variant="plain" label={t('settings.signOut')} onPress={signOut} />
      </StateMessage>
    );
  }

  return (
    <StateMessage
      illustration={<PermaMark size={148} isAnimated />}
      title={t('sync.initial.title')}
      message={t(pullProgress ? 'sync.initial.downloading' : 'sync.initial.checking')}
    >
      <View style={styles.progress}>{pullProgress && <DownloadProgress {...pullProgress} />}</View>
    </StateMessage>
  );
}

function DownloadProgress({ receivedCount, remainingCount }: PullProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar
        label={t('sync.initial.title')}
        percent={(100 * receivedCount) / (receivedCount + remainingCount)}
      />
      <Text variant="small" color="textMuted" align="center">
        {t('sync.initial.received', { count: receivedCount })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space[3], width: 220, maxWidth: '100%', minHeight: space[10] },
});
