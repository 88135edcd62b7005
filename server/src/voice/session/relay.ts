import type { Locale } from '../../ai/coach-context.schema.js';
import type { SafetyService } from '../../ai/safety/safety.service.js';
import { ApiError } from '../../errors/api-error.js';
import { Conversation } from '../conversation/conversation.js';
import type { RealtimeConnection } from '../realtime/realtime-connection.js';
import type { RealtimeClient, RealtimeSessionOptions } from '../realtime/realtime.client.js';
import type { VoiceTiming } from '../voice-timing.js';
import type { ClientConnection } from './client-connection.js';
import type { VoiceSummaryService } from './voice-summary.service.js';

export interface RelayServices {
  realtime: RealtimeClient;
  safety: SafetyService;
  summaries: VoiceSummaryService;
  timing: VoiceTiming;
}

interface RelayListener {
  onReady: () => void;
  onUserTurn: () => void;
  onError: (error: unknown) => void;
}

/** Connects an admitted client to the model, and owns the model's socket. */
export class Relay {
  readonly conversation: Conversation;
  private readonly model: RealtimeConnection;
  private readonly modelTimer: NodeJS.Timeout;
  private readonly locale: Locale;

  constructor(
    client: ClientConnection,
    options: RealtimeSessionOptions,
    private readonly services: RelayServices,
    private readonly listener: RelayListener,
  ) {
    const { realtime, safety, timing } = services;
    this.locale = options.locale;
    this.model = realtime.openConnection(options, {
      onReady: () => {
        listener.onReady();
        this.model.sendEvent({ type: 'response.create' });
      },
      onEvent: (event) => {
        this.modelTimer.refresh();
        this.conversation.handleModelEvent(event);
        if (event.type === 'input_audio_buffer.committed') listener.onUserTurn();
      },
      onError: listener.onError,
    });
    this.model.setBackpressureSource(client);
    client.setBackpressureSource(this.model);
    this.conversation = new Conversation(client, { model: this.model, safety, timing });
    this.modelTimer = setTimeout(() => {
      if (!this.conversation.isWaitingForModel) return;
      const message = `No Realtime event within ${timing.modelTimeoutMs} ms.`;
      listener.onError(new ApiError('ai_timeout', message));
    }, timing.modelTimeoutMs);
  }

  pingModel(): void {
    if (this.model.isResponsive) return this.model.sendPing();
    this.listener.onError(
      new ApiError('ai_timeout', 'Realtime connection stopped answering pings.'),
    );
  }

  /** Ends the conversation and returns its summary. */
  async end(signal: AbortSignal): Promise<string | null> {
    const lines = await this.conversation.end();
    void this.close();
    return this.services.summaries.summarizeTranscript(lines, this.locale, signal);
  }

  close(): Promise<void> {
    clearTimeout(this.modelTimer);
    this.conversation.dispose();
    return this.model.close();
  }
}
