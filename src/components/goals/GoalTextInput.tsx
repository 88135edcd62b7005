import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterCounter } from '@/components/common/CharacterCounter';
import { TextField, type TextInputProps } from '@/components/ui';
import { findGoalTextError, getGoalTextMaxLength, type GoalTextField } from '@/domain/goalDraft';
import { countCharacters } from '@/domain/text';

/** The counter appears once the text reaches this fraction of its limit. */
const COUNTER_THRESHOLD = 0.8;

interface GoalTextInputProps extends Pick<TextInputProps, 'ref' | 'onChangeText'> {
  field: GoalTextField;
  value: string;
  hasSubmitted: boolean;
}

export function GoalTextInput({
  field,
  value,
  hasSubmitted,
  ...props
}: GoalTextInputProps): ReactElement {
  const { t } = useTranslation();
  const maxLength = getGoalTextMaxLength(field);
  const error = findGoalTextError(field, value);
  const isErrorVisible = error !== null && (hasSubmitted || error === 'tooLong');
  const isCounterVisible = countCharacters(value) >= maxLength * COUNTER_THRESHOLD;
  return (
    <TextField
      {...props}
      multiline
      scrollEnabled={false}
      submitBehavior={field === 'title' ? 'blurAndSubmit' : 'newline'}
      returnKeyType={field === 'title' ? 'done' : 'default'}
      label={t(`goals.fields.${field}`)}
      placeholder={t(`goals.editor.placeholders.${field}`)}
      value={value}
      error={isErrorVisible ? t(`goals.editor.errors.${error}`, { maxLength }) : undefined}
      footer={isCounterVisible && <CharacterCounter text={value} maxLength={maxLength} />}
    />
  );
}
