import { createApiClient, type ApiClient } from '../api/apiClient';
import type { AppServices } from '../appServices';
import type { Session } from '../auth/session';
import { recoverChat } from '../chat/recoverChat';
import { recoverGoals } from '../goals/recoverGoals';
import { recoverJournal } from '../journal/recoverJournal';
import { recoverVoiceSessions } from '../voice/recoverVoiceSessions';
import { openAccountStorage, type AccountStorage } from './accountStorage';

export interface Account extends AccountStorage {
  session: Session;
  api: ApiClient;
  createId: () => string;
}

export async function openAccount(
  { platform, authStore, openStorages }: AppServices,
  session: Session,
): Promise<Account> {
  const storage =
    openStorages.get(session.userId) ?? (await openAccountStorage(platform, session.userId));
  openStorages.set(session.userId, storage);

  // Finishes what a terminated process left open. A full disk must not prevent reading.
  await Promise.allSettled([
    recoverChat(storage),
    recoverGoals(storage),
    recoverJournal(storage),
    recoverVoiceSessions(storage),
  ]);

  const api = createApiClient(platform.network, {
    sessionToken: session.sessionToken,
    onUnauthorized: () => void authStore.getState().expireSession(session),
  });
  return { ...storage, session, api, createId: platform.createId };
}
