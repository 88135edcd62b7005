import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { StateMessage } from '@/components/ui';

import { ShowGoalsButton } from './ShowGoalsButton';

export function MissingGoal(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      illustration={<MoodGlyph mood="neutral" size={88} />}
      title={t('goals.missing.title')}
      message={t('goals.missing.message')}
    >
      <ShowGoalsButton />
    </StateMessage>
  );
}
