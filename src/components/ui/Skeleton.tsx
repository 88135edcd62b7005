import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook, radii, space } from '@/theme';

interface SkeletonProps {
  /** One block is drawn for each height, in the shape of the content that is loading. */
  heights: number[];
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ heights, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle, style]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: space[3] },
  block: { borderRadius: radii.card, backgroundColor: colors.backgroundSecondary },
}));
