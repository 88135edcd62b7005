import type { AccountStorage } from '../account/accountStorage';

export async function recoverChat(_storage: AccountStorage): Promise<void> {}
