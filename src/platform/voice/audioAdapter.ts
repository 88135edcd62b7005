import type { PcmSamples } from '@/domain/audio/pcm';
import type { SpeechBuffer } from '@/domain/audio/SpeechBuffer';

import type { AudioDevice } from './AudioDevice';
import { captureMicrophone } from './captureMicrophone';
import { playSpeech } from './playSpeech';

export interface VoiceAudioAdapter {
  /** Resolves after `signal` aborts. Rejects if the microphone is unavailable or lost. */
  captureMicrophone: (
    onSamples: (samples: PcmSamples) => void,
    signal: AbortSignal,
  ) => Promise<void>;
  /** Resolves after the last sample or after `signal` aborts. Rejects if the system stops it. */
  playSpeech: (speech: SpeechBuffer, onProgress: () => void, signal: AbortSignal) => Promise<void>;
  /** Lets other apps resume their audio. Never rejects. */
  releaseAudioSession: () => Promise<void>;
  /** Deletes the audio that a terminated process left behind. */
  deleteTemporaryFiles: () => Promise<void>;
}

/**
 * The adapter is half-duplex: an operation starts after the previous one has released the device.
 * On iOS, stopping a stream deactivates the audio session, which would also stop a newer playback.
 */
export function createAudioAdapter(device: AudioDevice): VoiceAudioAdapter {
  let queueTail = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    captureMicrophone: (onSamples, signal) =>
      enqueueOperation(() => captureMicrophone(device, onSamples, signal)),
    playSpeech: (speech, onProgress, signal) =>
      enqueueOperation(() => playSpeech(device, speech, onProgress, signal)),
    // iOS rejects while a player is still stopping, and deactivates the session regardless.
    releaseAudioSession: () =>
      enqueueOperation(() => device.setAudioActive(false)).catch(() => undefined),
    deleteTemporaryFiles: async () => device.openSegmentDirectory().deleteAllFiles(),
  };
}
