import type { Locale } from '../../ai/coach-context.schema.js';
import { formatDataBlock, formatLanguageInstruction } from '../../ai/prompts/coach.prompt.js';
import type { Persona } from '../personas/personas.js';
import type { RealtimeSessionOptions } from '../realtime/realtime.client.js';

const SAMPLE_INSTRUCTIONS =
  'You are recording a voice sample. Say the text in <line> exactly as written, once, and nothing else. Deliver it in the following character.';

export function buildSampleSession(persona: Persona, locale: Locale): RealtimeSessionOptions {
  const instructions = [
    SAMPLE_INSTRUCTIONS,
    persona.systemStyle[locale],
    formatLanguageInstruction(locale),
    formatDataBlock('line', persona.sampleLine[locale]),
  ].join('\n\n');
  return { instructions, voiceName: persona.voiceName, locale };
}
