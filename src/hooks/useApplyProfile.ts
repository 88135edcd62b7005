import { useEffect } from 'react';

import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/profile';

import { useAppServices } from './useAppServices';
import { useRecord } from './useRecord';

/** Applies the account's profile, which another device may have changed, to this device. */
export function useApplyProfile(): void {
  const { settingsStore } = useAppServices();
  const { data: profile } = useRecord('profile', SINGLETON_RECORD_ID);
  useEffect(() => {
    if (profile === undefined) return;
    // Without a profile, the stored settings belong to another account or to deleted data.
    settingsStore.setState(profile ? settingsSchema.parse(profile) : DEFAULT_SETTINGS);
  }, [profile, settingsStore]);
}
