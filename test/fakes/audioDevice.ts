import type { AudioStreamBuffer } from 'expo-audio';

import { SAMPLE_RATE } from '@/domain/audio/pcm';
import { decodeWav } from '@/domain/audio/wav';
import type { AudioDevice, PlaylistStatus } from '@/platform/voice/AudioDevice';

import { createMemoryDirectory } from './storage';

function createEmitter<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload: Payload) => listeners.forEach((listener) => listener(payload)),
    addListener: (_name: string, listener: (payload: Payload) => void) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
}

/** Stands in for expo-audio's native objects, and records the order of the calls to them. */
export function createFakeAudioDevice() {
  const calls: string[] = [];
  const directory = createMemoryDirectory();
  const microphone = createEmitter<AudioStreamBuffer>();
  const playlists: ReturnType<typeof createPlaylist>[] = [];
  const state = { isCapturing: false };
  /** Replace its result to delay or fail the start of a stream. */
  const openMicrophone = jest.fn(async () => {});

  function createStream() {
    return {
      addListener: microphone.addListener,
      start: async () => {
        calls.push('stream.start');
        await openMicrophone();
        state.isCapturing = true;
      },
      stop: () => {
        calls.push('stream.stop');
        state.isCapturing = false;
      },
      release: () => void calls.push('stream.release'),
    };
  }

  function createPlaylist(initialSources: { uri: string }[]) {
    const sources = [...initialSources];
    const { emit, addListener } = createEmitter<PlaylistStatus>();
    const playlist = {
      sources,
      isPlaying: false,
      addListener,
      add: (source: { uri: string }) => void sources.push(source),
      play: () => {
        calls.push('playlist.play');
        playlist.isPlaying = true;
      },
      pause: () => {
        calls.push('playlist.pause');
        playlist.isPlaying = false;
      },
      destroy: () => void calls.push('playlist.destroy'),
      release: () => void calls.push('playlist.release'),
      emitProgress: (currentTime: number, currentIndex = 0) =>
        emit({ currentIndex, currentTime, didJustFinish: false }),
      emitFinish: (currentIndex = sources.length - 1) =>
        emit({ currentIndex, currentTime: 0, didJustFinish: true }),
      readSamples: async () => {
        const files = await Promise.all(
          sources.map(({ uri }) => directory.readFile(uri.replace(/.*\//, ''))),
        );
        return files.flatMap((bytes) => [...decodeWav(bytes)]);
      },
    };
    return playlist;
  }

  const device = {
    createStream,
    createPlaylist: ({ sources }) => {
      const playlist = createPlaylist(sources);
      playlists.push(playlist);
      return playlist;
    },
    setAudioMode: jest.fn(async () => void calls.push('setAudioMode')),
    setAudioActive: async (isActive) => void calls.push(`setAudioActive(${isActive})`),
    openSegmentDirectory: () => directory,
  } satisfies AudioDevice;

  return {
    ...device,
    calls,
    directory,
    playlists,
    openMicrophone,
    isCapturing: () => state.isCapturing,
    isPlaying: () => playlists.some((playlist) => playlist.isPlaying),
    getPlaylist: () => {
      const playlist = playlists.at(-1);
      if (!playlist) throw new Error('No playlist was created');
      return playlist;
    },
    emitBuffer: (
      samples: Float32Array<ArrayBuffer>,
      { sampleRate = SAMPLE_RATE, channels = 1 } = {},
    ) => microphone.emit({ data: samples.buffer, sampleRate, channels, timestamp: 0 }),
  };
}
