import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DateTimeOptions {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface InlinePickerProps extends DateTimeOptions {
  label: string;
  locale: string;
  accentColor: string;
  onChange: (value: Date) => void;
}

/** Android opens system dialogs; iOS provides a view that the app presents. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog: (options: DateTimeOptions) => Promise<Date | null> }
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> };

function IosPicker({ label, onChange, ...props }: InlinePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...props}
      accessibilityLabel={label}
      display={props.mode === 'time' ? 'spinner' : 'inline'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

async function openAndroidDialog({ mode, ...options }: DateTimeOptions): Promise<Date | null> {
  if (mode === 'datetime') {
    const date = await openAndroidDialog({ ...options, mode: 'date' });
    return date && openAndroidDialog({ mode: 'time', value: date });
  }
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      mode,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', Picker: IosPicker };
