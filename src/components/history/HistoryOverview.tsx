import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Button, ScrollBody, StateMessage } from '@/components/ui';
import { findHeadline, summarizeDays, type MoodSample } from '@/domain/moodHistory';

import { AreaBreakdown } from './AreaBreakdown';
import { HistoryHeadline } from './HistoryHeadline';
import { MoodCalendar } from './MoodCalendar';
import { MoodTimeline } from './MoodTimeline';

interface HistoryOverviewProps {
  samples: MoodSample[];
  startDay: string;
  dayCount: number;
}

export function HistoryOverview({
  samples,
  startDay,
  dayCount,
}: HistoryOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const headline = useMemo(() => findHeadline(samples), [samples]);
  const summaries = useMemo(() => summarizeDays(samples), [samples]);

  function openDay(day: string): void {
    navigation.navigate('DayEntries', { day });
  }

  if (!headline) {
    return (
      <StateMessage
        illustration={<MoodGlyph mood="hopeful" size={96} />}
        title={t('history.hintTitle')}
        message={t('history.hintMessage')}
      >
        <Button label={t('home.newEntry')} onPress={() => navigation.navigate('EntryEditor')} />
      </StateMessage>
    );
  }
  return (
    <ScrollBody>
      <HistoryHeadline headline={headline} entryCount={samples.length} dayCount={dayCount} />
      <MoodTimeline
        summaries={summaries}
        startDay={startDay}
        dayCount={dayCount}
        onSelectDay={openDay}
      />
      <AreaBreakdown samples={samples} />
      <MoodCalendar onSelectDay={openDay} />
    </ScrollBody>
  );
}
