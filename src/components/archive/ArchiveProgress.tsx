import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, StateMessage, Text } from '@/components/ui';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ArchiveTaskName } from '@/hooks/archive/useArchiveTask';
import { useConfirm } from '@/hooks/useConfirm';
import { space } from '@/theme';

import { ArchiveArtwork } from './ArchiveArtwork';

interface ArchiveProgressProps {
  task: ArchiveTaskName;
  fraction: number;
  onCancel: () => void;
}

export function ArchiveProgress({ task, fraction, onCancel }: ArchiveProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const title = t(`archive.progress.${task}`);
  const percent = Math.floor(fraction * 100);
  useAnnouncement(title);

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('archive.progress.stopTitle'),
      message: t('archive.progress.stopMessage'),
      confirmLabel: t('archive.progress.stop'),
      cancelLabel: t('archive.progress.continue'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <StateMessage
      illustration={<ArchiveArtwork />}
      title={title}
      message={t('archive.progress.message')}
    >
      <View style={styles.progress}>
        <ProgressBar label={title} percent={percent} />
        <Text aria-hidden variant="small" color="textMuted" align="center" style={styles.percent}>
          {t('archive.percent', { percent })}
        </Text>
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space[2], width: 248, maxWidth: '100%', paddingBottom: space[3] },
  percent: { fontVariant: ['tabular-nums'] },
});
