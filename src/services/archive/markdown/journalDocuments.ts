import { getEntryWallTime } from '@/domain/dates';
import type { Entry, EntryRevision } from '@/domain/entry';
import type { VoiceSession } from '@/domain/voiceSession';

import { groupBy } from '@/domain/groupBy';
import { getPhotoMemberName } from '../archiveFormat';
import type { MarkdownContext } from './documents';
import {
  escapeText,
  formatHeading,
  formatLabeledText,
  joinBlocks,
  type MarkdownDocument,
} from './markdownSyntax';
import { sortBy } from './sortBy';

/** Returns one document for each month that has entries, the oldest first. */
export function createJournalDocuments(context: MarkdownContext): MarkdownDocument[] {
  const { records, t, formatters } = context;
  const revisionsByEntryId = groupBy(records.entryRevision, ({ entryId }) => entryId);
  const sessionsByEntryId = groupBy(records.voiceSession, ({ entryId }) => entryId);
  const entriesByMonth = groupBy(
    sortBy(records.entry, ({ entryDate }) => entryDate),
    ({ entryDate }) => entryDate.slice(0, 'YYYY-MM'.length),
  );

  function* renderEntries(entries: Entry[]): Generator<string> {
    for (const entry of entries) {
      yield renderEntry(context, entry);
      for (const session of sessionsByEntryId.get(entry.id) ?? []) {
        yield renderTranscript(context, session);
      }
      for (const revision of revisionsByEntryId.get(entry.id) ?? []) {
        yield renderRevision(context, revision);
      }
    }
  }

  return Array.from(entriesByMonth, ([month, entries]) => ({
    name: `journal/${month}.md`,
    title: formatters.formatDate(month, t('history.monthPattern')),
    parts: renderEntries(entries),
  }));
}

function renderEntry(context: MarkdownContext, entry: Entry): string {
  const { t, formatters } = context;
  const wallTime = getEntryWallTime(entry.entryDate);
  const date = formatters.formatDate(wallTime, t('common.datePatterns.weekdayWithYear'));
  const details = [
    formatters.formatTime(wallTime),
    t(`areas.${entry.area}`),
    t(`moods.${entry.mood}`),
  ];
  return joinBlocks([
    formatHeading(2, entry.title || date),
    `_${(entry.title ? [date, ...details] : details).join(' · ')}_`,
    escapeText(entry.body),
    ...renderPhotos(context, entry.photoIds),
  ]);
}

function renderTranscript({ t }: MarkdownContext, { transcript }: VoiceSession): string {
  return joinBlocks([
    formatHeading(3, t('voice.fullTranscript')),
    ...transcript.map(({ role, text }) =>
      formatLabeledText(t(`archive.markdown.speakers.${role}`), text),
    ),
  ]);
}

function renderRevision(context: MarkdownContext, revision: EntryRevision): string {
  const date = context.formatters.formatLongDate(revision.writtenAt);
  return joinBlocks([
    formatHeading(3, context.t('archive.markdown.revision', { date })),
    escapeText(revision.title ?? ''),
    escapeText(revision.body),
    ...renderPhotos(context, revision.photoIds),
  ]);
}

function renderPhotos({ missingPhotoIds, t }: MarkdownContext, photoIds: string[]): string[] {
  return photoIds.map((id, index) =>
    missingPhotoIds.has(id)
      ? `_${t('archive.markdown.missingPhoto')}_`
      : `![${t('archive.markdown.photo', { number: index + 1 })}](../${getPhotoMemberName(id)})`,
  );
}
