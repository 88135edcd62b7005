import type { PlatformServices } from '@/platform/PlatformServices';

import { createApiClient } from '../api/apiClient';
import type { ApiSchemas } from '../api/types';

const SESSION_KEY = 'session';
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

export type Session = ApiSchemas['SessionResponse'] & { providerUserId: string };

/** Runs the platform's sign-in and exchanges its credential. Resolves to null if cancelled. */
export async function requestSession({
  network,
  signIn,
}: Pick<PlatformServices, 'network' | 'signIn'>): Promise<Session | null> {
  const { http } = createApiClient(network);
  const { nonce } = (await http.post<ApiSchemas['NonceResponse']>('/auth/nonce')).data;
  const credential = await signIn.requestCredential(nonce);
  if (!credential) return null;

  const { providerUserId, ...tokens } = credential;
  const request: ApiSchemas['SessionRequest'] = { provider: signIn.provider, nonce, ...tokens };
  const { data } = await http.post<ApiSchemas['SessionResponse']>('/auth/session', request);
  return { ...data, providerUserId };
}

export async function revokeSession(
  { network }: PlatformServices,
  { sessionToken }: Session,
): Promise<void> {
  await createApiClient(network, { sessionToken }).http.delete('/auth/session');
}

export async function storeSession(platform: PlatformServices, session: Session): Promise<void> {
  await platform.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await platform.keyValueStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
}

export async function loadStoredSession(platform: PlatformServices): Promise<Session | null> {
  // The iOS keychain outlives the app and this flag does not, so a reinstall starts signed out.
  if ((await platform.keyValueStorage.getItem(HAS_SIGNED_IN_KEY)) === null) return null;
  const json = await platform.secureStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as Session);
}

export function removeStoredSession(platform: PlatformServices): Promise<void> {
  return platform.secureStorage.removeItem(SESSION_KEY);
}
