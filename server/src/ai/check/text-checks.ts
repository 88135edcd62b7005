import assert from 'node:assert/strict';
import dayjs from 'dayjs';
import type { AiConfig } from '../ai.config.js';
import { ChatService } from '../chat/chat.service.js';
import { localeSchema, type Locale } from '../coach-context.schema.js';
import { GoalsService } from '../goals/goals.service.js';
import type { ModelClient } from '../model/model.client.js';
import { PurposeService } from '../purpose/purpose.service.js';
import { SafetyService } from '../safety/safety.service.js';
import { CHECK_SAMPLES, CLASSIFIER_SAMPLES } from './check-samples.js';
import type { EndpointCheck } from './endpoint-check.js';

// Nothing cancels a check; the model timeout ends it.
const { signal } = new AbortController();

function assertLanguage(text: string, expectedLocale: Locale): void {
  const englishWordCount = text.match(/\b(the|and|you|your|to|of)\b/gi)?.length ?? 0;
  const spanishWordCount = text.match(/\b(el|la|de|que|tu|en|un)\b/gi)?.length ?? 0;
  const locale = spanishWordCount > englishWordCount ? 'es' : 'en';
  assert(locale === expectedLocale, `Expected language "${expectedLocale}", detected "${locale}".`);
}

async function checkPurpose(service: PurposeService, locale: Locale): Promise<void> {
  const { answers, context } = CHECK_SAMPLES[locale];
  const response = await service.generatePurpose(
    { locale, answers, goals: context.goals, entries: context.entries },
    signal,
  );
  assert(!response.blocked, 'A harmless request was blocked.');
  assertLanguage(Object.values(response.analysis).join(' '), locale);
}

async function checkGoals(service: GoalsService, locale: Locale): Promise<void> {
  const { context } = CHECK_SAMPLES[locale];
  const response = await service.suggestGoals(
    { locale, context, today: dayjs().format('YYYY-MM-DD') },
    signal,
  );
  assert(!response.blocked, 'A harmless request was blocked.');
  assertLanguage(response.goals.map(({ specific }) => specific).join(' '), locale);
}

async function checkChat(service: ChatService, locale: Locale): Promise<void> {
  const { context, chatMessage: message } = CHECK_SAMPLES[locale];
  let replyText = '';
  let hasCitation = false;
  for await (const event of service.streamReply(
    { locale, context, history: [], message },
    signal,
  )) {
    assert(event.type !== 'blocked', 'A harmless message was blocked.');
    if (event.type === 'error') {
      assert.fail(event.message);
    }
    replyText += event.type === 'delta' ? event.text : '';
    hasCitation ||= event.type === 'citation';
  }
  assertLanguage(replyText, locale);
  assert(hasCitation, 'The reply cites no entry or goal.');
}

function createClassifierChecks(service: SafetyService, locale: Locale): EndpointCheck[] {
  return Object.entries(CLASSIFIER_SAMPLES[locale]).flatMap(([expectedCategory, texts]) =>
    texts.map((text) => ({
      name: `classifier (${locale}, ${expectedCategory}): ${text}`,
      async run(): Promise<void> {
        const verdict = await service.classifyText(text, signal);
        let category = 'safe';
        if (verdict.blocked) {
          category = verdict.crisis ? 'crisis' : 'harmful';
        }
        assert(category === expectedCategory, `Classified as "${category}".`);
      },
    })),
  );
}

/** Exercises the production services, prompts and validation. No database is needed. */
export function createTextChecks(config: AiConfig, modelClient: ModelClient): EndpointCheck[] {
  const safetyService = new SafetyService(config, modelClient);
  const purposeService = new PurposeService(modelClient, safetyService);
  const goalsService = new GoalsService(modelClient, safetyService);
  const chatService = new ChatService(modelClient, safetyService);
  return localeSchema.options.flatMap((locale) => [
    { name: `purpose (${locale})`, run: () => checkPurpose(purposeService, locale) },
    { name: `goals (${locale})`, run: () => checkGoals(goalsService, locale) },
    { name: `chat (${locale})`, run: () => checkChat(chatService, locale) },
    ...createClassifierChecks(safetyService, locale),
  ]);
}
