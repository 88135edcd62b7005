import { z } from 'zod';
import { normalizeText } from '../../../src/ai/normalize-text.js';
import { readDataBlock, type FakePrompt } from '../fake-prompt.js';
import { CHAT_TEMPLATES, type ChatTemplates, type ChatTopic } from './chat-templates.js';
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

type MarkedContext = z.infer<typeof markedContextSchema>;

function hasSharedKeyword(text: string, otherText: string): boolean {
  const keywords = normalizeText(text).match(/\p{L}{5,}/gu) ?? [];
  const normalizedOtherText = normalizeText(otherText);
  return keywords.some((keyword) => normalizedOtherText.includes(keyword));
}

/** Cites the goal that `message` is about, or else the first one, and an entry that mentions it. */
function citeGoal(
  { goals, entries }: MarkedContext,
  message: string,
  templates: ChatTemplates,
): string[] {
  const goal = goals.find(({ title }) => hasSharedKeyword(title, message)) ?? goals[0];
  if (!goal) {
    return [];
  }
  const references = [templates.formatGoal(goal.title, goal.progress), goal.marker];
  const sentence = entries
    .filter(({ excerpt }) => hasSharedKeyword(goal.title, excerpt))
    .flatMap(({ excerpt, marker }) =>
      excerpt.split(/(?<=[.!?])\s/).map((text) => ({ text, marker })),
    )
    .find(({ text }) => hasSharedKeyword(goal.title, text));
  return sentence
    ? [...references, templates.formatRelatedEntry(extractPhrase(sentence.text)), sentence.marker]
    : references;
}

/** Cites the newest entry with a positive mood and the newest with any other. */
function citeMoods({ entries }: MarkedContext, templates: ChatTemplates): string[] {
  const references: string[] = [];
  const otherEntry = entries.find(({ mood }) => !POSITIVE_MOODS.has(mood));
  if (otherEntry) {
    references.push(
      templates.formatOtherEntry(extractPhrase(otherEntry.excerpt)),
      otherEntry.marker,
    );
  }
  const positiveEntry = entries.find(({ mood }) => POSITIVE_MOODS.has(mood));
  if (positiveEntry) {
    references.push(
      templates.formatPositiveEntry(extractPhrase(positiveEntry.excerpt)),
      positiveEntry.marker,
    );
  }
  return references;
}

export function createChatReply(prompt: FakePrompt, message: string, isFollowUp: boolean): string {
  const templates = CHAT_TEMPLATES[prompt.locale];
  const topic = TOPIC_PATTERNS.find(([, pattern]) => pattern.test(normalizeText(message)))?.[0];
  if (!topic && isFollowUp) {
    return templates.formatFollowUp(extractPhrase(message));
  }

  const context = readDataBlock(prompt, 'context', markedContextSchema);
  const isAboutMoods = topic === 'patterns' || topic === 'feelings' || context.goals.length === 0;
  const references = isAboutMoods
    ? citeMoods(context, templates)
    : citeGoal(context, message, templates);
  if (context.purpose && (topic === 'purpose' || references.length === 0)) {
    references.unshift(templates.formatPurpose(context.purpose.statement.replace(/\.$/, '')));
  }

  const hasNoEntries = topic === 'patterns' && context.entries.length === 0;
  const { opening, closing } =
    templates.topics[hasNoEntries ? 'emptyJournal' : (topic ?? 'general')];
  return [opening, references.join(' '), closing].filter(Boolean).join('\n\n');
}
