import type { AuthenticationResult, DeviceLock } from '@/platform/deviceLock';

import { chooseInBrowserDialog } from './dialogs';

export const browserDeviceLock: DeviceLock = {
  authenticateOwner: async (promptMessage) => {
    const result = await chooseInBrowserDialog<AuthenticationResult>({
      title: promptMessage,
      message: 'A phone asks for biometrics or its passcode here.',
      cancelLabel: 'Fail',
      choices: [
        { label: 'Pass', value: 'authenticated' },
        { label: 'No passcode', value: 'noPasscode' },
      ],
    });
    return result ?? 'rejected';
  },
  isSuspended: () => false,
  setAppSwitcherProtection: async () => undefined,
};
