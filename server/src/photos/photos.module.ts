import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import express from 'express';
import { SyncModule } from '../sync/sync.module.js';
import { JPEG_MEDIA_TYPE, PhotosController } from './photos.controller.js';
import { PhotosService } from './photos.service.js';

const MAX_PHOTO_BYTES = 8 * 1024 * 1024;

@Module({ imports: [SyncModule], controllers: [PhotosController], providers: [PhotosService] })
export class PhotosModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(express.raw({ type: JPEG_MEDIA_TYPE, limit: MAX_PHOTO_BYTES }))
      .forRoutes(PhotosController);
  }
}
