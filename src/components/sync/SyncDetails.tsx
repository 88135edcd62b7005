import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Icon, Text, type IconName } from '@/components/ui';
import type { QueueCounts } from '@/database/repositories/syncQueueRepository';
import { useSyncState } from '@/hooks/sync/useSync';
import { describeError } from '@/services/describeError';
import { space } from '@/theme';

/** What is still waiting to sync, and why anything failed. */
export function SyncDetails(): ReactElement {
  const { t } = useTranslation();
  const { queue, photoError } = useSyncState();
  const isStorageFull = queue.pushError === 'storage_quota_exceeded';
  return (
    <>
      <Card style={styles.card}>
        <QueueRow
          icon="document-text-outline"
          label={t('sync.details.records')}
          counts={queue.records}
        />
        <QueueRow icon="image-outline" label={t('sync.details.photos')} counts={queue.photos} />
      </Card>
      {queue.records.failedCount > 0 && (
        <Banner
          variant="error"
          icon="alert-circle-outline"
          title={t('sync.details.recordsFailed')}
          message={t(isStorageFull ? 'errors.storage_quota_exceeded' : 'errors.invalid_request')}
        />
      )}
      {queue.photos.failedCount > 0 && photoError !== null && (
        <Banner
          variant="error"
          icon="alert-circle-outline"
          title={t('sync.details.photosFailed', { count: queue.photos.failedCount })}
          message={describeError(photoError, t)}
        />
      )}
    </>
  );
}

interface QueueRowProps {
  icon: IconName;
  label: string;
  counts: QueueCounts;
}

function QueueRow({ icon, label, counts }: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  const count = counts.pendingCount + counts.failedCount;
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="small" color={counts.failedCount > 0 ? 'destructive' : 'textMuted'}>
          {count > 0 ? t('sync.details.waiting', { count }) : t('sync.details.upToDate')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[4] },
  row: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space[3],
  },
  label: { flexShrink: 1 },
});
