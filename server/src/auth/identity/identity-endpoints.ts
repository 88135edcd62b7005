export const APPLE_ISSUER = 'https://appleid.apple.com';
export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export abstract class IdentityEndpoints {
  abstract readonly appleKeysUrl: string;
  abstract readonly appleTokenUrl: string;
  abstract readonly appleRevocationUrl: string;
  abstract readonly googleKeysUrl: string;
}

export const DEFAULT_IDENTITY_ENDPOINTS: IdentityEndpoints = {
  appleKeysUrl: `${APPLE_ISSUER}/auth/keys`,
  appleTokenUrl: `${APPLE_ISSUER}/auth/token`,
  appleRevocationUrl: `${APPLE_ISSUER}/auth/revoke`,
  googleKeysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};
