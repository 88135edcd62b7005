import { computeRms, SAMPLES_PER_MS, type PcmSamples } from './pcm';

const SHORT_SEGMENT_MS = 250;
const LONG_SEGMENT_MS = 2000;
/** With less audio than this left to play, waiting for a long segment risks an underrun. */
const LOW_WATERMARK_MS = 500;
const SILENCE_WINDOW_LENGTH = 10 * SAMPLES_PER_MS;

interface SegmentationState {
  /** No more samples will follow `pendingSamples`. */
  isComplete: boolean;
  /** The duration that the player holds and has not played yet. */
  queuedMs: number;
}

/** Returns how many of `pendingSamples` form the next segment, or 0 to wait for more. */
export function findSegmentLength(
  pendingSamples: PcmSamples,
  { isComplete, queuedMs }: SegmentationState,
): number {
  if (isComplete) return pendingSamples.length;
  const requiredMs = queuedMs < LOW_WATERMARK_MS ? SHORT_SEGMENT_MS : LONG_SEGMENT_MS;
  if (pendingSamples.length < requiredMs * SAMPLES_PER_MS) return 0;
  return findQuietestIndex(pendingSamples);
}

/** Searches the second half of `samples`. A gap between two files is inaudible in silence. */
function findQuietestIndex(samples: PcmSamples): number {
  let quietest = { index: samples.length, rms: Infinity };
  for (let end = samples.length; end > samples.length / 2; end -= SILENCE_WINDOW_LENGTH) {
    const rms = computeRms(samples.subarray(end - SILENCE_WINDOW_LENGTH, end));
    if (rms < quietest.rms) quietest = { index: end - SILENCE_WINDOW_LENGTH / 2, rms };
  }
  return quietest.index;
}
