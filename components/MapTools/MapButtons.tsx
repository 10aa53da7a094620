import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/Button/RoundButton';
import { sizes, spacing } from '@/constants/theme';
import type { IconName } from '@/constants/icons';
import type { Box } from '@/domain/geometry/box';
import { useLayerChoice } from '@/hooks/useBaseMap';
import { useLocation } from '@/hooks/useLocation';
import { useTexts } from '@/hooks/useTexts';
import { changeSetting } from '@/store/SettingsStore';
import { showToast } from '@/store/ToastStore';

import type { MapCamera } from './useMapCamera';

/** Close enough to tell which stand one is in. */
const WALKING_M_PER_PX = 1.5;

interface MapButton {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly disabled?: boolean;
}

interface Props {
  readonly view: MapCamera;
  /** Absent while a stand's sheet is up, when the map is to stay with that stand. */
  readonly planBox?: Box;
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
  const me: MapButton = {
    icon: 'locate-outline',
    label: texts.myPosition,
    onPress: goToMe,
    disabled: permission === 'denied',
  };
  const wholePlan: MapButton[] = planBox
    ? [
        {
          icon: 'scan-outline',
          label: texts.zoomToPlan,
          onPress: () => control.show({ box: planBox, manner: 'fit' }),
        },
      ]
    : [];
  const layers: MapButton[] = layersButton ? [{ icon: 'layers-outline', ...layersButton }] : [];
  const zooming: MapButton[] = [
    { icon: 'remove', label: texts.zoomOut, onPress: () => zoom(1 / 2) },
    { icon: 'add', label: texts.zoomIn, onPress: () => zoom(2) },
  ];
  // Gloves cannot pinch, so zooming comes first in close work. The legend has no other way in.
  const wanted = onLegend ? [layers, wholePlan, zooming] : [zooming, layers, wholePlan];
  const kept = wanted.reduce(
    (some, more) => (some.length + more.length <= fitting ? [...some, ...more] : some),
    [me],
  );

  return (
    <View style={styles.column}>
      {[me, ...wholePlan, ...layers, ...zooming]
        .filter((button) => kept.includes(button))
        .map((button) => (
          <RoundButton key={button.icon} look="floating" {...button} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column-reverse', gap: spacing.tight, pointerEvents: 'box-none' },
});
