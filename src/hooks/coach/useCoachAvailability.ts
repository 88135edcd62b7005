import { useDeviceState } from '../useAppServices';
import { useAiConsent } from './useAiConsent';

export function useCoachAvailability(): 'loading' | 'offline' | 'consentRequired' | 'available' {
  const isOnline = useDeviceState('isOnline');
  const consent = useAiConsent();
  if (!isOnline) return 'offline';
  if (consent.isLoading) return 'loading';
  return consent.isGranted ? 'available' : 'consentRequired';
}
