import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { MAX_GOAL_PROGRESS } from '@/domain/goal';
import { layout, useTheme } from '@/theme';

const PROGRESS_STEP = 5;
const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ProgressSliderProps {
  progress: number;
  onChange: (progress: number) => void;
  /** Called when a drag ends, and after each screen reader adjustment. */
  onCommit: (progress: number) => void;
}

/**
 * The native slider sends no `onSlidingComplete` for a screen reader's adjustment, which would
 * then never be saved. The outer view is therefore the accessible control.
 */
export function ProgressSlider({
  progress,
  onChange,
  onCommit,
}: ProgressSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function adjustProgress({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? PROGRESS_STEP : -PROGRESS_STEP;
    onCommit(Math.min(Math.max(progress + step, 0), MAX_GOAL_PROGRESS));
  }

  return (
    <View
      accessible
      // iOS does not map role="slider" to the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={t('goals.progress')}
      aria-valuemin={0}
      aria-valuemax={MAX_GOAL_PROGRESS}
      aria-valuenow={progress}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustProgress}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          value={progress}
          maximumValue={MAX_GOAL_PROGRESS}
          step={PROGRESS_STEP}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.separator}
          onValueChange={(value) => onChange(Math.round(value))}
          onSlidingComplete={(value) => onCommit(Math.round(value))}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The library styles a wrapper; the row direction stretches the native control to its height.
  slider: { flexDirection: 'row', height: layout.touchTarget },
});
