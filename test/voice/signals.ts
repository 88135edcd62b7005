import { SAMPLE_RATE, SAMPLES_PER_MS } from '@/domain/audio/pcm';

export function createTone(durationMs: number, { sampleRate = SAMPLE_RATE, frequency = 200 } = {}) {
  return Float32Array.from(
    { length: (durationMs * sampleRate) / 1000 },
    (_, index) => 0.5 * Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );
}

/** PCM whose samples count upwards, so that a lost or repeated sample changes the sequence. */
export function createRamp(durationMs: number) {
  return Int16Array.from(
    { length: durationMs * SAMPLES_PER_MS },
    (_, index) => 1000 + (index % 9973),
  );
}
