import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPhotoFileName } from '@/domain/photo';

import { useAccount } from '../useAccount';

/** The data is null while the photo's file is not available on this device. */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const { photoFiles } = useAccount();
  return useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: () => photoFiles.findUri(getPhotoFileName(photoId)),
    meta: { recordTypes: ['photo'] },
  });
}
