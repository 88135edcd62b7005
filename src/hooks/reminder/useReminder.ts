import { useStore } from 'zustand';

import type { ReminderState } from '@/stores/reminderStore';

import { useAppServices } from '../useAppServices';
import { useFormatters } from '../useFormatters';

export function useReminder(): ReminderState & { timeAsDate: Date; timeLabel: string } {
  const { formatTime } = useFormatters();
  const reminder = useStore(useAppServices().reminderStore);
  // A fixed day, because today may skip the chosen hour for daylight saving time.
  const timeAsDate = new Date(2025, 0, 15, reminder.time.hour, reminder.time.minute);
  return { ...reminder, timeAsDate, timeLabel: formatTime(timeAsDate) };
}
