import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Screen } from '../ui';

/** Covers the whole window, including native dialogs and sheets that were left open. */
export function LockOverlay({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  const screen = <Screen>{children}</Screen>;

  // iOS cannot present a Modal while another view controller is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={BackHandler.exitApp}
    >
      {screen}
    </Modal>
  );
}
