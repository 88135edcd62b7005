import { createRamp } from '@test/voice/signals';

import { SAMPLES_PER_MS } from './pcm';
import { findSegmentLength } from './segmentation';

const IDLE = { isComplete: false, queuedMs: 0 };
const PLAYING = { isComplete: false, queuedMs: 1500 };

describe('findSegmentLength', () => {
  it('waits while less than 250 ms is buffered', () => {
    expect(findSegmentLength(createRamp(249), IDLE)).toBe(0);
  });

  it('starts once 250 ms is buffered', () => {
    expect(findSegmentLength(createRamp(250), IDLE)).toBeGreaterThan(100 * SAMPLES_PER_MS);
  });

  it('waits for a longer segment while the player has enough audio', () => {
    expect(findSegmentLength(createRamp(1000), PLAYING)).toBe(0);
  });

  it('cuts inside a silence', () => {
    const samples = createRamp(2000).fill(0, 1400 * SAMPLES_PER_MS, 1440 * SAMPLES_PER_MS);
    const cutIndex = findSegmentLength(samples, PLAYING);
    expect([...samples.subarray(cutIndex - 1, cutIndex + 1)]).toEqual([0, 0]);
  });

  it('takes all that remains of a complete reply', () => {
    const length = findSegmentLength(createRamp(40), { ...PLAYING, isComplete: true });
    expect(length).toBe(40 * SAMPLES_PER_MS);
  });
});
