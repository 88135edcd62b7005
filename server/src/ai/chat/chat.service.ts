import { Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../../errors/api-error.js';
import { convertToApiError } from '../../errors/convert-to-api-error.js';
import { ModelClient } from '../model/model.client.js';
import { buildChatMessages } from '../prompts/chat.prompt.js';
import { SafetyService } from '../safety/safety.service.js';
import { MAX_REPLY_LENGTH, type ChatEvent, type ChatRequest } from './chat.schema.js';
import { CitationParser } from './citation-parser.js';

@Injectable()
export class ChatService {
  private readonly logger = new Logger(ChatService.name);

  constructor(
    private readonly modelClient: ModelClient,
    private readonly safetyService: SafetyService,
  ) {}

  /** Never throws: the response status is already sent, so a failure becomes an `error` event. */
  async *streamReply(request: ChatRequest, signal: AbortSignal): AsyncGenerator<ChatEvent, void> {
    try {
      const outcome = await this.safetyService.generateIfSafe(
        request.message,
        signal,
        async (generationSignal) => {
          const events = this.generateEvents(request, generationSignal);
          // Reading the first event starts the model call while the classifier runs.
          return { first: await events.next(), remainingEvents: events };
        },
      );
      if (outcome.blocked) {
        yield { type: 'blocked', crisis: outcome.crisis };
      } else if (!outcome.result.first.done) {
        yield outcome.result.first.value;
        yield* outcome.result.remainingEvents;
      }
    } catch (error) {
      if (!signal.aborted) {
        const apiError = convertToApiError(error);
        this.logger.error(apiError);
        yield { type: 'error', ...apiError.toResponse() };
      }
    }
  }

  private async *generateEvents(
    request: ChatRequest,
    signal: AbortSignal,
  ): AsyncGenerator<ChatEvent, void> {
    const citationParser = new CitationParser(request.context);
    let replyText = '';
    for await (const event of this.modelClient.streamText(buildChatMessages(request), signal)) {
      if (event.type === 'refusal') {
        yield { type: 'blocked', crisis: false };
        return;
      }
      replyText += event.text;
      if (replyText.length > MAX_REPLY_LENGTH) {
        throw new ApiError(
          'ai_invalid_output',
          `The reply exceeds ${MAX_REPLY_LENGTH} characters.`,
        );
      }
      yield* citationParser.parseChunk(event.text);
    }
    if (replyText.trim() === '') {
      throw new ApiError('ai_invalid_output', 'The reply is empty.');
    }
    yield* citationParser.flushCitations();
    yield { type: 'done' };
  }
}
