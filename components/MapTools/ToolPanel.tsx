import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { RoundButton } from '@/components/Button/RoundButton';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { Chips } from '@/components/Input/Chips';
import { AppText } from '@/components/Text/AppText';
import { spacing } from '@/constants/theme';
import { commandOf } from '@/domain/editor/command-of';
import type { Editor } from '@/domain/editor/editor';
import { isLastOfHole } from '@/domain/editor/paths';
import type { Sketch } from '@/domain/editor/sketch';
import { hasCorners, kindOf, showsCrosshair, standsOf, type MergeTool } from '@/domain/editor/tool';
import { useBackButton } from '@/hooks/useBackButton';
import { useSaveTool } from '@/hooks/useEditor';
import { closeTool } from '@/hooks/useMapTool';
import { useRecords } from '@/hooks/useRecords';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

import { MapPanel } from './MapPanel';
import { PlaceButtons } from './PlaceButtons';
import { ToolReadout } from './ToolReadout';
import type { MapCamera } from './useMapCamera';

function KeptStandChoice({ tool }: { readonly tool: MergeTool }): ReactElement {
  const { map, terms } = useTexts();
  const stands = useRecords((records) => standsOf(tool, records));
  return (
    <>
      <AppText>{map.keepFrom}</AppText>
      <Chips
        label={map.keepFrom}
        choices={stands.map(({ id, number }) => ({ value: id, label: terms.standNamed(number) }))}
        selected={[tool.keptId]}
        onPress={(standId) => dispatch({ type: 'keepStand', standId })}
      />
    </>
  );
}

interface Props {
  readonly editor: Editor;
  readonly sketch: Sketch;
  readonly view: MapCamera;
}

export function ToolPanel({ editor, sketch, view }: Props): ReactElement {
  const { map, common } = useTexts();
  const save = useSaveTool();
  useBackButton(closeTool);
  const { tool, past, future, corner } = editor;
  const saves = hasCorners(tool) || tool.kind === 'merge';

  return (
    <MapPanel label={map.tools[kindOf(tool)]}>
      <View style={styles.row}>
        {saves ? (
          <ToolReadout tool={tool} sketch={sketch} />
        ) : (
          <AppText variant="card">{map.tools[kindOf(tool)]}</AppText>
        )}
        {hasCorners(tool) && (
          <>
            <RoundButton
              look="grey"
              icon="arrow-undo-outline"
              label={map.undoStep}
              disabled={past.length === 0}
              onPress={() => dispatch({ type: 'undo' })}
            />
            <RoundButton
              look="grey"
              icon="arrow-redo-outline"
              label={map.redoStep}
              disabled={future.length === 0}
              onPress={() => dispatch({ type: 'redo' })}
            />
          </>
        )}
      </View>
      {showsCrosshair(tool) && <PlaceButtons editor={editor} view={view} />}
      {tool.kind === 'reshape' && (
        <SwitchRow
          label={map.moveNeighbours}
          value={editor.moveNeighbours}
          onChange={(on) => dispatch({ type: 'moveNeighbours', on })}
        />
      )}
      {tool.kind === 'merge' && tool.otherId && <KeptStandChoice tool={tool} />}
      <View style={styles.row}>
        <Button tone="grey" label={common.cancel} onPress={closeTool} style={styles.button} />
        {corner && hasCorners(tool) && (
          <Button
            tone="dangerText"
            label={isLastOfHole(tool, corner) ? map.removeHole : map.removeCorner}
            onPress={() => dispatch({ type: 'removeCorner' })}
            style={styles.button}
          />
        )}
        {saves && (
          <Button
            label={common.save}
            disabled={!commandOf(tool)}
            onPress={save}
            style={styles.button}
          />
        )}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.tight },
});
