import { useCallback } from 'react';

import type { HapticEffect } from '@/platform/haptics';

import { useAppServices } from './useAppServices';

/** Returns a function that plays an effect unless haptics are turned off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { platform, settingsStore } = useAppServices();
  return useCallback(
    (effect) => {
      if (settingsStore.getState().hapticsOn) void platform.playHaptic(effect);
    },
    [platform, settingsStore],
  );
}
