import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyleHook, layout, radii } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  /** The visible diameter. The touch target is never smaller than 44 pt. */
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = layout.touchTarget,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={Math.max(0, (layout.touchTarget - size) / 2)}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon
        name={icon}
        size={Math.min(size / 2, 28)}
        color={variant === 'primary' ? 'onPrimary' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.backgroundSecondary },
  plain: { backgroundColor: 'transparent' },
}));
