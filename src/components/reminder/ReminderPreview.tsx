import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { PermaMark } from '../artwork/PermaMark';
import { Card, Text } from '../ui';

/** The notification as it appears on the device's lock screen. */
export function ReminderPreview({ timeLabel }: { timeLabel: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card accessible variant="filled" style={styles.preview}>
      <Text variant="caption" color="textMuted" align="center">
        {t('reminder.preview')}
      </Text>
      <Text variant="hero" align="center">
        {timeLabel}
      </Text>
      <Card style={styles.notification}>
        <PermaMark size={40} />
        <View style={styles.texts}>
          <Text variant="small" weight="semibold">
            {t('reminder.notificationTitle')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('reminder.notificationBody')}
          </Text>
        </View>
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space[1], paddingTop: space[5] },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    marginTop: space[3],
    padding: space[3],
  },
  texts: { flex: 1 },
});
