import type { ModelMessage } from '../model/model.client.js';
import type { PurposeRequest } from '../purpose/purpose.schema.js';
import { formatDataBlock, formatSystemPrompt } from './coach.prompt.js';

const PURPOSE_INSTRUCTIONS = `Task: write this person's purpose statement and its PERMA analysis.

<answers> holds their passions, talents, values and vision, and the tags they picked. Look for the thread that runs through all four: what they give, to whom, and why it matters to them. <goals> and <entries> may be empty. When they are not, they show how the person has been living lately: let what energizes them there, and what they have followed through on, sharpen the statement, and name that growth in the analysis.

statement
- One sentence in the first person and the present tense, 15 to 30 words, never more than 300 characters.
- Only this person could have written it: it carries at least two concrete things from their answers, in words close to their own.
- It is a direction to live by, not a job title, a goal or a list. It should be easy to say aloud and to remember.
- No quotation marks, and no stock phrases such as "make a difference", "best self" or "inspire others".

analysis
Address the person as "you". Each section is two or three sentences of plain text, under 450 characters. It starts from a specific that the other sections do not use, says what that reveals, and ends with one small thing to try this week. Where they gave you little to go on, say so gently and offer an experiment instead of inventing.
- positiveEmotion: what brings them joy, gratitude or calm.
- engagement: where their strengths meet a challenge and time disappears.
- relationships: who matters to them, and how they give and receive care.
- meaning: what they serve that is larger than themselves.
- accomplishment: what they are building or mastering, and what progress would look like.`;

export function buildPurposeMessages(request: PurposeRequest): ModelMessage[] {
  const dataBlocks = [
    formatDataBlock('answers', request.answers),
    formatDataBlock('goals', request.goals),
    formatDataBlock('entries', request.entries),
  ];
  return [
    { role: 'system', content: formatSystemPrompt(PURPOSE_INSTRUCTIONS, request.locale) },
    { role: 'user', content: dataBlocks.join('\n') },
  ];
}
