import { createPrivateKey, type KeyObject } from 'node:crypto';
import { registerAs, type ConfigType } from '@nestjs/config';
import { z } from 'zod';
import { parseEnvironment } from '../../config/parse-environment.js';

const PRIVATE_KEY_MESSAGE = 'must be the PEM text of a P-256 Sign in with Apple key (.p8)';

function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // Many secret stores hold a single line, with the line breaks escaped.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue(PRIVATE_KEY_MESSAGE);
    return z.NEVER;
  }
}

const environmentSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z
    .string()
    .transform(parsePrivateKey)
    .refine((key) => key.asymmetricKeyDetails?.namedCurve === 'prime256v1', PRIVATE_KEY_MESSAGE),
  GOOGLE_WEB_CLIENT_ID: z.string(),
});

export const identityConfig = registerAs('identity', () => {
  const environment = parseEnvironment(environmentSchema);
  return {
    apple: {
      bundleId: environment.APPLE_BUNDLE_ID,
      teamId: environment.APPLE_TEAM_ID,
      keyId: environment.APPLE_KEY_ID,
      privateKey: environment.APPLE_PRIVATE_KEY,
    },
    google: { webClientId: environment.GOOGLE_WEB_CLIENT_ID },
  };
});

export type IdentityConfig = ConfigType<typeof identityConfig>;
