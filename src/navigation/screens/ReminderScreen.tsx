import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeSheet } from '@/components/common/DateTimeSheet';
import { NavigationBar } from '@/components/common/NavigationBar';
import { ReminderPreview } from '@/components/reminder/ReminderPreview';
import { Banner, ListRow, Screen, ScrollBody, SwitchRow, Text } from '@/components/ui';
import { useReminder } from '@/hooks/reminder/useReminder';
import { usePlatform } from '@/hooks/useAppServices';
import type { ReminderSettings } from '@/stores/reminderStore';
import { space } from '@/theme';

export function ReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { notifications, openAppSettings } = usePlatform();
  const { isEnabled, isBlocked, timeAsDate, timeLabel, updateReminder } = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mutate: saveChanges } = useMutation({
    mutationFn: async (changes: Partial<ReminderSettings>) => {
      if (changes.isEnabled) await notifications.requestPermission();
      await updateReminder(changes);
    },
  });

  return (
    <Screen>
      <NavigationBar title={t('reminder.title')} />
      <ScrollBody>
        <View style={styles.introduction}>
          <Text role="heading" variant="statement">
            {t('reminder.heading')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('reminder.description')}
          </Text>
        </View>
        <View>
          <SwitchRow
            icon="notifications-outline"
            label={t('reminder.toggle')}
            isOn={isEnabled}
            onChange={(isOn) => saveChanges({ isEnabled: isOn })}
          />
          {isEnabled && (
            <ListRow
              icon="time-outline"
              label={t('reminder.time')}
              value={timeLabel}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </View>
        {isBlocked && (
          <Banner
            variant="error"
            icon="notifications-off-outline"
            title={t('reminder.blockedTitle')}
            message={t('reminder.blockedMessage')}
            action={{ label: t('common.openSettings'), onPress: openAppSettings }}
          />
        )}
        <ReminderPreview timeLabel={timeLabel} />
      </ScrollBody>
      {isPickerOpen && (
        <DateTimeSheet
          mode="time"
          title={t('reminder.time')}
          value={timeAsDate}
          onSelect={(date) =>
            saveChanges({ time: { hour: date.getHours(), minute: date.getMinutes() } })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space[2] },
});
