/** For each device that has written a record, the `updatedAt` of its latest write. */
export type VersionVector = Record<string, number>;

/** True when `version` contains every write of `other`, which includes the case of equal vectors. */
export function includesVersion(version: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(
    ([deviceId, updatedAt]) => (version[deviceId] ?? -1) >= updatedAt,
  );
}

export function getLatestWriteTime(version: VersionVector): number {
  return Object.values(version).reduce((latest, time) => Math.max(latest, time), -1);
}
