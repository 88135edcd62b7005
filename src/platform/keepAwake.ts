import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'norte';

export function setKeepAwake(isEnabled: boolean): void {
  const applyChange = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
  // Android rejects when the activity is gone, and then there is no screen to keep on.
  applyChange(KEEP_AWAKE_TAG).catch(() => undefined);
}
