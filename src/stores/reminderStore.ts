import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import type { TimeOfDay } from '@/platform/notifications';
import type { PlatformServices } from '@/platform/PlatformServices';

import type { AuthState } from './authStore';

const STORAGE_KEY = 'reminder';
const DEFAULT_SETTINGS: ReminderSettings = { isEnabled: false, time: { hour: 21, minute: 0 } };

export interface ReminderSettings {
  isEnabled: boolean;
  time: TimeOfDay;
}

export interface ReminderState extends ReminderSettings {
  /** The reminder is on, but the system does not allow notifications. */
  isBlocked: boolean;
  updateReminder: (changes: Partial<ReminderSettings>) => Promise<void>;
}

/** Keeps the scheduled notification in step with the settings, language, permission and session. */
export async function createReminderStore(
  { keyValueStorage, lifecycle, notifications }: PlatformServices,
  translations: i18n,
  authStore: StoreApi<AuthState>,
): Promise<StoreApi<ReminderState>> {
  const json = await keyValueStorage.getItem(STORAGE_KEY);
  const store = createStore<ReminderState>(() => ({
    ...(json === null ? DEFAULT_SETTINGS : (JSON.parse(json) as ReminderSettings)),
    isBlocked: false,
    updateReminder,
  }));
  let lastUpdate: Promise<unknown> = Promise.resolve();

  /** Updates run in sequence, so that a slow one cannot undo a later cancellation. */
  function updateReminder(changes: Partial<ReminderSettings>): Promise<void> {
    const update = lastUpdate.then(() => applyChanges(changes));
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  async function applyChanges(changes: Partial<ReminderSettings>): Promise<void> {
    const { isEnabled, time } = { ...store.getState(), ...changes };
    const isBlocked = isEnabled && !(await notifications.hasPermission());
    if (isEnabled && !isBlocked) {
      await notifications.scheduleReminder({
        ...time,
        title: translations.t('reminder.notificationTitle'),
        body: translations.t('reminder.notificationBody'),
        channelName: translations.t('reminder.title'),
      });
    } else {
      await notifications.cancelReminder();
    }
    store.setState({ isEnabled, time, isBlocked });
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify({ isEnabled, time }));
  }

  function refreshReminder(): void {
    if (!store.getState().isEnabled) return;
    const changes = authStore.getState().session ? {} : { isEnabled: false };
    // After a failure, the next return to the foreground tries again.
    updateReminder(changes).catch(() => undefined);
  }

  authStore.subscribe(refreshReminder);
  translations.on('languageChanged', refreshReminder);
  // The permission and the time zone can change while the app is in the background.
  lifecycle.subscribe((appState) => {
    if (appState === 'active') refreshReminder();
  });
  refreshReminder();
  return store;
}
