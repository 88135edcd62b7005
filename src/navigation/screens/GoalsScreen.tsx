import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GoalDetail } from '@/components/goals/GoalDetail';
import { GoalList } from '@/components/goals/GoalList';
import {
  IconBadge,
  IconButton,
  Screen,
  SegmentedControl,
  SplitView,
  StateMessage,
  TitleBar,
} from '@/components/ui';
import { GOAL_LIST_STATUSES, type GoalListStatus } from '@/domain/goal';
import { useGoalCounts, useGoals } from '@/hooks/goals/useGoals';
import { useGoalSelection } from '@/hooks/goals/useGoalSelection';
import { useIsTablet } from '@/hooks/useIsTablet';
import { layout, space } from '@/theme';

import type { TabScreenProps } from '../routes';

export function GoalsScreen({ navigation }: TabScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [status, setStatus] = useState<GoalListStatus>('active');
  const { data: counts } = useGoalCounts();
  const { data: goals } = useGoals(status);
  const { selectedGoalId, selectGoal } = useGoalSelection(goals?.[0]?.id ?? null);

  const listOptions = GOAL_LIST_STATUSES.map((value) => {
    const name = t(`goals.lists.${value}`);
    return { value, label: counts?.[value] ? `${name} · ${counts[value]}` : name };
  });

  function showList(nextStatus: GoalListStatus): void {
    if (nextStatus === status) return;
    setStatus(nextStatus);
    selectGoal(null);
  }

  function openGoal(goalId: string): void {
    selectGoal(goalId);
    if (!isTablet) navigation.navigate('Goal', { goalId });
  }

  function openEditor(): void {
    showList('active');
    navigation.navigate('GoalEditor');
  }

  return (
    <Screen variant="tab" isFullWidth={isTablet}>
      <SplitView
        list={
          <>
            <TitleBar
              title={t('tabs.Goals')}
              actions={<IconButton icon="add" label={t('goals.newGoal')} onPress={openEditor} />}
            />
            <View style={styles.listPicker}>
              <SegmentedControl
                label={t('goals.lists.label')}
                options={listOptions}
                value={status}
                onChange={showList}
              />
            </View>
            <GoalList
              status={status}
              selectedGoalId={isTablet ? selectedGoalId : null}
              onOpenGoal={openGoal}
            />
          </>
        }
        detail={isTablet && <DetailPane goalId={selectedGoalId} />}
      />
    </Screen>
  );
}

function DetailPane({ goalId }: { goalId: string | null }): ReactElement {
  const { t } = useTranslation();
  if (goalId !== null) return <GoalDetail key={goalId} goalId={goalId} presentation="pane" />;
  return (
    <StateMessage
      illustration={<IconBadge icon="flag-outline" size={72} />}
      title={t('goals.empty.pane.title')}
      message={t('goals.empty.pane.message')}
    />
  );
}

const styles = StyleSheet.create({
  listPicker: { paddingHorizontal: layout.screenMargin, paddingVertical: space[2] },
});
