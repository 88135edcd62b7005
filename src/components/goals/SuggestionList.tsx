import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { CoachAvailabilityBanner } from '@/components/coach/CoachAvailabilityBanner';
import { QueryView } from '@/components/common/QueryView';
import { Button, ScrollBody, Text } from '@/components/ui';
import { useIsGoalLimitReached } from '@/hooks/goals/useGoals';
import { useRecords } from '@/hooks/useRecord';
import { space } from '@/theme';

import { GoalLimitBanner } from './GoalLimitBanner';
import { ShowGoalsButton } from './ShowGoalsButton';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  goalIds: string[];
  canRequest: boolean;
  onRequest: () => void;
}

export function SuggestionList({
  goalIds,
  canRequest,
  onRequest,
}: SuggestionListProps): ReactElement {
  const { t } = useTranslation();
  const isLimitReached = useIsGoalLimitReached();
  const query = useRecords('goal', goalIds);
  const goals = query.data?.filter(({ status }) => status !== 'dismissed') ?? [];
  const hasAcceptedGoal = goals.some(({ status }) => status !== 'suggested');
  const phase = goals.some(({ status }) => status === 'suggested') ? 'open' : 'finished';

  return (
    <QueryView query={query} skeletonHeights={[64, 400, 400]}>
      {() => (
        <ScrollBody
          footer={
            hasAcceptedGoal && (
              <ShowGoalsButton variant={phase === 'open' ? 'secondary' : 'primary'} />
            )
          }
        >
          <View style={styles.introduction}>
            <Text role="heading" variant="display" weight="light">
              {t(`goals.suggestions.${phase}.title`)}
            </Text>
            <Text variant="small" color="textMuted">
              {t(`goals.suggestions.${phase}.message`)}
            </Text>
          </View>
          <View role="list" style={styles.list}>
            {goals.map((goal) => (
              <Animated.View key={goal.id} entering={FadeIn} layout={LinearTransition}>
                <SuggestionCard goal={goal} />
              </Animated.View>
            ))}
          </View>
          {isLimitReached && <GoalLimitBanner />}
          <CoachAvailabilityBanner offlineMessage={t('goals.suggestions.offline')} />
          <Button
            variant="secondary"
            icon="refresh-outline"
            label={t('goals.suggestions.requestMore')}
            disabled={!canRequest}
            onPress={onRequest}
          />
        </ScrollBody>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space[2] },
  list: { gap: space[3] },
});
