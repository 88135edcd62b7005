import type { PlatformServices } from '@/platform/PlatformServices';

const DEVICE_ID_KEY = 'deviceId';
/** The last group of a UUID has 48 random bits. Every record's version repeats the id. */
const DEVICE_ID_LENGTH = 12;

/**
 * The id is in secure storage because a backup does not copy that to another device. Two devices
 * with one id could not detect their concurrent edits.
 */
export async function loadDeviceId({
  secureStorage,
  createId,
}: Pick<PlatformServices, 'secureStorage' | 'createId'>): Promise<string> {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = createId().slice(-DEVICE_ID_LENGTH);
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
