import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { NavigationBar } from '@/components/common/NavigationBar';
import { QueryView } from '@/components/common/QueryView';
import { EntryCard } from '@/components/journal/EntryCard';
import { Screen, StateMessage } from '@/components/ui';
import { useEntries } from '@/hooks/journal/useEntries';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, space } from '@/theme';

import type { StackScreenProps } from '../routes';

export function DayEntriesScreen({
  navigation,
  route,
}: StackScreenProps<'DayEntries'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { day } = route.params;
  const query = useEntries({ day });

  return (
    <Screen>
      <NavigationBar title={formatWeekdayDate(day)} />
      <QueryView query={query} skeletonHeights={[128, 128]}>
        {(entries) =>
          entries.length === 0 ? (
            <StateMessage
              illustration={<MoodGlyph mood="neutral" size={88} />}
              title={t('history.emptyDayTitle')}
              message={t('history.emptyDayMessage')}
            />
          ) : (
            <FlashList
              data={entries}
              keyExtractor={(entry) => entry.id}
              renderItem={({ item: entry }) => (
                <View style={styles.item}>
                  <EntryCard
                    entry={entry}
                    onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
                  />
                </View>
              )}
              onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: layout.screenMargin, paddingVertical: space[1.5] },
});
