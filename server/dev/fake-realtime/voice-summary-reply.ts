import { z } from 'zod';
import { type FakePrompt, readDataBlock } from '../fake-model/fake-prompt.js';
import { DIALOGUES } from './dialogue.js';

const transcriptSchema = z.array(z.object({ text: z.string() }));

/** One sentence for each scripted user turn that the transcript contains. */
export function createVoiceSummaryReply(prompt: FakePrompt): { summary: string } {
  const lines = readDataBlock(prompt, 'transcript', transcriptSchema);
  const summary = DIALOGUES[prompt.locale].exchanges
    .filter(({ userText }) => lines.some(({ text }) => text === userText))
    .map(({ summaryText }) => summaryText)
    .join(' ');
  return { summary };
}
