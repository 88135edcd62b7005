import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand';

import { resolveLocale, type Settings } from '@/domain/profile';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createAuthStore, type AuthState } from '@/stores/authStore';
import { createDeviceStore, type DeviceState } from '@/stores/deviceStore';
import { createLockStore, type LockState } from '@/stores/lockStore';
import { createReminderStore, type ReminderState } from '@/stores/reminderStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { createToastStore, type ToastState } from '@/stores/toastStore';

import type { AccountStorage } from './account/accountStorage';

/** State that lasts for the whole process, across sign-ins. */
export interface AppServices {
  platform: PlatformServices;
  translations: i18n;
  authStore: StoreApi<AuthState>;
  deviceStore: StoreApi<DeviceState>;
  lockStore: StoreApi<LockState>;
  reminderStore: StoreApi<ReminderState>;
  settingsStore: StoreApi<Settings>;
  toastStore: StoreApi<ToastState>;
  /** By user id. A database stays open after sign-out, so that writes in progress complete. */
  openStorages: Map<string, AccountStorage>;
}

export async function createAppServices(
  platform: PlatformServices,
  translations: i18n,
): Promise<AppServices> {
  const [authStore, settingsStore] = await Promise.all([
    createAuthStore(platform),
    createSettingsStore(platform.keyValueStorage),
  ]);
  const deviceStore = createDeviceStore(platform);

  // A terminated process can leave an export, an original photo or reply audio in the cache.
  await Promise.allSettled([
    platform.archive.deleteTemporaryFiles(),
    platform.photoPicker.deleteTemporaryFiles(),
    platform.voice.audio.deleteTemporaryFiles(),
  ]);

  async function applyLocale(): Promise<void> {
    const locale = resolveLocale(
      settingsStore.getState().language,
      deviceStore.getState().languages,
    );
    if (locale !== translations.language) await translations.changeLanguage(locale);
  }
  await applyLocale();
  settingsStore.subscribe(applyLocale);
  deviceStore.subscribe(applyLocale);

  return {
    platform,
    translations,
    authStore,
    deviceStore,
    lockStore: await createLockStore(platform),
    reminderStore: await createReminderStore(platform, translations, authStore),
    settingsStore,
    toastStore: createToastStore(),
    openStorages: new Map(),
  };
}
