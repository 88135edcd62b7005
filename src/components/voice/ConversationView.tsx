import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ErrorMessage } from '@/components/common/ErrorMessage';
import { NavigationBar } from '@/components/common/NavigationBar';
import type { PersonaId } from '@/domain/persona';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useShowToast } from '@/hooks/useAppServices';
import { useConversation } from '@/hooks/voice/useConversation';
import { describeError } from '@/services/describeError';
import { buildVoiceSession, isFinished } from '@/services/voice/conversationState';

import { ConversationHeader } from './ConversationHeader';
import { CrisisSupport } from './CrisisSupport';
import { EndingNotice } from './EndingNotice';
import { LiveConversation } from './LiveConversation';
import { SaveConversationSheet } from './SaveConversationSheet';

interface ConversationViewProps {
  personaId: PersonaId;
  onRetry: () => void;
  onExit: () => void;
}

export function ConversationView({
  personaId,
  onRetry,
  onExit,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const conversation = useConversation(personaId);
  const state = useStore(conversation.store);
  const session = isFinished(state) && !state.isCrisis ? buildVoiceSession(state) : null;
  const isEmpty = state.isClosed && state.turns.length === 0 && !state.isCrisis;
  const shouldExit = isFocused && isEmpty && state.endReason === 'user';

  useAndroidBack(isFinished(state) ? undefined : () => conversation.end());

  useEffect(() => {
    if (shouldExit) onExit();
  }, [shouldExit, onExit]);

  function postponeSaving(): void {
    showToast(t('voice.save.postponed'));
    onExit();
  }

  if (isEmpty && state.endReason !== 'user') {
    return (
      <>
        <NavigationBar leading="close" />
        <ErrorMessage message={describeError(state.error, t)} onRetry={onRetry} />
      </>
    );
  }

  return (
    <>
      <ConversationHeader state={state} />
      {state.isCrisis ? (
        <CrisisSupport conversation={conversation} isLive={!isFinished(state)} />
      ) : (
        <LiveConversation conversation={conversation} state={state} />
      )}
      {isFocused && session && session.transcript.length > 0 && (
        <SaveConversationSheet
          session={session}
          isSummaryPending={!state.isClosed}
          notice={<EndingNotice state={state} />}
          onDone={onExit}
          onClose={postponeSaving}
        />
      )}
    </>
  );
}
