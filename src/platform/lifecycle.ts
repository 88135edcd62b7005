import { AppState, type AppStateStatus } from 'react-native';

export interface Lifecycle {
  /** Returns a function that unsubscribes `listener`. */
  subscribe: (listener: (state: AppStateStatus) => void) => () => void;
}

export const lifecycle: Lifecycle = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
