import type { Entry } from './entry';
import type { RecordInput } from './records';

interface EntryResolution {
  /** Null when both devices deleted the entry. */
  winner: Entry | null;
  /** The losing version, if it has content that the winner lacks. */
  loser?: Entry;
}

/** A tie goes to `remote`, the version that reached the server first, on every device. */
export function selectLaterVersion<Version extends { updatedAt: number }>(
  local: Version,
  remote: Version,
): Version {
  return local.updatedAt > remote.updatedAt ? local : remote;
}

/** Null stands for a deletion, which never discards an edit that the deleting device had not seen. */
export function resolveEntryConflict(local: Entry | null, remote: Entry | null): EntryResolution {
  if (!local || !remote) return { winner: local ?? remote };
  const later = selectLaterVersion(local, remote);
  const earlier = later === local ? remote : local;
  const winner = { ...later, hiddenFromCoach: local.hiddenFromCoach || remote.hiddenFromCoach };
  return includesContent(winner, earlier) ? { winner } : { winner, loser: earlier };
}

export function createRevisionFromEntry(id: string, entry: Entry): RecordInput<'entryRevision'> {
  const { title, body, photoIds } = entry;
  return { id, entryId: entry.id, title, body, photoIds, writtenAt: entry.updatedAt };
}

function includesContent(entry: Entry, other: Entry): boolean {
  return (
    entry.title === other.title &&
    entry.body === other.body &&
    other.photoIds.every((photoId) => entry.photoIds.includes(photoId))
  );
}
