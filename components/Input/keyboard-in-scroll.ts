import type { ScrollViewProps } from 'react-native';

/** For whatever scrolls around a field. iOS's decimal pad has no Done key, so a drag closes it. */
export const keyboardInScroll: Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'keyboardDismissMode'
> = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
};
