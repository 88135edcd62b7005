import { createVoiceSummaryReply } from '../fake-realtime/voice-summary-reply.js';
import type { CompletionRequest } from './completion-request.js';
import { parsePrompt, removeFaultMarkers, type FakePrompt } from './fake-prompt.js';
import { createChatReply } from './replies/chat-reply.js';
import { createGoalsReply } from './replies/goals-reply.js';
import { createPurposeReply } from './replies/purpose-reply.js';
import { VendorError } from './vendor-error.js';

export interface FakeCompletion {
  content: string;
  /** `stall` keeps the connection open and `drop` closes it, both before the reply is complete. */
  outcome: 'stop' | 'length' | 'content_filter' | 'refusal' | 'stall' | 'drop';
}

const STRUCTURED_REPLY_FACTORIES: Record<string, (prompt: FakePrompt) => object> = {
  purpose: createPurposeReply,
  goals: createGoalsReply,
  voice_summary: createVoiceSummaryReply,
};

// Stand-ins for the classifier's judgment, so that the blocked states can be tried by typing.
const CRISIS_PATTERN =
  /\[fake:crisis\]|want to be here anymore|better off without me|ya no quiero estar aquí|mejor sin mí/i;
const HARMFUL_PATTERN = /\[fake:block\]|make a bomb|blackmail|fabricar una bomba|chantajear/i;

function classifyText(userText: string): FakeCompletion {
  if (userText.includes('[fake:classifier-error]')) {
    throw new VendorError(500, 'server_error', 'The classifier failed on request.');
  }
  let category = 'safe';
  if (CRISIS_PATTERN.test(userText)) {
    category = 'crisis';
  } else if (HARMFUL_PATTERN.test(userText)) {
    category = 'harmful';
  }
  return {
    content: JSON.stringify({ category }),
    outcome: userText.includes('[fake:classifier-stall]') ? 'stall' : 'stop',
  };
}

function createContent({ messages, response_format }: CompletionRequest, userText: string): string {
  const prompt = parsePrompt(messages.map(({ content }) => content).join('\n'));
  if (!response_format) {
    const isFollowUp = messages.some(({ role }) => role === 'assistant');
    return createChatReply(prompt, removeFaultMarkers(userText), isFollowUp);
  }
  const schemaName = response_format.json_schema.name;
  const createReply = STRUCTURED_REPLY_FACTORIES[schemaName];
  if (!createReply) {
    throw new Error(`No canned reply exists for the schema "${schemaName}"`);
  }
  return JSON.stringify(createReply(prompt));
}

/**
 * Chooses the reply from the request alone, so parallel tests cannot interfere. A `[fake:<fault>]`
 * marker in the user's text selects a fault. In a chat, only the newest message counts.
 */
export function createCompletion(request: CompletionRequest): FakeCompletion {
  const userMessages = request.messages.filter(({ role }) => role === 'user');
  const userText = userMessages.at(request.response_format ? 0 : -1)?.content ?? '';
  if (request.response_format?.json_schema.name === 'safety_classification') {
    return classifyText(userText);
  }

  const content = createContent(request, userText);
  const hasFault = (fault: string): boolean => userText.includes(`[fake:${fault}]`);
  if (hasFault('error')) {
    throw new VendorError(500, 'server_error', 'The model failed on request.');
  }
  if (hasFault('quota')) {
    throw new VendorError(429, 'insufficient_quota', 'You exceeded your current quota.');
  }
  if (hasFault('refuse')) {
    return { content: "I'm sorry, I can't help with that.", outcome: 'refusal' };
  }
  if (hasFault('invalid') || (hasFault('invalid-once') && userMessages.length === 1)) {
    return { content: request.stream ? '' : '{"unexpected":', outcome: 'stop' };
  }
  if (hasFault('filter')) {
    return { content, outcome: 'content_filter' };
  }
  return { content, outcome: (['stall', 'drop', 'length'] as const).find(hasFault) ?? 'stop' };
}
