import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import { nameOf } from '@/constants/translations/bilingual';
import type { Sketch, SketchedStand } from '@/domain/editor/sketch';
import { pathsOf, standIdsOf, type Tool } from '@/domain/editor/tool';
import { areaM2, flatAreaM2 } from '@/domain/geometry/area';
import { lengthM } from '@/domain/geometry/line';
import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { currentRecords, useRecord } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { useDragStore } from '@/store/DragStore';
import { UNKNOWN } from '@/utils/create-format';

import { resultColor } from './editor-scene';
import { Swatch } from './Swatch';

interface Props {
  readonly tool: Tool;
  readonly sketch: Sketch;
}

/** What the tool works on, and the area or length that it would save. */
export function ToolReadout({ tool, sketch }: Props): ReactElement {
  const { map, terms } = useTexts();
  const format = useFormat();
  const dragged = useDragStore((drag) => drag.sketch);
  const stand = useRecord('stand', standIdsOf(tool)[0]);

  // The loops of such an outline cancel each other, so any area would be wrong.
  const isCrossed = useMemo(
    () =>
      sketch.results.length === 1 &&
      findOutlineFault(sketch.results[0].outline)?.fault === 'selfIntersection',
    [sketch],
  );

  const nameOfStand = (id: string | undefined): string => {
    const number = id && currentRecords().get('stand', id)?.number;
    return number ? terms.standNamed(number) : map.newStand;
  };
  const nameOfResult = ({ standId, fromId }: SketchedStand): string => {
    const number = fromId && fromId !== stand?.id && currentRecords().get('stand', fromId)?.number;
    return number ? map.newFrom(number) : nameOfStand(standId);
  };
  const describeChange = ({ standId, outline }: SketchedStand): string => {
    const saved = standId && currentRecords().get('stand', standId);
    const change = saved && format.areaChange(areaM2(saved.geometry), areaM2(outline));
    return change ? ` (${change})` : '';
  };
  const { results, line = [], lineKind } = dragged ?? sketch;
  const measure = dragged ? flatAreaM2 : areaM2;
  const areas = results.map(({ outline }) => format.area(Math.abs(measure(outline))));
  if (results.length > 1)
    return (
      <View style={styles.readout}>
        {results.map((result, index) => (
          <Swatch key={index} color={resultColor(index)}>
            <AppText variant="secondary">{nameOfResult(result)}</AppText>{' '}
            <AppText variant="strong">{areas[index]}</AppText>
            <AppText variant="secondary">{describeChange(result)}</AppText>
          </Swatch>
        ))}
      </View>
    );

  const area = areas[0] ?? (stand ? format.area(areaM2(stand.geometry)) : UNKNOWN);
  const corners = stand ? '' : ` · ${map.corners(pathsOf(tool).flat().length)}`;
  const [name, size] = lineKind
    ? [nameOf(terms.lineKinds, lineKind), format.length(lengthM(line))]
    : [nameOfStand(stand?.id), isCrossed ? UNKNOWN : area];
  return (
    <View style={styles.readout}>
      <AppText variant="label">{name + corners}</AppText>
      <AppText variant="figure">{size}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, gap: 2, justifyContent: 'center' },
});
