import { Alert, Platform } from 'react-native';

import type { PlatformServices } from '@/platform/PlatformServices';
import type { IdentityCredential, SignInAdapter } from '@/platform/signIn/types';
import { requestSession } from '@/services/auth/session';

import { seedAccount, type AccountSeed } from './seedAccount';

export interface TestLogin {
  subject: string;
  seed?: AccountSeed;
}

export interface ChoiceDialog<Value> {
  title: string;
  message?: string;
  cancelLabel: string;
  choices: { label: string; value: Value; isDestructive?: boolean }[];
}

export const TEST_LOGIN_DIALOG: ChoiceDialog<TestLogin> = {
  title: 'Choose a test login',
  cancelLabel: 'Cancel',
  choices: [
    { label: 'Blank account', value: { subject: 'blank' } },
    { label: 'A year of demo data', value: { subject: 'demo', seed: { hasDemoData: true } } },
  ],
};

export function createTestSignIn(
  platform: PlatformServices,
  chooseLogin: () => Promise<TestLogin | null>,
): SignInAdapter {
  const adapter: SignInAdapter = {
    provider: Platform.OS === 'android' ? 'google' : 'apple',
    isCredentialActive: async () => true,
    requestCredential: async () => {
      const login = await chooseLogin();
      if (!login) return null;
      const credential: IdentityCredential = {
        identityToken: `test-login:${login.subject}`,
        providerUserId: login.subject,
      };
      if (login.seed) {
        // Seeding needs the user id, which only a session of its own reveals.
        const signIn: SignInAdapter = { ...adapter, requestCredential: async () => credential };
        const session = await requestSession({ network: platform.network, signIn });
        if (session) await seedAccount(platform, session, login.seed);
      }
      return credential;
    },
  };
  return adapter;
}

export function chooseInNativeDialog<Value>(dialog: ChoiceDialog<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    Alert.alert(dialog.title, dialog.message, [
      { text: dialog.cancelLabel, style: 'cancel', onPress: () => resolve(null) },
      ...dialog.choices.map(({ label, value }) => ({ text: label, onPress: () => resolve(value) })),
    ]);
  });
}
