import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Offers one choice from a list, and closes after it. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value: selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={value}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={value === selectedValue ? <Icon name="checkmark" /> : null}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
