import type { Account } from '../account/account';

/** What the sync functions need from the signed-in account and the device. */
export interface SyncContext extends Omit<Account, 'session'> {
  deviceId: string;
}
