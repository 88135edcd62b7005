import type { PcmSamples } from '@/domain/audio/pcm';
import type { PersonaId } from '@/domain/persona';
import type { OpenSocket, Socket } from '@/platform/voice/socket';

import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import type { ApiSchemas } from '../api/types';

/** The server sends a heartbeat every 5 seconds. */
const HEARTBEAT_TIMEOUT_MS = 15_000;

interface ConnectionOptions {
  api: ApiClient;
  openSocket: OpenSocket;
  personaId: PersonaId;
  startEvent: ApiSchemas['VoiceStartEvent'];
  onEvent: (event: ApiSchemas['VoiceServerEvent']) => void;
  onAudio: (samples: PcmSamples) => void;
  /** The socket was closed by the peer, could not be opened, or went silent. */
  onDisconnect: (error: ApiError) => void;
}

/** The typed socket to the voice relay. */
export class VoiceConnection {
  private readonly socket: Socket;
  private heartbeatTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: ConnectionOptions) {
    const { api, openSocket, personaId, startEvent, onDisconnect } = options;
    const url = `${api.baseUrl.replace(/^http/, 'ws')}/ai/voice?persona=${personaId}`;
    this.socket = openSocket(url, api.authorizationHeaders, {
      onOpen: () => this.sendEvent(startEvent),
      onFrame: (frame) => this.handleFrame(frame),
      onClose: () => onDisconnect(new ApiError('network_error', 'The voice socket closed')),
    });
    this.restartHeartbeatTimer();
  }

  sendEvent(event: ApiSchemas['VoiceClientEvent']): void {
    this.socket.sendFrame(JSON.stringify(event));
  }

  sendAudio(samples: PcmSamples): void {
    this.socket.sendFrame(samples);
  }

  close(): void {
    clearTimeout(this.heartbeatTimer);
    this.socket.close();
  }

  private handleFrame(frame: string | ArrayBuffer): void {
    this.restartHeartbeatTimer();
    if (typeof frame === 'string')
      this.options.onEvent(JSON.parse(frame) as ApiSchemas['VoiceServerEvent']);
    else this.options.onAudio(new Int16Array(frame));
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => {
      const message = `No voice frame within ${HEARTBEAT_TIMEOUT_MS} ms`;
      this.options.onDisconnect(new ApiError('network_error', message));
    }, HEARTBEAT_TIMEOUT_MS);
  }
}
