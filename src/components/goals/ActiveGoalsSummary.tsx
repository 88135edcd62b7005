import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Card,
  Icon,
  IconBadge,
  ProgressBar,
  Section,
  Skeleton,
  Text,
  Touchable,
} from '@/components/ui';
import type { Goal } from '@/domain/goal';
import { useGoals } from '@/hooks/goals/useGoals';
import { describeError } from '@/services/describeError';
import { layout, space } from '@/theme';

const MAX_VISIBLE_GOAL_COUNT = 5;

export function ActiveGoalsSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: goals = [], error, isPending, isSuccess, refetch } = useGoals('active');
  const hasGoals = goals.length > 0;

  function openGoalsTab(): void {
    navigation.navigate('Main', { screen: 'Goals' });
  }

  return (
    <Section
      title={t('goals.summary.title')}
      action={hasGoals ? { label: t('goals.summary.seeAll'), onPress: openGoalsTab } : undefined}
    >
      {isPending && <Skeleton heights={[116]} />}
      {error && (
        <Banner
          variant="error"
          icon="alert-circle-outline"
          title={t('goals.summary.errorTitle')}
          message={describeError(error, t)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {hasGoals && (
        <Card style={styles.goalsCard}>
          {goals.slice(0, MAX_VISIBLE_GOAL_COUNT).map((goal) => (
            <SummaryRow
              key={goal.id}
              goal={goal}
              onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
            />
          ))}
        </Card>
      )}
      {isSuccess && !hasGoals && (
        <Card onPress={openGoalsTab} style={styles.line}>
          <IconBadge icon="flag-outline" />
          <View style={styles.title}>
            <Text weight="medium">{t('goals.summary.emptyTitle')}</Text>
            <Text variant="small" color="textMuted">
              {t('goals.summary.emptyMessage')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Card>
      )}
    </Section>
  );
}

function SummaryRow({ goal, onPress }: { goal: Goal; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const percentLabel = t('goals.percent', { percent: goal.progress });
  return (
    <Touchable aria-label={`${goal.title}, ${percentLabel}`} onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text variant="small" weight="medium" numberOfLines={2} style={styles.title}>
          {goal.title}
        </Text>
        <Text variant="small" color="textMuted">
          {percentLabel}
        </Text>
      </View>
      <ProgressBar label={t('goals.progress')} percent={goal.progress} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  goalsCard: { paddingTop: space[2], paddingBottom: space[3] },
  row: { gap: space[2], minHeight: layout.touchTarget, paddingVertical: space[2] },
  line: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  title: { flex: 1 },
});
