import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, space } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** Set when a heading above the field already shows the label. */
  isLabelHidden?: boolean;
  error?: string;
  errorPosition?: 'above' | 'below';
  /** A row inside the frame, such as a character counter. */
  footer?: ReactNode;
}

export function TextField({
  isLabelHidden = false,
  error,
  errorPosition = 'below',
  footer,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="small" weight="medium" color="textMuted">
          {props.label}
        </Text>
      )}
      {hasError && errorPosition === 'above' && <FieldError message={error} />}
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        <TextInput
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
        />
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {hasError && errorPosition === 'below' && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: space[2] },
  frame: {
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.destructive },
  input: { paddingHorizontal: space[4], paddingTop: 14, paddingBottom: 14 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: space[4],
    paddingBottom: 14,
  },
}));
