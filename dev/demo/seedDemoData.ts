import type { Locale } from '@/domain/profile';
import type { AccountStorage } from '@/services/account/accountStorage';

export async function seedDemoData(_storage: AccountStorage, _locale: Locale): Promise<void> {}
