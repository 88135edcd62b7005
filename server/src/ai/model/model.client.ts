import { Inject, Injectable } from '@nestjs/common';
import OpenAI from 'openai';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import { z } from 'zod';
import { ApiError } from '../../errors/api-error.js';
import { aiConfig, type AiConfig } from '../ai.config.js';
import { buildCorrectionMessages } from '../prompts/correction.prompt.js';
import { ModelTimeout } from './model-timeout.js';
import { sendWithRetry } from './send-with-retry.js';
import { createResponseFormat, parseOutput } from './structured-output.js';

// Reasoning tokens count toward this limit, so it is several times the longest expected reply.
const MAX_COMPLETION_TOKENS = 8192;
const MAX_ATTEMPT_COUNT = 2;

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export type ModelStreamEvent = { type: 'text'; text: string } | { type: 'refusal' };

interface StructuredRequest<Output> {
  model?: string;
  schemaName: string;
  schema: z.ZodType<Output>;
  messages: ModelMessage[];
  signal: AbortSignal;
}

/** Calls the OpenAI-compatible Chat Completions endpoint. Every failure is an `ai_*` ApiError. */
@Injectable()
export class ModelClient {
  private readonly completions: OpenAI.Chat.Completions;

  constructor(@Inject(aiConfig.KEY) private readonly config: AiConfig) {
    // The SDK's error log quotes the model's output.
    const client = new OpenAI({
      baseURL: config.baseUrl,
      apiKey: config.apiKey,
      maxRetries: 0,
      logLevel: 'off',
    });
    this.completions = client.chat.completions;
  }

  /**
   * Resolves to output that satisfies `schema`, or to null when the vendor refuses. Invalid output
   * gets one corrective retry within the same timeout.
   */
  async completeStructured<Output>({
    model,
    schemaName,
    schema,
    messages,
    signal,
  }: StructuredRequest<Output>): Promise<Output | null> {
    const parameters = {
      ...this.createParameters([...messages], model),
      response_format: createResponseFormat(schemaName, schema),
    };
    const timeout = new ModelTimeout(this.config.timeoutMs, signal);
    try {
      for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
        const text = await this.requestText(parameters, timeout.signal);
        if (text === null) {
          return null;
        }
        const result = parseOutput(text, schema);
        if (result.success) {
          return result.data;
        }
        parameters.messages.push(...buildCorrectionMessages(text, z.prettifyError(result.error)));
      }
      throw new ApiError('ai_invalid_output', `The model output violates schema "${schemaName}".`);
    } catch (error) {
      throw timeout.convertError(error);
    } finally {
      timeout.clear();
    }
  }

  /** Streams a reply. The timeout applies to each gap between chunks. A refusal ends the stream. */
  async *streamText(
    messages: ModelMessage[],
    signal: AbortSignal,
  ): AsyncGenerator<ModelStreamEvent, void> {
    const parameters = { ...this.createParameters(messages), stream: true as const };
    const timeout = new ModelTimeout(this.config.timeoutMs, signal);
    try {
      const chunks = await sendWithRetry(
        () => this.completions.create(parameters, { signal: timeout.signal }),
        timeout.signal,
      );
      if (!chunks) {
        yield { type: 'refusal' };
        return;
      }

      let finishReason: string | null | undefined;
      for await (const chunk of chunks) {
        timeout.restart();
        const [choice] = chunk.choices;
        if (choice?.delta.refusal || choice?.finish_reason === 'content_filter') {
          yield { type: 'refusal' };
          return;
        }
        if (choice?.delta.content) {
          yield { type: 'text', text: choice.delta.content };
        }
        finishReason ??= choice?.finish_reason;
      }

      // The SDK ends an aborted or prematurely closed stream without throwing.
      if (!finishReason) {
        throw new ApiError('ai_unavailable', 'The model stream ended without a finish_reason.');
      }
      if (finishReason === 'length') {
        throw new ApiError(
          'ai_invalid_output',
          `The reply exceeds ${MAX_COMPLETION_TOKENS} tokens.`,
        );
      }
    } catch (error) {
      throw timeout.convertError(error);
    } finally {
      timeout.clear();
    }
  }

  private createParameters(
    messages: ModelMessage[],
    model: string = this.config.model,
  ): ChatCompletionCreateParamsNonStreaming {
    return {
      model,
      messages,
      store: false,
      max_completion_tokens: MAX_COMPLETION_TOKENS,
      reasoning_effort: this.config.reasoningEffort,
    };
  }

  /** Resolves to the text of one completion, or to null when the vendor refuses. */
  private async requestText(
    parameters: ChatCompletionCreateParamsNonStreaming,
    signal: AbortSignal,
  ): Promise<string | null> {
    const completion = await sendWithRetry(
      () => this.completions.create(parameters, { signal }),
      signal,
    );
    const choice = completion?.choices[0];
    if (!completion || choice?.message.refusal || choice?.finish_reason === 'content_filter') {
      return null;
    }
    return choice?.message.content ?? '';
  }
}
