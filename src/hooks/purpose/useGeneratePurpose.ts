import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswersDraft } from '@/domain/onboarding';
import type { ApiSchemas } from '@/services/api/types';
import { saveAiConsent } from '@/services/coach/aiConsent';
import { generatePurpose } from '@/services/coach/generatePurpose';

import { useAccount } from '../useAccount';
import { useHaptics } from '../useHaptics';
import { useLocale } from '../useLocale';

interface GenerationInput {
  answers: AnswersDraft;
  /** The provider that the screen named. Starting a generation is the consent to it. */
  providerName: string;
}

export interface PurposeGeneration {
  /** Stays true after a success, until the screen is replaced. */
  isGenerating: boolean;
  error: Error | null;
  blockedResponse: ApiSchemas['BlockedResponse'] | null;
  startGeneration: (input: GenerationInput) => void;
  cancelGeneration: () => void;
}

export function useGeneratePurpose(onGenerated: () => void): PurposeGeneration {
  const { t } = useTranslation();
  const account = useAccount();
  const locale = useLocale();
  const playHaptic = useHaptics();
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    meta: { showsOwnError: true },
    mutationFn: async ({ answers, providerName }: GenerationInput) => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const tagLabels = answers.tags.map((tag) => t(`onboarding.tags.${tag}`));
      await saveAiConsent(account.database, { granted: true, providerName });
      return generatePurpose(account, { answers, tagLabels, locale, signal });
    },
    onSuccess: (response) => {
      if (response.blocked) return;
      playHaptic('success');
      onGenerated();
    },
  });

  return {
    isGenerating: mutation.isPending || mutation.data?.blocked === false,
    error: mutation.error,
    blockedResponse: mutation.data?.blocked ? mutation.data : null,
    startGeneration: mutation.mutate,
    cancelGeneration: () => {
      abortControllerRef.current?.abort();
      mutation.reset();
    },
  };
}
