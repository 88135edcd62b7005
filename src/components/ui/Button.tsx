import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyleHook, layout, space, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'textMuted',
  destructive: 'onPrimary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isLoading && styles.loading, style]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant={size === 'compact' ? 'small' : 'body'}
        weight="semibold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[2],
    maxWidth: '100%',
    paddingHorizontal: space[5],
    paddingVertical: space[2],
    borderRadius: layout.buttonHeight / 2,
  },
  regular: { minHeight: layout.buttonHeight },
  compact: { minHeight: layout.touchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.backgroundSecondary },
  plain: { backgroundColor: 'transparent' },
  destructive: { backgroundColor: colors.destructive },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
}));
