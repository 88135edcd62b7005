import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmationOptions } from '@/platform/dialogs';

import { usePlatform } from './useAppServices';

type ConfirmOptions = Omit<ConfirmationOptions, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that shows the native confirmation dialog and resolves to the answer. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const platform = usePlatform();
  return useCallback(
    (options) => platform.requestConfirmation({ cancelLabel: t('common.cancel'), ...options }),
    [platform, t],
  );
}
