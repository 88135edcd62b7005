import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui';
import { useUnsavedVoiceSession } from '@/hooks/voice/useUnsavedVoiceSession';

import { SaveConversationSheet } from './SaveConversationSheet';
import { SessionHeading } from './SessionHeading';

export function UnsavedConversationCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: session } = useUnsavedVoiceSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!session) return null;

  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)}>
        <SessionHeading
          session={session}
          title={t('voice.unsavedTitle')}
          trailingIcon="chevron-forward"
        />
      </Card>
      {isSheetOpen && (
        <SaveConversationSheet session={session} onDone={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
