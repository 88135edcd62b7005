import { decodeWav, encodeWav } from './wav';

describe('WAV', () => {
  it('writes a 24 kHz mono PCM16 file', () => {
    expect(Buffer.from(encodeWav(Int16Array.of(1, -2))).toString('hex')).toBe(
      '524946462800000057415645666d74201000000001000100c05d000080bb00000200100064617461040000000100feff',
    );
  });

  it('encodes only the samples of a subarray', () => {
    const samples = Int16Array.of(1, 2, 3, 4).subarray(1, 3);
    expect([...decodeWav(encodeWav(samples))]).toEqual([2, 3]);
  });
});
