import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../useAccount';
import { useAuth, useShowToast } from '../useAppServices';
import { useSync } from './useSync';

export type DeletionScope = 'data' | 'account';

/** The erasure unmounts the calling screen, so later outcomes are reported in a toast. */
export function useDeleteData(scope: DeletionScope): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { signOut } = useAuth();
  const { service } = useSync();
  const showToast = useShowToast();

  // The data goes first: once the session is revoked, the device cannot confirm a lost response.
  async function deleteAccount(): Promise<void> {
    try {
      await api.http.delete('/me');
    } catch {
      showToast(t('sync.deletion.account.incomplete'));
      return;
    }
    showToast(t('sync.deletion.account.done'));
    await signOut();
  }

  return useMutation({
    mutationFn: () =>
      service.deleteAllData(async () => {
        if (scope === 'account') await deleteAccount();
        else showToast(t('sync.deletion.data.done'));
      }),
    meta: { showsOwnError: true },
  });
}
