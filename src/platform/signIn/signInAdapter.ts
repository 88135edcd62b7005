import {
  AppleAuthenticationCredentialState,
  getCredentialStateAsync,
  signInAsync,
} from 'expo-apple-authentication';

import { AppleSignInButton } from './AppleSignInButton';
import type { IdentityCredential, SignInAdapter } from './types';

const INACTIVE_STATES = [
  AppleAuthenticationCredentialState.REVOKED,
  AppleAuthenticationCredentialState.NOT_FOUND,
];

async function requestCredential(nonce: string): Promise<IdentityCredential | null> {
  // Without scopes, Apple shares neither name nor email address.
  const credential = await signInAsync({ nonce, requestedScopes: [] }).catch(
    (error: { code?: string }) => {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    },
  );
  if (!credential) return null;

  const { identityToken, authorizationCode, user } = credential;
  if (!identityToken || !authorizationCode) {
    throw new Error('The Apple credential has no identityToken or authorizationCode');
  }
  return { identityToken, authorizationCode, providerUserId: user };
}

/** Sign in with Apple. Android builds use signInAdapter.android.ts. */
export const signInAdapter: SignInAdapter = {
  provider: 'apple',
  SystemButton: AppleSignInButton,
  requestCredential,
  isCredentialActive: async (providerUserId) =>
    !INACTIVE_STATES.includes(await getCredentialStateAsync(providerUserId)),
};
