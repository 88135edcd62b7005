import { computeLevel, SAMPLES_PER_MS, type PcmSamples } from './pcm';

const LEVEL_WINDOW_LENGTH = 100 * SAMPLES_PER_MS;

/** The audio of one coach turn, which grows while it is played. */
export class SpeechBuffer {
  isComplete = false;
  /** The playback position. The player advances it, and resumes from it after a pause. */
  playedSampleCount = 0;
  onChange: (() => void) | null = null;
  private storage = new Int16Array(0);
  private sampleCount = 0;

  get samples(): PcmSamples {
    return this.storage.subarray(0, this.sampleCount);
  }

  get playedMs(): number {
    return this.playedSampleCount / SAMPLES_PER_MS;
  }

  /** The loudness at the playback position, from 0 to 1. */
  get level(): number {
    const startIndex = this.playedSampleCount;
    return computeLevel(this.samples.subarray(startIndex, startIndex + LEVEL_WINDOW_LENGTH));
  }

  appendSamples(samples: PcmSamples): void {
    const sampleCount = this.sampleCount + samples.length;
    if (sampleCount > this.storage.length) {
      const storage = new Int16Array(2 * sampleCount);
      storage.set(this.samples);
      this.storage = storage;
    }
    this.storage.set(samples, this.sampleCount);
    this.sampleCount = sampleCount;
    this.onChange?.();
  }

  markComplete(): void {
    this.isComplete = true;
    this.onChange?.();
  }
}
