import type { CoachContext, Locale } from '../../ai/coach-context.schema.js';
import { formatDataBlock, formatSystemPrompt } from '../../ai/prompts/coach.prompt.js';
import type { Persona } from '../personas/personas.js';
import type { RealtimeSessionOptions } from '../realtime/realtime.client.js';

const VOICE_INSTRUCTIONS = `This is a spoken conversation, and the person cannot talk while you do.
- Keep each turn to two or three short sentences, with at most one question, at the end.
- Speak as people do: no lists, headings or symbols.
- You speak first. In your first turn, say your name and that you are an AI coach, refer in a few natural words to the purpose in <context> if there is one, and ask what is on their mind. Never greet them again.
- Bring up a goal or a journal entry only when it bears on what the person has just said. Others may be within earshot, so never read an entry aloud.
- If the audio is unclear or holds only noise, say that you did not catch it. Do not guess.
- If you were interrupted, drop what you were saying and follow the person.
- When the person is wrapping up, reflect back one insight and the next step that they chose.`;

export function buildConversationSession(
  persona: Persona,
  locale: Locale,
  context: CoachContext,
): RealtimeSessionOptions {
  const instructions = [
    formatSystemPrompt(VOICE_INSTRUCTIONS, locale),
    `Your name is ${persona.name}. ${persona.systemStyle[locale]}`,
    formatDataBlock('context', context),
  ].join('\n\n');
  return { instructions, voiceName: persona.voiceName, locale };
}
