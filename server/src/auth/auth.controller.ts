import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentSession, Public } from './auth.decorators.js';
import {
  nonceResponseSchema,
  sessionRequestSchema,
  sessionResponseSchema,
  type NonceResponse,
  type SessionRequest,
  type SessionResponse,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { NonceService } from './nonce.service.js';
import { SessionService, type Session } from './session.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly nonceService: NonceService,
    private readonly sessionService: SessionService,
  ) {}

  @Public()
  @Post('nonce')
  @ApiCreatedResponse({ standardSchema: nonceResponseSchema })
  async createNonce(): Promise<NonceResponse> {
    return { nonce: await this.nonceService.createNonce() };
  }

  @Public()
  @Post('session')
  @ApiCreatedResponse({ standardSchema: sessionResponseSchema })
  createSession(
    @Body({ schema: sessionRequestSchema }) request: SessionRequest,
  ): Promise<SessionResponse> {
    return this.authService.signIn(request);
  }

  @Delete('session')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteSession(@CurrentSession() session: Session): Promise<void> {
    return this.sessionService.revokeSession(session);
  }
}
