import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

import { HelplineCard } from './HelplineCard';

/** What the person sees in place of a reply that was refused or blocked. */
export function BlockedNotice({ isCrisis }: { isCrisis: boolean }): ReactElement {
  const { t } = useTranslation();
  if (isCrisis)
    return <HelplineCard title={t('safety.crisisTitle')} message={t('safety.crisisMessage')} />;
  return (
    <Banner
      icon="hand-left-outline"
      title={t('safety.blockedTitle')}
      message={t('safety.blockedMessage')}
    />
  );
}
