import fc from 'fast-check';

import { createTone } from '@test/voice/signals';

import { computeRms, MAX_AMPLITUDE, SAMPLE_RATE } from './pcm';
import { createResampler } from './resampler';

const HARDWARE_RATES = [8000, 16_000, 22_050, 24_000, 44_100, 48_000];

describe('createResampler', () => {
  it.each(HARDWARE_RATES)('converts one second at %i Hz to exactly one second', (sampleRate) => {
    expect(createResampler(sampleRate)(createTone(1000, { sampleRate }))).toHaveLength(SAMPLE_RATE);
  });

  it.each(HARDWARE_RATES)('preserves the waveform of a tone at %i Hz', (sampleRate) => {
    const expectedTone = createTone(100);
    const output = createResampler(sampleRate)(createTone(100, { sampleRate }));
    const error = output.map(
      (sample, index) => sample - (expectedTone[index] ?? 0) * MAX_AMPLITUDE,
    );
    expect(computeRms(error) / computeRms(output)).toBeLessThan(0.08);
  });

  it('gives the same output wherever the input is split', () => {
    const splits = fc.tuple(fc.constantFrom(...HARDWARE_RATES), fc.nat(800));
    fc.assert(
      fc.property(splits, ([sampleRate, splitIndex]) => {
        const input = createTone(100, { sampleRate });
        const resample = createResampler(sampleRate);
        const output = [
          ...resample(input.slice(0, splitIndex)),
          ...resample(input.slice(splitIndex)),
        ];
        expect(output).toEqual([...createResampler(sampleRate)(input)]);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('attenuates a frequency that would alias into the speech band', () => {
    const measureRms = (frequency: number) =>
      computeRms(createResampler(48_000)(createTone(100, { sampleRate: 48_000, frequency })));
    expect(measureRms(22_000) / measureRms(2000)).toBeLessThan(0.15);
  });

  it('clips samples outside the valid range instead of wrapping them', () => {
    const output = createResampler(SAMPLE_RATE)(Float32Array.of(1.5, -1.5));
    expect([...output]).toEqual([MAX_AMPLITUDE, -MAX_AMPLITUDE]);
  });
});
