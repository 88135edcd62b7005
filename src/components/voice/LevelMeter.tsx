import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStyleHook, radii } from '@/theme';

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHTS = [7, 13, 23, 35, 19, 42, 27, 15, 29, 13, 7];

interface LevelMeterProps {
  level: SharedValue<number>;
  /** False while the microphone is off. */
  isActive: boolean;
}

export const LevelMeter = memo(function LevelMeter(props: LevelMeterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('voice.controls.level')} style={styles.meter}>
      {MAX_BAR_HEIGHTS.map((maxHeight, index) => (
        <LevelBar key={index} {...props} maxHeight={maxHeight} />
      ))}
    </View>
  );
});

function LevelBar({
  level,
  isActive,
  maxHeight,
}: LevelMeterProps & { maxHeight: number }): ReactElement {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: BAR_WIDTH + (isActive ? (maxHeight - BAR_WIDTH) * level.get() : 0),
  }));
  return <Animated.View style={[styles.bar, !isActive && styles.inactiveBar, heightStyle]} />;
}

const useStyles = createStyleHook((colors) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.text },
  inactiveBar: { opacity: 0.25 },
}));
