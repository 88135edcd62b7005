import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { usePlatform } from '@/hooks/useAppServices';
import { useLocale } from '@/hooks/useLocale';
import type { DateTimeOptions, InlinePickerProps } from '@/platform/dateTimePicker';
import { useTheme } from '@/theme';

interface DateTimeSheetProps extends DateTimeOptions {
  title: string;
  onSelect: (value: Date) => void;
  onClose: () => void;
}

interface PresenterProps {
  options: DateTimeOptions;
  onFinish: (value: Date | null) => void;
}

/** Shows the platform's date or time picker while it is mounted. */
export function DateTimeSheet({
  title,
  onSelect,
  onClose,
  ...options
}: DateTimeSheetProps): ReactElement {
  const { dateTimePicker } = usePlatform();

  function finishSelection(value: Date | null): void {
    if (value) onSelect(clampDate(value, options));
    onClose();
  }

  return dateTimePicker.presentation === 'dialog' ? (
    <DialogPresenter
      openDialog={dateTimePicker.openDialog}
      options={options}
      onFinish={finishSelection}
    />
  ) : (
    <InlinePresenter
      Picker={dateTimePicker.Picker}
      title={title}
      options={options}
      onFinish={finishSelection}
    />
  );
}

/** Android's time dialog has no minimum or maximum. */
function clampDate(value: Date, { minimumDate, maximumDate }: DateTimeOptions): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  return maximumDate && value > maximumDate ? maximumDate : value;
}

function DialogPresenter({
  openDialog,
  options,
  onFinish,
}: PresenterProps & { openDialog: (options: DateTimeOptions) => Promise<Date | null> }): null {
  const presentDialog = useEffectEvent(() => void openDialog(options).then(onFinish));
  useEffect(() => presentDialog(), []);
  return null;
}

function InlinePresenter({
  Picker,
  title,
  options,
  onFinish,
}: PresenterProps & { Picker: ComponentType<InlinePickerProps>; title: string }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { colors } = useTheme();
  const [value, setValue] = useState(options.value);
  return (
    <Sheet title={title} onClose={() => onFinish(null)}>
      <View style={styles.picker}>
        <Picker
          {...options}
          label={title}
          locale={locale}
          accentColor={colors.primary}
          value={value}
          onChange={setValue}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onFinish(value)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
