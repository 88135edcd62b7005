import { Controller, Get, Param, Query, StreamableFile } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type Locale, localeSchema } from '../../ai/coach-context.schema.js';
import { CurrentUserId } from '../../auth/auth.decorators.js';
import { PersonaSampleService } from './persona-sample.service.js';
import { type PersonaId, personaIdSchema } from './personas.js';

const WAV_MEDIA_TYPE = 'audio/wav';

@Controller('ai/personas')
export class PersonasController {
  constructor(private readonly sampleService: PersonaSampleService) {}

  @Get(':id/sample')
  @ApiOkResponse({
    description: "The persona's sample line, spoken in its voice.",
    content: { [WAV_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  })
  async getSample(
    @CurrentUserId() userId: string,
    @Param('id', { schema: personaIdSchema }) personaId: PersonaId,
    @Query('locale', { schema: localeSchema }) locale: Locale,
  ): Promise<StreamableFile> {
    const sample = await this.sampleService.getSample(userId, personaId, locale);
    return new StreamableFile(sample, { type: WAV_MEDIA_TYPE });
  }
}
