import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { StateMessage } from '@/components/ui';

export function MissingEntry(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      illustration={<MoodGlyph mood="neutral" size={88} />}
      title={t('journal.entry.missingTitle')}
      message={t('journal.entry.missingMessage')}
    />
  );
}
