// This import loads native code that only the Android build links.
import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin';

import type { IdentityCredential, SignInAdapter } from './types';

async function requestCredential(nonce: string): Promise<IdentityCredential | null> {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!webClientId) {
    throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID was not set when the bundle was built');
  }
  GoogleOneTapSignIn.configure({ webClientId, nonce });
  await GoogleOneTapSignIn.checkPlayServices();

  // Unlike the one-tap sheet, the explicit flow also lets the person add a Google account.
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) return null;
  if (!response.data) throw new Error(`Credential Manager returned "${response.type}"`);

  // The library stores the name, email address and token, none of which the app needs again.
  await GoogleOneTapSignIn.signOut().catch(() => undefined);
  return { identityToken: response.data.idToken, providerUserId: response.data.user.id };
}

/** Google sign-in through Credential Manager. */
export const signInAdapter: SignInAdapter = {
  provider: 'google',
  requestCredential,
  // Android does not report a revoked credential.
  isCredentialActive: async () => true,
};
