import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Section, Text } from '@/components/ui';
import { buildMonthGrid, DAYS_PER_WEEK, getMonthStart } from '@/domain/calendarMonth';
import { addDays } from '@/domain/dates';
import { summarizeDays } from '@/domain/moodHistory';
import { useMoodSamples } from '@/hooks/history/useMoodSamples';
import { useDeviceState } from '@/hooks/useAppServices';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { space } from '@/theme';

import { MoodCalendarCell } from './MoodCalendarCell';

export function MoodCalendar({
  onSelectDay,
}: {
  onSelectDay: (day: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const firstWeekday = useDeviceState('firstWeekday');
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const { data: samples = [] } = useMoodSamples(monthStart, addDays(nextMonthStart, -1));
  const moodsByDay = new Map(summarizeDays(samples).map(({ day, mood }) => [day, mood]));

  return (
    <Section title={t('history.calendarTitle')}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('history.previousMonth')}
            onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
          />
          <Text role="heading" weight="semibold" align="center" style={styles.cell}>
            {formatDate(monthStart, t('history.monthPattern'))}
          </Text>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('history.nextMonth')}
            disabled={nextMonthStart > today}
            onPress={() => setMonthStart(nextMonthStart)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
            <Text
              key={index}
              variant="caption"
              color="textMuted"
              align="center"
              style={styles.cell}
            >
              {t('history.weekdayInitials').charAt((firstWeekday + index) % DAYS_PER_WEEK)}
            </Text>
          ))}
        </View>
        {buildMonthGrid(monthStart, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((day, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {day !== null && (
                  <MoodCalendarCell
                    day={day}
                    mood={moodsByDay.get(day)}
                    isToday={day === today}
                    onPress={() => onSelectDay(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space[2], paddingHorizontal: space[2], paddingTop: space[2] },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
