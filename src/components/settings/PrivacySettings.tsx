import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '@/components/lock/AppLockRow';
import { SyncRow } from '@/components/sync/SyncRow';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui';
import { useAiConsent } from '@/hooks/coach/useAiConsent';

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const consent = useAiConsent();
  return (
    <ListGroup title={t('settings.groups.privacy')}>
      <SyncRow />
      <AppLockRow />
      <SwitchRow
        icon="sparkles-outline"
        label={t('settings.aiCoach')}
        isOn={consent.isGranted}
        onChange={(isOn) => (isOn ? consent.requestConsent() : consent.withdrawConsent())}
      />
      <ListRow
        icon="eye-outline"
        label={t('settings.coachContext')}
        onPress={() => navigation.navigate('CoachContext')}
      />
      <ListRow
        icon="swap-vertical-outline"
        label={t('settings.archive')}
        onPress={() => navigation.navigate('Archive')}
      />
    </ListGroup>
  );
}
