import type { Notifications } from '@/platform/notifications';

import { requestBrowserConfirmation } from './dialogs';

const PERMISSION_KEY = 'hasNotificationPermission';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_KEY) === 'true';
}

/** Delivers nothing. `dispatchEvent(new Event('remindertap'))` simulates a tap on the reminder. */
export const browserNotifications: Notifications = {
  hasPermission,
  requestPermission: async () => {
    if (await hasPermission()) return;
    const isGranted = await requestBrowserConfirmation({
      title: 'Allow notifications?',
      confirmLabel: 'Allow',
      cancelLabel: 'Deny',
    });
    localStorage.setItem(PERMISSION_KEY, String(isGranted));
  },
  scheduleReminder: async () => undefined,
  cancelReminder: async () => undefined,
  subscribeToReminderTaps: (listener) => {
    addEventListener('remindertap', listener);
    return () => removeEventListener('remindertap', listener);
  },
};
