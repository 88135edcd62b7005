import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, layout, radii, space } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: space[1], bottom: space[1] }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="small" weight="medium" color={isSelected ? 'onPrimary' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space[1],
    borderRadius: layout.touchTarget / 2,
    backgroundColor: colors.backgroundSecondary,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '30%',
    minHeight: layout.touchTarget - 2 * space[1],
    paddingHorizontal: space[1.5],
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.primary },
}));
