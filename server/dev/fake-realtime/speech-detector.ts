import { BYTES_PER_MS, BYTES_PER_SAMPLE } from '../../src/voice/pcm-audio.js';
import type { TurnDetection } from './client-event.schema.js';

const WINDOW_MS = 20;
const WINDOW_BYTES = WINDOW_MS * BYTES_PER_MS;
/** About -38 dBFS. */
const SPEECH_RMS_THRESHOLD = 400;
const MIN_SPEECH_MS = 60;
const SILENCE_MS_BY_EAGERNESS = { low: 1_500, medium: 800, auto: 800, high: 400 };

/** Voice activity detection by level. Like the vendor's, it advances with audio, not with time. */
export class SpeechDetector {
  positionMs = 0;
  private readonly requiredSilenceMs: number;
  private remainder: Buffer = Buffer.alloc(0);
  private isSpeaking = false;
  /** The duration of consecutive audio that contradicts `isSpeaking`. */
  private transitionMs = 0;

  constructor(
    turnDetection: TurnDetection,
    private readonly onChange: (isSpeaking: boolean) => void,
  ) {
    this.requiredSilenceMs =
      turnDetection.type === 'server_vad'
        ? turnDetection.silence_duration_ms
        : SILENCE_MS_BY_EAGERNESS[turnDetection.eagerness];
  }

  appendAudio(audio: Buffer): void {
    this.remainder = Buffer.concat([this.remainder, audio]);
    while (this.remainder.length >= WINDOW_BYTES) {
      this.processWindow(this.remainder.subarray(0, WINDOW_BYTES));
      this.remainder = this.remainder.subarray(WINDOW_BYTES);
    }
  }

  private processWindow(window: Buffer): void {
    this.positionMs += WINDOW_MS;
    const hasSpeech = calculateRms(window) >= SPEECH_RMS_THRESHOLD;
    this.transitionMs = hasSpeech === this.isSpeaking ? 0 : this.transitionMs + WINDOW_MS;
    if (this.transitionMs < (this.isSpeaking ? this.requiredSilenceMs : MIN_SPEECH_MS)) return;
    this.isSpeaking = hasSpeech;
    this.transitionMs = 0;
    this.onChange(hasSpeech);
  }
}

function calculateRms(audio: Buffer): number {
  let squareSum = 0;
  for (let offset = 0; offset < audio.length; offset += BYTES_PER_SAMPLE) {
    squareSum += audio.readInt16LE(offset) ** 2;
  }
  return Math.sqrt(squareSum / (audio.length / BYTES_PER_SAMPLE));
}
