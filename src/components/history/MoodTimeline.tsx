import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Card, Text } from '@/components/ui';
import { addDays } from '@/domain/dates';
import { useFormatters } from '@/hooks/useFormatters';
import { space } from '@/theme';

import {
  MAX_DAY_COUNT_WITHOUT_TREND,
  PLOT_HEIGHT,
  PLOT_INSETS,
  TimelinePlot,
  type TimelineProps,
} from './TimelinePlot';

const AXIS_GLYPH_SIZE = 20;

export function MoodTimeline(props: TimelineProps): ReactElement {
  const { summaries, startDay, dayCount } = props;
  const { t } = useTranslation();
  const { formatShortDate, formatDate } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);

  const countDays = (sign: number): number =>
    summaries.filter(({ meanValence }) => Math.sign(meanValence) === sign).length;
  const axisDays = [0, Math.floor((dayCount - 1) / 2), dayCount - 1].map((offset) =>
    addDays(startDay, offset),
  );

  return (
    <Card
      accessible
      role="img"
      aria-label={t('history.chartSummary', {
        positiveCount: countDays(1),
        neutralCount: countDays(0),
        negativeCount: countDays(-1),
      })}
      style={styles.card}
    >
      <View style={styles.moodAxis}>
        <MoodGlyph mood="joyful" size={AXIS_GLYPH_SIZE} />
        <MoodGlyph mood="neutral" size={AXIS_GLYPH_SIZE} />
        <MoodGlyph mood="sad" size={AXIS_GLYPH_SIZE} />
      </View>
      <View style={styles.plotColumn}>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          {plotWidth > 0 && <TimelinePlot {...props} width={plotWidth} />}
        </View>
        <View style={styles.dateAxis}>
          {axisDays.map((day) => (
            <Text
              key={day}
              variant="caption"
              weight="regular"
              color="textMuted"
              maxFontSizeMultiplier={1.3}
            >
              {dayCount >= 365 ? formatDate(day, 'MMM YYYY') : formatShortDate(day)}
            </Text>
          ))}
        </View>
        {dayCount > MAX_DAY_COUNT_WITHOUT_TREND && (
          <Text variant="caption" weight="regular" color="textMuted">
            {t('history.trendLegend')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space[1.5], paddingTop: space[3], paddingRight: space[1] },
  moodAxis: {
    justifyContent: 'space-between',
    height: PLOT_HEIGHT,
    paddingTop: PLOT_INSETS.top - AXIS_GLYPH_SIZE / 2,
    paddingBottom: PLOT_INSETS.bottom - AXIS_GLYPH_SIZE / 2,
  },
  plotColumn: { flex: 1, gap: space[1] },
  plot: { height: PLOT_HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: space[3] },
});
