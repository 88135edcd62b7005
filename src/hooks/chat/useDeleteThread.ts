import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteThread } from '@/database/repositories/chatRepository';

import { useAccount } from '../useAccount';
import { useConfirm } from '../useConfirm';

/** Returns a function that deletes a thread with its messages, after confirmation. */
export function useDeleteThread(): (threadId: string) => void {
  const { t } = useTranslation();
  const { database } = useAccount();
  const confirm = useConfirm();
  return useMutation({
    mutationFn: async (threadId: string) => {
      const isConfirmed = await confirm({
        title: t('chat.deleteTitle'),
        message: t('chat.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed)
        await database.runTransaction((transaction) => deleteThread(transaction, threadId));
    },
  }).mutate;
}
