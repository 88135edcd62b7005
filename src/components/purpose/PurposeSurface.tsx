import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { artworkColors, ColorSchemeContext, permaColors, radii } from '@/theme';

/** Positions and radii in percent of the card. */
const GLOWS = [
  { color: permaColors.meaning, opacity: 0.55, cx: 100, cy: 22, rx: 58, ry: 82 },
  { color: permaColors.relationships, opacity: 0.4, cx: 50, cy: 118, rx: 52, ry: 50 },
  { color: permaColors.accomplishment, opacity: 0.68, cx: 100, cy: 104, rx: 58, ry: 68 },
];

interface PurposeSurfaceProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The dark, glowing card behind a purpose statement. Its content uses the dark palette. */
export function PurposeSurface({ children, style }: PurposeSurfaceProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.surface, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            {GLOWS.map(({ color, opacity }, index) => (
              <RadialGradient key={color} id={gradientId + index}>
                <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          {GLOWS.map(({ color, cx, cy, rx, ry }, index) => (
            <Ellipse
              key={color}
              cx={cx}
              cy={cy}
              rx={rx}
              ry={ry}
              fill={`url(#${gradientId}${index})`}
            />
          ))}
        </Svg>
      </View>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    overflow: 'hidden',
    borderRadius: radii.purposeCard,
    backgroundColor: artworkColors.purposeCard,
  },
});
