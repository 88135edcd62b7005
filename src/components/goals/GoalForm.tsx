import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button, ScrollBody, Text } from '@/components/ui';
import { SMART_TEXT_FIELDS } from '@/domain/goal';
import { findFirstInvalidTextField, type GoalTextField } from '@/domain/goalDraft';
import type { GoalEditor } from '@/hooks/goals/useGoalEditor';
import { space } from '@/theme';

import { DueDateField } from './DueDateField';
import { DueDateSheet } from './DueDateSheet';
import { GoalLimitBanner } from './GoalLimitBanner';
import { GoalTextInput } from './GoalTextInput';

export function GoalForm({ editor }: { editor: GoalEditor }): ReactElement {
  const { t } = useTranslation();
  const { content, draft, isDueDatePast } = editor;
  const inputsRef = useRef<Partial<Record<GoalTextField, TextInput | null>>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function submitForm(): void {
    setHasSubmitted(true);
    const invalidField = findFirstInvalidTextField(content);
    if (invalidField) inputsRef.current[invalidField]?.focus();
    else if (isDueDatePast) setIsPickerOpen(true);
    else editor.saveGoal();
  }

  function renderTextInput(field: GoalTextField): ReactElement {
    return (
      <GoalTextInput
        key={field}
        ref={(input) => {
          inputsRef.current[field] = input;
        }}
        field={field}
        value={content[field]}
        hasSubmitted={hasSubmitted}
        onChangeText={(text) => draft.updateDraft({ [field]: text })}
      />
    );
  }

  return (
    <ScrollBody
      footer={<Button label={t('common.save')} isLoading={editor.isSaving} onPress={submitForm} />}
    >
      {editor.isBlockedByLimit && <GoalLimitBanner />}
      {renderTextInput('title')}
      <DueDateField
        timeBound={content.timeBound}
        isPast={isDueDatePast}
        onPress={() => setIsPickerOpen(true)}
      />
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="heading">
          {t('goals.editor.smartTitle')}
        </Text>
        <Text variant="small" color="textMuted">
          {t('goals.editor.smartHint')}
        </Text>
      </View>
      {SMART_TEXT_FIELDS.map(renderTextInput)}
      {isPickerOpen && (
        <DueDateSheet
          timeBound={content.timeBound}
          onSelect={(timeBound) => draft.updateDraft({ timeBound })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { gap: space[0.5], paddingTop: space[2] },
});
