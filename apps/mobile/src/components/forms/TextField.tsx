import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, space, typography } from '@/constants/theme';
import { bound, Field, fieldStyles, type InputProps } from './Field';

const keypads = {
  text: {},
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The decimal pad of iOS has no minus.
  signed: Platform.select<TextInputProps>({
    ios: { keyboardType: 'numbers-and-punctuation' },
    android: { keyboardType: 'numeric' },
    default: {},
  }),
  code: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface TextBoxProps
  extends
    Omit<InputProps<string>, 'value'>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> {
  value: string | number | null | undefined;
  keypad?: keyof typeof keypads;
  focusRef?: Ref<TextInput>;
}

export function TextBox({
  label,
  hint,
  error,
  optional,
  value,
  onChange,
  keypad = 'text',
  focusRef,
  onFocus,
  onBlur,
  ...rest
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hint, error, optional }}>
      <TextInput
        ref={focusRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.muted}
        keyboardAppearance="dark"
        style={[
          fieldStyles.box,
          styles.text,
          rest.multiline && styles.multiline,
          (focused || Boolean(error)) && fieldStyles.marked,
        ]}
        {...keypads[keypad]}
        {...rest}
      />
    </Field>
  );
}

export const TextField = bound(TextBox);

const styles = StyleSheet.create({
  text: { color: colors.text, fontSize: typography.body.fontSize },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
});
