import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createStyleHook, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Artwork that takes the position of `icon`. */
  leading?: ReactNode;
  description?: string;
  value?: string;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  leading,
  description,
  value,
  trailing = <Icon name="chevron-forward" size={16} color="textMuted" />,
  isDestructive = false,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'destructive' : 'text';
  return (
    <Touchable
      {...props}
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <Text color={color} style={styles.text}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="small" color="textMuted" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    minHeight: 50,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  texts: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space[3],
    marginRight: -space[2],
  },
  text: { flexShrink: 1 },
}));
