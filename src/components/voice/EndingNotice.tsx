import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { ConversationState } from '@/services/voice/conversationState';

/** Explains an end that the person did not ask for. */
export function EndingNotice({ state }: { state: ConversationState }): ReactElement | null {
  const { t } = useTranslation();
  if (state.endReason === 'user') return null;
  if (state.endReason !== null) {
    return (
      <Banner
        icon="time-outline"
        title={t('voice.endings.title')}
        message={t(`voice.endings.${state.endReason}`)}
      />
    );
  }
  const messageKey = state.pauseReason === 'background' ? 'failedInBackground' : 'failed';
  return (
    <Banner
      variant="error"
      icon="cloud-offline-outline"
      title={t('voice.endings.failedTitle')}
      message={t(`voice.endings.${messageKey}`)}
    />
  );
}
