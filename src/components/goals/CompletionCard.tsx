import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Button, Card, Text } from '@/components/ui';
import type { Goal } from '@/domain/goal';
import { useCompletionLabel } from '@/hooks/goals/useGoalLabels';
import { space } from '@/theme';

import { Confetti } from './Confetti';

interface CompletionCardProps {
  goal: Goal;
  isJustCompleted: boolean;
}

export function CompletionCard({ goal, isJustCompleted }: CompletionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completionLabel = useCompletionLabel(goal);
  return (
    <Card style={styles.card}>
      <View>
        {isJustCompleted && <Confetti />}
        <MoodGlyph mood="proud" size={72} />
      </View>
      <View accessible>
        <Text variant="heading" align="center">
          {t('goals.detail.completedTitle')}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {completionLabel}
        </Text>
      </View>
      <Button
        variant="secondary"
        size="compact"
        icon="create-outline"
        label={t('goals.detail.writeEntry')}
        onPress={() => navigation.navigate('EntryEditor', { mood: 'proud' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space[3], paddingVertical: space[5] },
});
