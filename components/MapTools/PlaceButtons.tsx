import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { spacing } from '@/constants/theme';
import type { Editor } from '@/domain/editor/editor';
import { aimByEye, GPS_REACH_M } from '@/domain/editor/snap';
import { isAccurate } from '@/domain/rules/gps-fix';
import { freshFix, useLocationPermission } from '@/hooks/useLocation';
import { useFormat, useTexts } from '@/hooks/useTexts';
import { showToast } from '@/store/ToastStore';

import { aimTool } from './aim-tool';
import type { MapCamera } from './useMapCamera';

interface Props {
  readonly editor: Editor;
  readonly view: MapCamera;
}

/** Places a corner, marker or symbol without having to hit the spot with a finger. */
export function PlaceButtons({ editor: { tool, corner }, view }: Props): ReactElement {
  const texts = useTexts().map;
  const format = useFormat();
  const permission = useLocationPermission();
  const { camera, control } = view;

  function atCrosshair(): void {
    control.release();
    const position = control.sighted();
    if (camera && position) aimTool(tool, 'place', aimByEye(position, camera.metresPerPixel));
  }

  function atMyPosition(): void {
    const fix = freshFix();
    if (!fix) return showToast({ text: texts.waitingForPosition });
    const { position, accuracyM } = fix;
    if (accuracyM && !isAccurate(accuracyM))
      showToast({ text: texts.poorAccuracy(format.count(accuracyM)) });
    control.goTo(position);
    aimTool(
      tool,
      'place',
      { position, reachM: GPS_REACH_M, metresPerPixel: camera?.metresPerPixel },
      accuracyM,
    );
  }

  return (
    <View style={styles.row}>
      <Button
        tone="tinted"
        icon="add"
        label={corner ? texts.toCrosshair : texts.atCrosshair}
        onPress={atCrosshair}
        style={styles.button}
      />
      <Button
        tone="tinted"
        icon="locate-outline"
        label={corner ? texts.toMyPosition : texts.atMyPosition}
        disabled={permission === 'denied'}
        onPress={atMyPosition}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight },
  button: { flexGrow: 1, paddingHorizontal: spacing.tight },
});
