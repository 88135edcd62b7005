import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Put,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/auth.decorators.js';
import { deletionQuerySchema, idSchema, type DeletionQuery } from '../sync/sync.schemas.js';
import { PhotosService } from './photos.service.js';
import { validateJpeg } from './validate-jpeg.js';

export const JPEG_MEDIA_TYPE = 'image/jpeg';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } };

@Controller('photos')
export class PhotosController {
  constructor(private readonly photosService: PhotosService) {}

  @Put(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiConsumes(JPEG_MEDIA_TYPE)
  @ApiBody(BINARY_CONTENT)
  @ApiNoContentResponse()
  async uploadPhoto(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: deletionQuerySchema }) query: DeletionQuery,
    @Body() body: unknown,
  ): Promise<void> {
    await this.photosService.savePhoto(userId, id, query, await validateJpeg(body));
  }

  @Get(':id')
  @ApiOkResponse({ content: { [JPEG_MEDIA_TYPE]: BINARY_CONTENT } })
  async downloadPhoto(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: deletionQuerySchema }) query: DeletionQuery,
  ): Promise<StreamableFile> {
    const jpeg = await this.photosService.readPhoto(userId, id, query);
    return new StreamableFile(jpeg, { type: JPEG_MEDIA_TYPE });
  }
}
