import { createStore } from 'zustand';

import { computeLevel, SAMPLES_PER_MS, type PcmSamples } from '@/domain/audio/pcm';
import type { VoiceAudioAdapter } from '@/platform/voice/audioAdapter';

import {
  selectAudioSource,
  type AudioSource,
  type CoachReply,
  type ConversationState,
  type PauseReason,
} from './conversationState';

/** Android delivers zeros, not an error, while a call or the privacy switch holds the microphone. */
const SILENT_MICROPHONE_SAMPLE_COUNT = 3000 * SAMPLES_PER_MS;

interface AudioListener {
  onSamples: (samples: PcmSamples, isMicrophoneSilent: boolean) => void;
  onReplyPlayed: (reply: CoachReply) => void;
  onDeviceLost: (reason: PauseReason) => void;
}

/** Derives capture and playback from the conversation's state, so they can never overlap. */
export class ConversationAudio {
  /** The loudness of the current speaker, from 0 to 1. It changes too often for React state. */
  readonly levelStore = createStore<number>(() => 0);
  /** Settles when the device has finished the operation for the current source. */
  operation = Promise.resolve();
  private source: AudioSource = null;
  private abortController = new AbortController();

  constructor(
    private readonly adapter: VoiceAudioAdapter,
    private readonly listener: AudioListener,
  ) {}

  applyState(state: ConversationState): void {
    const source = selectAudioSource(state);
    if (source === this.source) return;
    this.source = source;
    this.abortController.abort();
    this.abortController = new AbortController();
    this.levelStore.setState(0);
    this.operation = this.runSource(source, this.abortController.signal);
  }

  private async runSource(source: AudioSource, signal: AbortSignal): Promise<void> {
    if (source === null) return this.adapter.releaseAudioSession();
    const isCapture = source === 'microphone';
    try {
      await (isCapture ? this.captureMicrophone(signal) : this.playReply(source, signal));
    } catch {
      if (!signal.aborted) this.listener.onDeviceLost(isCapture ? 'microphone' : 'playback');
    }
  }

  private captureMicrophone(signal: AbortSignal): Promise<void> {
    let zeroSampleCount = 0;
    return this.adapter.captureMicrophone((samples) => {
      const hasSignal = samples.some((sample) => sample !== 0);
      zeroSampleCount = hasSignal ? 0 : zeroSampleCount + samples.length;
      this.levelStore.setState(computeLevel(samples));
      this.listener.onSamples(samples, zeroSampleCount >= SILENT_MICROPHONE_SAMPLE_COUNT);
    }, signal);
  }

  private async playReply(reply: CoachReply, signal: AbortSignal): Promise<void> {
    const { speech } = reply;
    await this.adapter.playSpeech(speech, () => this.levelStore.setState(speech.level), signal);
    if (!signal.aborted) this.listener.onReplyPlayed(reply);
  }
}
