import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/profile';
import type { KeyValueStorage } from '@/platform/storage';

/** The settings in effect. They are stored per device, so that they apply before sign-in too. */
export async function createSettingsStore(storage: KeyValueStorage): Promise<StoreApi<Settings>> {
  const store = createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
