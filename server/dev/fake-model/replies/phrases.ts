import type { Locale } from '../../../src/ai/coach-context.schema.js';

const MAX_PHRASE_LENGTH = 90;

// Each pattern captures a noun phrase that can follow a preposition ("my love of …").
const TOPIC_PATTERNS: Record<Locale, RegExp[]> = {
  en: [
    /^I(?: really)? (?:love|enjoy|like|value|believe in|care(?: most| deeply)? about) (?!to |it |when |that |how )(.+)/i,
    /^I(?: am|['’]m) passionate about (.+)/i,
    /^I lose (?:track of time|myself) (?:when I(?: am|['’]m) |while )?(\w+ing\b.*)/i,
    /^(?!I\b|What )(.+?) (?:matters?|comes? first|(?:is|are) (?:what|important))\b/i,
    /^(?!.*\b(?:I|is|are|makes?|gives?|brings?)\b)(\w+ing\b.*|\w+(?:,| and) .+)/i,
  ],
  es: [
    /^(?:me (?:encantan?|apasionan?|gustan?|importan?)|disfruto(?: de)?|amo|valoro|creo en)(?: mucho)? (?!que |cuando )(.+)/i,
    /^(?!lo que )(.+?) (?:es|son) lo (?:que|más|primero)/i,
    /^(?!.* (?:es|son|me) )(\p{L}+(?:ar|er|ir)\b.*|(?:el|la) \p{L}+(?:,| y) .+)/iu,
  ],
};

/** Returns the first sentence of `text` without its final punctuation, cut to a quotable length. */
export function extractPhrase(text: string): string {
  const [sentence = ''] = text
    .replace(/[*_"“”«»¿¡[\]]/g, '')
    .trim()
    .split(/[.!?;:]+(?:\s|$)|\n/);
  const characters = Array.from(sentence.trim());
  if (characters.length <= MAX_PHRASE_LENGTH) {
    return characters.join('');
  }
  const prefix = characters.slice(0, MAX_PHRASE_LENGTH).join('');
  const clause = /^(.{25,}?)(?:,| and | y | because | porque )/.exec(prefix)?.[1];
  return clause ?? `${prefix.replace(/\s+\S*$/, '')}…`;
}

/** Returns what `text` is about as a noun phrase, or undefined when its grammar is not recognized. */
export function extractTopic(text: string, locale: Locale): string | undefined {
  const phrase = extractPhrase(text);
  const topic = TOPIC_PATTERNS[locale].map((pattern) => pattern.exec(phrase)?.[1]).find(Boolean);
  if (!topic || topic.endsWith('…')) {
    return undefined;
  }
  return phrase.startsWith(topic) ? topic.charAt(0).toLowerCase() + topic.slice(1) : topic;
}
