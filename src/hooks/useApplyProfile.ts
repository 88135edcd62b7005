import { useEffect } from 'react';

import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { settingsSchema } from '@/domain/profile';

import { useAppServices } from './useAppServices';
import { useRecord } from './useRecord';

/** Applies the account's profile, which another device may have changed, to this device. */
export function useApplyProfile(): void {
  const { settingsStore } = useAppServices();
  const { data: profile } = useRecord('profile', SINGLETON_RECORD_ID);
  useEffect(() => {
    if (profile) settingsStore.setState(settingsSchema.parse(profile));
  }, [profile, settingsStore]);
}
