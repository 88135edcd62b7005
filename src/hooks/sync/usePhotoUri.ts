import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSync } from './useSync';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 20_000;

/**
 * Downloads the photo on demand. The data is null while the file is not available on this device,
 * because it is offline or the other device has not uploaded the file yet.
 */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const { photos } = useSync().service;
  return useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: () => photos.ensurePhotoFile(photoId).catch(() => null),
    refetchInterval: ({ state }) =>
      state.data === null &&
      Math.min(INITIAL_RETRY_DELAY_MS * 2 ** state.dataUpdateCount, MAX_RETRY_DELAY_MS),
    meta: { recordTypes: ['photo'] },
  });
}
