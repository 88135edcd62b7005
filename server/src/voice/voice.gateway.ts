import { type BeforeApplicationShutdown, Inject } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import type { WebSocket } from 'ws';
import { AiQuotaService } from '../ai/ai-quota.service.js';
import { SafetyService } from '../ai/safety/safety.service.js';
import { httpConfig, type HttpConfig } from '../config/http.config.js';
import { VoiceLeaseService } from './leases/voice-lease.service.js';
import { RealtimeClient } from './realtime/realtime.client.js';
import { VoiceSession, type VoiceSessionServices } from './session/voice-session.js';
import { VoiceSummaryService } from './session/voice-summary.service.js';
import type { VerifiedUpgradeRequest } from './voice-socket.adapter.js';
import { VoiceTiming } from './voice-timing.js';

/** A `start` event with the largest valid context exceeds the limit of an audio frame. */
const MAX_MESSAGE_BYTES = 512 * 1024;

@WebSocketGateway({ path: '/ai/voice', maxPayload: MAX_MESSAGE_BYTES })
export class VoiceGateway implements OnGatewayConnection, BeforeApplicationShutdown {
  private readonly sessions = new Set<VoiceSession>();
  private readonly services: VoiceSessionServices;
  private isShuttingDown = false;

  constructor(
    @Inject(httpConfig.KEY) private readonly config: HttpConfig,
    realtime: RealtimeClient,
    leases: VoiceLeaseService,
    quota: AiQuotaService,
    safety: SafetyService,
    summaries: VoiceSummaryService,
    timing: VoiceTiming,
  ) {
    this.services = { realtime, leases, quota, safety, summaries, timing };
  }

  handleConnection(socket: WebSocket, { sessionRequest }: VerifiedUpgradeRequest): void {
    const session = new VoiceSession(socket, sessionRequest, this.services);
    this.sessions.add(session);
    void session.disposed.then(() => this.sessions.delete(session));
    if (this.isShuttingDown) session.end('server_shutdown');
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    const sessions = [...this.sessions];
    for (const session of sessions) session.end('server_shutdown');
    const timer = setTimeout(
      () => sessions.forEach((session) => session.close()),
      this.config.shutdownTimeoutMs,
    );
    await Promise.all(sessions.map((session) => session.disposed));
    clearTimeout(timer);
  }
}
