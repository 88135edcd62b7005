import { useTranslation } from 'react-i18next';

import type { Goal, GoalContent } from '@/domain/goal';
import {
  createEmptyGoalContent,
  GOAL_EDIT_DRAFT_KEY_PREFIX,
  goalDraftSchema,
  hasPastDueDate,
  isSameGoalContent,
  NEW_GOAL_DRAFT_KEY,
  normalizeGoalContent,
  type GoalDraft,
} from '@/domain/goalDraft';
import { addGoal, saveGoalEdit } from '@/services/goals/goalCommands';

import { useAccount } from '../useAccount';
import { useShowToast } from '../useAppServices';
import { useToday } from '../useClock';
import { useConfirm } from '../useConfirm';
import { useDraft, type Draft } from '../useDraft';
import { useGoalMutation } from './useGoalMutation';
import { useIsGoalLimitReached } from './useGoals';

export interface GoalEditor {
  draft: Draft<GoalDraft>;
  /** The stored goal with the draft applied. */
  content: GoalContent;
  isDueDatePast: boolean;
  isBlockedByLimit: boolean;
  /** Stays true after a success, until the screen is removed. */
  isSaving: boolean;
  saveGoal: () => void;
  closeEditor: () => void;
}

/** `goal` is null for a new goal. */
export function useGoalEditor(goal: Goal | null, onClose: () => void): GoalEditor {
  const { t } = useTranslation();
  const { createId } = useAccount();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const today = useToday();
  const isLimitReached = useIsGoalLimitReached();
  const draftKey = goal ? GOAL_EDIT_DRAFT_KEY_PREFIX + goal.id : NEW_GOAL_DRAFT_KEY;
  const draft = useDraft<GoalDraft>(draftKey, goalDraftSchema, {});
  const initialContent = goal ?? createEmptyGoalContent(today);
  const content = { ...initialContent, ...draft.value };

  const save = useGoalMutation(
    (database, input: GoalContent) =>
      goal ? saveGoalEdit(database, goal, input) : addGoal(database, createId(), input),
    'success',
  );
  const isSaving = save.isPending || save.isSuccess;
  const isBlockedByLimit = !goal && isLimitReached && !isSaving;

  function deleteDraftAndClose(): void {
    void draft.deleteDraft();
    onClose();
  }

  async function closeEditor(): Promise<void> {
    if (isSameGoalContent(content, initialContent)) return deleteDraftAndClose();
    // The person has to leave the editor to get below the limit, so the draft is kept.
    if (isBlockedByLimit && draft.status === 'saved') {
      showToast(t('goals.editor.draftKept'));
      return onClose();
    }
    const isConfirmed = await confirm({
      title: t(goal ? 'goals.editor.discardChangesTitle' : 'goals.editor.discardGoalTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('goals.editor.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) deleteDraftAndClose();
  }

  return {
    draft,
    content,
    isDueDatePast: hasPastDueDate(draft.value, today),
    isBlockedByLimit,
    isSaving,
    saveGoal: () => save.mutate(normalizeGoalContent(content), { onSuccess: deleteDraftAndClose }),
    closeEditor,
  };
}
