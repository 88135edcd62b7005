import { SAMPLES_PER_MS, type PcmSamples } from '@/domain/audio/pcm';
import { SpeechBuffer } from '@/domain/audio/SpeechBuffer';
import { createFakeAudioDevice } from '@test/fakes/audioDevice';
import { flushPromises, installFakeTimers } from '@test/voice/fakeTimers';
import { createRamp, createTone } from '@test/voice/signals';

import { createAudioAdapter } from './audioAdapter';

installFakeTimers();

async function startOperation(run: (signal: AbortSignal) => Promise<void>) {
  const controller = new AbortController();
  const operation = {
    status: 'pending',
    abort: () => {
      controller.abort();
      return flushPromises();
    },
  };
  run(controller.signal).then(
    () => (operation.status = 'resolved'),
    () => (operation.status = 'rejected'),
  );
  await flushPromises();
  return operation;
}

function createFixture() {
  const device = createFakeAudioDevice();
  const adapter = createAudioAdapter(device);
  const speech = new SpeechBuffer();
  const frames: PcmSamples[] = [];
  return {
    device,
    speech,
    frames,
    startCapture: () =>
      startOperation((signal) => adapter.captureMicrophone((frame) => frames.push(frame), signal)),
    startPlayback: (durationMs = 0) => {
      speech.appendSamples(createRamp(durationMs));
      return startOperation((signal) => adapter.playSpeech(speech, () => {}, signal));
    },
    completeSpeech: (durationMs = 0) => {
      speech.appendSamples(createRamp(durationMs));
      speech.markComplete();
      return flushPromises();
    },
    finishPlaylist: (lastPlayedIndex?: number) => {
      device.getPlaylist().emitFinish(lastPlayedIndex);
      return flushPromises();
    },
  };
}

describe('capture', () => {
  it('converts the hardware sample rate to 24 kHz', async () => {
    const { device, frames, startCapture } = createFixture();
    await startCapture();
    device.emitBuffer(createTone(100, { sampleRate: 44_100 }), { sampleRate: 44_100 });
    expect(frames[0]).toHaveLength(100 * SAMPLES_PER_MS);
  });

  it('takes the first channel of a planar buffer', async () => {
    const { device, frames, startCapture } = createFixture();
    await startCapture();
    device.emitBuffer(Float32Array.of(1, 1, 0, 0), { channels: 2 });
    expect(frames).toEqual([Int16Array.of(32_767, 32_767)]);
  });

  it('delivers no buffer after an abort', async () => {
    const { device, frames, startCapture } = createFixture();
    void (await startCapture()).abort();
    device.emitBuffer(createTone(100));
    expect(frames).toEqual([]);
  });

  it('stops a stream that was aborted while it was starting', async () => {
    const { device, startCapture } = createFixture();
    device.openMicrophone.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 200)));
    await (await startCapture()).abort();
    await jest.advanceTimersByTimeAsync(200);
    expect(device.isCapturing()).toBe(false);
  });

  it('replaces a stream whose buffers stop after a route change', async () => {
    const { device, startCapture } = createFixture();
    await startCapture();
    device.emitBuffer(createTone(100));
    await jest.advanceTimersByTimeAsync(1000);
    expect(device.calls).toEqual(['stream.start', 'stream.stop', 'stream.release', 'stream.start']);
  });

  it('rejects when a new stream delivers nothing', async () => {
    const capture = await createFixture().startCapture();
    await jest.advanceTimersByTimeAsync(3000);
    expect(capture.status).toBe('rejected');
  });
});

describe('playback', () => {
  it('starts with 250 ms of audio, before the reply is complete', async () => {
    const { device, startPlayback } = createFixture();
    await startPlayback(250);
    expect(device.isPlaying()).toBe(true);
  });

  it('queues every sample once and in order', async () => {
    const { device, speech, startPlayback, completeSpeech } = createFixture();
    await startPlayback();
    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      speech.appendSamples(createRamp(110));
      await flushPromises();
    }
    await completeSpeech();
    expect(await device.getPlaylist().readSamples()).toEqual([...speech.samples]);
  });

  it('stays pending through an underrun', async () => {
    const { startPlayback, finishPlaylist } = createFixture();
    const playback = await startPlayback(300);
    await finishPlaylist();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(playback.status).toBe('pending');
  });

  it('continues with the next sample after an underrun', async () => {
    const { device, speech, startPlayback, finishPlaylist, completeSpeech } = createFixture();
    await startPlayback(300);
    await finishPlaylist();
    await completeSpeech(300);
    const [first = [], second = []] = await Promise.all(
      device.playlists.map((playlist) => playlist.readSamples()),
    );
    expect(second).toEqual([...speech.samples.subarray(first.length)]);
    expect(device.isPlaying()).toBe(true);
  });

  it('plays a segment that was added just as the playlist ended', async () => {
    const { device, speech, startPlayback, finishPlaylist, completeSpeech } = createFixture();
    await startPlayback(300);
    const playedSamples = await device.getPlaylist().readSamples();
    await completeSpeech(300);
    await finishPlaylist(0);
    const remainingSamples = await device.getPlaylist().readSamples();
    expect([...playedSamples, ...remainingSamples]).toEqual([...speech.samples]);
  });

  it('resolves after the last segment has played', async () => {
    const { startPlayback, finishPlaylist, completeSpeech } = createFixture();
    const playback = await startPlayback(300);
    await completeSpeech();
    await finishPlaylist();
    expect(playback.status).toBe('resolved');
  });

  it('counts earlier segments in the playback position', async () => {
    const { device, speech, startPlayback, completeSpeech } = createFixture();
    await startPlayback(300);
    const firstSegmentMs = (await device.getPlaylist().readSamples()).length / SAMPLES_PER_MS;
    await completeSpeech(1000);
    device.getPlaylist().emitProgress(0.5, 1);
    expect(speech.playedMs).toBe(firstSegmentMs + 500);
  });

  it('ignores the NaN position of an item that is not loaded', async () => {
    const { device, speech, startPlayback } = createFixture();
    await startPlayback(300);
    device.getPlaylist().emitProgress(NaN);
    expect(speech.playedMs).toBe(0);
  });

  it('rejects when the system pauses the playlist', async () => {
    const playback = await createFixture().startPlayback(5000);
    await jest.advanceTimersByTimeAsync(3000);
    expect(playback.status).toBe('rejected');
  });

  it('pauses and unregisters the playlist before it releases it', async () => {
    const { device, startPlayback } = createFixture();
    await (await startPlayback(300)).abort();
    expect(device.calls.slice(-3)).toEqual([
      'playlist.pause',
      'playlist.destroy',
      'playlist.release',
    ]);
  });
});

describe('audio session', () => {
  it('is configured for playback only after a slow stream has stopped', async () => {
    const { device, startCapture, startPlayback } = createFixture();
    device.openMicrophone.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 200)));
    await (await startCapture()).abort();
    await startPlayback(300);
    await jest.advanceTimersByTimeAsync(200);
    expect(device.calls).toEqual([
      'stream.start',
      'stream.stop',
      'stream.release',
      'setAudioMode',
      'setAudioActive(true)',
      'playlist.play',
    ]);
  });

  it('leaves the measurement mode that capture sets on iOS', async () => {
    const { device, startPlayback } = createFixture();
    await startPlayback();
    expect(device.setAudioMode).toHaveBeenCalledWith({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    });
  });
});
