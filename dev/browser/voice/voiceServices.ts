import { createAudioAdapter } from '@/platform/voice/audioAdapter';
import { wrapWebSocket } from '@/platform/voice/socket';
import { voiceServices, type VoiceServices } from '@/platform/voice/voiceServices';

import { openBrowserDirectory } from '../files';
import { createBrowserMicrophoneStream } from './microphoneStream';
import { createBrowserPlaylist } from './playlist';

/** Only the device is replaced, so the phone's audio adapter runs here too. */
export const browserVoiceServices: VoiceServices = {
  ...voiceServices,
  audio: createAudioAdapter({
    createStream: createBrowserMicrophoneStream,
    createPlaylist: createBrowserPlaylist,
    setAudioMode: async () => undefined,
    setAudioActive: async () => undefined,
    openSegmentDirectory: () => openBrowserDirectory('cache', 'voice-segments'),
  }),
  // A browser's WebSocket cannot set headers. The dev server reads the token from the query.
  openSocket: (url, { Authorization = '' }, listener) => {
    const socketUrl = new URL(url);
    socketUrl.searchParams.set('access_token', Authorization.replace('Bearer ', ''));
    return wrapWebSocket(new WebSocket(socketUrl), listener);
  },
  isMicrophoneDenied: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'denied',
};
