import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { HistoryOverview } from '@/components/history/HistoryOverview';
import { Screen, SegmentedControl } from '@/components/ui';
import { addDays } from '@/domain/dates';
import { HISTORY_RANGES, type HistoryRange } from '@/domain/moodHistory';
import { useMoodSamples } from '@/hooks/history/useMoodSamples';
import { useToday } from '@/hooks/useClock';
import { layout, space } from '@/theme';

export function EmotionalHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState<HistoryRange>(30);
  const startDay = addDays(today, 1 - dayCount);
  const query = useMoodSamples(startDay, today);

  return (
    <Screen>
      <NavigationBar title={t('history.title')} />
      <View style={styles.range}>
        <SegmentedControl
          label={t('history.rangeLabel')}
          options={HISTORY_RANGES.map((value) => ({
            value,
            label: t('history.range', { dayCount: value }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <QueryView query={query} skeletonHeights={[56, 204, 180]}>
        {(samples) => <HistoryOverview samples={samples} startDay={startDay} dayCount={dayCount} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { paddingHorizontal: layout.screenMargin, paddingVertical: space[2] },
});
