import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { Icon, Text } from '@/components/ui';
import { ONBOARDING_QUESTIONS, type OnboardingQuestion } from '@/domain/onboarding';
import { useTheme } from '@/theme';

/** Includes a ring in the background color, which separates the circle from the line. */
const STEP_SIZE = 38;
const RING_WIDTH = 5;

export const StepProgress = memo(function StepProgress({
  question,
}: {
  question: OnboardingQuestion;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex = ONBOARDING_QUESTIONS.indexOf(question);

  // Hidden from screen readers: the navigation bar's title gives the step.
  return (
    <View aria-hidden>
      <StepIndicator
        stepCount={ONBOARDING_QUESTIONS.length}
        currentPosition={currentIndex}
        labels={ONBOARDING_QUESTIONS.map((name) => t(`onboarding.questions.${name}.name`))}
        customStyles={{
          stepIndicatorSize: STEP_SIZE,
          currentStepIndicatorSize: STEP_SIZE,
          stepStrokeWidth: RING_WIDTH,
          currentStepStrokeWidth: RING_WIDTH,
          stepStrokeCurrentColor: colors.background,
          stepStrokeFinishedColor: colors.background,
          stepStrokeUnFinishedColor: colors.background,
          stepIndicatorCurrentColor: colors.primary,
          stepIndicatorFinishedColor: colors.primary,
          stepIndicatorUnFinishedColor: colors.backgroundSecondary,
          separatorStrokeWidth: 2,
          separatorFinishedColor: colors.primary,
          separatorUnFinishedColor: colors.separator,
        }}
        renderStepIndicator={({ position }) =>
          position < currentIndex ? (
            <Icon name="checkmark" size={16} color="onPrimary" />
          ) : (
            <Text
              variant="caption"
              weight="semibold"
              allowFontScaling={false}
              color={position === currentIndex ? 'onPrimary' : 'textMuted'}
            >
              {position + 1}
            </Text>
          )
        }
        renderLabel={({ position, label }) => (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            color={position <= currentIndex ? 'text' : 'textMuted'}
          >
            {label}
          </Text>
        )}
      />
    </View>
  );
});
