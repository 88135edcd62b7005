import { randomUUID } from 'node:crypto';

import type { AppStateStatus } from 'react-native';

import type { PlatformServices } from '@/platform/PlatformServices';

import { openNodeSqliteConnection } from '../sqlite';
import { createFakeArchiveServices } from './archive';
import { createFakeDeviceLock } from './deviceLock';
import { createAiConfigHandler, createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePhotoPicker } from './photoPicker';
import { createMemoryDirectory, createMemoryStorage } from './storage';
import { createSyncHandlers } from './syncHandlers';
import { createFakeVoiceServices } from './voiceServices';

export const TEST_SESSION = {
  sessionToken: 'token-a',
  userId: 'user-a',
  providerUserId: 'subject-a',
  dataDeletedAt: null,
};

export function createFakePlatform() {
  const getDirectory = cacheByKey(createMemoryDirectory);
  const getConnection = cacheByKey(openNodeSqliteConnection);
  return {
    archive: createFakeArchiveServices(),
    connectivity: createFakeConnectivity(),
    dateTimePicker: {
      presentation: 'dialog' as const,
      openDialog: jest.fn().mockResolvedValue(null),
    },
    deviceLock: createFakeDeviceLock(),
    keyValueStorage: createMemoryStorage(),
    lifecycle: createEmitter<AppStateStatus>(),
    network: createFakeNetwork({
      'POST /auth/nonce': () => ({ nonce: 'nonce' }),
      'POST /auth/session': () => TEST_SESSION,
      'DELETE /auth/session': () => null,
      ...createAiConfigHandler(),
      ...createSyncHandlers(),
    }),
    notifications: createFakeNotifications(),
    photoPicker: createFakePhotoPicker(),
    secureStorage: createMemoryStorage(),
    signIn: {
      provider: 'apple' as const,
      requestCredential: jest
        .fn()
        .mockResolvedValue({ identityToken: 'identity-token', providerUserId: 'subject-a' }),
      isCredentialActive: jest.fn().mockResolvedValue(true),
    },
    systemAppearance: { setAppearance: jest.fn(), setBackgroundColor: createAsyncSpy() },
    voice: createFakeVoiceServices(),
    clearImageCache: createAsyncSpy(),
    copyText: createAsyncSpy(),
    createId: () => randomUUID(),
    getDeviceLocale: jest.fn().mockReturnValue({
      languages: ['en'],
      regionCode: 'US',
      uses24HourClock: false,
      firstWeekday: 0,
    }),
    hideSplashScreen: jest.fn(),
    openAppSettings: createAsyncSpy(),
    openDirectory: (location, name) => getDirectory(`${location}/${name}`),
    openSqliteConnection: async (fileName) => getConnection(fileName),
    openUrl: createAsyncSpy(),
    playHaptic: createAsyncSpy(),
    requestConfirmation: jest.fn().mockResolvedValue(true),
    setKeepAwake: jest.fn(),
  } satisfies PlatformServices;
}

function createAsyncSpy() {
  return jest.fn().mockResolvedValue(undefined);
}

function cacheByKey<Value>(createValue: () => Value) {
  const values: Record<string, Value> = {};
  return (key: string) => (values[key] ??= createValue());
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeConnectivity() {
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  return {
    setOnline: (value: boolean) => {
      isOnline = value;
      emitter.emit(value);
    },
    subscribe: (listener: (isOnline: boolean) => void) => {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
  };
}
