import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { RoundButton } from '@/components/Button/RoundButton';
import { AppText } from '@/components/Text/AppText';
import { spacing } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import { isLastOfHole } from '@/domain/editor/paths';
import type { Sketch } from '@/domain/editor/sketch';
import {
  commandOf,
  cornersOfTool,
  hasCrosshair,
  hasSave,
  kindOf,
  pathsOf,
} from '@/domain/editor/tool';
import { canWalk, isRecording } from '@/domain/editor/walk';
import { closeTool } from '@/hooks/tool-actions';
import { useBackButton } from '@/hooks/useBackButton';
import { useSaveTool } from '@/hooks/useEditor';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';

import { MapPanel } from './MapPanel';
import { PlaceButtons } from './PlaceButtons';
import { ToolOptions } from './ToolOptions';
import { ToolReadout } from './ToolReadout';
import type { MapCamera } from './useMapCamera';
import { StartWalkButton, WalkButtons } from './WalkButtons';

interface Props {
  readonly editor: Editor;
  readonly sketch: Sketch;
  readonly view: MapCamera;
}

export function ToolPanel({ editor, sketch, view }: Props): ReactElement {
  const { map, common } = useTexts();
  const save = useSaveTool();
  useBackButton(closeTool);
  const { tool, past, future, corner, walk } = editor;
  const isOnWalk = !!walk && walk.status !== 'finished';

  const footer = (
    <View style={[styles.row, styles.wrapping]}>
      <Button tone="grey" label={common.cancel} onPress={closeTool} style={styles.button} />
      {corner && (
        <Button
          tone="dangerText"
          label={isLastOfHole(pathsOf(tool), corner) ? map.removeHole : map.removeCorner}
          onPress={() => dispatch({ type: 'removeCorner' })}
          style={styles.button}
        />
      )}
      {canWalk(tool) && !isOnWalk && !corner && <StartWalkButton style={styles.button} />}
      {hasSave(tool) && (
        <Button
          label={common.save}
          disabled={!commandOf(tool)}
          onPress={save}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <MapPanel label={map.tools[kindOf(tool)]} footer={footer}>
      <View style={styles.row}>
        {hasSave(tool) ? (
          <ToolReadout tool={tool} sketch={sketch} />
        ) : (
          <AppText variant="card">{map.tools[kindOf(tool)]}</AppText>
        )}
        {cornersOfTool(tool) && (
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
      {hasCrosshair(tool) && !isRecording(editor) && <PlaceButtons editor={editor} view={view} />}
      {isOnWalk && <WalkButtons editor={editor} view={view} />}
      <ToolOptions editor={editor} sketch={sketch} />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  wrapping: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.tight },
});
