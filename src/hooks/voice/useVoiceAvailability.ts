import { useAiConfig } from '../coach/useAiConfig';
import { useCoachAvailability } from '../coach/useCoachAvailability';

/** `unsupported` means that the server's model endpoint has no Realtime API. */
export function useVoiceAvailability(): ReturnType<typeof useCoachAvailability> | 'unsupported' {
  const availability = useCoachAvailability();
  const { data: config } = useAiConfig();
  return availability === 'available' && config?.voiceAvailable === false
    ? 'unsupported'
    : availability;
}
