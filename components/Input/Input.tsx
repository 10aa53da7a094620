import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, radii, sizes } from '@/constants/theme';

export interface InputProps extends TextInputProps {
  readonly invalid?: boolean;
  readonly ref?: Ref<TextInput>;
}

export function Input({ invalid, style, ...rest }: InputProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      {...rest}
      style={[styles.input, rest.multiline && styles.multiline, invalid && styles.invalid, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.target,
    minWidth: 0,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    // Safari zooms the page when a field's text is smaller.
    fontSize: 16,
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
  invalid: { borderColor: colors.destructive, backgroundColor: colors.errorTint },
});
