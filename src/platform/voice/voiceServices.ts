import {
  AudioModule,
  createAudioPlaylist,
  getRecordingPermissionsAsync,
  PermissionStatus,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';

import { runWithoutAppLock } from '../appLockExemption';
import { openDirectory } from '../files';
import { createAudioAdapter, type VoiceAudioAdapter } from './audioAdapter';
import type { AudioDevice } from './AudioDevice';
import { openSocket, type OpenSocket } from './socket';

export interface VoiceServices {
  audio: VoiceAudioAdapter;
  openSocket: OpenSocket;
  /** Shows no dialog. False also when the permission was never requested. */
  isMicrophoneDenied: () => Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestMicrophonePermission: () => Promise<boolean>;
}

const audioDevice: AudioDevice = {
  createStream: (options) => new AudioModule.AudioStream(options),
  createPlaylist: createAudioPlaylist,
  setAudioMode: setAudioModeAsync,
  setAudioActive: setIsAudioActiveAsync,
  openSegmentDirectory: () => openDirectory('cache', 'voice-segments'),
};

export const voiceServices: VoiceServices = {
  audio: createAudioAdapter(audioDevice),
  openSocket,
  isMicrophoneDenied: async () =>
    (await getRecordingPermissionsAsync()).status === PermissionStatus.DENIED,
  requestMicrophonePermission: async () =>
    (await runWithoutAppLock(requestRecordingPermissionsAsync)).granted,
};
