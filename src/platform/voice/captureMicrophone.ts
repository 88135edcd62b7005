import type { AudioStreamBuffer } from 'expo-audio';

import { SAMPLE_RATE, type PcmSamples } from '@/domain/audio/pcm';
import { createResampler, type Resampler } from '@/domain/audio/resampler';

import type { AudioDevice } from './AudioDevice';
import { Notifier } from './Notifier';

const FIRST_BUFFER_TIMEOUT_MS = 3000;
const NEXT_BUFFER_TIMEOUT_MS = 1000;

/** When iOS falls back to the hardware format, it emits floats even if int16 was requested. */
const STREAM_OPTIONS = { sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' } as const;

/**
 * A stream reports neither a route change nor an interruption: its buffers just stop. A new stream
 * recovers from the first, and fails to start or stays empty during the second.
 */
export async function captureMicrophone(
  device: AudioDevice,
  onSamples: (samples: PcmSamples) => void,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) await captureUntilStalled(device, onSamples, signal);
}

async function captureUntilStalled(
  device: AudioDevice,
  onSamples: (samples: PcmSamples) => void,
  signal: AbortSignal,
): Promise<void> {
  const notifier = new Notifier(signal);
  const stream = device.createStream(STREAM_OPTIONS);
  let resample: Resampler | undefined;
  const subscription = stream.addListener('audioStreamBuffer', (buffer) => {
    if (signal.aborted) return;
    resample ??= createResampler(buffer.sampleRate);
    onSamples(resample(readFirstChannel(buffer)));
    notifier.notifyWaiter();
  });

  try {
    // stop() does nothing until start() has resolved, so an abort must wait for it.
    await stream.start();
    let isReceiving = await notifier.waitForNotification(FIRST_BUFFER_TIMEOUT_MS);
    if (!isReceiving && !signal.aborted)
      throw new Error(`No microphone buffer within ${FIRST_BUFFER_TIMEOUT_MS} ms`);
    while (isReceiving) isReceiving = await notifier.waitForNotification(NEXT_BUFFER_TIMEOUT_MS);
  } finally {
    subscription.remove();
    stream.stop();
    stream.release();
  }
}

/** Only the iOS hardware format can have several channels, and it is planar, not interleaved. */
function readFirstChannel({ data, channels }: AudioStreamBuffer): Float32Array {
  const samples = new Float32Array(data);
  return samples.subarray(0, samples.length / channels);
}
