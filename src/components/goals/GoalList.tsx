import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import type { GoalListStatus } from '@/domain/goal';
import { useGoals } from '@/hooks/goals/useGoals';
import { layout, space } from '@/theme';

import { EmptyGoalList } from './EmptyGoalList';
import { GoalCard } from './GoalCard';
import { SuggestGoalsCard } from './SuggestGoalsCard';

interface GoalListProps {
  status: GoalListStatus;
  selectedGoalId: string | null;
  onOpenGoal: (goalId: string) => void;
}

export function GoalList({ status, selectedGoalId, onOpenGoal }: GoalListProps): ReactElement {
  const query = useGoals(status);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (query.data?.length === 0) return <EmptyGoalList status={status} />;
  return (
    <QueryView query={query} skeletonHeights={[100, 100, 100]}>
      {(goals) => (
        <FlashList
          key={status}
          data={goals}
          keyExtractor={(goal) => goal.id}
          renderItem={({ item: goal }) => (
            <GoalCard
              goal={goal}
              isSelected={goal.id === selectedGoalId}
              onPress={() => onOpenGoal(goal.id)}
            />
          )}
          ItemSeparatorComponent={Separator}
          ListFooterComponent={status === 'active' ? SuggestGoalsCard : null}
          // Otherwise a new first goal is inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: layout.screenMargin,
    paddingTop: space[2],
    paddingBottom: space[6],
  },
  separator: { height: space[3] },
});
