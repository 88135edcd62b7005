import { Injectable } from '@nestjs/common';
import { AiQuotaService } from '../../ai/ai-quota.service.js';
import type { Locale } from '../../ai/coach-context.schema.js';
import { encodeWav } from '../pcm-audio.js';
import { buildSampleSession } from '../prompts/sample.prompt.js';
import { RealtimeClient } from '../realtime/realtime.client.js';
import { type PersonaId, PERSONAS } from './personas.js';

@Injectable()
export class PersonaSampleService {
  /** At most one entry for each persona and locale. Concurrent requests share one promise. */
  private readonly samples = new Map<string, Promise<Buffer>>();

  constructor(
    private readonly realtime: RealtimeClient,
    private readonly quota: AiQuotaService,
  ) {}

  /** Returns a WAV file. Only a request that reaches the model counts against the quota. */
  async getSample(userId: string, personaId: PersonaId, locale: Locale): Promise<Buffer> {
    this.realtime.assertAvailable();
    const key = `${personaId}:${locale}`;
    if (!this.samples.has(key)) await this.quota.consumeRequest(userId);
    const sample = this.samples.get(key) ?? this.generateSample(personaId, locale);
    this.samples.set(key, sample);
    try {
      return await sample;
    } catch (error) {
      this.samples.delete(key);
      throw error;
    }
  }

  private async generateSample(personaId: PersonaId, locale: Locale): Promise<Buffer> {
    const options = buildSampleSession(PERSONAS[personaId], locale);
    return encodeWav(await this.realtime.generateSpeech(options));
  }
}
