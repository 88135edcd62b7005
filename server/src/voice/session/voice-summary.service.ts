import { Injectable, Logger } from '@nestjs/common';
import { z } from 'zod';
import type { Locale } from '../../ai/coach-context.schema.js';
import { ModelClient } from '../../ai/model/model.client.js';
import type { TranscriptLine } from '../conversation/transcript.js';
import { buildSummaryMessages } from '../prompts/summary.prompt.js';

const summarySchema = z.strictObject({ summary: z.string().min(1).max(800) });

@Injectable()
export class VoiceSummaryService {
  private readonly logger = new Logger(VoiceSummaryService.name);

  constructor(private readonly modelClient: ModelClient) {}

  /** Returns null instead of failing, because a transcript can be saved without a summary. */
  async summarizeTranscript(
    lines: TranscriptLine[],
    locale: Locale,
    signal: AbortSignal,
  ): Promise<string | null> {
    if (!lines.some((line) => line.role === 'user')) return null;
    try {
      const output = await this.modelClient.completeStructured({
        schemaName: 'voice_summary',
        schema: summarySchema,
        messages: buildSummaryMessages(lines, locale),
        signal,
      });
      return output?.summary ?? null;
    } catch (error) {
      if (!signal.aborted) this.logger.error(error);
      return null;
    }
  }
}
