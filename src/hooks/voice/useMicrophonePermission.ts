import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform, useShowToast } from '../useAppServices';

const QUERY_KEY = ['isMicrophoneDenied'];

interface MicrophonePermission {
  isDenied: boolean;
  isRequesting: boolean;
  requestPermission: (onGranted: () => void) => void;
}

export function useMicrophonePermission(): MicrophonePermission {
  const { t } = useTranslation();
  const { voice, lifecycle } = usePlatform();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { data: isDenied = false, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => voice.isMicrophoneDenied(),
    gcTime: 0,
  });
  const request = useMutation({ mutationFn: () => voice.requestMicrophonePermission() });

  useEffect(
    () =>
      lifecycle.subscribe((appState) => {
        if (appState === 'active') void refetch();
      }),
    [lifecycle, refetch],
  );

  return {
    isDenied,
    isRequesting: request.isPending,
    requestPermission: (onGranted) =>
      request.mutate(undefined, {
        onSuccess: (isGranted) => {
          queryClient.setQueryData(QUERY_KEY, !isGranted);
          if (isGranted) onGranted();
          // After a permanent denial the system shows no dialog, so the press needs an answer.
          else if (isDenied) showToast(t('voice.picker.deniedToast'));
        },
      }),
  };
}
