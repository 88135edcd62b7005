import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/auth.decorators.js';
import {
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  syncQuerySchema,
  type PushRequest,
  type PushResponse,
  type SyncQuery,
} from './sync.schemas.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  pushRecords(
    @CurrentUserId() userId: string,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
    @Body({ schema: pushRequestSchema }) request: PushRequest,
  ): Promise<PushResponse> {
    return this.syncService.pushRecords(userId, query, request);
  }

  @Get('pull')
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  pullRecords(
    @CurrentUserId() userId: string,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
  ): Promise<string> {
    return this.syncService.pullRecords(userId, query);
  }
}
