import { createStore, type StoreApi } from 'zustand';

import type { AuthenticationResult } from '@/platform/deviceLock';
import type { PlatformServices } from '@/platform/PlatformServices';

export const LOCK_STORAGE_KEY = 'isAppLockEnabled';
/** The person may have left the app from a picker, so a longer absence locks it after all. */
export const MAX_SUSPENSION_MS = 3 * 60_000;

type LockPlatform = Pick<PlatformServices, 'deviceLock' | 'keyValueStorage' | 'lifecycle'>;

export interface LockState {
  isEnabled: boolean;
  /** The owner must authenticate before content is shown. */
  isLocked: boolean;
  /** The app is not in the foreground, and the app switcher may be showing it. */
  isObscured: boolean;
  unlockApp: (promptMessage: string) => Promise<AuthenticationResult>;
  setLockEnabled: (isEnabled: boolean, promptMessage: string) => Promise<AuthenticationResult>;
}

/** The setting belongs to the device, so signing out and in again does not bypass the lock. */
export async function createLockStore(platform: LockPlatform): Promise<StoreApi<LockState>> {
  const { deviceLock, keyValueStorage } = platform;
  const isEnabledAtLaunch = (await keyValueStorage.getItem(LOCK_STORAGE_KEY)) === 'true';

  const store = createStore<LockState>((set, get) => ({
    isEnabled: isEnabledAtLaunch,
    isLocked: isEnabledAtLaunch,
    isObscured: false,

    unlockApp: async (promptMessage) => {
      const result = await deviceLock.authenticateOwner(promptMessage);
      // Only the owner can remove the passcode. The lock applies again once the device has one.
      if (result !== 'rejected' && !get().isObscured) set({ isLocked: false });
      return result;
    },

    setLockEnabled: async (isEnabled, promptMessage) => {
      const result = await deviceLock.authenticateOwner(promptMessage);
      if (result === 'authenticated' || (result === 'noPasscode' && !isEnabled)) {
        await keyValueStorage.setItem(LOCK_STORAGE_KEY, String(isEnabled));
        set({ isEnabled });
      }
      return result;
    },
  }));

  subscribeToLifecycle(store, platform);
  return store;
}

function subscribeToLifecycle(
  store: StoreApi<LockState>,
  { deviceLock, lifecycle }: LockPlatform,
): void {
  let suspendedAt: number | null = null;

  lifecycle.subscribe((appState) => {
    const { isEnabled, isLocked } = store.getState();

    if (appState === 'active') {
      const hasSuspensionExpired =
        suspendedAt !== null && Date.now() - suspendedAt > MAX_SUSPENSION_MS;
      suspendedAt = null;
      store.setState({
        isObscured: false,
        isLocked: isEnabled && (isLocked || hasSuspensionExpired),
      });
    } else if (appState === 'background' && deviceLock.isSuspended()) {
      suspendedAt = Date.now();
    } else if (appState === 'background') {
      store.setState({ isObscured: isEnabled, isLocked: isEnabled });
    } else if (!isLocked) {
      // iOS is `inactive` in the app switcher and under system dialogs.
      store.setState({ isObscured: isEnabled });
    }
  });
}
