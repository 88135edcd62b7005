import {
  AudioModule,
  createAudioPlaylist,
  getRecordingPermissionsAsync,
  PermissionStatus,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runWithoutAppLock } from '../appLockExemption';
import { openDirectory } from '../files';
import { createAudioAdapter, type VoiceAudioAdapter } from './audioAdapter';
import type { AudioDevice } from './AudioDevice';
import { openSocket, type OpenSocket } from './socket';

const KEEP_AWAKE_TAG = 'voice';

export interface VoiceServices {
  audio: VoiceAudioAdapter;
  openSocket: OpenSocket;
  /** Shows no dialog. False also when the permission was never requested. */
  isMicrophoneDenied: () => Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestMicrophonePermission: () => Promise<boolean>;
  setKeepAwake: (isEnabled: boolean) => void;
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
  setKeepAwake: (isEnabled) => {
    const applyChange = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects when the activity is gone, and then there is no screen to keep on.
    applyChange(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};
