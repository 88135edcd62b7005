import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecord';

interface NewConversationButtonProps {
  threadId: string;
  onSelect: (threadId: string) => void;
}

/** Renders nothing while the open conversation is already new. */
export function NewConversationButton({
  threadId,
  onSelect,
}: NewConversationButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { createId } = useAccount();
  const { data: thread } = useRecord('chatThread', threadId);
  if (!thread) return null;
  return (
    <IconButton
      icon="create-outline"
      label={t('chat.newConversation')}
      onPress={() => onSelect(createId())}
    />
  );
}
