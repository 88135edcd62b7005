import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyleHook, textStyles, useTheme, type TextVariant } from '@/theme';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the app's font and colors. `TextField` adds the frame. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...props
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.text}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[textStyles[variant], styles.input, style]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { padding: 0, color: colors.text },
}));
