import './styles.css';

import type { PlatformServices } from '@/platform/PlatformServices';
import { keyValueStorage } from '@/platform/storage';

import { browserArchiveServices } from './archive';
import { browserDateTimePicker } from './dateTimePicker';
import { browserDeviceLock } from './deviceLock';
import { requestBrowserConfirmation } from './dialogs';
import { openBrowserDirectory } from './files';
import { browserNotifications } from './notifications';
import { browserPhotoPicker } from './photoPicker';
import { browserVoiceServices } from './voice/voiceServices';

/** Stand-ins for the capabilities that a browser lacks. */
export function createBrowserServices(): Partial<PlatformServices> {
  return {
    archive: browserArchiveServices,
    connectivity: { subscribe: subscribeToConnectivity },
    dateTimePicker: browserDateTimePicker,
    deviceLock: browserDeviceLock,
    notifications: browserNotifications,
    photoPicker: browserPhotoPicker,
    secureStorage: keyValueStorage,
    voice: browserVoiceServices,
    systemAppearance: {
      setAppearance: (appearance) => {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
      setBackgroundColor: async (color) => {
        document.body.style.backgroundColor = color;
      },
    },
    openAppSettings: async () => {
      await requestBrowserConfirmation({
        title: 'System settings',
        message: 'On a phone, the settings app opens here.',
        confirmLabel: 'OK',
        cancelLabel: 'Cancel',
      });
    },
    openDirectory: openBrowserDirectory,
    requestConfirmation: requestBrowserConfirmation,
  };
}

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  addEventListener('online', reportState, { signal: controller.signal });
  addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}
