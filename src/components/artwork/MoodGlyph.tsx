import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Mood } from '@/domain/mood';
import { artworkColors, moodColors } from '@/theme';

import { MOOD_PATHS } from './moodPaths';

interface MoodGlyphProps {
  mood: Mood;
  size: number;
}

/** Decorative: the element that contains it names the mood. */
export const MoodGlyph = memo(function MoodGlyph({ mood, size }: MoodGlyphProps): ReactElement {
  const { body, faceStroke, faceFill } = MOOD_PATHS[mood];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" style={{ flexShrink: 0 }}>
      <Path d={body} fill={moodColors[mood]} />
      <Path
        d={faceStroke}
        fill="none"
        stroke={artworkColors.ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {faceFill !== undefined && <Path d={faceFill} fill={artworkColors.ink} />}
    </Svg>
  );
});
