import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Text/AppText';
import type { Sketch } from '@/domain/editor/sketch';
import type { Tool } from '@/domain/editor/tool';
import { areaM2, flatAreaM2 } from '@/domain/geometry/area';
import { useRecord } from '@/hooks/useRecords';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { useDragStore } from '@/store/DragStore';
import { UNKNOWN } from '@/utils/create-format';

import { RESULT_COLORS } from './editor-scene';
import { Swatch } from './Swatch';

interface Props {
  readonly tool: Tool;
  readonly sketch: Sketch;
}

/** What the tool works on, and the area that it would save. */
export function ToolReadout({ tool, sketch }: Props): ReactElement {
  const { map, terms } = useTexts();
  const format = useFormat();
  const dragged = useDragStore((drag) => drag.sketch);
  const stand = useRecord('stand', 'standId' in tool ? tool.standId : undefined);

  const name = stand ? terms.standNamed(stand.number) : map.newStand;
  const areas = (dragged?.results.map(flatAreaM2) ?? sketch.results.map(areaM2)).map((area) =>
    format.area(Math.abs(area)),
  );
  if (areas.length > 1)
    return (
      <View style={styles.readout}>
        {[name, map.newStand].map((part, index) => (
          <Swatch key={part} color={RESULT_COLORS[index]}>
            <AppText variant="secondary">{part}</AppText>{' '}
            <AppText variant="strong">{areas[index]}</AppText>
          </Swatch>
        ))}
      </View>
    );

  const area = areas[0] ?? (stand ? format.area(areaM2(stand.geometry)) : UNKNOWN);
  const corners = tool.kind === 'draw' ? ` · ${map.corners(tool.paths.flat().length)}` : '';
  return (
    <View style={styles.readout}>
      <AppText variant="label">{name + corners}</AppText>
      <AppText variant="figure">{area}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, gap: 2, justifyContent: 'center' },
});
