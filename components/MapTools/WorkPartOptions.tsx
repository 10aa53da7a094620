import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Touchable } from '@/components/Button/Touchable';
import { Inline } from '@/components/Layout/Inline';
import { AppText } from '@/components/Text/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import type { Sketch } from '@/domain/editor/sketch';
import type { ToolOf } from '@/domain/editor/tool';
import { areaM2 } from '@/domain/geometry/area';
import { listDirections } from '@/domain/geometry/directions';
import { innerPoint } from '@/domain/geometry/inner-point';
import { splitPolygon } from '@/domain/geometry/split-polygon';
import { useRecord } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

import { resultColor } from './editor-scene';
import { Swatch } from './Swatch';

interface Props {
  readonly editor: Editor<ToolOf<'workPart'>>;
  readonly sketch: Sketch;
}

/** One button for each side of the line. It leads back to the form, for that part. */
export function WorkPartOptions({ editor: { tool }, sketch }: Props): ReactElement | null {
  const { work, map } = useTexts();
  const format = useFormat();
  const stand = useRecord('stand', tool.standId);
  const parts = sketch.results.map(({ outline }) => outline);
  if (parts.length === 0) {
    const cut = stand && tool.line.length > 1 && splitPolygon(stand.geometry, tool.line);
    if (!cut || cut.type !== 'notSplit') return null;
    const repair = (): void => dispatch({ type: 'remedy', remedy: 'repair' });
    return (
      <>
        <AppText variant="secondary">{map.refused[cut.reason]}</AppText>
        {cut.reason === 'crossesItself' && <Button label={map.remedies.repair} onPress={repair} />}
      </>
    );
  }

  const directions = listDirections(parts);
  return (
    <Inline role="group" aria-label={work.whichPart}>
      {parts.map((part, index) => (
        <Touchable
          key={index}
          onPress={() => router.navigate(`${tool.form?.href}&part=${innerPoint(part).join()}`)}
          style={styles.part}
        >
          <Swatch color={resultColor(index)}>
            <AppText variant="strong">{work.parts[directions[index]]}</AppText>
            {'\n'}
            {format.area(areaM2(part))}
          </Swatch>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  part: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    padding: spacing.tight,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
});
