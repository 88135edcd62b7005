import { z } from 'zod';
import { normalizeText } from '../../../src/ai/normalize-text.js';
import { readDataBlock, type FakePrompt } from '../fake-prompt.js';
import { CHAT_TEMPLATES, type ChatTopic } from './chat-templates.js';
import { extractPhrase } from './phrases.js';

const POSITIVE_MOODS = new Set(['joyful', 'grateful', 'calm', 'hopeful', 'proud']);

const TOPIC_PATTERNS: [ChatTopic, RegExp][] = [
  [
    'feelings',
    /\b(sad|tired|anxious|lonely|grief|miss|stress|overwhelm|triste|cansa|ansie|duelo|agobi|estres)/,
  ],
  ['procrastination', /putting off|procrastinat|stuck|afraid|pospon|aplaz|procrastin|miedo/],
  ['patterns', /pattern|journal|patron|diario/],
  ['habit', /habit|routine|rutina/],
  ['purpose', /purpose|meaning|proposito|sentido/],
];

const markedContextSchema = z.object({
  purpose: z.object({ statement: z.string() }).nullable(),
  goals: z.array(z.object({ marker: z.string(), title: z.string(), progress: z.number() })),
  entries: z.array(z.object({ marker: z.string(), mood: z.string(), excerpt: z.string() })),
});

/** Returns the goal whose title shares a long word with `message`, or else the first goal. */
function selectGoal<Goal extends { title: string }>(
  goals: Goal[],
  message: string,
): Goal | undefined {
  const keywords = message.match(/\p{L}{5,}/gu) ?? [];
  return (
    goals.find(({ title }) => keywords.some((word) => normalizeText(title).includes(word))) ??
    goals[0]
  );
}

export function createChatReply(prompt: FakePrompt, message: string, isFollowUp: boolean): string {
  const templates = CHAT_TEMPLATES[prompt.locale];
  const normalizedMessage = normalizeText(message);
  const topic = TOPIC_PATTERNS.find(([, pattern]) => pattern.test(normalizedMessage))?.[0];
  if (!topic && isFollowUp) {
    return templates.formatFollowUp(extractPhrase(message));
  }

  const { purpose, goals, entries } = readDataBlock(prompt, 'context', markedContextSchema);
  const positiveEntry = entries.find(({ mood }) => POSITIVE_MOODS.has(mood));
  const otherEntry = entries.find(({ mood }) => !POSITIVE_MOODS.has(mood));
  const goal = selectGoal(goals, normalizedMessage);

  const references: string[] = [];
  if (positiveEntry) {
    references.push(
      templates.formatPositiveEntry(extractPhrase(positiveEntry.excerpt)),
      positiveEntry.marker,
    );
  }
  if (otherEntry && (topic === 'patterns' || !positiveEntry)) {
    references.push(
      templates.formatOtherEntry(extractPhrase(otherEntry.excerpt)),
      otherEntry.marker,
    );
  }
  if (goal && topic !== 'feelings') {
    references.push(templates.formatGoal(goal.title, goal.progress), goal.marker);
  }
  if (purpose && (topic === 'purpose' || references.length === 0)) {
    references.unshift(templates.formatPurpose(purpose.statement.replace(/\.$/, '')));
  }

  const hasNoEntries = topic === 'patterns' && entries.length === 0;
  const { opening, closing } =
    templates.topics[hasNoEntries ? 'emptyJournal' : (topic ?? 'general')];
  return [opening, references.join(' '), closing].filter(Boolean).join('\n\n');
}
