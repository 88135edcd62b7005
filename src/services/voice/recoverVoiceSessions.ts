import type { AccountStorage } from '../account/accountStorage';

export async function recoverVoiceSessions(_storage: AccountStorage): Promise<void> {}
