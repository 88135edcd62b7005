import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { openSettings, openURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { systemAppearance, type SystemAppearance } from './appearance';
import { archiveServices, type ArchiveServices } from './archive';
import { createConnectivity, type Connectivity } from './connectivity';
import { dateTimePicker, type DateTimePicker } from './dateTimePicker';
import { deviceLock, type DeviceLock } from './deviceLock';
import { requestConfirmation, type RequestConfirmation } from './dialogs';
import { openDirectory, type OpenDirectory } from './files';
import { playHaptic, type HapticEffect } from './haptics';
import { setKeepAwake } from './keepAwake';
import { lifecycle, type Lifecycle } from './lifecycle';
import { getDeviceLocale, type DeviceLocale } from './localization';
import { createNetwork, type Network } from './network';
import { notifications, type Notifications } from './notifications';
import { photoPicker, type PhotoPicker } from './photoPicker';
import { signInAdapter } from './signIn/signInAdapter';
import type { SignInAdapter } from './signIn/types';
import { openSqliteConnection, type SqliteConnection } from './sqlite';
import {
  keyValueStorage,
  secureStorage,
  type KeyValueStorage,
  type SecureStorage,
} from './storage';
import { voiceServices, type VoiceServices } from './voice/voiceServices';

/** Every device capability that the app uses. An entry point passes one of these to `App`. */
export interface PlatformServices {
  archive: ArchiveServices;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  deviceLock: DeviceLock;
  keyValueStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  network: Network;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  signIn: SignInAdapter;
  systemAppearance: SystemAppearance;
  voice: VoiceServices;
  clearImageCache: () => Promise<unknown>;
  copyText: (text: string) => Promise<unknown>;
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  hideSplashScreen: () => void;
  openAppSettings: () => Promise<void>;
  openDirectory: OpenDirectory;
  openSqliteConnection: (fileName: string) => Promise<SqliteConnection>;
  openUrl: (url: string) => Promise<unknown>;
  playHaptic: (effect: HapticEffect) => Promise<void>;
  requestConfirmation: RequestConfirmation;
  setKeepAwake: (isEnabled: boolean) => void;
}

export function createPlatformServices(apiUrl: string): PlatformServices {
  return {
    archive: archiveServices,
    connectivity: createConnectivity(),
    dateTimePicker,
    deviceLock,
    keyValueStorage,
    lifecycle,
    network: createNetwork(apiUrl),
    notifications,
    photoPicker,
    secureStorage,
    signIn: signInAdapter,
    systemAppearance,
    voice: voiceServices,
    clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
    copyText: setStringAsync,
    createId: randomUUID,
    getDeviceLocale,
    hideSplashScreen,
    openAppSettings: openSettings,
    openDirectory,
    openSqliteConnection,
    openUrl: openURL,
    playHaptic,
    requestConfirmation,
    setKeepAwake,
  };
}
