import { BYTES_PER_MS, BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from '../../src/voice/pcm-audio.js';

const WORD_MS = 140;
const WORD_GAP_MS = 20;
const PUNCTUATION_GAP_MS = 200;
const PEAK_AMPLITUDE = 5_000;
const HARMONIC_WEIGHTS = [0.6, 0.3, 0.1];

export interface SpeechChunk {
  text: string;
  audio: Buffer;
}

/** Splits before each space, so that the parts concatenate to `text`. */
export function splitWords(text: string): string[] {
  return text.split(/(?= )/);
}

/** A soft tone for each word, with silence after punctuation. */
export function synthesizeSpeech(text: string, basePitchHz: number): SpeechChunk[] {
  return splitWords(text).map((word, index) => ({
    text: word,
    audio: synthesizeWord(word, basePitchHz * (1 + 0.12 * Math.sin(index + word.length))),
  }));
}

function synthesizeWord(word: string, pitchHz: number): Buffer {
  const gapMs = /\p{P}$/u.test(word) ? PUNCTUATION_GAP_MS : WORD_GAP_MS;
  const audio = Buffer.alloc((WORD_MS + gapMs) * BYTES_PER_MS);
  const sampleCount = (WORD_MS * SAMPLE_RATE_HZ) / 1000;
  for (let index = 0; index < sampleCount; index += 1) {
    const phase = (2 * Math.PI * pitchHz * index) / SAMPLE_RATE_HZ;
    const tone = HARMONIC_WEIGHTS.reduce(
      (sum, weight, harmonicIndex) => sum + weight * Math.sin(phase * (harmonicIndex + 1)),
      0,
    );
    const envelope = Math.sin((Math.PI * index) / sampleCount);
    audio.writeInt16LE(Math.round(PEAK_AMPLITUDE * envelope * tone), index * BYTES_PER_SAMPLE);
  }
  return audio;
}
