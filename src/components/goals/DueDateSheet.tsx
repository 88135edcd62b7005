import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeSheet } from '@/components/common/DateTimeSheet';
import { toCalendarDay } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';

const MAX_DURATION_YEARS = 50;

interface DueDateSheetProps {
  /** `YYYY-MM-DD` */
  timeBound: string;
  onSelect: (timeBound: string) => void;
  onClose: () => void;
}

export function DueDateSheet({ timeBound, onSelect, onClose }: DueDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = dayjs(useToday());
  const initialDate = today.isAfter(timeBound) ? today.add(1, 'week') : dayjs(timeBound);
  return (
    <DateTimeSheet
      mode="date"
      title={t('goals.dueDate')}
      value={initialDate.toDate()}
      minimumDate={today.toDate()}
      maximumDate={today.add(MAX_DURATION_YEARS, 'year').toDate()}
      onSelect={(date) => onSelect(toCalendarDay(date))}
      onClose={onClose}
    />
  );
}
