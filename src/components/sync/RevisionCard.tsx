import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import type { EntryRevision } from '@/domain/entry';
import { useDeleteRevision, useRestoreRevision } from '@/hooks/sync/useEntryRevisions';
import { usePlatform, useShowToast } from '@/hooks/useAppServices';
import { space } from '@/theme';

import { VersionCard } from './VersionCard';

interface RevisionCardProps {
  revision: EntryRevision;
  onRestored: () => void;
}

export function RevisionCard({ revision, onRestored }: RevisionCardProps): ReactElement {
  const { t } = useTranslation();
  const platform = usePlatform();
  const showToast = useShowToast();
  const restoration = useRestoreRevision(onRestored);
  const { mutate: deleteRevision } = useDeleteRevision();
  const { mutate: copyText } = useMutation({
    mutationFn: () => platform.copyText(revision.body),
    onSuccess: () => showToast(t('sync.revisions.copied')),
  });

  return (
    <VersionCard variant="outlined" content={revision} writtenAt={revision.writtenAt}>
      <View style={styles.actions}>
        <Button
          size="compact"
          icon="arrow-undo-outline"
          label={t('sync.revisions.restore')}
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate(revision)}
          style={styles.restoreButton}
        />
        <IconButton icon="copy-outline" label={t('sync.revisions.copy')} onPress={copyText} />
        <IconButton
          icon="trash-outline"
          label={t('sync.revisions.delete')}
          onPress={() => deleteRevision(revision)}
        />
      </View>
    </VersionCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[2] },
  restoreButton: { marginRight: 'auto' },
});
