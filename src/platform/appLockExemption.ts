import { Platform } from 'react-native';

let openSystemUiCount = 0;

/**
 * Wraps a call that opens system UI: a picker, the camera, the share sheet or a permission dialog.
 * Android reports these as leaving the app, which would otherwise lock it.
 */
export async function runWithoutAppLock<Result>(
  openSystemUi: () => Promise<Result>,
): Promise<Result> {
  openSystemUiCount += 1;
  try {
    return await openSystemUi();
  } finally {
    openSystemUiCount -= 1;
  }
}

/** Always false on iOS, where the app stays in the foreground under system UI. */
export function isAppLockSuspended(): boolean {
  return Platform.OS === 'android' && openSystemUiCount > 0;
}
