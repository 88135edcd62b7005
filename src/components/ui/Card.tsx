import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, space } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'filled';
  isSelected?: boolean;
  onPress?: () => void;
}

export function Card({
  variant = 'outlined',
  isSelected,
  onPress,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isSelected && styles.selected, style];
  if (!onPress) return <View {...props} style={cardStyle} />;
  return (
    <Touchable aria-selected={isSelected} {...props} onPress={() => onPress()} style={cardStyle} />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: space[4], borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.separator, backgroundColor: colors.card },
  filled: { backgroundColor: colors.backgroundSecondary },
  selected: { borderColor: colors.primary },
}));
