import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterCounter } from '@/components/common/CharacterCounter';
import { DraftStatusLabel } from '@/components/common/DraftStatusLabel';
import { Button, ButtonRow, Chip, ScrollBody, TextField } from '@/components/ui';
import {
  ANSWER_MAX_LENGTH,
  ANSWER_MIN_LENGTH,
  findAnswerError,
  TAGS_BY_QUESTION,
  type AnswersDraft,
  type OnboardingQuestion,
  type OnboardingTag,
} from '@/domain/onboarding';
import type { Draft } from '@/hooks/useDraft';
import { useHaptics } from '@/hooks/useHaptics';
import { space } from '@/theme';

import { StepHeading } from './StepHeading';
import { StepProgress } from './StepProgress';

interface QuestionStepProps {
  question: OnboardingQuestion;
  draft: Draft<AnswersDraft>;
  nextLabel: string;
  onBack?: () => void;
  onNext: () => void;
}

export function QuestionStep({
  question,
  draft,
  nextLabel,
  onBack,
  onNext,
}: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const answer = draft.value[question];
  const error = findAnswerError(answer);
  const visibleError = hasSubmitted || error === 'tooLong' ? error : null;

  function submitAnswer(): void {
    setHasSubmitted(true);
    if (!error) onNext();
  }

  function toggleTag(tag: OnboardingTag): void {
    playHaptic('selection');
    draft.updateDraft(({ tags }) => ({
      tags: tags.includes(tag) ? tags.filter((otherTag) => otherTag !== tag) : [...tags, tag],
    }));
  }

  return (
    <ScrollBody
      footer={
        <ButtonRow
          secondary={
            onBack && (
              <Button
                variant="secondary"
                label={t('common.back')}
                accessibilityLabel={t('onboarding.previousQuestion')}
                onPress={onBack}
              />
            )
          }
          primary={<Button label={nextLabel} onPress={submitAnswer} />}
        />
      }
    >
      <StepProgress question={question} />
      <StepHeading
        title={t(`onboarding.questions.${question}.prompt`)}
        hint={t(`onboarding.questions.${question}.hint`)}
      />
      <TextField
        multiline
        scrollEnabled={false}
        isLabelHidden
        label={t(`onboarding.questions.${question}.name`)}
        placeholder={t(`onboarding.questions.${question}.placeholder`)}
        value={answer}
        onChangeText={(text) => draft.updateDraft({ [question]: text })}
        error={
          visibleError
            ? t(`onboarding.answerErrors.${visibleError}`, {
                minLength: ANSWER_MIN_LENGTH,
                maxLength: ANSWER_MAX_LENGTH,
              })
            : undefined
        }
        // The message stays near the caret, where the keyboard cannot cover it.
        errorPosition={error === 'tooShort' ? 'above' : 'below'}
        footer={
          <>
            {answer !== '' && <DraftStatusLabel status={draft.status} />}
            <CharacterCounter text={answer} maxLength={ANSWER_MAX_LENGTH} />
          </>
        }
        style={styles.input}
      />
      <View role="group" aria-label={t('onboarding.tagsLabel')} style={styles.tags}>
        {TAGS_BY_QUESTION[question].map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={t(`onboarding.tags.${tag}`)}
            isSelected={draft.value.tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 136 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
});
