import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/Button/Button';
import { spacing } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import { isRecording, type Walk } from '@/domain/editor/walk';
import { freshFix, useLocationPermission } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';
import { dispatch } from '@/store/EditorStore';
import { showToast } from '@/store/ToastStore';

import { pointFormAt } from './aim-tool';
import type { MapCamera } from './useMapCamera';
import { useWalkCamera } from './useWalkCamera';

const setWalk = (status: Walk['status']): void => dispatch({ type: 'walk', status });

export function StartWalkButton({ style }: { readonly style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Button
      tone="tinted"
      icon="walk-outline"
      label={useTexts().walk.start}
      disabled={useLocationPermission() === 'denied'}
      onPress={() => setWalk('recording')}
      style={style}
    />
  );
}

interface Props {
  readonly editor: Editor;
  readonly view: MapCamera;
}

/** Shown from the start of a walk until it is finished. */
export function WalkButtons({ editor, view }: Props): ReactElement {
  const { walk: texts, map } = useTexts();
  const isDenied = useLocationPermission() === 'denied';
  const recording = isRecording(editor);
  useWalkCamera(editor, view);

  function dropMarker(): void {
    const fix = freshFix();
    if (fix) router.push(pointFormAt('/marker', fix.position, fix.accuracyM));
    else showToast({ text: map.waitingForPosition });
  }

  return (
    <View style={styles.row}>
      <Button
        tone="tinted"
        label={recording ? texts.pause : texts.resume}
        disabled={isDenied && !recording}
        onPress={() => setWalk(recording ? 'paused' : 'recording')}
        style={styles.button}
      />
      <Button
        tone="tinted"
        label={texts.marker}
        disabled={isDenied}
        onPress={dropMarker}
        style={styles.button}
      />
      <Button
        tone="tinted"
        label={texts.finish}
        onPress={() => setWalk('finished')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  button: { flexGrow: 1, paddingHorizontal: spacing.tight },
});
