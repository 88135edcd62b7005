import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconBadge, ScrollBody, Text, type IconName } from '@/components/ui';
import { space } from '@/theme';

import { ArchiveArtwork } from './ArchiveArtwork';
import { ArchiveHeading } from './ArchiveHeading';

interface ArchiveOverviewProps {
  onExport: () => void;
  onChooseFile: () => void;
}

export function ArchiveOverview({ onExport, onChooseFile }: ArchiveOverviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <ArchiveHeading illustration={<ArchiveArtwork />} title={t('archive.headline')} />
      <ActionCard action="export" icon="share-outline">
        <Button label={t('archive.export.start')} onPress={onExport} />
      </ActionCard>
      <ActionCard action="import" icon="download-outline">
        <Button variant="secondary" label={t('archive.import.chooseFile')} onPress={onChooseFile} />
      </ActionCard>
    </ScrollBody>
  );
}

interface ActionCardProps {
  action: 'export' | 'import';
  icon: IconName;
  children: ReactNode;
}

function ActionCard({ action, icon, children }: ActionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconBadge icon={icon} />
        <Text role="heading" variant="heading">
          {t(`archive.${action}.title`)}
        </Text>
      </View>
      <Text color="textMuted">{t(`archive.${action}.description`)}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[3] },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
});
