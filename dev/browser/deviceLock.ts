import type { DeviceLock } from '@/platform/deviceLock';

export const browserDeviceLock: DeviceLock = {};
