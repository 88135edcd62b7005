import { Inject, Injectable } from '@nestjs/common';
import type {
  RealtimeResponse,
  RealtimeSessionCreateRequest,
} from 'openai/resources/realtime/realtime';
import { WebSocket } from 'ws';
import { type AiConfig, aiConfig } from '../../ai/ai.config.js';
import type { Locale } from '../../ai/coach-context.schema.js';
import { ApiError } from '../../errors/api-error.js';
import { SAMPLE_RATE_HZ } from '../pcm-audio.js';
import { type VoiceConfig, voiceConfig } from '../voice.config.js';
import { RealtimeConnection, type RealtimeListener } from './realtime-connection.js';

const MAX_MODEL_FRAME_BYTES = 4 * 1024 * 1024;
const AUDIO_FORMAT = { type: 'audio/pcm', rate: SAMPLE_RATE_HZ } as const;

/** Both wait longer than the vendor's defaults, so that a pause does not end the user turn. */
const TURN_DETECTION_SETTINGS = {
  semantic_vad: { type: 'semantic_vad', eagerness: 'low' },
  server_vad: { type: 'server_vad', silence_duration_ms: 2_000 },
} as const;

export interface RealtimeSessionOptions {
  instructions: string;
  voiceName: string;
  locale: Locale;
}

@Injectable()
export class RealtimeClient {
  constructor(
    @Inject(aiConfig.KEY) private readonly ai: AiConfig,
    @Inject(voiceConfig.KEY) private readonly voice: VoiceConfig,
  ) {}

  assertAvailable(): void {
    this.getModel();
  }

  openConnection(options: RealtimeSessionOptions, listener: RealtimeListener): RealtimeConnection {
    const url = new URL(this.ai.baseUrl);
    url.pathname = url.pathname.replace(/\/?$/, '/realtime');
    url.searchParams.set('model', this.getModel());
    const socket = new WebSocket(url, {
      headers: { authorization: `Bearer ${this.ai.apiKey}` },
      maxPayload: MAX_MODEL_FRAME_BYTES,
      // Compression would add latency and a zlib context to every session.
      perMessageDeflate: false,
    });
    return new RealtimeConnection(socket, this.createSessionSettings(options), listener);
  }

  /** Returns the PCM audio of a single response to `options.instructions`. */
  async generateSpeech(options: RealtimeSessionOptions): Promise<Buffer> {
    const { timeoutMs } = this.ai;
    const chunks: Buffer[] = [];
    let connection: RealtimeConnection | undefined;
    let timer: NodeJS.Timeout | undefined;
    try {
      const { status } = await new Promise<RealtimeResponse>((resolve, reject) => {
        const timeoutError = new ApiError('ai_timeout', `No speech within ${timeoutMs} ms.`);
        timer = setTimeout(reject, timeoutMs, timeoutError);
        connection = this.openConnection(options, {
          onReady: () =>
            connection?.sendEvent({ type: 'response.create', response: { conversation: 'none' } }),
          onEvent: (event) => {
            if (event.type === 'response.done') resolve(event.response);
            if (event.type === 'response.output_audio.delta') {
              chunks.push(Buffer.from(event.delta, 'base64'));
            }
          },
          onError: reject,
        });
      });
      if (status !== 'completed' || chunks.length === 0) {
        const message = `Speech ended with status=${status} chunkCount=${chunks.length}.`;
        throw new ApiError('ai_invalid_output', message);
      }
      return Buffer.concat(chunks);
    } finally {
      clearTimeout(timer);
      void connection?.close();
    }
  }

  private getModel(): string {
    if (!this.ai.realtimeModel) {
      throw new ApiError('voice_unavailable', 'AI_REALTIME_MODEL is not configured.');
    }
    return this.ai.realtimeModel;
  }

  private createSessionSettings(options: RealtimeSessionOptions): RealtimeSessionCreateRequest {
    const { instructions, voiceName, locale } = options;
    const { reasoningEffort, transcriptionModel, transcriptionLanguageParameter } = this.voice;
    const language =
      transcriptionLanguageParameter === 'languages'
        ? { languages: [locale] }
        : { language: locale };
    return {
      type: 'realtime',
      instructions,
      output_modalities: ['audio'],
      reasoning: reasoningEffort && { effort: reasoningEffort },
      tracing: null,
      audio: {
        input: {
          format: AUDIO_FORMAT,
          noise_reduction: { type: 'near_field' },
          transcription: { model: transcriptionModel, ...language },
          turn_detection: {
            ...TURN_DETECTION_SETTINGS[this.voice.turnDetection],
            create_response: true,
            interrupt_response: true,
          },
        },
        output: { format: AUDIO_FORMAT, voice: voiceName },
      },
    };
  }
}
