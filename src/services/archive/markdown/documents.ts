import type { TFunction } from 'i18next';

import { SMART_TEXT_FIELDS } from '@/domain/goal';
import { ONBOARDING_QUESTIONS } from '@/domain/onboarding';
import { PERMA_ELEMENTS } from '@/domain/purpose';
import type { Formatters } from '@/locales/formatters';

import { groupBy } from '@/domain/groupBy';
import { RECORDS_MEMBER_NAME, type ArchiveContent } from '../archiveFormat';
import { createJournalDocuments } from './journalDocuments';
import {
  escapeText,
  formatHeading,
  formatLabeledText,
  joinBlocks,
  type MarkdownDocument,
} from './markdownSyntax';
import { sortBy } from './sortBy';

export interface MarkdownContext extends ArchiveContent {
  missingPhotoIds: Set<string>;
  t: TFunction;
  formatters: Formatters;
}

/** Returns the readable files of an archive, in the language of `context.t`. */
export function createMarkdownDocuments(context: MarkdownContext): MarkdownDocument[] {
  const { records, t } = context;
  const documents: MarkdownDocument[] = [];
  if (records.purpose.length + records.onboardingAnswers.length > 0) {
    documents.push({
      name: 'purpose.md',
      title: t('purpose.title'),
      parts: renderPurposes(context),
    });
  }
  if (records.goal.length > 0) {
    documents.push({ name: 'goals.md', title: t('tabs.Goals'), parts: renderGoals(context) });
  }
  if (records.chatThread.length > 0) {
    documents.push({ name: 'chat.md', title: t('tabs.Chat'), parts: renderChatThreads(context) });
  }
  documents.push(...createJournalDocuments(context));
  return [createIndexDocument(context, documents), ...documents];
}

function createIndexDocument(
  { exportedAt, missingPhotoIds, t, formatters }: MarkdownContext,
  documents: MarkdownDocument[],
): MarkdownDocument {
  const text = joinBlocks([
    t('archive.exportedOn', { date: formatters.formatLongDate(exportedAt) }),
    t('archive.markdown.introduction', { fileName: `\`${RECORDS_MEMBER_NAME}\`` }),
    missingPhotoIds.size > 0 ? t('archive.missingPhotos', { count: missingPhotoIds.size }) : null,
    documents.map(({ name, title }) => `- [${title}](${name})`).join('\n'),
  ]);
  return { name: 'README.md', title: t('archive.markdown.title'), parts: [text] };
}

function* renderPurposes({ records, t, formatters }: MarkdownContext): Generator<string> {
  for (const purpose of sortBy(records.purpose, ({ version }) => -version)) {
    const date = formatters.formatLongDate(purpose.createdAt);
    yield joinBlocks([
      formatHeading(2, t('purpose.versionAndDate', { version: purpose.version, date })),
      escapeText(purpose.statement),
      ...PERMA_ELEMENTS.map((element) =>
        formatLabeledText(t(`purpose.elements.${element}`), purpose.analysis[element]),
      ),
    ]);
  }
  for (const answers of records.onboardingAnswers) {
    yield joinBlocks([
      formatHeading(2, t('archive.recordTypes.onboardingAnswers')),
      ...ONBOARDING_QUESTIONS.map((question) =>
        formatLabeledText(t(`onboarding.questions.${question}.prompt`), answers[question]),
      ),
      answers.tags.map((tag) => t(`onboarding.tags.${tag}`)).join(' · '),
    ]);
  }
}

function* renderGoals({ records, t, formatters }: MarkdownContext): Generator<string> {
  for (const goal of sortBy(records.goal, ({ createdAt }) => createdAt)) {
    yield joinBlocks([
      formatHeading(2, goal.title),
      goal.completedAt === null
        ? t('archive.markdown.goalProgress', { progress: goal.progress })
        : t('goals.completedOn', { date: formatters.formatLongDate(goal.completedAt) }),
      ...SMART_TEXT_FIELDS.map((field) =>
        formatLabeledText(t(`goals.fields.${field}`), goal[field]),
      ),
      formatLabeledText(t('goals.dueDate'), formatters.formatLongDate(goal.timeBound)),
    ]);
  }
}

function* renderChatThreads({ records, t, formatters }: MarkdownContext): Generator<string> {
  const messagesByThreadId = groupBy(
    sortBy(records.chatMessage, ({ createdAt }) => createdAt),
    ({ threadId }) => threadId,
  );
  for (const thread of sortBy(records.chatThread, ({ createdAt }) => createdAt)) {
    yield joinBlocks([formatHeading(2, thread.title), formatters.formatLongDate(thread.createdAt)]);
    for (const { role, text } of messagesByThreadId.get(thread.id) ?? []) {
      const speaker = t(`archive.markdown.speakers.${role === 'user' ? 'user' : 'coach'}`);
      yield joinBlocks([formatLabeledText(speaker, text)]);
    }
  }
}
