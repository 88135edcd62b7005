import { Inflate, ZipPassThrough } from 'fflate';

import type { ReadableFile } from '@/platform/archive';

import { ArchiveError } from '../ArchiveError';
import { verifyLocalHeader, type ZipMember } from './centralDirectory';

const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;
/** DEFLATE expands at most about 1,000 times, which bounds the memory that one chunk can take. */
const CHUNK_BYTES = 32 * 1024;

/**
 * Passes the content of `member` to `onChunk`, in order and at most `member.sizeBytes` in total.
 * The content is verified only when the returned promise resolves.
 */
export async function readZipMember(
  file: ReadableFile,
  member: ZipMember,
  onChunk: (chunk: Uint8Array, offset: number) => Promise<void>,
): Promise<void> {
  const decompressChunk = createDecompressor(member);
  const startOffset = await verifyLocalHeader(file, member);
  const endOffset = startOffset + member.compressedSizeBytes;
  if (endOffset > file.sizeBytes) throw new ArchiveError('damaged_member', member.name);

  // fflate verifies no checksum, and exposes its CRC-32 only through its writer streams.
  const digest = new ZipPassThrough(member.name);
  digest.ondata = (): void => undefined;

  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, endOffset - offset);
    const isFinal = offset + length === endOffset;
    const chunk = decompressChunk(await file.readBytes(offset, length), isFinal);
    digest.push(chunk);
    if (digest.size > member.sizeBytes) break;
    await onChunk(chunk, digest.size - chunk.length);
  }

  digest.push(new Uint8Array(), true);
  if (digest.size !== member.sizeBytes || digest.crc !== member.crc32) {
    throw new ArchiveError('damaged_member', member.name);
  }
}

function createDecompressor(
  member: ZipMember,
): (chunk: Uint8Array, isFinal: boolean) => Uint8Array {
  if (member.isEncrypted) throw new ArchiveError('encrypted');
  if (member.compressionMethod === METHOD_STORED) return (chunk) => chunk;
  if (member.compressionMethod !== METHOD_DEFLATED) {
    throw new ArchiveError('unsupported_compression');
  }

  // Inflate calls back synchronously, once for each push.
  let output: Uint8Array;
  const inflater = new Inflate((bytes) => {
    output = bytes;
  });
  return (chunk, isFinal) => {
    try {
      inflater.push(chunk, isFinal);
    } catch {
      throw new ArchiveError('damaged_member', member.name);
    }
    return output;
  };
}
