import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/common/NavigationBar';
import { HelplineCard } from '@/components/safety/HelplineCard';
import { Screen, ScrollBody, Text } from '@/components/ui';

export function HelplinesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar title={t('safety.helplinesTitle')} />
      <ScrollBody>
        <HelplineCard title={t('safety.helplinesHeading')} message={t('safety.helplinesMessage')} />
        <Text variant="small" color="textMuted">
          {t('safety.helplinesNote')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
