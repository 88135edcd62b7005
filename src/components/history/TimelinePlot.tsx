import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle } from 'react-native-svg';

import { addDays, countDaysBetween } from '@/domain/dates';
import type { Mood } from '@/domain/mood';
import { findNearestDay, MAX_VALENCE, type DaySummary } from '@/domain/moodHistory';
import { moodColors, useTheme } from '@/theme';

export const PLOT_HEIGHT = 156;
/** The padding that LineChart leaves around a plot without labels. */
export const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };

type PlotPoint = { dayIndex: number; valence: number | null; mood?: Mood };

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
  const { dotRadius, ...lineStyle } = getMarkStyle(axisWidth / summaries.length);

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
          series={[{ yKey: 'valence', color: colors.text, ...lineStyle }]}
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
                <Circle
                  cx={x}
                  cy={y}
                  r={dotRadius}
                  fill={moodColors[mood]}
                  stroke={colors.card}
                  strokeWidth={dotRadius / 3}
                />
              )
            );
          }}
        />
      </View>
    </GestureDetector>
  );
}

/** Points without a value at both ends make the axis span the whole period. */
function buildPoints(summaries: DaySummary[], startDay: string, dayCount: number): PlotPoint[] {
  return [
    { dayIndex: 0, valence: null },
    ...summaries.map(({ day, meanValence, mood }) => ({
      dayIndex: countDaysBetween(startDay, day),
      valence: meanValence,
      mood,
    })),
    { dayIndex: dayCount - 1, valence: null },
  ];
}

/** Dense points get smaller dots and a fainter line, so that the colors carry the pattern. */
function getMarkStyle(pointSpacing: number): {
  dotRadius: number;
  strokeWidth: number;
  strokeOpacity: number;
} {
  if (pointSpacing >= 9) return { dotRadius: 6, strokeWidth: 1.75, strokeOpacity: 1 };
  if (pointSpacing >= 3) return { dotRadius: 4.5, strokeWidth: 1, strokeOpacity: 0.45 };
  return { dotRadius: 3.5, strokeWidth: 1, strokeOpacity: 0.14 };
}
