import { useStore } from 'zustand';

import type { LockState } from '@/stores/lockStore';

import { useAppServices } from '../useAppServices';

export function useAppLock(): LockState {
  return useStore(useAppServices().lockStore);
}
