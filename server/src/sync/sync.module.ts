import { Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { PhotosRepository } from '../photos/photos.repository.js';
import { RecordCodecService } from './record-codec.service.js';
import { RecordWriterService } from './record-writer.service.js';
import { SyncRecordsRepository } from './sync-records.repository.js';
import { SyncStateService } from './sync-state.service.js';
import { syncConfig } from './sync.config.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [ConfigModule.forFeature(syncConfig)],
  controllers: [SyncController],
  providers: [
    PhotosRepository,
    RecordCodecService,
    RecordWriterService,
    SyncRecordsRepository,
    SyncService,
    SyncStateService,
  ],
  exports: [PhotosRepository, SyncStateService],
})
export class SyncModule {}
