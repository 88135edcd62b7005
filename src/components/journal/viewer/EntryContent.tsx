import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { EntryRevisionsNotice } from '@/components/sync/EntryRevisionsNotice';
import { ScrollBody, Tag, Text } from '@/components/ui';
import { EntryTranscript } from '@/components/voice/EntryTranscript';
import { getEntryWallTime } from '@/domain/dates';
import type { Entry } from '@/domain/entry';
import { useFormatters } from '@/hooks/useFormatters';
import { space } from '@/theme';

import { AreaTag } from '../AreaTag';
import { PhotoGrid } from './PhotoGrid';

export function EntryContent({ entry }: { entry: Entry }): ReactElement {
  return (
    <ScrollBody contentStyle={styles.content}>
      <EntryHeader entry={entry} />
      <EntryRevisionsNotice entryId={entry.id} />
      {entry.title ? (
        <Text role="heading" variant="display" selectable>
          {entry.title}
        </Text>
      ) : null}
      {entry.voiceSessionId !== null && <EntryTranscript voiceSessionId={entry.voiceSessionId} />}
      <Text variant="reading" selectable>
        {entry.body}
      </Text>
      {entry.photoIds.length > 0 && <PhotoGrid photoIds={entry.photoIds} />}
    </ScrollBody>
  );
}

function EntryHeader({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const wallTime = getEntryWallTime(entry.entryDate);
  return (
    <View style={styles.header}>
      <View style={styles.mood}>
        <MoodGlyph mood={entry.mood} size={56} />
        <View style={styles.moodTexts}>
          <Text weight="semibold">{t(`moods.${entry.mood}`)}</Text>
          <Text variant="small" color="textMuted">
            {`${formatWeekdayDate(wallTime)} · ${formatTime(wallTime)}`}
          </Text>
        </View>
      </View>
      <View style={styles.tags}>
        <AreaTag area={entry.area} />
        {entry.source === 'voice' && <Tag icon="mic-outline" label={t('journal.voiceTag')} />}
        {entry.hiddenFromCoach && (
          <Tag icon="eye-off-outline" label={t('journal.hiddenFromCoach')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space[5] },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space[3],
  },
  mood: { flexDirection: 'row', alignItems: 'center', gap: space[3], maxWidth: '100%' },
  moodTexts: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space[1.5], maxWidth: '100%' },
});
