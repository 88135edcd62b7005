import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import { BYTES_PER_MS } from '../../src/voice/pcm-audio.js';
import type { ClientEvent, SessionSettings } from './client-event.schema.js';
import { type FakeItem, FakeResponse, type StreamOptions } from './fake-response.js';
import { FakeTranscription } from './fake-transcription.js';
import { sendErrorEvent, sendServerEvent, type ServerEvent } from './server-events.js';
import { SessionScript } from './session-script.js';
import { SpeechDetector } from './speech-detector.js';
import type { SpeechChunk } from './speech-synthesizer.js';

const LATE_TRANSCRIPT_DELAY_MS = 800;
const STALLED_REPLY_LATENCY_MS = 120_000;
/** Keeps a long reply in progress for several seconds, whatever the configured interval. */
const LONG_REPLY_CHUNK_INTERVAL_MS = 50;
const LATENCY_CHUNK_COUNT = 20;

/** A configured session. The public fields let a test inspect what the model would know. */
export class FakeRealtimeSession {
  readonly history = new Map<string, FakeItem>();
  readonly responses: FakeResponse[] = [];
  readonly errorCodes: string[] = [];
  receivedAudioMs = 0;
  private readonly script: SessionScript;
  private readonly detector: SpeechDetector;
  private speech: FakeTranscription | null = null;
  private exchangeIndex = -1;

  constructor(
    private readonly socket: WebSocket,
    readonly settings: SessionSettings,
    private readonly chunkIntervalMs: number,
  ) {
    this.script = new SessionScript(settings);
    this.detector = new SpeechDetector(settings.audio.input.turn_detection, (isSpeaking) =>
      isSpeaking ? this.startSpeech() : this.stopSpeech(),
    );
    socket.on('close', () => this.activeResponse?.finish({ type: 'cancelled' }));
  }

  private get activeResponse(): FakeResponse | undefined {
    return this.responses.find((response) => response.status === null);
  }

  handleEvent(event: ClientEvent): void {
    switch (event.type) {
      case 'session.update':
        return this.sendError('cannot_update_session');
      case 'input_audio_buffer.append':
        return this.appendAudio(Buffer.from(event.audio, 'base64'));
      case 'input_audio_buffer.commit':
        if (!this.speech) return this.sendError('input_audio_buffer_commit_empty');
        return this.commitSpeech(this.speech).complete();
      case 'response.create':
        return void this.streamResponse(
          event.response?.conversation === 'none'
            ? this.script.createSample()
            : this.script.createGreeting(),
        );
      case 'response.cancel':
        if (!this.activeResponse) return this.sendError('response_cancel_not_active');
        return this.activeResponse.finish({ type: 'cancelled', reason: 'client_cancelled' });
      case 'conversation.item.truncate':
        return this.truncateItem(event);
      case 'conversation.item.delete':
        if (!this.history.delete(event.item_id)) return this.sendError('item_not_found');
        return this.sendEvent({ ...event, type: 'conversation.item.deleted' });
    }
  }

  private appendAudio(audio: Buffer): void {
    const audioMs = audio.length / BYTES_PER_MS;
    this.receivedAudioMs += audioMs;
    this.detector.appendAudio(audio);
    if (!this.speech) return;
    this.speech.item.audioMs += audioMs;
    this.speech.sendWords(1);
  }

  private startSpeech(): void {
    this.exchangeIndex += 1;
    if (this.exchangeIndex > 0 && this.script.hasMarker('drop')) return this.socket.terminate();
    if (this.exchangeIndex > 0 && this.script.hasMarker('silent')) return this.socket.pause();

    const text = this.script.getUserText(this.exchangeIndex);
    const item: FakeItem = { id: `item_${randomUUID()}`, role: 'user', text, audioMs: 0 };
    this.speech = new FakeTranscription(item, this.sendEvent);
    this.sendEvent({
      type: 'input_audio_buffer.speech_started',
      item_id: item.id,
      audio_start_ms: this.detector.positionMs,
    });
    if (this.settings.audio.input.turn_detection.interrupt_response) {
      this.activeResponse?.finish({ type: 'cancelled', reason: 'turn_detected' });
    }
  }

  private stopSpeech(): void {
    if (!this.speech) return;
    this.sendEvent({
      type: 'input_audio_buffer.speech_stopped',
      item_id: this.speech.item.id,
      audio_end_ms: this.detector.positionMs,
    });
    const transcription = this.commitSpeech(this.speech);
    if (this.settings.audio.input.turn_detection.create_response) {
      void this.answerSpeech(transcription);
    } else {
      transcription.complete();
    }
  }

  private commitSpeech(transcription: FakeTranscription): FakeTranscription {
    const { item } = transcription;
    this.sendEvent({
      type: 'input_audio_buffer.committed',
      item_id: item.id,
      previous_item_id: [...this.history.keys()].at(-1) ?? null,
    });
    this.history.set(item.id, item);
    this.speech = null;
    if (this.script.hasTurnMarker('transcriptionError', this.exchangeIndex)) transcription.fail();
    if (this.script.hasTurnMarker('noTranscript', this.exchangeIndex)) transcription.cancel();
    return transcription;
  }

  /** As with the vendor, the user's transcript completes after the reply has begun. */
  private async answerSpeech(transcription: FakeTranscription): Promise<void> {
    const { script, exchangeIndex } = this;
    const isLate = script.hasMarker('lateTranscript');
    const isStalled = script.hasTurnMarker('stalledReply', exchangeIndex);
    if (isStalled) transcription.complete();
    await this.streamResponse(script.createReply(exchangeIndex), {
      status: script.getReplyStatus(exchangeIndex),
      ...(isStalled && { latencyMs: STALLED_REPLY_LATENCY_MS }),
      ...(!isLate && { onFirstChunk: () => transcription.complete() }),
    });
    setTimeout(() => transcription.complete(), isLate ? LATE_TRANSCRIPT_DELAY_MS : 0);
  }

  private async streamResponse(
    chunks: SpeechChunk[],
    options?: Partial<StreamOptions>,
  ): Promise<void> {
    if (this.activeResponse) return this.sendError('conversation_already_has_active_response');
    const response = new FakeResponse(this.sendEvent);
    this.responses.push(response);
    this.history.set(response.item.id, response.item);
    const isLong = this.script.hasMarker('longReply');
    await response.streamChunks(chunks, {
      latencyMs: this.chunkIntervalMs * LATENCY_CHUNK_COUNT,
      chunkIntervalMs: isLong ? LONG_REPLY_CHUNK_INTERVAL_MS : this.chunkIntervalMs,
      ...options,
    });
  }

  private truncateItem(event: Extract<ClientEvent, { type: 'conversation.item.truncate' }>): void {
    const item = this.history.get(event.item_id);
    if (item?.role !== 'assistant') return this.sendError('item_not_found');
    if (event.audio_end_ms > item.audioMs) return this.sendError('invalid_value');
    item.audioMs = event.audio_end_ms;
    this.sendEvent({ ...event, type: 'conversation.item.truncated' });
  }

  private sendError(code: string): void {
    this.errorCodes.push(code);
    sendErrorEvent(this.socket, code);
  }

  private readonly sendEvent = (event: ServerEvent): void => sendServerEvent(this.socket, event);
}
