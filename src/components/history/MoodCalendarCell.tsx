import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Text, Touchable } from '@/components/ui';
import type { Mood } from '@/domain/mood';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook, radii, space } from '@/theme';

const GLYPH_SIZE = 32;

interface MoodCalendarCellProps {
  day: string;
  /** Undefined on a day without entries. */
  mood: Mood | undefined;
  isToday: boolean;
  onPress: () => void;
}

export function MoodCalendarCell({
  day,
  mood,
  isToday,
  onPress,
}: MoodCalendarCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatWeekdayDate } = useFormatters();
  const dayNumber = (
    <Text
      variant="tiny"
      maxFontSizeMultiplier={2}
      color={isToday ? 'onPrimary' : 'textMuted'}
      style={isToday && styles.today}
    >
      {formatDate(day, 'D')}
    </Text>
  );

  if (!mood) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={styles.emptyGlyph} />
        {dayNumber}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatWeekdayDate(day)}, ${t(`moods.${mood}`)}`}
      onPress={onPress}
      style={styles.cell}
    >
      <MoodGlyph mood={mood} size={GLYPH_SIZE} />
      {dayNumber}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { alignItems: 'center', gap: space[0.5] },
  emptyGlyph: {
    width: GLYPH_SIZE - 2 * space[1],
    height: GLYPH_SIZE - 2 * space[1],
    margin: space[1],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundSecondary,
  },
  today: {
    overflow: 'hidden',
    paddingHorizontal: space[1.5],
    borderRadius: 7,
    backgroundColor: colors.primary,
  },
}));
