import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTranslations } from '@/locales/createTranslations';
import { storeSession } from '@/services/auth/session';
import { createFakePlatform, TEST_SESSION } from '@test/fakes/platform';

import { createAuthStore } from './authStore';
import { createReminderStore } from './reminderStore';

const TIME = { hour: 7, minute: 30 };

async function createEnabledReminder(platform = createFakePlatform()) {
  await storeSession(platform, TEST_SESSION);
  const translations = createTranslations('en');
  const authStore = await createAuthStore(platform);
  const { getState } = await createReminderStore(platform, translations, authStore);
  await getState().updateReminder({ isEnabled: true, time: TIME });
  return { getState, translations, authStore, platform, notifications: platform.notifications };
}

it('keeps its settings across a restart', async () => {
  const { platform, translations, authStore } = await createEnabledReminder();

  const store = await createReminderStore(platform, translations, authStore);

  expect(store.getState()).toMatchObject({ isEnabled: true, time: TIME });
});

it('follows a change of language', async () => {
  const { translations, notifications } = await createEnabledReminder();

  await translations.changeLanguage('es');
  await flushPromises();

  expect(notifications.getScheduledReminder()).toMatchObject({
    ...TIME,
    title: '¿Cómo estás hoy?',
  });
});

it('is cancelled at sign-out', async () => {
  const { authStore, notifications } = await createEnabledReminder();

  await authStore.getState().signOut();
  await flushPromises();

  expect(notifications.getScheduledReminder()).toBeNull();
});

it('stays cancelled when it is turned off during another update', async () => {
  const { getState, notifications } = await createEnabledReminder();
  const { updateReminder } = getState();

  await Promise.all([updateReminder({ time: TIME }), updateReminder({ isEnabled: false })]);

  expect(notifications.getScheduledReminder()).toBeNull();
});

it('is scheduled once permission is granted in the system settings', async () => {
  const platform = createFakePlatform();
  platform.notifications.hasPermission.mockResolvedValueOnce(false);
  const { notifications } = await createEnabledReminder(platform);
  expect(notifications.getScheduledReminder()).toBeNull();

  platform.lifecycle.emit('active');
  await flushPromises();

  expect(notifications.getScheduledReminder()).toMatchObject(TIME);
});

it('keeps the previous time when scheduling fails', async () => {
  const { getState, notifications } = await createEnabledReminder();
  notifications.scheduleReminder = () => Promise.reject(new Error('Scheduling failed'));

  await expect(getState().updateReminder({ time: { hour: 9, minute: 0 } })).rejects.toThrow();

  expect(getState().time).toEqual(TIME);
});
