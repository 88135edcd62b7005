import type {
  AudioMode,
  AudioPlaylist,
  AudioPlaylistStatus,
  AudioStream,
  AudioStreamBuffer,
} from 'expo-audio';

import type { FileDirectory } from '../files';

interface Emitter<EventName, Payload> {
  addListener: (name: EventName, listener: (payload: Payload) => void) => { remove: () => void };
}

export type PlaylistStatus = Pick<
  AudioPlaylistStatus,
  'currentIndex' | 'currentTime' | 'didJustFinish'
>;

export type MicrophoneStream = Pick<AudioStream, 'start' | 'stop' | 'release'> &
  Emitter<'audioStreamBuffer', AudioStreamBuffer>;

export type Playlist = Pick<AudioPlaylist, 'play' | 'pause' | 'destroy' | 'release'> &
  Emitter<'playlistStatusUpdate', PlaylistStatus> & { add: (source: { uri: string }) => void };

/** The parts of expo-audio and the file system that the audio adapter drives. */
export interface AudioDevice {
  createStream: (options: {
    sampleRate: number;
    channels: number;
    encoding: 'float32';
  }) => MicrophoneStream;
  createPlaylist: (options: { sources: { uri: string }[]; updateInterval: number }) => Playlist;
  setAudioMode: (mode: Partial<AudioMode>) => Promise<void>;
  setAudioActive: (isActive: boolean) => Promise<void>;
  openSegmentDirectory: () => FileDirectory;
}
