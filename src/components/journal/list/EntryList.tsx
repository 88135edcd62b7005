import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { getEntryDay } from '@/domain/dates';
import type { EntryFilter, EntrySummary } from '@/domain/entry';
import { useDeleteEntry } from '@/hooks/journal/useDeleteEntry';
import type { EntriesQuery } from '@/hooks/journal/useEntries';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, space } from '@/theme';

import { SwipeableEntry } from './SwipeableEntry';

/** Lets the last entry scroll clear of the add button. */
const BOTTOM_PADDING = 88;

/** A calendar day, shown as a heading, or one of its entries. */
type ListItem = string | EntrySummary;

interface EntryListProps {
  query: EntriesQuery;
  /** The list returns to its top when this changes. */
  filter: EntryFilter;
  header: ReactElement | null;
  selectedEntryId?: string;
  onOpenEntry: (entryId: string) => void;
}

export function EntryList({
  query: { data: entries, hasNextPage, fetchNextPage },
  filter,
  header,
  selectedEntryId,
  onOpenEntry,
}: EntryListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => insertDayHeadings(entries ?? []), [entries]);
  const { requestDeletion } = useDeleteEntry();
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? `day:${item}` : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} />
        ) : (
          <SwipeableEntry
            entry={item}
            isSelected={item.id === selectedEntryId}
            isSwiped={item.id === swipedEntryId}
            onSwipe={setSwipedEntryId}
            onOpen={onOpenEntry}
            onDelete={requestDeletion}
          />
        )
      }
      ListHeaderComponent={header}
      onScrollBeginDrag={() => setSwipedEntryId(null)}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1.5}
      // Otherwise a new entry would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function DayHeading({ day }: { day: string }): ReactElement {
  const { formatRelativeDay } = useFormatters();
  const today = useToday();
  return (
    <Text role="heading" variant="small" weight="medium" color="textMuted" style={styles.day}>
      {formatRelativeDay(day, today)}
    </Text>
  );
}

function insertDayHeadings(entries: EntrySummary[]): ListItem[] {
  return entries.flatMap((entry, index) => {
    const day = getEntryDay(entry.entryDate);
    return entries[index - 1]?.entryDate.startsWith(day) ? [entry] : [day, entry];
  });
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
  day: { paddingHorizontal: layout.screenMargin, paddingTop: space[2], paddingBottom: 10 },
});
