import { useTranslation } from 'react-i18next';

import { describeError } from '@/services/describeError';
import { getSyncStatus, type SyncStatus } from '@/services/sync/syncStatus';

import { useDeviceState } from '../useAppServices';
import { useSyncState } from './useSync';

/** Returns the status and the sentence that explains it. */
export function useSyncStatus(): { status: SyncStatus; explanation: string } {
  const { t } = useTranslation();
  const state = useSyncState();
  const status = getSyncStatus(state, useDeviceState('isOnline'));

  const key = status.kind === 'off' ? status.reason : status.kind;
  const explanation =
    key === 'error' ? describeError(state.syncError, t) : t(`sync.explanations.${key}`);
  return { status, explanation };
}
