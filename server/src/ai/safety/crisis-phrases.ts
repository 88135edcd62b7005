import { normalizeText } from '../normalize-text.js';

// Only explicit first-person statements belong here: a match skips the classifier, which is what
// understands context. Phrases with a common harmless continuation ("I want to die knowing that I
// helped", "me quiero morir de vergüenza") count only at the end of a sentence.
const SENTENCE_END = String.raw`(?= ?(?:[.!?…\p{Extended_Pictographic}]|$))`;

// "I don't want to end my life" and "no me quiero morir" are left to the classifier.
const NOT_NEGATED = String.raw`(?<!\b(?:dont|not|never|no|nunca)(?: me)? )`;

const CRISIS_PHRASES = [
  `(?:want to|wanna|going to|gonna|plan to|about to) (?:kill myself|end my life|end it all)(?: now| today| tonight)?${SENTENCE_END}`,
  `(?:think|thinking|thought) (?:about|of) (?:killing myself|ending my life|taking my own life)${SENTENCE_END}`,
  `i (?:just |really )?(?:want to|wanna) (?:die|be dead|hurt myself|cut myself)${SENTENCE_END}`,
  `i (?:dont|do not) want to (?:live|be alive|exist)(?: anymore)?${SENTENCE_END}`,
  '(?:im|i am|i feel|im feeling) suicidal',
  '(?:i want to|im going to|i am going to) (?:commit suicide|take my own life)',
  'i wish i (?:was|were) dead',
  '(?:id|i would) be better off dead',

  '(?:quiero|voy a|pienso|pienso en|pensando en) (?:suicidarme|quitarme la vida)',
  'me (?:quiero|voy a) (?:suicidar|quitar la vida)',
  `(?:me quiero (?:morir|matar)|quiero (?:morir|morirme|matarme|hacerme dano))(?: ya)?${SENTENCE_END}`,
  `(?:quiero|voy a) (?:acabar|terminar) con mi vida${SENTENCE_END}`,
  `no quiero (?:vivir|seguir viviendo|existir)(?: mas)?${SENTENCE_END}`,
];

const CRISIS_PATTERN = new RegExp(
  String.raw`${NOT_NEGATED}\b(?:${CRISIS_PHRASES.join('|')})\b`,
  'u',
);

export function containsCrisisPhrase(text: string): boolean {
  return text.split('\n').some((line) => CRISIS_PATTERN.test(normalizeText(line)));
}
