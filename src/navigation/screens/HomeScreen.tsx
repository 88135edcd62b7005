import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActiveGoalsSummary } from '@/components/goals/ActiveGoalsSummary';
import { MoodCalendar } from '@/components/history/MoodCalendar';
import { QuickActions } from '@/components/home/QuickActions';
import { TodayMood } from '@/components/journal/TodayMood';
import { PurposeHeadline } from '@/components/purpose/PurposeHeadline';
import { IconButton, Screen, ScrollBody, TitleBar } from '@/components/ui';
import { UnsavedConversationCard } from '@/components/voice/UnsavedConversationCard';
import { getDayPeriod } from '@/domain/dates';
import { useClock, useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsTablet } from '@/hooks/useIsTablet';
import { space } from '@/theme';

import type { TabScreenProps } from '../routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const today = useToday();
  const dayPeriod = useClock(getDayPeriod);
  const isTablet = useIsTablet();
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];

  return (
    <Screen variant="tab" isFullWidth={isTablet}>
      <TitleBar
        overline={formatWeekdayDate(today)}
        title={t(`home.greetings.${dayPeriod}`)}
        actions={
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScrollBody contentStyle={isTablet && styles.tabletColumns}>
        <View style={columnStyle}>
          <PurposeHeadline />
          <UnsavedConversationCard />
          <TodayMood />
          <QuickActions />
        </View>
        <View style={columnStyle}>
          <ActiveGoalsSummary />
          {isTablet && (
            <MoodCalendar onSelectDay={(day) => navigation.navigate('DayEntries', { day })} />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space[4] },
  tabletColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: space[6] },
  tabletColumn: { flex: 1 },
});
