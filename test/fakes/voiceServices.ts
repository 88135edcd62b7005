import { SAMPLES_PER_MS, type PcmSamples } from '@/domain/audio/pcm';
import { createAudioAdapter } from '@/platform/voice/audioAdapter';
import type { OpenSocket, SocketListener } from '@/platform/voice/socket';
import type { ApiSchemas } from '@/services/api/types';

import { createFakeAudioDevice } from './audioDevice';

/** A socket whose server side the test operates. */
function createFakeSocket(url: string, headers: Record<string, string>, listener: SocketListener) {
  const socket = {
    url,
    headers,
    isClosed: false,
    sentEvents: [] as ApiSchemas['VoiceClientEvent'][],
    sentAudioFrames: [] as PcmSamples[],
    sendFrame: (frame: string | PcmSamples) => {
      if (typeof frame === 'string') socket.sentEvents.push(JSON.parse(frame));
      else socket.sentAudioFrames.push(frame);
    },
    close: () => {
      socket.isClosed = true;
    },
    emitOpen: listener.onOpen,
    emitClose: listener.onClose,
    emitEvents: (...events: ApiSchemas['VoiceServerEvent'][]) => {
      for (const event of events) if (!socket.isClosed) listener.onFrame(JSON.stringify(event));
    },
    emitAudio: (durationMs: number) =>
      listener.onFrame(new Int16Array(durationMs * SAMPLES_PER_MS).fill(30_000).buffer),
  };
  return socket;
}

/** The production audio adapter runs on a fake device. */
export function createFakeVoiceServices() {
  const device = createFakeAudioDevice();
  const sockets: ReturnType<typeof createFakeSocket>[] = [];
  const openSocket: OpenSocket = (...parameters) => {
    const socket = createFakeSocket(...parameters);
    sockets.push(socket);
    return socket;
  };
  return {
    device,
    sockets,
    getSocket: () => {
      const socket = sockets.at(-1);
      if (!socket) throw new Error('No socket was opened');
      return socket;
    },
    audio: createAudioAdapter(device),
    openSocket,
    isMicrophoneDenied: jest.fn().mockResolvedValue(false),
    requestMicrophonePermission: jest.fn().mockResolvedValue(true),
  };
}
