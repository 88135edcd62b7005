import type { AccountStorage } from '../account/accountStorage';

export async function recoverGoals(_storage: AccountStorage): Promise<void> {}
