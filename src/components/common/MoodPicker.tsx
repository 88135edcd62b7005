import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { Text, Touchable } from '@/components/ui';
import { MOODS, type Mood } from '@/domain/mood';
import { useHaptics } from '@/hooks/useHaptics';
import { applyOpacity, createStyleHook, layout, moodColors, radii, space } from '@/theme';

/** Five columns would leave one mood alone in the last row. */
const COLUMN_COUNTS = [6, 4, 3, 2];
/** The grid extends into the screen margin, which aligns its outer glyphs with the content. */
const GRID_OVERHANG = 8;
/** The width of the longest label at the default text size. */
const MIN_COLUMN_WIDTH = 58;

interface MoodPickerProps {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export const MoodPicker = memo(function MoodPicker({
  value,
  onChange,
}: MoodPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(
    windowWidth - 2 * (layout.screenMargin - GRID_OVERHANG),
  );
  const columnCount =
    COLUMN_COUNTS.find((count) => count * MIN_COLUMN_WIDTH * fontScale <= gridWidth) ?? 1;

  return (
    <View
      role="radiogroup"
      aria-label={t('common.mood')}
      onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
      style={styles.grid}
    >
      {MOODS.map((mood) => (
        <MoodOption
          key={mood}
          mood={mood}
          isSelected={mood === value}
          width={Math.floor(gridWidth / columnCount)}
          onPress={() => {
            playHaptic('selection');
            onChange(mood);
          }}
        />
      ))}
    </View>
  );
});

interface MoodOptionProps {
  mood: Mood;
  isSelected: boolean;
  width: number;
  onPress: () => void;
}

function MoodOption({ mood, isSelected, width, onPress }: MoodOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const glyphStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? 1.1 : 1, { dampingRatio: 0.35, duration: 400 }) }],
  }));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { width }]}
    >
      {isSelected && (
        <View
          style={[styles.selection, { backgroundColor: applyOpacity(moodColors[mood], 0.2) }]}
        />
      )}
      <Animated.View style={glyphStyle}>
        <MoodGlyph mood={mood} size={38} />
      </Animated.View>
      <Text
        variant="tiny"
        align="center"
        color={isSelected ? 'text' : 'textMuted'}
        style={[styles.label, { width: width + space[2] }]}
      >
        {t(`moods.${mood}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space[1],
    marginHorizontal: -GRID_OVERHANG,
  },
  option: { alignItems: 'center', gap: space[1], paddingVertical: space[2] },
  label: { letterSpacing: -0.2 },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2,
    right: -2,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radii.panel,
  },
}));
