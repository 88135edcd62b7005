import { Logger } from '@nestjs/common';
import type {
  RealtimeClientEvent,
  RealtimeError,
  RealtimeServerEvent,
  RealtimeSessionCreateRequest,
} from 'openai/resources/realtime/realtime';
import type { WebSocket } from 'ws';
import { ApiError } from '../../errors/api-error.js';
import { BYTES_PER_MS } from '../pcm-audio.js';
import { PeerSocket } from '../peer-socket.js';

/** Longer than the 8 seconds that turn detection waits at most. */
const END_OF_TURN_SILENCE = Buffer.alloc(8_500 * BYTES_PER_MS);

export interface RealtimeListener {
  /** The model has accepted the session settings. */
  onReady: () => void;
  onEvent: (event: RealtimeServerEvent) => void;
  /** The connection is unusable. Also called after `close()`, and possibly more than once. */
  onError: (error: unknown) => void;
}

/** The socket to the model. */
export class RealtimeConnection extends PeerSocket {
  private readonly logger = new Logger(RealtimeConnection.name);
  private isReady = false;

  constructor(
    socket: WebSocket,
    session: RealtimeSessionCreateRequest,
    private readonly listener: RealtimeListener,
  ) {
    super(socket, listener.onError);
    socket.on('open', () => this.sendEvent({ type: 'session.update', session }));
    socket.on('error', (error) => this.reportFailure(`failed: ${error.message}`));
    socket.on('close', (code) => this.reportFailure(`closed with code ${code}`));
  }

  sendEvent(event: RealtimeClientEvent): void {
    this.sendFrame(JSON.stringify(event));
  }

  sendAudio(audio: Buffer): void {
    // Base64 needs no escaping, and JSON.stringify would double the cost of encoding a frame.
    this.sendFrame(`{"type":"input_audio_buffer.append","audio":"${audio.toString('base64')}"}`);
  }

  sendEndOfTurnSilence(): void {
    this.sendAudio(END_OF_TURN_SILENCE);
  }

  protected handleFrame(frame: Buffer): void {
    const event = parseServerEvent(frame);
    if (event.type === 'error') {
      this.handleErrorEvent(event.error);
    } else if (this.isReady) {
      this.listener.onEvent(event);
    } else if (event.type === 'session.updated') {
      this.isReady = true;
      this.listener.onReady();
    }
  }

  /** After the settings are accepted, an error event concerns one request, not the session. */
  private handleErrorEvent({ type, code, param }: RealtimeError): void {
    // The vendor's message is left out, because it can quote user text.
    this.logger.warn(`Realtime error event: type=${type} code=${code} param=${param}`);
    if (!this.isReady) this.reportFailure('rejected the session settings');
  }

  private reportFailure(description: string): void {
    this.listener.onError(new ApiError('ai_unavailable', `Realtime connection ${description}.`));
  }
}

function parseServerEvent(frame: Buffer): RealtimeServerEvent {
  try {
    return JSON.parse(frame.toString()) as RealtimeServerEvent;
  } catch {
    throw new ApiError('ai_invalid_output', 'Realtime frame is not valid JSON.');
  }
}
