import { createStore, type StoreApi } from 'zustand';

import type { DeviceLocale } from '@/platform/localization';
import type { PlatformServices } from '@/platform/PlatformServices';

export interface DeviceState extends DeviceLocale {
  isOnline: boolean;
}

export function createDeviceStore(platform: PlatformServices): StoreApi<DeviceState> {
  const store = createStore<DeviceState>(() => ({ isOnline: true, ...platform.getDeviceLocale() }));
  platform.connectivity.subscribe((isOnline) => store.setState({ isOnline }));
  // Android keeps the app running while the system language changes.
  platform.lifecycle.subscribe((state) => {
    if (state === 'active') store.setState(platform.getDeviceLocale());
  });
  return store;
}
