import type { ComponentType } from 'react';

export interface IdentityCredential {
  identityToken: string;
  /** Apple only. The server exchanges it for the token that account deletion revokes. */
  authorizationCode?: string;
  /** The provider's id for the person, which `isCredentialActive` takes. */
  providerUserId: string;
}

export interface SystemSignInButtonProps {
  colorScheme: 'light' | 'dark';
  height: number;
  onPress: () => void;
}

export interface SignInAdapter {
  provider: 'apple' | 'google';
  /** The provider's own button. Without one, the app draws its standard button. */
  SystemButton?: ComponentType<SystemSignInButtonProps>;
  /** Resolves to null if the person cancels. */
  requestCredential: (nonce: string) => Promise<IdentityCredential | null>;
  /** False once the device reports the credential as revoked or missing. */
  isCredentialActive: (providerUserId: string) => Promise<boolean>;
}
