import type { WebSocket } from 'ws';
import { ApiError } from '../../errors/api-error.js';
import { BYTES_PER_SAMPLE } from '../pcm-audio.js';
import { PeerSocket } from '../peer-socket.js';
import {
  type VoiceClientEvent,
  voiceClientEventSchema,
  type VoiceServerEvent,
} from '../voice-events.schema.js';

const MAX_AUDIO_FRAME_BYTES = 64 * 1024;

interface ClientListener {
  onAudio: (audio: Buffer) => void;
  onEvent: (event: VoiceClientEvent) => void;
  onError: (error: unknown) => void;
}

/** The socket to the app. */
export class ClientConnection extends PeerSocket {
  constructor(
    socket: WebSocket,
    private readonly listener: ClientListener,
  ) {
    super(socket, listener.onError);
  }

  sendEvent(event: VoiceServerEvent): void {
    this.sendFrame(JSON.stringify(event));
  }

  sendAudio(audio: Buffer): void {
    this.sendFrame(audio);
  }

  protected handleFrame(frame: Buffer, isBinary: boolean): void {
    if (isBinary) {
      validateAudioFrame(frame);
      this.listener.onAudio(frame);
    } else {
      this.listener.onEvent(parseClientEvent(frame));
    }
  }
}

function validateAudioFrame({ length }: Buffer): void {
  if (length > MAX_AUDIO_FRAME_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `Audio frame of ${length} bytes exceeds ${MAX_AUDIO_FRAME_BYTES} bytes.`,
    );
  }
  if (length % BYTES_PER_SAMPLE !== 0) {
    throw new ApiError('invalid_request', `Audio frame of ${length} bytes splits a PCM16 sample.`);
  }
}

function parseClientEvent(frame: Buffer): VoiceClientEvent {
  let value: unknown;
  try {
    value = JSON.parse(frame.toString());
  } catch {
    throw new ApiError('invalid_request', 'Text frame is not valid JSON.');
  }
  const result = voiceClientEventSchema.safeParse(value);
  if (!result.success) {
    const path = result.error.issues[0]?.path.join('.');
    throw new ApiError('invalid_request', `VoiceClientEvent is invalid at "${path}".`);
  }
  return result.data;
}
