/** Voice audio is signed 16-bit mono PCM at this rate, in both directions. */
export const SAMPLE_RATE = 24_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const MAX_AMPLITUDE = 32_767;

const MIN_LEVEL_DBFS = -60;
const MAX_LEVEL_DBFS = -18;

export type PcmSamples = Int16Array<ArrayBuffer>;

export function computeRms(samples: PcmSamples): number {
  if (samples.length === 0) return 0;
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** Returns loudness from 0 to 1. The scale is logarithmic, so that quiet speech is visible. */
export function computeLevel(samples: PcmSamples): number {
  const dbfs = 20 * Math.log10(computeRms(samples) / MAX_AMPLITUDE);
  const level = (dbfs - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS);
  return Math.min(1, Math.max(0, level));
}
