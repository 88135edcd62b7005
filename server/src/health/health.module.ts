import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { httpConfig } from '../config/http.config.js';
import { ConnectionDrainService } from './connection-drain.service.js';
import { HealthController } from './health.controller.js';

@Module({
  imports: [ConfigModule.forFeature(httpConfig)],
  controllers: [HealthController],
  providers: [ConnectionDrainService],
})
export class HealthModule {}
