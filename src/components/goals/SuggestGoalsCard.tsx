import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermaMark } from '@/components/artwork/PermaMark';
import { CoachAvailabilityBanner } from '@/components/coach/CoachAvailabilityBanner';
import { Card, Text } from '@/components/ui';
import { space } from '@/theme';

import { SuggestGoalsButton } from './SuggestGoalsButton';

export function SuggestGoalsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.header}>
        <PermaMark size={56} />
        <View style={styles.texts}>
          <Text role="heading" weight="semibold">
            {t('goals.suggestions.promptTitle')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('goals.suggestions.promptMessage')}
          </Text>
        </View>
      </View>
      <SuggestGoalsButton size="compact" />
      <CoachAvailabilityBanner
        offlineMessage={t('goals.suggestions.offline')}
        style={styles.banner}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[4], marginTop: space[4] },
  header: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  texts: { flex: 1 },
  banner: { paddingHorizontal: space[1], paddingVertical: 0 },
});
