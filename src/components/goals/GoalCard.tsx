import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconBadge, ProgressBar, Text } from '@/components/ui';
import type { Goal } from '@/domain/goal';
import { useCompletionLabel, useTimeLeftLabel } from '@/hooks/goals/useGoalLabels';
import { permaColors, space } from '@/theme';

import { PercentLabel } from './PercentLabel';

interface GoalCardProps {
  goal: Goal;
  isSelected: boolean;
  onPress: () => void;
}

export function GoalCard(props: GoalCardProps): ReactElement {
  return props.goal.status === 'completed' ? (
    <CompletedGoalCard {...props} />
  ) : (
    <ActiveGoalCard {...props} />
  );
}

function ActiveGoalCard({ goal, ...props }: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const timeLeftLabel = useTimeLeftLabel(goal);
  const percentLabel = t('goals.percent', { percent: goal.progress });
  return (
    <Card
      {...props}
      aria-label={`${goal.title}, ${percentLabel}, ${timeLeftLabel}`}
      style={styles.activeCard}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text weight="medium">{goal.title}</Text>
          <View style={styles.timeLeft}>
            <Icon name="calendar-clear-outline" size={14} color="textMuted" />
            <Text variant="small" color="textMuted" style={styles.timeLeftLabel}>
              {timeLeftLabel}
            </Text>
          </View>
        </View>
        <PercentLabel variant="statement" percent={goal.progress} />
      </View>
      {/* The key keeps a recycled row from animating from another goal's progress. */}
      <ProgressBar key={goal.id} label={t('goals.progress')} percent={goal.progress} />
    </Card>
  );
}

function CompletedGoalCard({ goal, ...props }: GoalCardProps): ReactElement {
  const completionLabel = useCompletionLabel(goal);
  return (
    <Card {...props} aria-label={`${goal.title}, ${completionLabel}`} style={styles.completedCard}>
      <IconBadge icon="checkmark" accentColor={permaColors.accomplishment} />
      <View style={styles.texts}>
        <Text weight="medium">{goal.title}</Text>
        <Text variant="small" color="textMuted">
          {completionLabel}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  activeCard: { gap: space[3] },
  completedCard: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space[3] },
  texts: { flex: 1, gap: space[1] },
  timeLeft: { flexDirection: 'row', alignItems: 'center', gap: space[1.5] },
  timeLeftLabel: { flexShrink: 1 },
});
