import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Inject,
  Post,
  RequestMethod,
  Sse,
  SseSignal,
  type MessageEvent,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { from, map, type Observable } from 'rxjs';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { aiConfigResponseSchema, type AiConfigResponse } from './ai-config-response.schema.js';
import { AiQuotaService } from './ai-quota.service.js';
import { aiConfig, type AiConfig } from './ai.config.js';
import { chatEventSchema, chatRequestSchema, type ChatRequest } from './chat/chat.schema.js';
import { ChatService } from './chat/chat.service.js';
import { DisconnectSignal } from './disconnect-signal.decorator.js';
import {
  goalsRequestSchema,
  goalsResponseSchema,
  type GoalsRequest,
  type GoalsResponse,
} from './goals/goals.schema.js';
import { GoalsService } from './goals/goals.service.js';
import {
  purposeRequestSchema,
  purposeResponseSchema,
  type PurposeRequest,
  type PurposeResponse,
} from './purpose/purpose.schema.js';
import { PurposeService } from './purpose/purpose.service.js';
import {
  replyReportRequestSchema,
  type ReplyReportRequest,
} from './reports/reply-report.schema.js';
import { ReplyReportService } from './reports/reply-report.service.js';
import { containsCrisisPhrase } from './safety/crisis-phrases.js';

@Controller('ai')
export class AiController {
  constructor(
    @Inject(aiConfig.KEY) private readonly config: AiConfig,
    private readonly quotaService: AiQuotaService,
    private readonly purposeService: PurposeService,
    private readonly goalsService: GoalsService,
    private readonly chatService: ChatService,
    private readonly replyReportService: ReplyReportService,
  ) {}

  @Get('config')
  @ApiOkResponse({ standardSchema: aiConfigResponseSchema })
  getConfig(): AiConfigResponse {
    return {
      providerName: this.config.providerName,
      voiceAvailable: this.config.realtimeModel !== undefined,
    };
  }

  @Post('purpose')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: purposeResponseSchema })
  async generatePurpose(
    @CurrentUserId() userId: string,
    @Body({ schema: purposeRequestSchema }) request: PurposeRequest,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<PurposeResponse> {
    await this.quotaService.consumeRequest(userId);
    return this.purposeService.generatePurpose(request, signal);
  }

  @Post('goals')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: goalsResponseSchema })
  async suggestGoals(
    @CurrentUserId() userId: string,
    @Body({ schema: goalsRequestSchema }) request: GoalsRequest,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<GoalsResponse> {
    await this.quotaService.consumeRequest(userId);
    return this.goalsService.suggestGoals(request, signal);
  }

  @Sse('chat', { method: RequestMethod.POST })
  @HttpCode(HttpStatus.OK)
  @ApiProduces('text/event-stream')
  @ApiOkResponse({ standardSchema: chatEventSchema })
  async streamChatReply(
    @CurrentUserId() userId: string,
    @Body({ schema: chatRequestSchema }) request: ChatRequest,
    @SseSignal() signal: AbortSignal,
  ): Promise<Observable<MessageEvent>> {
    // A listed crisis phrase needs no model call, and must get the helplines even above the quota.
    if (!containsCrisisPhrase(request.message)) {
      await this.quotaService.consumeRequest(userId);
    }
    return from(this.chatService.streamReply(request, signal)).pipe(map((data) => ({ data })));
  }

  @Post('reports')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  reportReply(
    @CurrentUserId() userId: string,
    @Body({ schema: replyReportRequestSchema }) { text }: ReplyReportRequest,
  ): Promise<void> {
    return this.replyReportService.saveReport(userId, text);
  }
}
