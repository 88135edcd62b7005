import { MAX_AMPLITUDE, SAMPLE_RATE, type PcmSamples } from './pcm';

export type Resampler = (input: Float32Array) => PcmSamples;

/**
 * Converts consecutive float buffers at `inputRate` to PCM at `SAMPLE_RATE`. An output sample is
 * the mean of the input that it covers. Time is counted in integer ticks, so there is no drift:
 * an input sample lasts `SAMPLE_RATE` ticks and an output sample lasts `inputRate` ticks.
 */
export function createResampler(inputRate: number): Resampler {
  let tickCount = 0;
  let weightedSum = 0;

  return (input) => {
    const output: number[] = [];
    for (const sample of input) {
      let remainingTicks = SAMPLE_RATE;
      while (remainingTicks > 0) {
        const stepTicks = Math.min(remainingTicks, inputRate - tickCount);
        weightedSum += sample * stepTicks;
        tickCount += stepTicks;
        remainingTicks -= stepTicks;
        if (tickCount < inputRate) continue;
        output.push(quantizeSample(weightedSum / inputRate));
        tickCount = 0;
        weightedSum = 0;
      }
    }
    return Int16Array.from(output);
  };
}

function quantizeSample(sample: number): number {
  return Math.round(Math.min(1, Math.max(-1, sample)) * MAX_AMPLITUDE);
}
