import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeSheet } from '@/components/common/DateTimeSheet';
import { Icon, Text, Touchable } from '@/components/ui';
import { countDaysBetween, getEntryDay, getEntryWallTime, toEntryDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, space } from '@/theme';

interface EntryDateButtonProps {
  entryDate: string;
  onChange: (entryDate: string) => void;
}

export function EntryDateButton({ entryDate, onChange }: EntryDateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatRelativeDay, formatShortDate, formatTime } = useFormatters();
  const today = useToday();
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date | null>(null);
  const day = getEntryDay(entryDate);
  const wallTime = getEntryWallTime(entryDate);
  const label = t('journal.editor.dateValue', { day: formatDay(), time: formatTime(wallTime) });

  function formatDay(): string {
    if (countDaysBetween(day, today) <= 1) return formatRelativeDay(day, today);
    return dayjs(day).isSame(today, 'year') ? formatShortDate(day) : formatLongDate(day);
  }

  return (
    <>
      <Touchable
        aria-label={t('journal.editor.changeDate', { date: label })}
        onPress={() => setPickerOpenedAt(new Date())}
        style={styles.button}
      >
        <Text weight="semibold" align="center" maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {pickerOpenedAt && (
        <DateTimeSheet
          title={t('journal.editor.date')}
          mode="datetime"
          // The picker uses the device's time zone, and must show the time that the label shows.
          value={dayjs(wallTime.format('YYYY-MM-DDTHH:mm:ss')).toDate()}
          maximumDate={pickerOpenedAt}
          onSelect={(date) => onChange(toEntryDate(date))}
          onClose={() => setPickerOpenedAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[1],
    minHeight: layout.touchTarget,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
