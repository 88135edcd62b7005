import type { AudioStreamBuffer } from 'expo-audio';

import type { MicrophoneStream } from '@/platform/voice/AudioDevice';

/** A phone's stream is unprocessed too. */
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

/** Posts the first input channel in buffers of about 100 ms. */
const PROCESSOR_SOURCE = `
  registerProcessor('capture', class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      this.samples.push(...channel);
      if (this.samples.length >= sampleRate / 10)
        this.port.postMessage(Float32Array.from(this.samples.splice(0)).buffer);
      return true;
    }
  });
`;

/** Emits at the hardware's sample rate, as a phone does when it cannot convert. */
export function createBrowserMicrophoneStream(): MicrophoneStream {
  const context = new AudioContext();
  const listeners = new Set<(buffer: AudioStreamBuffer) => void>();
  let mediaStream: MediaStream | undefined;

  function emitBuffer({ data }: MessageEvent<ArrayBuffer>): void {
    const { sampleRate, currentTime: timestamp } = context;
    listeners.forEach((listener) => listener({ data, sampleRate, channels: 1, timestamp }));
  }

  return {
    addListener: (_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    start: async () => {
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
      );
      const processor = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
      processor.port.onmessage = emitBuffer;
      mediaStream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
      context.createMediaStreamSource(mediaStream).connect(processor);
    },
    stop: () => mediaStream?.getTracks().forEach((track) => track.stop()),
    release: () => void context.close(),
  };
}
