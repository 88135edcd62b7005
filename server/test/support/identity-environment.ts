import { generateKeyPairSync } from 'node:crypto';

export const appleClientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const IDENTITY_ENVIRONMENT = {
  APPLE_BUNDLE_ID: 'app.norte.test',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: appleClientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  GOOGLE_WEB_CLIENT_ID: 'web-client.apps.googleusercontent.com',
};
