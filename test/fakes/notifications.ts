import type { DailyReminder } from '@/platform/notifications';

export function createFakeNotifications() {
  let scheduledReminder: DailyReminder | null = null;
  let tapListener: (() => void) | null = null;

  return {
    hasPermission: jest.fn().mockResolvedValue(true),
    requestPermission: jest.fn().mockResolvedValue(undefined),
    scheduleReminder: async (reminder: DailyReminder) => {
      scheduledReminder = reminder;
    },
    cancelReminder: async () => {
      scheduledReminder = null;
    },
    subscribeToReminderTaps: (listener: () => void) => {
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },
    getScheduledReminder: () => scheduledReminder,
    tapReminder: () => tapListener?.(),
  };
}
