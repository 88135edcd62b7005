import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteEntry } from '@/services/journal/deleteEntry';

import { useAccount } from '../useAccount';
import { useShowToast } from '../useAppServices';
import { useConfirm } from '../useConfirm';
import { ENTRY_DRAFTS_QUERY_KEY } from './useEntryDrafts';

interface EntryDeletion {
  /** Asks for confirmation, and resolves once the person has answered. */
  requestDeletion: (entryId: string) => Promise<void>;
  /** True from the confirmation on, unless the deletion fails. */
  isConfirmed: boolean;
}

export function useDeleteEntry(onDeleted?: () => void): EntryDeletion {
  const { t } = useTranslation();
  const account = useAccount();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useShowToast();

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (entryId: string) => deleteEntry(account, entryId),
    onSuccess: () => {
      showToast(t('journal.entry.deleted'));
      onDeleted?.();
      return queryClient.invalidateQueries({ queryKey: ENTRY_DRAFTS_QUERY_KEY });
    },
  });

  const requestDeletion = useCallback(
    async (entryId: string) => {
      const isAccepted = await confirm({
        title: t('journal.entry.deleteTitle'),
        message: t('journal.entry.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isAccepted) mutate(entryId);
    },
    [confirm, mutate, t],
  );

  return { requestDeletion, isConfirmed: isPending || isSuccess };
}
