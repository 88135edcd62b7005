import type { z } from 'zod';
import type { Locale } from '../../src/ai/coach-context.schema.js';
import { formatLanguageInstruction } from '../../src/ai/prompts/coach.prompt.js';

const FAULT_MARKER_PATTERN = / ?\[fake:[a-z-]+\]/g;

export interface FakePrompt {
  locale: Locale;
  /** The whole prompt, without fault markers. */
  text: string;
}

export function removeFaultMarkers(text: string): string {
  return text.replace(FAULT_MARKER_PATTERN, '');
}

export function parsePrompt(text: string): FakePrompt {
  return {
    locale: text.includes(formatLanguageInstruction('es')) ? 'es' : 'en',
    text: removeFaultMarkers(text),
  };
}

/** Parses the block that `formatDataBlock(name, value)` wrote into the prompt. */
export function readDataBlock<Value>(
  prompt: FakePrompt,
  name: string,
  schema: z.ZodType<Value>,
): Value {
  const json = new RegExp(`<${name}>\n([^\n]*)\n</${name}>`).exec(prompt.text)?.[1];
  if (json === undefined) {
    throw new Error(`The prompt has no <${name}> block`);
  }
  return schema.parse(JSON.parse(json));
}
