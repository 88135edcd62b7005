import type {
  RealtimeResponse,
  RealtimeServerEvent,
  ResponseAudioDeltaEvent,
} from 'openai/resources/realtime/realtime';
import type { RealtimeConnection } from '../realtime/realtime-connection.js';
import type { ClientConnection } from '../session/client-connection.js';
import { CoachReply } from './coach-reply.js';
import { Transcript, type TranscriptLine, type Turn } from './transcript.js';
import {
  type RejectionEvent,
  type UserTurnDependencies,
  UserTurnTracker,
} from './user-turn-tracker.js';

/** Turn-taking between a half-duplex client and the model. */
export class Conversation {
  private readonly model: RealtimeConnection;
  private readonly transcript: Transcript;
  private readonly userTurns: UserTurnTracker;
  private state: 'greeting' | 'listening' | 'thinking' | 'speaking' | 'ended' = 'greeting';
  // Generation is faster than real time, so a reply is still playing after it is generated.
  private generatingReply: CoachReply | null = null;
  private playingReply: CoachReply | null = null;

  constructor(
    private readonly client: ClientConnection,
    dependencies: UserTurnDependencies,
  ) {
    this.model = dependencies.model;
    this.transcript = new Transcript(client, this.model);
    this.userTurns = new UserTurnTracker(dependencies, this.transcript, (turn, event) =>
      this.rejectTurn(turn, event),
    );
  }

  get isWaitingForModel(): boolean {
    if (this.state === 'ended') return false;
    return this.state === 'greeting' || this.state === 'thinking' || this.generatingReply !== null;
  }

  relayUserAudio(audio: Buffer): void {
    const isMicrophoneOpen = this.state === 'listening' || this.state === 'thinking';
    if (isMicrophoneOpen && audio.length > 0) this.model.sendAudio(audio);
  }

  muteMicrophone(): void {
    if (this.state === 'listening') this.userTurns.appendSilence();
  }

  completePlayback(turnIndex: number): void {
    if (this.playingReply?.turn.index === turnIndex) this.startListening();
  }

  interruptPlayback(turnIndex: number, playedMs: number): void {
    const reply = this.playingReply;
    if (reply?.turn.index !== turnIndex) return;
    if (reply === this.generatingReply) this.cancelGeneration();
    for (const event of reply.createTruncateEvents(playedMs)) this.model.sendEvent(event);
    this.transcript.finalizeText(reply.turn, reply.estimatePlayedText(playedMs));
    this.startListening();
  }

  handleModelEvent(event: RealtimeServerEvent): void {
    switch (event.type) {
      case 'input_audio_buffer.speech_started':
        if (this.state === 'thinking') this.startListening();
        return this.userTurns.startSpeech(event.item_id);
      case 'input_audio_buffer.committed':
        if (this.state === 'listening') this.startThinking();
        return this.userTurns.commitSpeech(event.item_id);
      case 'conversation.item.input_audio_transcription.delta':
        return this.userTurns.appendTranscription(event.item_id, event.delta ?? '');
      case 'conversation.item.input_audio_transcription.completed':
        return this.userTurns.completeTranscription(event.item_id, event.transcript);
      case 'conversation.item.input_audio_transcription.failed':
        return this.userTurns.failTranscription(event.item_id, event.error.code);
      case 'response.created':
        return this.startReply();
      case 'response.output_audio.delta':
        return this.relayCoachAudio(event);
      case 'response.output_audio_transcript.delta':
        return this.relayCoachText(event.delta);
      case 'response.output_item.added':
        return event.output_index > 0 ? this.relayCoachText(' ') : undefined;
      case 'response.done':
        return this.completeReply(event.response);
    }
  }

  /** Stops the reply and returns the lines that passed the safety check. */
  async end(): Promise<TranscriptLine[]> {
    this.state = 'ended';
    const reply = this.generatingReply;
    if (reply && !reply.isStopped) {
      this.cancelGeneration();
      this.transcript.finalizeText(reply.turn, reply.hasAudio ? reply.turn.text : '');
    }
    await this.userTurns.drainTurns();
    return this.transcript.listAcceptedLines();
  }

  dispose(): void {
    this.userTurns.dispose();
  }

  private startListening(): void {
    this.playingReply = null;
    if (this.state === 'listening' || this.state === 'ended') return;
    this.state = 'listening';
    this.client.sendEvent({ type: 'listening' });
  }

  private startThinking(): void {
    this.state = 'thinking';
    this.client.sendEvent({ type: 'thinking' });
  }

  private startReply(): void {
    const turn = this.transcript.addTurn('coach');
    this.generatingReply = new CoachReply(turn);
    // A verdict, or the end, can precede the response that it cancels.
    const isRejected = this.transcript.findUserTurnBefore(turn)?.status === 'discarded';
    if (isRejected || this.state === 'ended') {
      this.cancelGeneration();
      this.transcript.discardTurn(turn);
    }
  }

  private relayCoachAudio(event: ResponseAudioDeltaEvent): void {
    const reply = this.generatingReply;
    if (!reply || reply.isStopped) return;
    if (!reply.hasAudio) {
      this.state = 'speaking';
      this.playingReply = reply;
      this.client.sendEvent({ type: 'speaking', turnIndex: reply.turn.index });
    }
    const audio = Buffer.from(event.delta, 'base64');
    reply.recordAudio(event.item_id, audio.length);
    this.client.sendAudio(audio);
  }

  private relayCoachText(delta: string): void {
    const reply = this.generatingReply;
    if (reply && !reply.isStopped) this.transcript.appendText(reply.turn, delta);
  }

  private completeReply(response: RealtimeResponse): void {
    const reply = this.generatingReply;
    if (!reply) return;
    this.generatingReply = null;
    const { turn } = reply;
    turn.itemIds = (response.output ?? []).flatMap((item) => item.id ?? []);

    if (reply.isStopped) {
      if (turn.status === 'discarded') this.transcript.discardTurn(turn);
    } else if (response.status_details?.reason === 'content_filter') {
      const causeTurn = this.transcript.findUserTurnBefore(turn) ?? turn;
      this.rejectTurn(causeTurn, { type: 'blocked', crisis: false });
    } else if (response.status === 'failed') {
      this.rejectTurn(turn, { type: 'turn_failed' });
    } else if (reply.hasAudio) {
      this.transcript.finalizeText(turn, turn.text);
      this.client.sendEvent({ type: 'audio_end', turnIndex: turn.index });
    } else {
      // The user continued before the coach began to speak.
      this.transcript.discardTurn(turn);
      if (!this.playingReply) this.startListening();
    }
  }

  private cancelGeneration(): void {
    if (!this.generatingReply || this.generatingReply.isStopped) return;
    this.generatingReply.isStopped = true;
    this.model.sendEvent({ type: 'response.cancel' });
  }

  /** Discards `turn` and every reply that was generated with it in the model's context. */
  private rejectTurn(turn: Turn, event: RejectionEvent): void {
    this.cancelGeneration();
    this.client.sendEvent(event);
    for (const rejectedTurn of [turn, ...this.transcript.listCoachTurnsAfter(turn)]) {
      this.transcript.discardTurn(rejectedTurn);
    }
    this.startListening();
  }
}
