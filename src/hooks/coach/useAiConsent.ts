import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { saveAiConsent } from '@/services/coach/aiConsent';

import { useAccount } from '../useAccount';
import { useConfirm } from '../useConfirm';
import { useRecord } from '../useRecord';
import { useAiConfig } from './useAiConfig';

interface AiConsent {
  isLoading: boolean;
  isGranted: boolean;
  /** Names the provider and what it receives, and grants consent if the person agrees. */
  requestConsent: () => void;
  withdrawConsent: () => void;
}

export function useAiConsent(): AiConsent {
  const { t } = useTranslation();
  const { database } = useAccount();
  const confirm = useConfirm();
  const { data: consent, isPending } = useRecord('aiConsent', SINGLETON_RECORD_ID);
  const { data: config, refetch: refetchConfig } = useAiConfig();

  const request = useMutation({
    mutationFn: async () => {
      const providerName = (await refetchConfig({ throwOnError: true })).data?.providerName;
      if (providerName === undefined) return;
      const granted = await confirm({
        title: t('coach.consentTitle'),
        message: t('coach.disclosure', { providerName }),
        confirmLabel: t('coach.agree'),
      });
      if (granted) await saveAiConsent(database, { granted, providerName });
    },
  });
  const withdrawal = useMutation({
    mutationFn: () => saveAiConsent(database, { granted: false, providerName: '' }),
  });

  // Consent covers the provider that was named. Another provider needs it again.
  const hasProviderChanged = config !== undefined && config.providerName !== consent?.providerName;
  return {
    isLoading: isPending,
    isGranted: consent?.granted === true && !hasProviderChanged,
    requestConsent: request.mutate,
    withdrawConsent: withdrawal.mutate,
  };
}
