import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/domain/profile';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { AppServices } from '@/services/appServices';
import type { AuthState } from '@/stores/authStore';
import type { DeviceState } from '@/stores/deviceStore';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}

export function usePlatform(): PlatformServices {
  return useAppServices().platform;
}

export function useAuth(): AuthState {
  return useStore(useAppServices().authStore);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppServices().settingsStore, (settings) => settings[key]);
}

export function useDeviceState<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  return useStore(useAppServices().deviceStore, (state) => state[key]);
}

export function useShowToast(): (message: string) => void {
  return useStore(useAppServices().toastStore, (state) => state.showToast);
}
