import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { WritableFile } from '@/platform/archive';

/** Each push to the compressor starts a DEFLATE block, so short texts are buffered first. */
const TEXT_BUFFER_LENGTH = 32 * 1024;

/** Streams members to `file`, one after the other, without retaining their content. */
export class ZipWriter {
  sizeBytes = 0;
  memberCount = 0;
  private readonly zip: Zip;

  constructor(file: WritableFile) {
    this.zip = new Zip((error, chunk) => {
      if (error) throw error;
      file.appendBytes(chunk);
      this.sizeBytes += chunk.length;
    });
  }

  addStoredMember(name: string, bytes: Uint8Array): void {
    this.startMember(new ZipPassThrough(name)).push(bytes, true);
  }

  /** Compresses the concatenation of `parts`, and returns its uncompressed size in bytes. */
  async addTextMember(
    name: string,
    parts: Iterable<string>,
    onPartAdded: () => Promise<void>,
  ): Promise<number> {
    const member = this.startMember(new ZipDeflate(name, { level: 1 }));
    const encoder = new TextEncoder();
    let bufferedText = '';
    for (const part of parts) {
      bufferedText += part;
      if (bufferedText.length >= TEXT_BUFFER_LENGTH) {
        member.push(encoder.encode(bufferedText));
        bufferedText = '';
      }
      await onPartAdded();
    }
    member.push(encoder.encode(bufferedText), true);
    return member.size;
  }

  writeCentralDirectory(): void {
    this.zip.end();
  }

  private startMember<Member extends ZipDeflate | ZipPassThrough>(member: Member): Member {
    this.zip.add(member);
    this.memberCount += 1;
    return member;
  }
}
