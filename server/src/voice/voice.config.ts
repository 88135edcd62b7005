import { type ConfigType, registerAs } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from '../config/parse-environment.js';

const environmentSchema = z
  .object({
    AI_REALTIME_MODEL: z.string().optional(),
    AI_REALTIME_REASONING_EFFORT: z.enum(['minimal', 'low', 'medium', 'high']).optional(),
    AI_REALTIME_TURN_DETECTION: z.enum(['semantic_vad', 'server_vad']).default('semantic_vad'),
    AI_TRANSCRIPTION_MODEL: z.string().optional(),
    AI_TRANSCRIPTION_LANGUAGE_PARAMETER: z.enum(['languages', 'language']).default('languages'),
  })
  .refine((environment) => !environment.AI_REALTIME_MODEL || environment.AI_TRANSCRIPTION_MODEL, {
    path: ['AI_TRANSCRIPTION_MODEL'],
    message: 'is required with AI_REALTIME_MODEL, because the safety check reads the transcript',
  });

export const voiceConfig = registerAs('voice', () => {
  const environment = parseEnvironment(environmentSchema);
  return {
    reasoningEffort: environment.AI_REALTIME_REASONING_EFFORT,
    turnDetection: environment.AI_REALTIME_TURN_DETECTION,
    transcriptionModel: environment.AI_TRANSCRIPTION_MODEL,
    transcriptionLanguageParameter: environment.AI_TRANSCRIPTION_LANGUAGE_PARAMETER,
  };
});

export type VoiceConfig = ConfigType<typeof voiceConfig>;
