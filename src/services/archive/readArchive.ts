import type { Photo } from '@/domain/photo';
import type { PickedFile, ReadableFile } from '@/platform/archive';

import { ArchiveError } from './ArchiveError';
import {
  getPhotoMemberName,
  MAX_ARCHIVE_BYTES,
  MAX_PHOTO_BYTES,
  MAX_RECORDS_BYTES,
  RECORDS_MEMBER_NAME,
  type ArchiveContent,
} from './archiveFormat';
import { scaleProgress, type ReportProgress } from './progress';
import { parseRecordsJson } from './recordsJson';
import { listZipMembers, verifyLocalHeader, type ZipMember } from './zip/centralDirectory';
import { readZipMember } from './zip/readZipMember';

export interface Archive extends ArchiveContent {
  file: ReadableFile;
  /** By photo id. A photo whose file is not in the archive has no member. */
  photoMembers: Map<string, ZipMember>;
}

/** Validates the limits and the records of an archive, without reading its photos. */
export async function readArchive(
  pickedFile: Pick<PickedFile, 'sizeBytes' | 'openFile'>,
  reportProgress: ReportProgress,
): Promise<Archive> {
  // Checked before openFile, which may copy the file.
  assertArchiveSize(pickedFile.sizeBytes ?? 0);
  const file = await pickedFile.openFile();
  const members = await listZipMembers(file, scaleProgress(reportProgress, 0, 0.1));
  assertArchiveSize(members.reduce((sum, member) => sum + member.sizeBytes, 0));

  const recordsMember = findRecordsMember(members);
  const json = await readText(file, recordsMember, scaleProgress(reportProgress, 0.1, 0.7));
  const content = await parseRecordsJson(json, scaleProgress(reportProgress, 0.7, 1));

  const rootDirectory = recordsMember.name.slice(0, -RECORDS_MEMBER_NAME.length);
  const photoMembers = findPhotoMembers(members, rootDirectory, content.records.photo);
  if (photoMembers.size < content.records.photo.length) {
    // A photo whose name is corrupted must be reported as damage, not as left out of the archive.
    for (const member of members) {
      await verifyLocalHeader(file, member);
      await reportProgress(1);
    }
  }
  return { ...content, file, photoMembers };
}

function findPhotoMembers(
  members: ZipMember[],
  rootDirectory: string,
  photos: Photo[],
): Map<string, ZipMember> {
  const membersByName = new Map(members.map((member) => [member.name, member]));
  const photoMembers = new Map<string, ZipMember>();
  for (const { id } of photos) {
    const member = membersByName.get(rootDirectory + getPhotoMemberName(id));
    if (!member) continue;
    if (member.sizeBytes > MAX_PHOTO_BYTES) throw new ArchiveError('photo_too_large', member.name);
    photoMembers.set(id, member);
  }
  return photoMembers;
}

function assertArchiveSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) throw new ArchiveError('archive_too_large');
}

/** Searches at any depth, because zipping an unpacked export adds its directory to every name. */
function findRecordsMember(members: ZipMember[]): ZipMember {
  const [member, ...otherMembers] = members.filter(({ name }) =>
    `/${name}`.endsWith(`/${RECORDS_MEMBER_NAME}`),
  );
  if (!member) throw new ArchiveError('not_norte');
  if (otherMembers.length > 0) throw new ArchiveError('multiple_exports');
  if (member.sizeBytes > MAX_RECORDS_BYTES) throw new ArchiveError('records_too_large');
  return member;
}

async function readText(
  file: ReadableFile,
  member: ZipMember,
  reportProgress: ReportProgress,
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  let isValidUtf8 = true;
  await readZipMember(file, member, (chunk, offset) => {
    try {
      parts.push(decoder.decode(chunk, { stream: true }));
    } catch {
      // Reading continues, so that a checksum mismatch is reported as the cause.
      isValidUtf8 = false;
    }
    return reportProgress(offset / Math.max(1, member.sizeBytes));
  });
  if (!isValidUtf8) throw new ArchiveError('invalid_json');
  return parts.join('');
}
