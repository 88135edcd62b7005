import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MoodGlyph } from '@/components/artwork/MoodGlyph';
import { createStyleHook, radii, space } from '@/theme';

/** In drawing order, so the middle page is on top. */
const PAGES = [
  { mood: 'calm', translateX: -62, translateY: 6, rotate: '-11deg' },
  { mood: 'grateful', translateX: 62, translateY: 6, rotate: '11deg' },
  { mood: 'joyful', translateX: 0, translateY: -4, rotate: '0deg' },
] as const;
const LINE_WIDTHS = ['100%', '100%', '60%'] as const;

/** Three journal pages in a fan. */
export function ArchiveArtwork(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.artwork}>
      {PAGES.map(({ mood, translateX, translateY, rotate }) => (
        <View
          key={mood}
          style={[styles.page, { transform: [{ translateX }, { translateY }, { rotate }] }]}
        >
          <MoodGlyph mood={mood} size={38} />
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  artwork: { alignItems: 'center', justifyContent: 'center', width: 224, height: 124 },
  page: {
    position: 'absolute',
    alignItems: 'center',
    gap: space[1.5],
    width: 78,
    padding: space[3],
    paddingBottom: space[4],
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
    boxShadow: `0 6px 14px -6px ${colors.shadow}`,
  },
  line: { height: 4, borderRadius: radii.full, backgroundColor: colors.separator },
}));
