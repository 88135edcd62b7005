import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fonts,
  textStyles,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

/** Larger text would break single Spanish words across lines on a 320 pt screen. */
const MAX_SCALED_FONT_SIZE = 46;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      {...props}
      style={[
        textStyle,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
