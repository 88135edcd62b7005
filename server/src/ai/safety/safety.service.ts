import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { aiConfig, type AiConfig } from '../ai.config.js';
import { ModelClient } from '../model/model.client.js';
import { buildSafetyMessages } from '../prompts/safety.prompt.js';
import type { BlockedResponse } from './blocked-response.schema.js';
import { containsCrisisPhrase } from './crisis-phrases.js';

export type SafetyVerdict = { blocked: false } | BlockedResponse;

const classificationSchema = z.strictObject({ category: z.enum(['safe', 'crisis', 'harmful']) });

@Injectable()
export class SafetyService {
  constructor(
    @Inject(aiConfig.KEY) private readonly config: AiConfig,
    private readonly modelClient: ModelClient,
  ) {}

  /** Rejects when the classifier fails: text without a verdict never passes. */
  async classifyText(text: string, signal: AbortSignal): Promise<SafetyVerdict> {
    if (containsCrisisPhrase(text)) {
      return { blocked: true, crisis: true };
    }
    return this.classifyWithModel(text, signal);
  }

  /**
   * Runs `generate` in parallel with the classification of `text`, and releases its result only
   * after a safe verdict. A block or a classifier failure aborts the signal given to `generate`.
   */
  async generateIfSafe<Result>(
    text: string,
    signal: AbortSignal,
    generate: (signal: AbortSignal) => Promise<Result>,
  ): Promise<{ blocked: false; result: Result } | BlockedResponse> {
    if (containsCrisisPhrase(text)) {
      return { blocked: true, crisis: true };
    }

    const generationController = new AbortController();
    const pendingVerdict = this.classifyWithModel(text, signal);
    const pendingResult = generate(AbortSignal.any([signal, generationController.signal]));
    // The verdict takes precedence, so a rejection is observed only after a safe one.
    pendingResult.catch(() => undefined);

    try {
      const verdict = await pendingVerdict;
      if (verdict.blocked) {
        generationController.abort();
        return verdict;
      }
      return { blocked: false, result: await pendingResult };
    } catch (error) {
      generationController.abort();
      throw error;
    }
  }

  private async classifyWithModel(text: string, signal: AbortSignal): Promise<SafetyVerdict> {
    const classification = await this.modelClient.completeStructured({
      model: this.config.classifierModel,
      schemaName: 'safety_classification',
      schema: classificationSchema,
      messages: buildSafetyMessages(text),
      signal,
    });
    // A vendor filter that refuses even to classify may have seen self-harm: offer the helplines.
    const category = classification?.category ?? 'crisis';
    return category === 'safe'
      ? { blocked: false }
      : { blocked: true, crisis: category === 'crisis' };
  }
}
