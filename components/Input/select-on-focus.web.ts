import type { TextInputProps } from 'react-native';

/** react-native-web's own prop selects a moment later, which can swallow the first keys typed. */
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => (target as unknown as HTMLInputElement).select(),
};
