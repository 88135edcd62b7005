import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { toCalendarDay } from '@/domain/dates';
import type { DateTimePicker, InlinePickerProps } from '@/platform/dateTimePicker';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'YYYY-MM-DD' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm' },
};

function BrowserPicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: InlinePickerProps): ReactElement {
  const { type, pattern } = INPUTS_BY_MODE[mode];
  return (
    <input
      className="date-time"
      type={type}
      aria-label={label}
      defaultValue={dayjs(value).format(pattern)}
      min={minimumDate && dayjs(minimumDate).format(pattern)}
      max={maximumDate && dayjs(maximumDate).format(pattern)}
      onChange={({ target }) => {
        if (target.value === '') return;
        onChange(
          dayjs(
            mode === 'time' ? `${toCalendarDay(value)}T${target.value}` : target.value,
          ).toDate(),
        );
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
