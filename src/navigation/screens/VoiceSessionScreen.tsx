import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { ConversationView } from '@/components/voice/ConversationView';

import type { StackScreenProps } from '../routes';

export function VoiceSessionScreen({
  navigation,
  route,
}: StackScreenProps<'VoiceSession'>): ReactElement {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <Screen>
      <ConversationView
        key={attemptCount}
        personaId={route.params.personaId}
        onRetry={() => setAttemptCount(attemptCount + 1)}
        onExit={navigation.goBack}
      />
    </Screen>
  );
}
