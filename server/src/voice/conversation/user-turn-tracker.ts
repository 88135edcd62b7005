import { Logger } from '@nestjs/common';
import type { SafetyService } from '../../ai/safety/safety.service.js';
import type { RealtimeConnection } from '../realtime/realtime-connection.js';
import type { VoiceServerEvent } from '../voice-events.schema.js';
import type { VoiceTiming } from '../voice-timing.js';
import type { Transcript, Turn } from './transcript.js';

export type RejectionEvent = Extract<VoiceServerEvent, { type: 'blocked' | 'turn_failed' }>;

export interface UserTurnDependencies {
  model: RealtimeConnection;
  timing: VoiceTiming;
  safety: SafetyService;
}

/** Follows each user turn from the start of speech, through transcription, to a safety verdict. */
export class UserTurnTracker {
  private readonly logger = new Logger(UserTurnTracker.name);
  private readonly turnByItemId = new Map<string, Turn>();
  private readonly transcriptionTimers = new Map<Turn, NodeJS.Timeout>();
  private readonly abortController = new AbortController();
  private speech: { turn: Turn; hasTrailingSilence: boolean } | null = null;
  private onDrained: (() => void) | null = null;

  constructor(
    private readonly dependencies: UserTurnDependencies,
    private readonly transcript: Transcript,
    private readonly onRejected: (turn: Turn, event: RejectionEvent) => void,
  ) {}

  startSpeech(itemId: string): void {
    this.speech = { turn: this.getTurn(itemId), hasTrailingSilence: false };
  }

  /** Turn detection advances only with audio, so a muted turn would otherwise never end. */
  appendSilence(): void {
    if (!this.speech || this.speech.hasTrailingSilence) return;
    this.speech.hasTrailingSilence = true;
    this.dependencies.model.sendEndOfTurnSilence();
  }

  commitSpeech(itemId: string): void {
    const turn = this.getTurn(itemId);
    turn.itemIds.push(itemId);
    this.speech = null;
    const { modelTimeoutMs } = this.dependencies.timing;
    const timer = setTimeout(() => this.failTranscription(itemId, 'timeout'), modelTimeoutMs);
    this.transcriptionTimers.set(turn, timer);
  }

  appendTranscription(itemId: string, delta: string): void {
    this.transcript.appendText(this.getTurn(itemId), delta);
  }

  completeTranscription(itemId: string, text: string): void {
    const turn = this.getTurn(itemId);
    this.finalizeTurn(turn, text);
    void this.checkTurn(turn);
  }

  failTranscription(itemId: string, code: string | undefined): void {
    this.logger.warn(`Transcription failed: code=${code}`);
    const turn = this.getTurn(itemId);
    this.finalizeTurn(turn, turn.text);
    this.settleTurn(turn, { type: 'turn_failed' });
  }

  /** Commits speech in progress, then waits until every turn has a verdict or the timeout. */
  async drainTurns(): Promise<void> {
    if (!this.transcript.hasUncheckedTurn) return;
    if (this.speech) this.dependencies.model.sendEvent({ type: 'input_audio_buffer.commit' });
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => {
      this.onDrained = resolve;
      timer = setTimeout(resolve, this.dependencies.timing.drainTimeoutMs);
    });
    clearTimeout(timer);
  }

  dispose(): void {
    this.abortController.abort();
    this.transcriptionTimers.forEach((timer) => clearTimeout(timer));
    this.onDrained?.();
  }

  /** A manual commit can give the speech in progress a second item id. */
  private getTurn(itemId: string): Turn {
    const turn =
      this.turnByItemId.get(itemId) ?? this.speech?.turn ?? this.transcript.addTurn('user');
    this.turnByItemId.set(itemId, turn);
    return turn;
  }

  private finalizeTurn(turn: Turn, text: string): void {
    clearTimeout(this.transcriptionTimers.get(turn));
    this.transcriptionTimers.delete(turn);
    this.transcript.finalizeText(turn, text);
  }

  private async checkTurn(turn: Turn): Promise<void> {
    if (turn.text === '') return this.settleTurn(turn, null);
    const { signal } = this.abortController;
    try {
      const verdict = await this.dependencies.safety.classifyText(turn.text, signal);
      this.settleTurn(turn, verdict.blocked ? { type: 'blocked', crisis: verdict.crisis } : null);
    } catch (error) {
      if (signal.aborted) return;
      this.logger.error(error);
      this.settleTurn(turn, { type: 'turn_failed' });
    }
  }

  private settleTurn(turn: Turn, rejection: RejectionEvent | null): void {
    if (rejection) this.onRejected(turn, rejection);
    else if (turn.status === 'unchecked') turn.status = 'accepted';
    if (!this.transcript.hasUncheckedTurn) this.onDrained?.();
  }
}
