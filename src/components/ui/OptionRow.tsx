import { useState, type ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type SheetOption } from './OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value extends string>({
  icon,
  label,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
