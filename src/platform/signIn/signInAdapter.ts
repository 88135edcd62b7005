import type { SignInAdapter } from './types';

export const signInAdapter: SignInAdapter = {
  provider: 'apple',
  requestCredential: () => Promise.reject(new Error('Native sign-in is not implemented')),
  isCredentialActive: () => Promise.reject(new Error('Native sign-in is not implemented')),
};
