import { authenticateAsync } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { isAppLockSuspended, runWithoutAppLock } from './appLockExemption';

export type AuthenticationResult = 'authenticated' | 'rejected' | 'noPasscode';

export interface DeviceLock {
  /** Asks for biometrics or the device passcode. */
  authenticateOwner: (promptMessage: string) => Promise<AuthenticationResult>;
  /** True while a `background` state only means that system UI covers the app. */
  isSuspended: () => boolean;
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}

const NO_PASSCODE_ERROR = Platform.OS === 'android' ? 'not_enrolled' : 'passcode_not_set';
const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  authenticateOwner: async (promptMessage) => {
    // Android can show the passcode prompt as a separate activity.
    const result = await runWithoutAppLock(() =>
      authenticateAsync({ promptMessage, requireConfirmation: false }),
    );
    if (result.success) return 'authenticated';
    return result.error === NO_PASSCODE_ERROR ? 'noPasscode' : 'rejected';
  },

  isSuspended: isAppLockSuspended,

  setAppSwitcherProtection: (isEnabled) => {
    if (Platform.OS === 'android') {
      // FLAG_SECURE blanks the preview, and also blocks screenshots.
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
