import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { AiQuotaService } from './ai-quota.service.js';
import { aiConfig } from './ai.config.js';
import { AiController } from './ai.controller.js';
import { ChatService } from './chat/chat.service.js';
import { GoalsService } from './goals/goals.service.js';
import { ModelClient } from './model/model.client.js';
import { PurposeService } from './purpose/purpose.service.js';
import { ReplyReportService } from './reports/reply-report.service.js';
import { SafetyService } from './safety/safety.service.js';

@Module({
  imports: [ConfigModule.forFeature(aiConfig)],
  controllers: [AiController],
  providers: [
    AiQuotaService,
    ChatService,
    GoalsService,
    ModelClient,
    PurposeService,
    ReplyReportService,
    SafetyService,
  ],
  exports: [AiQuotaService, ConfigModule, ModelClient, SafetyService],
})
export class AiModule {}
