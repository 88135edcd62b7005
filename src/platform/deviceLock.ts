export type DeviceLock = object;

export const deviceLock: DeviceLock = {};
