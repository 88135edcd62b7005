// fflate either needs the whole file in memory or finds members by scanning for signatures, which
// also occur by chance inside stored photos. So the central directory is read here. Field offsets
// are those of the ZIP file format specification (APPNOTE.TXT).
import type { ReadableFile } from '@/platform/archive';

import { ArchiveError } from '../ArchiveError';
import { BYTES_PER_MB, MAX_MEMBER_COUNT } from '../archiveFormat';
import type { ReportProgress } from '../progress';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** The value of a 32-bit field whose real value is in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * BYTES_PER_MB;

export interface ZipMember {
  /** Uses forward slashes. Only for lookup and error messages, never for an output path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, like the checksums of fflate. */
  crc32: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  headerOffset: number;
}

interface DirectoryLocation {
  memberCount: number;
  sizeBytes: number;
  offset: number;
}

export async function listZipMembers(
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<ZipMember[]> {
  const { memberCount, sizeBytes, offset } = await locateDirectory(file);
  if (memberCount > MAX_MEMBER_COUNT) throw new ArchiveError('too_many_members');
  if (sizeBytes > MAX_DIRECTORY_BYTES) throw new ArchiveError('damaged');

  const directory = await readView(file, offset, sizeBytes);
  const members: ZipMember[] = [];
  let position = 0;
  while (position < sizeBytes) {
    if (members.length === MAX_MEMBER_COUNT) throw new ArchiveError('too_many_members');
    const { member, nextPosition } = parseCentralHeader(directory, position);
    members.push(member);
    position = nextPosition;
    await reportProgress(position / sizeBytes);
  }
  // Writers without ZIP64 store only the low 16 bits of the count.
  if ((members.length - memberCount) % 2 ** 16 !== 0) throw new ArchiveError('damaged');
  return members;
}

/** Returns the offset of the member's data. No checksum covers names, so both copies must match. */
export async function verifyLocalHeader(file: ReadableFile, member: ZipMember): Promise<number> {
  const header = await readView(file, member.headerOffset, LOCAL_HEADER.length);
  const nameOffset = member.headerOffset + LOCAL_HEADER.length;
  const name = await readView(file, nameOffset, header.getUint16(26, true));
  if (decodeName(name) !== member.name) throw new ArchiveError('damaged');
  return nameOffset + name.byteLength + header.getUint16(28, true);
}

function decodeName(name: DataView): string {
  return new TextDecoder().decode(name).replaceAll('\\', '/');
}

async function readView(file: ReadableFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.sizeBytes) throw new ArchiveError('damaged');
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function locateDirectory(file: ReadableFile): Promise<DirectoryLocation> {
  if (file.sizeBytes < END_RECORD.length) throw new ArchiveError('not_zip');
  const tailLength = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH,
  );
  const tail = await readView(file, file.sizeBytes - tailLength, tailLength);

  for (let position = tailLength - END_RECORD.length; position >= 0; position--) {
    if (!hasSignature(tail, position, END_RECORD)) continue;
    const locatorPosition = position - ZIP64_LOCATOR.length;
    if (locatorPosition >= 0 && hasSignature(tail, locatorPosition, ZIP64_LOCATOR)) {
      return readZip64EndRecord(file, getUint64(tail, locatorPosition + 8));
    }
    return {
      memberCount: tail.getUint16(position + 10, true),
      sizeBytes: tail.getUint32(position + 12, true),
      offset: tail.getUint32(position + 16, true),
    };
  }

  const startsAsZip = hasSignature(await readView(file, 0, 4), 0, LOCAL_HEADER);
  throw new ArchiveError(startsAsZip ? 'truncated' : 'not_zip');
}

async function readZip64EndRecord(file: ReadableFile, offset: number): Promise<DirectoryLocation> {
  const record = await readView(file, offset, ZIP64_END_RECORD.length);
  if (!hasSignature(record, 0, ZIP64_END_RECORD)) throw new ArchiveError('damaged');
  return {
    memberCount: getUint64(record, 32),
    sizeBytes: getUint64(record, 40),
    offset: getUint64(record, 48),
  };
}

function parseCentralHeader(
  directory: DataView,
  position: number,
): { member: ZipMember; nextPosition: number } {
  const header = sliceView(directory, position, CENTRAL_HEADER.length);
  if (!hasSignature(header, 0, CENTRAL_HEADER)) throw new ArchiveError('damaged');
  const namePosition = position + CENTRAL_HEADER.length;
  const name = sliceView(directory, namePosition, header.getUint16(28, true));
  const extraPosition = namePosition + name.byteLength;
  const extraFields = sliceView(directory, extraPosition, header.getUint16(30, true));
  const commentLength = header.getUint16(32, true);

  // The ZIP64 field holds only the marked values, in the order in which they are read below.
  let zip64ValueIndex = 0;
  function readExtensibleField(fieldOffset: number): number {
    const value = header.getUint32(fieldOffset, true);
    if (value !== ZIP64_MARKER) return value;
    return getUint64(findZip64Field(extraFields), 8 * zip64ValueIndex++);
  }

  return {
    member: {
      name: decodeName(name),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      compressionMethod: header.getUint16(10, true),
      crc32: header.getInt32(16, true),
      sizeBytes: readExtensibleField(24),
      compressedSizeBytes: readExtensibleField(20),
      headerOffset: readExtensibleField(42),
    },
    nextPosition: extraPosition + extraFields.byteLength + commentLength,
  };
}

function findZip64Field(extraFields: DataView): DataView {
  let position = 0;
  while (position + 4 <= extraFields.byteLength) {
    const field = sliceView(extraFields, position + 4, extraFields.getUint16(position + 2, true));
    if (extraFields.getUint16(position, true) === ZIP64_EXTRA_FIELD_ID) return field;
    position += 4 + field.byteLength;
  }
  throw new ArchiveError('damaged');
}

function hasSignature(view: DataView, position: number, record: { signature: number }): boolean {
  return view.getUint32(position, true) === record.signature;
}

function sliceView(view: DataView, position: number, length: number): DataView {
  if (position + length > view.byteLength) throw new ArchiveError('damaged');
  return new DataView(view.buffer, view.byteOffset + position, length);
}

function getUint64(view: DataView, position: number): number {
  const field = sliceView(view, position, 8);
  return field.getUint32(0, true) + field.getUint32(4, true) * 2 ** 32;
}
