import { createStore, type StoreApi } from 'zustand';

import type { PlatformServices } from '@/platform/PlatformServices';
import {
  loadStoredSession,
  removeStoredSession,
  requestSession,
  revokeSession,
  storeSession,
  type Session,
} from '@/services/auth/session';

export interface AuthState {
  session: Session | null;
  hasSessionExpired: boolean;
  signIn: () => Promise<'signedIn' | 'cancelled'>;
  /** The account's local data stays on the device. */
  signOut: () => Promise<void>;
  /** Ends `session` after a 401, unless a newer session has replaced it. */
  expireSession: (session: Session) => Promise<void>;
}

export async function createAuthStore(platform: PlatformServices): Promise<StoreApi<AuthState>> {
  const storedSession = await loadStoredSession(platform);
  return createStore<AuthState>((set, get) => ({
    session: storedSession,
    hasSessionExpired: false,

    signIn: async () => {
      const session = await requestSession(platform);
      if (!session) return 'cancelled';
      await storeSession(platform, session);
      set({ session, hasSessionExpired: false });
      return 'signedIn';
    },

    signOut: async () => {
      const { session } = get();
      await removeStoredSession(platform);
      set({ session: null });
      // Sign-out works offline. The device no longer has the token, which expires unused.
      if (session) await revokeSession(platform, session).catch(() => undefined);
    },

    expireSession: async (session) => {
      if (get().session !== session) return;
      set({ session: null, hasSessionExpired: true });
      await removeStoredSession(platform);
    },
  }));
}
