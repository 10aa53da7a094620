import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

interface Props {
  readonly label: string;
  /** Left out while the whole size is unknown. */
  readonly percent?: number;
}

export function DownloadBar({ label, percent }: Props): ReactElement {
  // In a browser Paper's bar fills its parent's height, so it gets a parent of its own.
  return (
    <View>
      <ProgressBar
        aria-label={label}
        indeterminate={percent === undefined}
        progress={(percent ?? 0) / 100}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
