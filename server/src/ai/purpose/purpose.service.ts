import { Injectable } from '@nestjs/common';
import { purposeSchema } from '../coach-context.schema.js';
import { ModelClient } from '../model/model.client.js';
import { buildPurposeMessages } from '../prompts/purpose.prompt.js';
import { SafetyService } from '../safety/safety.service.js';
import type { PurposeRequest, PurposeResponse } from './purpose.schema.js';

@Injectable()
export class PurposeService {
  constructor(
    private readonly modelClient: ModelClient,
    private readonly safetyService: SafetyService,
  ) {}

  async generatePurpose(request: PurposeRequest, signal: AbortSignal): Promise<PurposeResponse> {
    const answersText = Object.values(request.answers).flat().join('\n');
    const outcome = await this.safetyService.generateIfSafe(
      answersText,
      signal,
      (generationSignal) =>
        this.modelClient.completeStructured({
          schemaName: 'purpose',
          schema: purposeSchema,
          messages: buildPurposeMessages(request),
          signal: generationSignal,
        }),
    );
    if (outcome.blocked) {
      return outcome;
    }
    return outcome.result
      ? { blocked: false, ...outcome.result }
      : { blocked: true, crisis: false };
  }
}
