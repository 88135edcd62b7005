import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Button, StateMessage } from '@/components/ui';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ArchiveTaskName } from '@/hooks/archive/useArchiveTask';
import { ArchiveError } from '@/services/archive/ArchiveError';
import { describeArchiveError } from '@/services/archive/describeArchiveError';
import { describeError } from '@/services/describeError';

interface ArchiveFailureProps {
  task: ArchiveTaskName;
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

export function ArchiveFailure({
  task,
  error,
  onRetry,
  onClose,
}: ArchiveFailureProps): ReactElement {
  const { t } = useTranslation();
  const isInvalidFile = error instanceof ArchiveError;
  const { title, message } = isInvalidFile
    ? describeArchiveError(error, t)
    : {
        title: t(task === 'export' ? 'archive.exportFailedTitle' : 'archive.importFailedTitle'),
        message: describeError(error, t),
      };
  useAnnouncement(title);
  return (
    <StateMessage
      illustration={<MoodGlyph mood="anxious" size={72} />}
      title={title}
      message={`${message} ${t('archive.nothingChanged')}`}
    >
      <Button
        label={t(isInvalidFile ? 'archive.import.chooseAnotherFile' : 'common.retry')}
        onPress={onRetry}
      />
      <Button variant="plain" label={t('common.close')} onPress={onClose} />
    </StateMessage>
  );
}
