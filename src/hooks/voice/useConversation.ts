import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { PersonaId } from '@/domain/persona';
import { Conversation } from '@/services/voice/Conversation';

import { useAccount } from '../useAccount';
import { usePlatform } from '../useAppServices';
import { useHaptics } from '../useHaptics';
import { useLocale } from '../useLocale';

/** Runs one conversation for as long as the component is mounted. */
export function useConversation(personaId: PersonaId): Conversation {
  const account = useAccount();
  const platform = usePlatform();
  const locale = useLocale();
  const playEffect = useHaptics();
  const navigation = useNavigation();
  const [conversation] = useState(
    () =>
      new Conversation({
        account,
        platform,
        personaId,
        locale,
        playHaptic: () => playEffect('impact'),
      }),
  );

  useEffect(() => {
    void conversation.start();
    return () => conversation.close();
  }, [conversation]);

  // A notification can open another screen above this one.
  useEffect(
    () => navigation.addListener('blur', () => conversation.pause('background')),
    [conversation, navigation],
  );

  return conversation;
}
