import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { permaColors, radii } from '@/theme';

const DURATION_MS = 1500;
const PARTICLE_COUNT = 30;
const TRAVEL_DISTANCES = [150, 90, 125, 70];
const FALL_DISTANCE = 36;
const COLORS = Object.values(permaColors);

/** Bursts once from the center of its parent. Renders nothing with Reduce Motion. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.origin]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = TRAVEL_DISTANCES[index % TRAVEL_DISTANCES.length] ?? 0;
  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * fraction },
        { translateY: Math.sin(angle) * distance * fraction + FALL_DISTANCE * fraction ** 4 },
        { rotate: `${angle + fraction * Math.PI * 1.5}rad` },
      ],
    };
  });
  const backgroundColor = COLORS[index % COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 14, borderRadius: radii.full },
});
