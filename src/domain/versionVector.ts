/** For each device that has written a record, the `updatedAt` of its latest write. */
export type VersionVector = Record<string, number>;

type VersionOrder = 'equal' | 'newer' | 'older' | 'concurrent';

/** Two versions are concurrent when each contains a write that the other lacks. */
export function compareVersions(version: VersionVector, other: VersionVector): VersionOrder {
  const isAhead = hasLaterWrite(version, other);
  const isBehind = hasLaterWrite(other, version);
  if (isAhead) return isBehind ? 'concurrent' : 'newer';
  return isBehind ? 'older' : 'equal';
}

export function mergeVersions(version: VersionVector, other: VersionVector): VersionVector {
  const merged = { ...version };
  for (const [deviceId, updatedAt] of Object.entries(other)) {
    merged[deviceId] = Math.max(updatedAt, version[deviceId] ?? 0);
  }
  return merged;
}

/** An `updatedAt` that `baseVersion` lacks belongs to an edit on this device. */
export function getLocalVersion(
  { baseVersion, updatedAt }: { baseVersion: VersionVector | null; updatedAt: number },
  deviceId: string,
): VersionVector {
  return baseVersion && Object.values(baseVersion).includes(updatedAt)
    ? baseVersion
    : { ...baseVersion, [deviceId]: updatedAt };
}

function hasLaterWrite(version: VersionVector, other: VersionVector): boolean {
  return Object.entries(version).some(([deviceId, time]) => time > (other[deviceId] ?? -1));
}
