import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { AiModule } from '../ai/ai.module.js';
import { httpConfig } from '../config/http.config.js';
import { VoiceLeaseService } from './leases/voice-lease.service.js';
import { PersonaSampleService } from './personas/persona-sample.service.js';
import { PersonasController } from './personas/personas.controller.js';
import { RealtimeClient } from './realtime/realtime.client.js';
import { VoiceSummaryService } from './session/voice-summary.service.js';
import { VoiceTiming } from './voice-timing.js';
import { voiceConfig } from './voice.config.js';
import { VoiceGateway } from './voice.gateway.js';

@Module({
  imports: [AiModule, ConfigModule.forFeature(httpConfig), ConfigModule.forFeature(voiceConfig)],
  controllers: [PersonasController],
  providers: [
    PersonaSampleService,
    RealtimeClient,
    VoiceGateway,
    VoiceLeaseService,
    VoiceSummaryService,
    VoiceTiming,
  ],
})
export class VoiceModule {}
