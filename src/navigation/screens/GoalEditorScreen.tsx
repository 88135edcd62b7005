import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftStatusLabel } from '@/components/common/DraftStatusLabel';
import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { GoalForm } from '@/components/goals/GoalForm';
import { MissingGoal } from '@/components/goals/MissingGoal';
import { Screen, Text } from '@/components/ui';
import type { Goal } from '@/domain/goal';
import { useGoalEditor } from '@/hooks/goals/useGoalEditor';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useRecord } from '@/hooks/useRecord';

import type { StackScreenProps } from '../routes';

export function GoalEditorScreen({ route }: StackScreenProps<'GoalEditor'>): ReactElement {
  const goalId = route.params?.goalId;
  return (
    <Screen>
      {goalId === undefined ? <Editor goal={null} /> : <StoredGoalEditor goalId={goalId} />}
    </Screen>
  );
}

function StoredGoalEditor({ goalId }: { goalId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRecord('goal', goalId);
  // The form stays open when another device deletes the goal.
  const [goal, setGoal] = useState(query.data);
  if (query.data && query.data !== goal) setGoal(query.data);
  if (goal) return <Editor key={goalId} goal={goal} />;
  return (
    <>
      <NavigationBar title={t('goals.editGoal')} leading="close" />
      <QueryView query={query} skeletonHeights={[80, 80, 80, 80]}>
        {() => <MissingGoal />}
      </QueryView>
    </>
  );
}

function Editor({ goal }: { goal: Goal | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useGoalEditor(goal, navigation.goBack);
  useAndroidBack(editor.closeEditor);
  return (
    <>
      <NavigationBar
        leading="close"
        onLeadingPress={editor.closeEditor}
        title={
          <>
            <Text role="heading" weight="semibold" maxFontSizeMultiplier={1.4}>
              {t(goal ? 'goals.editGoal' : 'goals.newGoal')}
            </Text>
            <DraftStatusLabel status={editor.draft.status} />
          </>
        }
      />
      {editor.draft.status !== 'loading' && <GoalForm editor={editor} />}
    </>
  );
}
