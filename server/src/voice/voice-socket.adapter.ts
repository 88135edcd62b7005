import type { IncomingMessage } from 'node:http';
import type { INestApplication } from '@nestjs/common';
import { WsAdapter } from '@nestjs/platform-ws';
import type { ServerOptions, VerifyClientCallbackAsync, WebSocketServer } from 'ws';
import { SessionService } from '../auth/session.service.js';
import { ApiError } from '../errors/api-error.js';
import { convertToApiError } from '../errors/convert-to-api-error.js';
import { type Quota, RateLimitService } from '../rate-limit/rate-limit.service.js';
import { personaIdSchema, PERSONAS } from './personas/personas.js';
import { readQueryParameter } from './query-parameter.js';
import type { VoiceSessionRequest } from './session/voice-session.js';

const UPGRADE_QUOTA: Quota = {
  name: 'voice-upgrade',
  limit: 60,
  durationSeconds: 60,
  errorCode: 'rate_limited',
};

export interface VerifiedUpgradeRequest extends IncomingMessage {
  sessionRequest: VoiceSessionRequest;
}

/** Verifies each upgrade request, which NestJS guards and pipes never see. */
export class VoiceSocketAdapter extends WsAdapter {
  constructor(private readonly app: INestApplication) {
    super(app);
  }

  override create(port: number, options?: ServerOptions): WebSocketServer {
    return super.create(port, { ...options, verifyClient: this.verifyClient });
  }

  /** The session reads its own frames. The default would parse every audio frame as JSON. */
  override bindMessageHandlers(): void {}

  private readonly verifyClient: VerifyClientCallbackAsync = ({ req: request }, respond) => {
    this.verifyRequest(request).then(
      (sessionRequest) => {
        Object.assign(request, { sessionRequest });
        respond(true);
      },
      (cause: unknown) => {
        const error = convertToApiError(cause);
        if (error.code === 'internal_error') this.logger.error(error);
        const body = JSON.stringify(error.toResponse());
        respond(false, error.status, body, { 'Content-Type': 'application/json' });
      },
    );
  };

  private async verifyRequest(request: IncomingMessage): Promise<VoiceSessionRequest> {
    const { authorization } = request.headers;
    const { userId } = await this.app.get(SessionService).authenticateBearer(authorization);
    await this.app.get(RateLimitService).consumeQuota(UPGRADE_QUOTA, userId);
    const { data: personaId } = personaIdSchema.safeParse(readQueryParameter(request, 'persona'));
    if (!personaId) {
      const personaIds = personaIdSchema.options.join(', ');
      throw new ApiError('invalid_request', `persona must be one of: ${personaIds}.`);
    }
    return { userId, persona: PERSONAS[personaId] };
  }
}
