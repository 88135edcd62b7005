import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

/** Slightly longer than the interval between two levels, so that the motion is continuous. */
const SMOOTHING_MS = 140;

/** Follows `levelStore` on the UI thread, without rendering. */
export function useAudioLevel(levelStore: StoreApi<number>): SharedValue<number> {
  const level = useSharedValue(0);
  useEffect(
    () => levelStore.subscribe((value) => level.set(withTiming(value, { duration: SMOOTHING_MS }))),
    [level, levelStore],
  );
  return level;
}
