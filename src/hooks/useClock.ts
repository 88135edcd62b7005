import { useCallback, useSyncExternalStore } from 'react';

import { toCalendarDay } from '@/domain/dates';

import { usePlatform } from './useAppServices';

const REFRESH_INTERVAL_MS = 30_000;

/** Derives a value from the current time, and re-renders only when that value changes. */
export function useClock<Value extends string | number>(
  selectValue: (now: number) => Value,
): Value {
  const { lifecycle } = usePlatform();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, REFRESH_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => selectValue(Date.now()));
}

/** The local calendar day as `YYYY-MM-DD`. */
export function useToday(): string {
  return useClock(toCalendarDay);
}
