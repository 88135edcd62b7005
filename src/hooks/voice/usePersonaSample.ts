import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { PersonaId } from '@/domain/persona';
import { loadPersonaSample } from '@/services/voice/personaSamples';

import { useAccount } from '../useAccount';
import { usePlatform } from '../useAppServices';
import { useLocale } from '../useLocale';

interface PersonaSample {
  /** The persona whose sample is loading or playing. */
  personaId: PersonaId | null;
  state: 'loading' | 'playing';
  playSample: (personaId: PersonaId) => void;
  stopSample: () => void;
}

export function usePersonaSample(): PersonaSample {
  const { api } = useAccount();
  const { voice, lifecycle, openDirectory } = usePlatform();
  const locale = useLocale();
  const abortControllerRef = useRef<AbortController>(null);

  const load = useMutation({
    meta: { showsOwnError: true },
    gcTime: 0,
    mutationFn: (personaId: PersonaId) =>
      loadPersonaSample(api, openDirectory, { personaId, locale }),
  });
  const { mutate, reset, isPending, variables } = useMutation({
    mutationFn: async (personaId: PersonaId) => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      await voice.audio.playSpeech(await load.mutateAsync(personaId), () => undefined, signal);
    },
  });

  useEffect(() => {
    const abortPlayback = (): void => abortControllerRef.current?.abort();
    const unsubscribe = lifecycle.subscribe(abortPlayback);
    return () => {
      unsubscribe();
      abortPlayback();
      void voice.audio.releaseAudioSession();
    };
  }, [lifecycle, voice]);

  return {
    personaId: isPending ? variables : null,
    state: load.isPending ? 'loading' : 'playing',
    playSample: mutate,
    stopSample: () => {
      abortControllerRef.current?.abort();
      reset();
    },
  };
}
