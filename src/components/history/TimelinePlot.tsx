import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle } from 'react-native-svg';

import { addDays, countDaysBetween } from '@/domain/dates';
import type { Mood } from '@/domain/mood';
import { computeTrend, findNearestDay, MAX_VALENCE, type DaySummary } from '@/domain/moodHistory';
import { moodColors, useTheme } from '@/theme';

export const PLOT_HEIGHT = 156;
/** The padding that LineChart leaves around a plot without labels. */
export const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };

/** Over a longer period, a line through every day is noise, so the line shows the trend. */
export const MAX_DAY_COUNT_WITHOUT_TREND = 30;
const TREND_DEVIATION_RATIO = 1 / 45;

type PlotPoint = { dayIndex: number; valence: number | null; line: number | null; mood?: Mood };

export interface TimelineProps {
  summaries: DaySummary[];
  startDay: string;
  dayCount: number;
  onSelectDay: (day: string) => void;
}

export function TimelinePlot({
  summaries,
  startDay,
  dayCount,
  onSelectDay,
  width,
}: TimelineProps & { width: number }): ReactElement {
  const { colors } = useTheme();
  const points = useMemo(
    () => buildPoints(summaries, startDay, dayCount),
    [summaries, startDay, dayCount],
  );
  const axisWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
  const dotStyle = getDotStyle(axisWidth / summaries.length);

  // LineChart's own selection fires on touch down, which would also be the start of a scroll.
  const tapGesture = Gesture.Tap()
    .maxDistance(10)
    .runOnJS(true)
    .onStart(({ x }) => {
      const dayIndex = Math.round(((x - PLOT_INSETS.left) / axisWidth) * (dayCount - 1));
      onSelectDay(findNearestDay(summaries, addDays(startDay, dayIndex)));
    });

  return (
    <GestureDetector gesture={tapGesture}>
      <View aria-hidden collapsable={false}>
        <LineChart
          data={points}
          xKey="dayIndex"
          series={[
            { yKey: 'line', color: colors.text, strokeWidth: 1.75, dot: false },
            { yKey: 'valence', color: 'transparent' },
          ]}
          width={width}
          height={PLOT_HEIGHT}
          yDomain={[-MAX_VALENCE, MAX_VALENCE]}
          curve="monotone"
          connectNulls
          decimation={false}
          legend={false}
          labelStrategy="hide"
          formatYLabel={() => ''}
          theme={{ background: 'transparent', plotBackground: 'transparent', axis: 'transparent' }}
          referenceLines={[-MAX_VALENCE, 0, MAX_VALENCE].map((y) => ({
            y,
            color: colors.separator,
            opacity: 1,
            strokeDasharray: [3, 4],
          }))}
          renderDot={({ x, y, dataIndex }) => {
            const mood = points[dataIndex]?.mood;
            return (
              mood && (
                <Circle cx={x} cy={y} fill={moodColors[mood]} stroke={colors.card} {...dotStyle} />
              )
            );
          }}
        />
      </View>
    </GestureDetector>
  );
}

function buildPoints(summaries: DaySummary[], startDay: string, dayCount: number): PlotPoint[] {
  const days = summaries.map(({ day, meanValence, mood }) => ({
    dayIndex: countDaysBetween(startDay, day),
    valence: meanValence,
    mood,
  }));
  const points = days.map((day) => ({
    ...day,
    line:
      dayCount > MAX_DAY_COUNT_WITHOUT_TREND
        ? computeTrend(days, day.dayIndex, dayCount * TREND_DEVIATION_RATIO)
        : day.valence,
  }));
  // Points without a value at both ends make the axis span the whole period.
  const emptyPoint = { valence: null, line: null };
  return [{ ...emptyPoint, dayIndex: 0 }, ...points, { ...emptyPoint, dayIndex: dayCount - 1 }];
}

function getDotStyle(pointSpacing: number): { r: number; strokeWidth: number } {
  if (pointSpacing >= 9) return { r: 6, strokeWidth: 2 };
  return { r: pointSpacing >= 3 ? 3.5 : 2, strokeWidth: 0 };
}
