import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { vi } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';
import { synthesizeSpeech } from '../../dev/fake-realtime/speech-synthesizer.js';
import { BYTES_PER_MS } from '../../src/voice/pcm-audio.js';
import {
  type VoiceClientEvent,
  type VoiceServerEvent,
  voiceServerEventSchema,
} from '../../src/voice/voice-events.schema.js';

export const POLL_OPTIONS = { timeout: 30_000, interval: 5 };
const FRAME_MS = 100;

type EventType = VoiceServerEvent['type'];
type EventOfType<Type extends EventType> = Extract<VoiceServerEvent, { type: Type }>;

/** The app's side of the protocol. It validates every event against the published schema. */
export class VoiceTestClient {
  readonly id = randomUUID();
  readonly socket: WebSocket;
  readonly closed: Promise<number>;
  readonly events: VoiceServerEvent[] = [];
  /** Control event types in order of arrival, with one `audio` entry for each run of binary frames. */
  readonly frameTypes: (EventType | 'audio')[] = [];
  receivedAudioMs = 0;
  private readonly returnedEvents = new Set<VoiceServerEvent>();

  constructor(url: string, options: ClientOptions) {
    this.socket = new WebSocket(url, options);
    this.closed = new Promise((resolve) => this.socket.once('close', resolve));
    this.socket.on('message', (frame: Buffer, isBinary) => {
      if (isBinary) {
        this.receivedAudioMs += frame.length / BYTES_PER_MS;
        if (this.frameTypes.at(-1) !== 'audio') this.frameTypes.push('audio');
        return;
      }
      const event = voiceServerEventSchema.parse(JSON.parse(frame.toString()));
      this.events.push(event);
      if (!['partial', 'final', 'heartbeat'].includes(event.type)) this.frameTypes.push(event.type);
    });
  }

  async waitUntilOpen() {
    await once(this.socket, 'open');
  }

  sendEvent(event: VoiceClientEvent) {
    this.socket.send(JSON.stringify(event));
  }

  sendSpeech() {
    for (const { audio } of synthesizeSpeech('one two three', 200)) this.socket.send(audio);
  }

  sendSilence(durationMs: number) {
    for (let sentMs = 0; sentMs < durationMs; sentMs += FRAME_MS) {
      this.socket.send(Buffer.alloc(FRAME_MS * BYTES_PER_MS));
    }
  }

  sendUserTurn() {
    this.sendSpeech();
    this.sendSilence(2_200);
  }

  listEvents<Type extends EventType>(type: Type) {
    return this.events.filter((event): event is EventOfType<Type> => event.type === type);
  }

  /** Returns the earliest event of `type` that this method has not returned before. */
  waitForEvent<Type extends EventType>(type: Type) {
    return vi.waitFor(() => {
      const event = this.listEvents(type).find((candidate) => !this.returnedEvents.has(candidate));
      if (!event) throw new Error(`No new ${type} event after: ${this.frameTypes.join(', ')}`);
      this.returnedEvents.add(event);
      return event;
    }, POLL_OPTIONS);
  }

  /** Waits until the socket has closed, and returns the code of the error that preceded it. */
  async waitForErrorCode() {
    await this.closed;
    return this.listEvents('error')[0]?.code;
  }

  /** Sends the first user speech without trailing silence, and waits until it is detected. */
  async startUserTurn() {
    this.sendSpeech();
    await vi.waitUntil(
      () => this.listEvents('partial').some(({ role }) => role === 'user'),
      POLL_OPTIONS,
    );
  }

  async playCoachTurn() {
    const { turnIndex } = await this.waitForEvent('audio_end');
    this.sendEvent({ type: 'played', turnIndex });
    await this.waitForEvent('listening');
  }

  async interruptCoachTurn(playedMs: number) {
    const { turnIndex } = await this.waitForEvent('speaking');
    await vi.waitUntil(() => this.receivedAudioMs > playedMs, POLL_OPTIONS);
    this.sendEvent({ type: 'interrupt', turnIndex, playedMs });
    await this.waitForEvent('listening');
  }

  async endConversation() {
    this.sendEvent({ type: 'end' });
    return (await this.waitForEvent('summary')).text;
  }

  /** The transcript that the app would save. */
  getTranscript() {
    const finalByIndex = new Map(this.listEvents('final').map((event) => [event.turnIndex, event]));
    return [...finalByIndex.values()]
      .filter(({ text }) => text !== '')
      .sort((left, right) => left.turnIndex - right.turnIndex)
      .map(({ role, text }) => ({ role, text }));
  }
}
