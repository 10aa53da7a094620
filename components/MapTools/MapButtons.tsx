import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { sizes, spacing } from '@/constants/theme';
import type { Box } from '@/domain/geometry/box';
import { useLayerChoice } from '@/hooks/useBaseMap';
import { useLocation } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';
import { changeSetting } from '@/store/SettingsStore';
import { showToast } from '@/store/ToastStore';

import type { MapCamera } from './useMapCamera';

/** Close enough to tell which stand one is in. */
const WALKING_M_PER_PX = 1.5;

interface Props {
  readonly view: MapCamera;
  readonly planBox: Box;
  /** The height of the uncovered map. Buttons that find no room in it are left out. */
  readonly room: number;
  /** Absent while something else has the legend's place. Its button then changes the base map. */
  readonly onLegend?: () => void;
}

export function MapButtons({ view, planBox, room, onLegend }: Props): ReactElement {
  const { map: texts, offlineMaps } = useTexts();
  const { names, chosen } = useLayerChoice();
  const { permission, fix } = useLocation();
  const { camera, control } = view;

  function zoom(factor: number): void {
    if (camera) control.zoom(camera.metresPerPixel / factor);
  }

  function goToMe(): void {
    if (!fix) return showToast({ text: texts.waitingForPosition });
    control.goTo(fix.position, Math.min(camera?.metresPerPixel ?? Infinity, WALKING_M_PER_PX));
  }

  const next = names[(names.findIndex((name) => name === chosen) + 1) % names.length];
  const layersButton = onLegend
    ? { label: texts.legend, onPress: onLegend }
    : next !== chosen && {
        label: offlineMaps.showLayer(next),
        onPress: () => changeSetting('baseLayer', next),
      };

  const fitting = Math.floor((room + spacing.tight) / (sizes.target + spacing.tight));
  const main = [
    {
      icon: 'locate-outline',
      label: texts.myPosition,
      onPress: goToMe,
      disabled: permission === 'denied',
    } as const,
    {
      icon: 'scan-outline',
      label: texts.zoomToPlan,
      onPress: () => control.show({ box: planBox, manner: 'fit' }),
    } as const,
    ...(layersButton ? [{ icon: 'layers-outline', ...layersButton } as const] : []),
  ];
  const zooming = [
    { icon: 'remove', label: texts.zoomOut, onPress: () => zoom(1 / 2) } as const,
    { icon: 'add', label: texts.zoomIn, onPress: () => zoom(2) } as const,
  ];
  const buttons = fitting >= main.length + zooming.length ? [...main, ...zooming] : main;

  return (
    <View style={styles.column}>
      {buttons.slice(0, Math.max(1, fitting)).map((button) => (
        <RoundButton key={button.icon} look="floating" {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column-reverse', gap: spacing.tight, pointerEvents: 'box-none' },
});
