import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

import { Input } from './Input';

interface Props {
  readonly label: string;
  readonly value: string;
  readonly onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      value={value}
      onChangeText={onChange}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { backgroundColor: colors.card },
});
