import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPlatformServices, type PlatformServices } from '@/platform/PlatformServices';
import { registerApp } from '@/registerApp';

import { createBrowserServices } from './browser/browserServices';
import { chooseInBrowserDialog } from './browser/dialogs';
import { readTestConfiguration } from './browser/testConfiguration';
import { chooseInNativeDialog, createTestSignIn, TEST_LOGIN_DIALOG } from './testSignIn';

const API_PORT = 3000;

/** On a phone only sign-in is replaced. The API runs on the host that serves the bundle. */
function createPhonePlatform(): PlatformServices {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const platform = createPlatformServices(`http://${hostname}:${API_PORT}`);
  return {
    ...platform,
    signIn: createTestSignIn(platform, () => chooseInNativeDialog(TEST_LOGIN_DIALOG)),
  };
}

function createBrowserPlatform(): PlatformServices {
  const { apiUrl = `http://${location.hostname}:${API_PORT}` } = readTestConfiguration();
  const platform = { ...createPlatformServices(apiUrl), ...createBrowserServices() };
  const signIn = createTestSignIn(
    platform,
    async () => readTestConfiguration().login ?? chooseInBrowserDialog(TEST_LOGIN_DIALOG),
  );
  return { ...platform, signIn };
}

registerApp(Platform.OS === 'web' ? createBrowserPlatform() : createPhonePlatform());
