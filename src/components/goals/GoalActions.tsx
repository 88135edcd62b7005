import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '@/components/ui';
import type { Goal } from '@/domain/goal';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsTablet } from '@/hooks/useIsTablet';

interface GoalActionsProps {
  goal: Goal;
  /** Called after the person confirms. */
  onDelete: () => void;
}

/** Edit and delete: two buttons on a tablet, a menu on a phone. */
export function GoalActions({ goal, onDelete }: GoalActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isTablet = useIsTablet();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.detail.deleteTitle'),
      message: t('goals.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  const editAction = {
    icon: 'create-outline',
    label: t('goals.editGoal'),
    onPress: () => navigation.navigate('GoalEditor', { goalId: goal.id }),
  } as const;
  const deleteAction = {
    icon: 'trash-outline',
    label: t('goals.deleteGoal'),
    onPress: confirmDeletion,
  } as const;

  if (isTablet) {
    return (
      <>
        <IconButton {...editAction} />
        <IconButton {...deleteAction} />
      </>
    );
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('goals.detail.options')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={goal.title}
          actions={[editAction, { ...deleteAction, isDestructive: true }]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
