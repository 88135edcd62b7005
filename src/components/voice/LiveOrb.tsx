import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { PersonaId } from '@/domain/persona';
import { applyOpacity, personaGradients, radii } from '@/theme';

import { PersonaOrb } from './PersonaOrb';

const PULSE_AMPLITUDE = 0.6;
const PULSE_DURATION_MS = 1100;

interface LiveOrbProps {
  personaId: PersonaId;
  /** The diameter of the outer halo at rest. */
  size: number;
  level: SharedValue<number>;
  isPulsing: boolean;
  isDimmed: boolean;
}

/** Follows the audio level, and pulses slowly while the coach is preparing a reply. */
export const LiveOrb = memo(function LiveOrb({
  personaId,
  size,
  level,
  isPulsing,
  isDimmed,
}: LiveOrbProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pulse = useSharedValue(0);
  const intensity = useDerivedValue(() =>
    isMotionReduced ? 0 : Math.max(level.get(), pulse.get()),
  );

  useEffect(() => {
    pulse.set(
      isPulsing
        ? withRepeat(withTiming(PULSE_AMPLITUDE, { duration: PULSE_DURATION_MS }), -1, true)
        : withTiming(0),
    );
  }, [isPulsing, pulse]);

  const outerHaloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.1 * intensity.get() }],
  }));
  const innerHaloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.84 + 0.1 * intensity.get() }],
  }));
  const orbStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.07 * intensity.get() }] }));

  const haloColor = personaGradients[personaId].end;
  return (
    <View style={[styles.container, { width: size, height: size }, isDimmed && styles.dimmed]}>
      <Animated.View
        style={[styles.halo, { backgroundColor: applyOpacity(haloColor, 0.09) }, outerHaloStyle]}
      />
      <Animated.View
        style={[styles.halo, { backgroundColor: applyOpacity(haloColor, 0.14) }, innerHaloStyle]}
      />
      <Animated.View style={orbStyle}>
        <PersonaOrb personaId={personaId} size={Math.round(0.7 * size)} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.45 },
  halo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.full },
});
