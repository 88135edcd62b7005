import { SAMPLE_RATE, type PcmSamples } from './pcm';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

export function encodeWav(samples: PcmSamples): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // Integer PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}

/** Reads the layout that `encodeWav` and the server write. */
export function decodeWav(bytes: Uint8Array): PcmSamples {
  return new Int16Array(bytes.slice(HEADER_BYTE_COUNT).buffer);
}
