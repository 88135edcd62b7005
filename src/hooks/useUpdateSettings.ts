import { useMutation } from '@tanstack/react-query';

import { saveRecords } from '@/database/records';
import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import type { Settings } from '@/domain/profile';

import { useAccount } from './useAccount';
import { useAppServices } from './useAppServices';

/** Returns a function that applies changes at once and saves them to the synced profile. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useAppServices();
  const { database } = useAccount();
  const { mutate } = useMutation({
    mutationFn: (changes: Partial<Settings>) => {
      settingsStore.setState(changes);
      const profile = { id: SINGLETON_RECORD_ID, ...settingsStore.getState() };
      return database.runTransaction((transaction) =>
        saveRecords(transaction, 'profile', [profile]),
      );
    },
  });
  return mutate;
}
