import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { runWithoutAppLock } from './appLockExemption';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface DailyReminder extends TimeOfDay {
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface Notifications {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<unknown>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleReminder: (reminder: DailyReminder) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes `listener`. */
  subscribeToReminderTaps: (listener: () => void) => () => void;
}

const REMINDER_ID = 'daily-reminder';

export const notifications: Notifications = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  requestPermission: () => runWithoutAppLock(() => requestPermissionsAsync()),

  scheduleReminder: async ({ hour, minute, title, body, channelName }) => {
    await setNotificationChannelAsync(REMINDER_ID, {
      name: channelName,
      importance: AndroidImportance.DEFAULT,
    });
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, channelId: REMINDER_ID, hour, minute },
    });
  },

  cancelReminder: async () => {
    await cancelScheduledNotificationAsync(REMINDER_ID);
    await dismissAllNotificationsAsync();
  },

  subscribeToReminderTaps: (listener) => {
    // The reminder is the app's only notification, so every response is a tap on it.
    function handleTap(): void {
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(handleTap);
    if (getLastNotificationResponse()) handleTap();
    return () => subscription.remove();
  },
};
