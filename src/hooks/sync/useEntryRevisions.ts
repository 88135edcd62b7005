import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listEntryRevisions } from '@/database/repositories/entryRevisionRepository';
import type { EntryRevision } from '@/domain/entry';
import { deleteEntryRevision, restoreEntryRevision } from '@/services/sync/entryRevisions';

import { useAccount } from '../useAccount';
import { useShowToast } from '../useAppServices';
import { useConfirm } from '../useConfirm';
import { useHaptics } from '../useHaptics';

type RevisionMutation = UseMutationResult<void, Error, EntryRevision>;

export function useEntryRevisions(entryId: string): UseQueryResult<EntryRevision[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['entryRevisions', entryId],
    queryFn: () => listEntryRevisions(database, entryId),
    meta: { recordTypes: ['entryRevision'] },
  });
}

export function useRestoreRevision(onRestored: () => void): RevisionMutation {
  const { t } = useTranslation();
  const account = useAccount();
  const playHaptic = useHaptics();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (revision) => restoreEntryRevision(account, revision),
    onSuccess: () => {
      playHaptic('success');
      showToast(t('sync.revisions.restored'));
      onRestored();
    },
  });
}

/** Asks for confirmation first. */
export function useDeleteRevision(): RevisionMutation {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  return useMutation({
    mutationFn: async (revision) => {
      const isConfirmed = await confirm({
        title: t('sync.revisions.deleteTitle'),
        message: t('sync.revisions.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await deleteEntryRevision(account, revision);
    },
  });
}
