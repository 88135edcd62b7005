import { randomUUID } from 'node:crypto';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import {
  startFakeModelServer,
  type RecordedRequest,
} from '../../dev/fake-model/fake-model-server.js';
import {
  chatEventSchema,
  type ChatEvent,
  type ChatRequest,
} from '../../src/ai/chat/chat.schema.js';
import { CHECK_SAMPLES } from '../../src/ai/check/check-samples.js';
import type { CoachContext } from '../../src/ai/coach-context.schema.js';
import type { GoalsRequest } from '../../src/ai/goals/goals.schema.js';
import type { PurposeRequest } from '../../src/ai/purpose/purpose.schema.js';
import { startTestApp } from '../support/test-app.js';
import { signInTestUser } from '../support/test-user.js';

export const SAMPLE_CONTEXT = CHECK_SAMPLES.en.context;

export type AiTestApp = Awaited<ReturnType<typeof startAiTestApp>>;

/** Starts the server against its own fake model server, with one signed-in user. */
export async function startAiTestApp(environment: Record<string, string> = {}) {
  const fakeModel = await startFakeModelServer();
  const server = await startTestApp({ environment: { ...fakeModel.environment, ...environment } });
  const user = await signInTestUser(server);
  return {
    ...server,
    user,
    fakeModel,
    async close() {
      await server.close();
      await fakeModel.close();
    },
  };
}

/** Appends a unique suffix, by which `findModelRequests` identifies one test's requests. */
export function createUniqueText(text: string): string {
  return `${text} ${randomUUID()}`;
}

/** Returns the model requests of one kind that contain `text`. A chat reply has no schema. */
export function findModelRequests(
  server: Pick<AiTestApp, 'fakeModel'>,
  kind: 'purpose' | 'goals' | 'safety_classification' | 'chat',
  text: string,
): RecordedRequest[] {
  return server.fakeModel.requests.filter(
    ({ body }) =>
      (body.response_format?.json_schema.name ?? 'chat') === kind &&
      body.messages.some(({ content }) => content.includes(text)),
  );
}

export function createContextWithEntry(excerpt: string): CoachContext {
  return { ...SAMPLE_CONTEXT, entries: [{ title: null, area: 'personal', mood: 'sad', excerpt }] };
}

export function createPurposeRequest(
  answers: Partial<PurposeRequest['answers']> = {},
): PurposeRequest {
  return {
    locale: 'en',
    answers: { ...CHECK_SAMPLES.en.answers, ...answers },
    goals: [],
    entries: [],
  };
}

export function createGoalsRequest(overrides: Partial<GoalsRequest> = {}): GoalsRequest {
  return { locale: 'en', today: '2027-01-09', context: SAMPLE_CONTEXT, ...overrides };
}

export function createChatRequest(overrides: Partial<ChatRequest> = {}): ChatRequest {
  return {
    locale: 'en',
    context: SAMPLE_CONTEXT,
    history: [],
    message: 'Where do I start?',
    ...overrides,
  };
}

export async function* streamChatEvents(
  server: AiTestApp,
  request: ChatRequest,
): AsyncGenerator<ChatEvent, void> {
  const response = await fetch(`${server.url}/ai/chat`, {
    method: 'POST',
    headers: { ...server.user.headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (!response.ok || !response.body) {
    throw new Error(`POST /ai/chat returned status ${response.status}`);
  }
  for await (const { data } of response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())) {
    yield chatEventSchema.parse(JSON.parse(data));
  }
}

export async function collectChatEvents(
  server: AiTestApp,
  overrides: Partial<ChatRequest> = {},
): Promise<ChatEvent[]> {
  const events: ChatEvent[] = [];
  for await (const event of streamChatEvents(server, createChatRequest(overrides))) {
    events.push(event);
  }
  return events;
}

export function joinDeltas(events: ChatEvent[]): string {
  return events.map((event) => (event.type === 'delta' ? event.text : '')).join('');
}
