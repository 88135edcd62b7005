import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminder } from '@/hooks/reminder/useReminder';

import { ListRow } from '../ui';

export function ReminderRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled, isBlocked, timeLabel } = useReminder();
  const enabledLabel = isBlocked ? t('reminder.blocked') : timeLabel;

  return (
    <ListRow
      icon="notifications-outline"
      label={t('reminder.title')}
      value={isEnabled ? enabledLabel : t('reminder.off')}
      onPress={() => navigation.navigate('Reminder')}
    />
  );
}
