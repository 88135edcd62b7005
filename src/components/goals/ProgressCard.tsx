import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Tag } from '@/components/ui';
import { MAX_GOAL_PROGRESS, type Goal } from '@/domain/goal';
import { useTimeLeftLabel } from '@/hooks/goals/useGoalLabels';
import { useGoalMutation } from '@/hooks/goals/useGoalMutation';
import { useConfirm } from '@/hooks/useConfirm';
import { useHaptics } from '@/hooks/useHaptics';
import { updateGoal } from '@/services/goals/goalCommands';
import { space } from '@/theme';

import { PercentLabel } from './PercentLabel';
import { ProgressSlider } from './ProgressSlider';

interface ProgressCardProps {
  goal: Goal;
  onComplete: () => void;
}

export function ProgressCard({ goal, onComplete }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const playHaptic = useHaptics();
  const timeLeftLabel = useTimeLeftLabel(goal);
  const save = useGoalMutation(
    (database, progress: number) => updateGoal(database, goal.id, { progress }),
    'impact',
  );
  // Displayed until a newer version of the goal loads, so the thumb does not jump back on release.
  const [preview, setPreview] = useState<Goal | null>(null);
  const displayedGoal = preview?.updatedAt === goal.updatedAt ? preview : goal;

  function previewProgress(progress: number): void {
    playHaptic('selection');
    setPreview({ ...goal, progress });
  }

  function saveProgress(progress: number): void {
    setPreview({ ...goal, progress });
    save.mutate(progress, {
      onSuccess: progress === MAX_GOAL_PROGRESS ? confirmCompletion : undefined,
      onError: () => setPreview(null),
    });
  }

  async function confirmCompletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.detail.completeTitle'),
      message: t('goals.detail.completeMessage'),
      confirmLabel: t('goals.detail.markComplete'),
      cancelLabel: t('goals.detail.notYet'),
    });
    if (isConfirmed) onComplete();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PercentLabel variant="display" percent={displayedGoal.progress} />
        <Tag icon="calendar-clear-outline" label={timeLeftLabel} />
      </View>
      <ProgressSlider
        progress={displayedGoal.progress}
        onChange={previewProgress}
        onCommit={saveProgress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space[2] },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space[2],
  },
});
