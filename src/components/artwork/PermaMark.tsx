import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Ellipse } from 'react-native-svg';

import { PERMA_ELEMENTS } from '@/domain/purpose';
import { artworkColors, permaColors, radii } from '@/theme';

import { Logo } from './Logo';

const PETAL_DELAY_MS = 320;
const PETAL_OPEN_DURATION_MS = 700;
const PETAL_PULSE_DURATION_MS = 1600;

interface PermaMarkProps {
  size: number;
  /** Opens the petals one by one, then keeps them pulsing. */
  isAnimated?: boolean;
}

export function PermaMark({ size, isAnimated = false }: PermaMarkProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const centerSize = size * 0.31;
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {PERMA_ELEMENTS.map((element, index) => (
        <Petal
          key={element}
          index={index}
          color={permaColors[element]}
          isAnimated={isAnimated && !isMotionReduced}
        />
      ))}
      <View style={[styles.centered, styles.disc, { width: centerSize, height: centerSize }]}>
        <Logo size={size * 0.21} color={artworkColors.white} />
      </View>
    </View>
  );
}

interface PetalProps {
  index: number;
  color: string;
  isAnimated: boolean;
}

function Petal({ index, color, isAnimated }: PetalProps): ReactElement {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isAnimated ? scale.get() : 1 }],
  }));
  const angle = (360 / PERMA_ELEMENTS.length) * index;

  useEffect(() => {
    if (!isAnimated) return;
    const opening = withTiming(1, {
      duration: PETAL_OPEN_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
    const pulsing = withRepeat(withTiming(0.88, { duration: PETAL_PULSE_DURATION_MS }), -1, true);
    scale.set(withDelay(index * PETAL_DELAY_MS, withSequence(opening, pulsing)));
  }, [index, isAnimated, scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 200 200">
        <Ellipse
          cx={100}
          cy={58}
          rx={39}
          ry={54}
          fill={color}
          fillOpacity={0.72}
          transform={`rotate(${angle} 100 100)`}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.full, backgroundColor: artworkColors.black },
});
