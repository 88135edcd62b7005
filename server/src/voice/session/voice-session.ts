import { HttpStatus, Logger } from '@nestjs/common';
import type { WebSocket } from 'ws';
import type { AiQuotaService } from '../../ai/ai-quota.service.js';
import { ApiError } from '../../errors/api-error.js';
import { convertToApiError } from '../../errors/convert-to-api-error.js';
import type { VoiceLease, VoiceLeaseService } from '../leases/voice-lease.service.js';
import type { Persona } from '../personas/personas.js';
import { buildConversationSession } from '../prompts/voice.prompt.js';
import type { EndReason, VoiceClientEvent, VoiceStartEvent } from '../voice-events.schema.js';
import { ClientConnection } from './client-connection.js';
import { Relay, type RelayServices } from './relay.js';

export interface VoiceSessionServices extends RelayServices {
  leases: VoiceLeaseService;
  quota: AiQuotaService;
}

export interface VoiceSessionRequest {
  userId: string;
  persona: Persona;
}

/** The lifecycle of one connection: admission, limits and every way to exit. */
export class VoiceSession {
  /** Resolves when both sockets are closed and the lease is released. */
  readonly disposed: Promise<void>;
  private readonly logger = new Logger(VoiceSession.name);
  private readonly client: ClientConnection;
  private readonly abortController = new AbortController();
  private readonly timers: NodeJS.Timeout[];
  private lease: Promise<VoiceLease> | null = null;
  private relay: Relay | null = null;
  private isEnding = false;

  constructor(
    socket: WebSocket,
    private readonly request: VoiceSessionRequest,
    private readonly services: VoiceSessionServices,
  ) {
    this.client = new ClientConnection(socket, {
      onAudio: (audio) => this.relay?.conversation.relayUserAudio(audio),
      onEvent: (event) => this.handleClientEvent(event),
      onError: this.handleError,
    });
    this.timers = [
      setTimeout(() => this.checkStarted(), services.timing.startTimeoutMs),
      setInterval(() => this.sendHeartbeat(), services.timing.heartbeatIntervalMs),
    ];
    this.disposed = new Promise((resolve) => {
      this.abortController.signal.addEventListener('abort', () => resolve(this.dispose()));
    });
    void this.client.closed.then(() => this.close());
  }

  /** Ends the conversation in order: last transcripts, summary, close. */
  end(reason: EndReason): void {
    if (this.isEnding) return;
    this.isEnding = true;
    this.client.sendEvent({ type: 'ended', reason });
    this.closeWithSummary().catch(this.handleError);
  }

  /** Closes both sockets and releases the lease at once. Every exit leads here. */
  close(): void {
    this.abortController.abort();
  }

  private handleClientEvent(event: VoiceClientEvent): void {
    const conversation = this.relay?.conversation;
    switch (event.type) {
      case 'start':
        return void this.admitClient(event).catch(this.handleError);
      case 'played':
        return conversation?.completePlayback(event.turnIndex);
      case 'interrupt':
        return conversation?.interruptPlayback(event.turnIndex, event.playedMs);
      case 'mute':
        return conversation?.muteMicrophone();
      case 'end':
        return this.end('user');
    }
  }

  private async admitClient(event: VoiceStartEvent): Promise<void> {
    if (this.lease) throw new ApiError('invalid_request', 'The start event was sent twice.');
    const { realtime, leases, quota } = this.services;
    realtime.assertAvailable();
    this.lease = leases.acquireLease(this.request.userId, this.handleError);
    await this.lease;
    await quota.consumeRequest(this.request.userId);
    if (!this.isEnding) this.relay = this.createRelay(event);
  }

  private createRelay({ locale, context }: VoiceStartEvent): Relay {
    const options = buildConversationSession(this.request.persona, locale, context);
    return new Relay(this.client, options, this.services, {
      onReady: () => {
        this.client.sendEvent({ type: 'ready' });
        this.scheduleTimeLimit();
      },
      onUserTurn: () => void this.consumeTurnQuota(),
      // The summary does not need the Realtime connection, so its loss does not abort an end.
      onError: (error) => {
        if (!this.isEnding) this.handleError(error);
      },
    });
  }

  private scheduleTimeLimit(): void {
    const { warningDelayMs, maxDurationMs } = this.services.timing;
    const warning = { type: 'time_warning', remainingMs: maxDurationMs - warningDelayMs } as const;
    this.timers.push(
      setTimeout(() => this.client.sendEvent(warning), warningDelayMs),
      setTimeout(() => this.end('time_limit'), maxDurationMs),
    );
  }

  private async consumeTurnQuota(): Promise<void> {
    try {
      await this.services.quota.consumeRequest(this.request.userId);
    } catch (error) {
      // An orderly end still lets the safety check of this turn finish.
      if (convertToApiError(error).code === 'ai_quota_exceeded') this.end('quota_exceeded');
      else this.handleError(error);
    }
  }

  private checkStarted(): void {
    if (this.lease) return;
    const message = `No start event within ${this.services.timing.startTimeoutMs} ms.`;
    this.handleError(new ApiError('invalid_request', message));
  }

  private sendHeartbeat(): void {
    this.relay?.pingModel();
    if (!this.client.isResponsive) return this.close();
    this.client.sendPing();
    // React Native answers ping frames natively and hides them from the app.
    this.client.sendEvent({ type: 'heartbeat' });
  }

  private async closeWithSummary(): Promise<void> {
    const text = await this.relay?.end(this.abortController.signal);
    this.client.sendEvent({ type: 'summary', text: text ?? null });
    this.close();
  }

  private readonly handleError = (cause: unknown): void => {
    if (this.abortController.signal.aborted) return;
    const error = convertToApiError(cause);
    if (error.status >= HttpStatus.INTERNAL_SERVER_ERROR) this.logger.error(error);
    this.client.sendEvent({ type: 'error', ...error.toResponse() });
    this.close();
  };

  private async dispose(): Promise<void> {
    this.isEnding = true;
    this.timers.forEach((timer) => clearTimeout(timer));
    await Promise.allSettled([
      this.client.close(),
      this.relay?.close(),
      this.lease?.then((lease) => lease.release()),
    ]);
  }
}
