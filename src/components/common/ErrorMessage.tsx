import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Button, StateMessage } from '@/components/ui';

interface ErrorMessageProps {
  message: string;
  onRetry: () => void;
  /** Further buttons below Retry. */
  children?: ReactNode;
}

export function ErrorMessage({ message, onRetry, children }: ErrorMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      illustration={<MoodGlyph mood="anxious" size={88} />}
      title={t('errors.title')}
      message={message}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </StateMessage>
  );
}
