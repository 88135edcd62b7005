import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/entry';
import { getPersonaName } from '@/domain/persona';
import { buildEntryBody, type VoiceSessionInput } from '@/domain/voiceSession';
import { deleteVoiceSession, saveVoiceEntry } from '@/services/voice/voiceSessionStorage';

import { useAccount } from '../useAccount';
import { useShowToast } from '../useAppServices';
import { useConfirm } from '../useConfirm';
import { useHaptics } from '../useHaptics';

type EntryChoices = Pick<Entry, 'area' | 'mood'>;

interface VoiceSessionActions {
  /** Stays true after a success, so that a second press cannot add a second entry. */
  isSaving: boolean;
  saveError: Error | null;
  saveSession: (choices: EntryChoices) => void;
  discardSession: () => void;
}

export function useVoiceSessionActions(
  session: VoiceSessionInput,
  onDone: () => void,
): VoiceSessionActions {
  const { t } = useTranslation();
  const { database, createId } = useAccount();
  const confirm = useConfirm();
  const playHaptic = useHaptics();
  const showToast = useShowToast();

  const save = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (choices: EntryChoices) => {
      const name = getPersonaName(session.personaId);
      return saveVoiceEntry(database, session, {
        ...choices,
        id: createId(),
        title: t('voice.save.entryTitle', { name }),
        body: buildEntryBody(session, { user: t('voice.you'), coach: name }),
      });
    },
    onSuccess: () => {
      playHaptic('success');
      showToast(t('voice.save.saved'));
      onDone();
    },
  });

  const discard = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirm({
        title: t('voice.save.discardTitle'),
        message: t('voice.save.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteVoiceSession(database, session);
      onDone();
    },
  });

  return {
    isSaving: save.isPending || save.isSuccess,
    saveError: save.error,
    saveSession: save.mutate,
    discardSession: discard.mutate,
  };
}
