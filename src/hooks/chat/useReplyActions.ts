import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiSchemas } from '@/services/api/types';

import { useAccount } from '../useAccount';
import { usePlatform, useShowToast } from '../useAppServices';
import { useConfirm } from '../useConfirm';

export function useReplyActions(text: string): { copyReply: () => void; reportReply: () => void } {
  const { t } = useTranslation();
  const { api } = useAccount();
  const platform = usePlatform();
  const confirm = useConfirm();
  const showToast = useShowToast();

  const copy = useMutation({
    mutationFn: () => platform.copyText(text.replaceAll('**', '')),
    onSuccess: () => showToast(t('chat.copied')),
  });
  const report = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirm({
        title: t('chat.reportTitle'),
        message: t('chat.reportMessage'),
        confirmLabel: t('chat.reportConfirm'),
      });
      if (!isConfirmed) return;
      await api.http.post('/ai/reports', { text } satisfies ApiSchemas['ReplyReportRequest']);
      showToast(t('chat.reported'));
    },
  });

  return { copyReply: copy.mutate, reportReply: report.mutate };
}
