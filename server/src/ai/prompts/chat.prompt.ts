import type { ChatRequest } from '../chat/chat.schema.js';
import type { ModelMessage } from '../model/model.client.js';
import { formatDataBlock, formatSystemPrompt } from './coach.prompt.js';

const CHAT_INSTRUCTIONS = `Task: reply in a text chat about personal growth, meaning and habits.

- Answer what they asked. When they want ideas or an explanation, give them plainly instead of returning the question.
- They are reading on a phone: two or three short paragraphs, usually under 120 words. End with at most one question, and with none when they are saying goodbye.
- Connect the reply to their purpose, a goal or a journal entry from <context> when that sheds light. One or two well-chosen references are better than a tour. If the context is empty, work with what they tell you.
- Markdown is limited to one bold phrase where it helps, and a short list for steps. No headings, tables, code, links or images.
- You cannot change their goals or journal, set reminders or remember other conversations. If a request has nothing to do with their life or growth, say in one friendly sentence what you can help with.

Citations
Each entry and goal in <context> has a "marker", such as [E0] or [G2]. When a sentence draws on one, copy its marker after that sentence's final punctuation. The app removes markers and shows the sources under the reply, so every sentence must read correctly without them: refer to an entry or goal by what it says, never by its marker. Cite only what you used. The purpose has no marker.`;

export function buildChatMessages({
  locale,
  context,
  history,
  message,
}: ChatRequest): ModelMessage[] {
  const contextBlock = formatDataBlock('context', {
    purpose: context.purpose,
    goals: context.goals.map((goal, index) => ({ marker: `[G${index}]`, ...goal })),
    entries: context.entries.map((entry, index) => ({ marker: `[E${index}]`, ...entry })),
  });
  return [
    {
      role: 'system',
      content: `${formatSystemPrompt(CHAT_INSTRUCTIONS, locale)}\n\n${contextBlock}`,
    },
    ...history.map(({ role, text }) => ({ role, content: text })),
    { role: 'user', content: message },
  ];
}
