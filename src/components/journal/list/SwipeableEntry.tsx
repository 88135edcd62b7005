import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, Touchable } from '@/components/ui';
import type { EntrySummary } from '@/domain/entry';
import { createStyleHook, layout, radii, space } from '@/theme';

import { EntryCard } from '../EntryCard';

interface SwipeableEntryProps {
  entry: EntrySummary;
  isSelected: boolean;
  /** The row closes when this turns false, as it does when the list recycles the row. */
  isSwiped: boolean;
  onSwipe: (entryId: string) => void;
  onOpen: (entryId: string) => void;
  onDelete: (entryId: string) => Promise<void>;
}

/** Screen readers get the swipe action as an accessibility action of the card. */
export const SwipeableEntry = memo(function SwipeableEntry({
  entry,
  isSelected,
  isSwiped,
  onSwipe,
  onOpen,
  onDelete,
}: SwipeableEntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwiped]);

  async function handleDelete(): Promise<void> {
    await onDelete(entry.id);
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      onSwipeableWillOpen={() => onSwipe(entry.id)}
      containerStyle={styles.row}
      childrenContainerStyle={styles.card}
      renderRightActions={() => (
        <Touchable aria-hidden tabIndex={-1} onPress={handleDelete} style={styles.deleteAction}>
          <Icon name="trash-outline" color="onPrimary" />
          <Text variant="caption" color="onPrimary">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      <EntryCard
        entry={entry}
        isSelected={isSelected}
        accessibilityActions={[{ name: 'delete', label: t('journal.entry.delete') }]}
        onAccessibilityAction={handleDelete}
        onPress={() => onOpen(entry.id)}
      />
    </Swipeable>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { marginBottom: space[2] },
  card: { marginHorizontal: layout.screenMargin },
  deleteAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[1],
    minWidth: 80,
    marginRight: layout.screenMargin,
    marginLeft: space[2] - layout.screenMargin,
    paddingHorizontal: space[3],
    borderRadius: radii.card,
    backgroundColor: colors.destructive,
  },
}));
