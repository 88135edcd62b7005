import type { GoalsRequest } from '../goals/goals.schema.js';
import type { ModelMessage } from '../model/model.client.js';
import { formatDataBlock, formatSystemPrompt } from './coach.prompt.js';

const GOALS_INSTRUCTIONS = `Task: suggest 3 to 5 SMART goals that would let this person live their purpose more fully.

<context> holds their purpose, their active goals with progress, and recent journal entries.
- Start from what they already care about: a wish they mention, something that lifted their mood, or a part of PERMA that their active goals leave out.
- Never repeat or reword an active goal, and make the suggestions differ from one another in life area and in size. Include one that can be finished within two weeks.
- Each goal moves toward something and depends on their own actions, not on other people's decisions.
- If they sound tired or already carry many goals, suggest fewer and lighter ones. Never suggest goals about weight, medication or treatment.

Fields, in plain text. All but the title are one sentence under 200 characters, addressed to the person as "you".
- title: starts with a verb, at most 60 characters, no final period.
- specific: exactly what they will do, and where or with whom.
- measurable: the count or visible result that shows it is done.
- achievable: the evidence, from what they wrote, that it is within reach.
- relevant: how it serves their purpose.
- durationDays: a realistic number of days from today, from 7 to 365. Name no calendar date in any field.`;

export function buildGoalsMessages({ locale, context }: GoalsRequest): ModelMessage[] {
  return [
    { role: 'system', content: formatSystemPrompt(GOALS_INSTRUCTIONS, locale) },
    { role: 'user', content: formatDataBlock('context', context) },
  ];
}
