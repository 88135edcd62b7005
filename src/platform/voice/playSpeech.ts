import { SAMPLES_PER_MS, type PcmSamples } from '@/domain/audio/pcm';
import { findSegmentLength } from '@/domain/audio/segmentation';
import type { SpeechBuffer } from '@/domain/audio/SpeechBuffer';
import { encodeWav } from '@/domain/audio/wav';

import type { FileDirectory } from '../files';
import type { AudioDevice } from './AudioDevice';
import { Notifier } from './Notifier';
import { SegmentQueue } from './SegmentQueue';

/** A call or unplugged headphones pause a playlist, which then stops reporting its status. */
const STATUS_TIMEOUT_MS = 3000;

/**
 * Capture leaves iOS in the record-only category and the measurement mode, which lowers the output
 * volume. expo-audio resets that mode only for `doNotMix` without `allowsRecording`.
 */
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  allowsRecording: false,
  interruptionMode: 'doNotMix',
} as const;

/** expo-audio has no PCM queue, so `speech` is played as a sequence of temporary WAV files. */
export async function playSpeech(
  device: AudioDevice,
  speech: SpeechBuffer,
  onProgress: () => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  await device.setAudioMode(PLAYBACK_MODE);
  // After a deactivation, Android ignores play() until audio is activated again.
  await device.setAudioActive(true);

  const directory = device.openSegmentDirectory();
  const notifier = new Notifier(signal);
  const queue = new SegmentQueue(device, (sampleIndex) => {
    speech.playedSampleCount = Math.max(speech.playedSampleCount, sampleIndex);
    onProgress();
    notifier.notifyWaiter();
  });
  speech.onChange = notifier.notifyWaiter;

  try {
    while (!signal.aborted) {
      const startIndex = queue.endIndex ?? speech.playedSampleCount;
      const samples = readSegment(speech, startIndex);
      if (samples.length > 0) {
        const uri = await writeSegment(directory, samples, startIndex);
        // An underrun during the write can have dropped the preceding segment.
        const isContiguous = startIndex === (queue.endIndex ?? speech.playedSampleCount);
        if (isContiguous && !signal.aborted)
          queue.addSegment({ uri, startIndex, endIndex: startIndex + samples.length });
      } else if (speech.isComplete && queue.endIndex === null) {
        return;
      } else {
        const isNotified = await notifier.waitForNotification(STATUS_TIMEOUT_MS);
        if (!isNotified && !signal.aborted && queue.endIndex !== null)
          throw new Error(`No playlist status within ${STATUS_TIMEOUT_MS} ms`);
      }
    }
  } finally {
    speech.onChange = null;
    queue.releasePlaylist();
    await directory.deleteAllFiles();
  }
}

function readSegment(speech: SpeechBuffer, startIndex: number): PcmSamples {
  const pendingSamples = speech.samples.subarray(startIndex);
  const queuedMs = (startIndex - speech.playedSampleCount) / SAMPLES_PER_MS;
  const length = findSegmentLength(pendingSamples, { isComplete: speech.isComplete, queuedMs });
  return pendingSamples.subarray(0, length);
}

async function writeSegment(
  directory: FileDirectory,
  samples: PcmSamples,
  startIndex: number,
): Promise<string> {
  const fileName = `${Date.now()}-${startIndex}.wav`;
  await directory.writeFile(fileName, encodeWav(samples));
  const uri = await directory.findUri(fileName);
  if (uri === null) throw new Error(`Segment file ${fileName} does not exist after writing`);
  return uri;
}
