import type { ModelMessage } from '../model/model.client.js';

export function buildCorrectionMessages(output: string, validationErrors: string): ModelMessage[] {
  return [
    { role: 'assistant', content: output },
    {
      role: 'user',
      content: `That output failed validation:\n${validationErrors}\nReturn the complete, corrected JSON object and nothing else. Keep its language.`,
    },
  ];
}
