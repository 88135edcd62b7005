import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';

interface UnsavedChangesSheetProps {
  isNewEntry: boolean;
  onPostpone: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function UnsavedChangesSheet({
  isNewEntry,
  onPostpone,
  onDiscard,
  onClose,
}: UnsavedChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('journal.editor.leaveTitle')}
      onClose={onClose}
      actions={[
        { icon: 'create-outline', label: t('journal.editor.keepWriting'), onPress: onClose },
        {
          icon: 'document-text-outline',
          label: t('journal.editor.keepDraft'),
          description: t('journal.editor.keepDraftDescription'),
          onPress: onPostpone,
        },
        {
          icon: 'trash-outline',
          label: t(isNewEntry ? 'journal.editor.discardEntry' : 'journal.editor.discardChanges'),
          isDestructive: true,
          onPress: onDiscard,
        },
      ]}
    />
  );
}
