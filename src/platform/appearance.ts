import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Settings } from '@/domain/profile';

export interface SystemAppearance {
  /** Makes native dialogs, pickers and the keyboard follow the app's setting. */
  setAppearance: (appearance: Settings['appearance']) => void;
  /** Sets the window color, which is visible during rotation and transitions. */
  setBackgroundColor: (color: string) => Promise<void>;
}

export const systemAppearance: SystemAppearance = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setBackgroundColor: setBackgroundColorAsync,
};
