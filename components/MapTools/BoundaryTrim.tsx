import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { AppText } from '@/components/Text/AppText';
import { colors, spacing } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import { pathsOf } from '@/domain/editor/tool';
import { measureOutsideM2 } from '@/domain/editor/trim-outline';
import { isRecording } from '@/domain/editor/walk';
import { useRecords } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

/** Less would read as no area at all. */
const LEAST_M2 = 5;

/** Says that the outline crosses the property boundary, which no rule forbids, and offers a trim. */
export function BoundaryTrim({ editor }: { readonly editor: Editor }): ReactElement | null {
  const texts = useTexts();
  const format = useFormat();
  const lines = useRecords((records) => records.all('planLine'));
  const tool = isRecording(editor) ? undefined : editor.tool;
  const outsideM2 = useMemo(
    () => (tool ? measureOutsideM2(pathsOf(tool), lines) : 0),
    [tool, lines],
  );
  if (outsideM2 < LEAST_M2) return null;
  return (
    <View style={styles.row}>
      <AppText role="status" variant="strong" color={colors.warningText} style={styles.text}>
        {texts.lines.outside(format.area(outsideM2, outsideM2 < 100 ? 3 : 2))}
      </AppText>
      <Button
        tone="tinted"
        icon="crop-outline"
        label={texts.map.remedies.trimToProperty}
        onPress={() => dispatch({ type: 'remedy', remedy: 'trimToProperty' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  text: { flex: 1 },
});
