import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type MapViewProps } from 'react-native-maps';

import { attributionOf } from '@/components/Map/scene/attribution';
import { withLineLabels } from '@/components/Map/scene/line-labels';
import { isDistant } from '@/components/Map/scene/path-look';
import { placePoints, pointAt } from '@/components/Map/scene/place-points';
import { placeLabels } from '@/components/Map/scene/stand-labels';
import { hasDarkLayer } from '@/components/Map/scene/tile-layers';
import { projectionOf } from '@/components/Map/scene/viewport';
import { AppText } from '@/components/Text/AppText';
import { colors } from '@/constants/theme';
import type { Position } from '@/domain/schema/polygon';
import type { MapEngineProps } from '@/types/map-scene.types';

import { MapLabel } from './MapLabel';
import { NativeLine, NativeShape, NativeStands } from './NativePaths';
import { NativeTiles } from './NativeTiles';
import { PointOverlay } from './PointOverlay';
import { useNativeCamera } from './useNativeCamera';

/** North up and flat, as the overlay assumes, and with nothing of the vendor's own. */
const BARE_MAP: MapViewProps = {
  mapType: 'none',
  userInterfaceStyle: 'light',
  rotateEnabled: false,
  pitchEnabled: false,
  showsUserLocation: false,
  showsPointsOfInterests: false,
  toolbarEnabled: false,
};

export function NativeMap(props: MapEngineProps): ReactElement {
  const {
    stands,
    lines,
    shapes = [],
    points = [],
    tileLayers = [],
    onTap,
    onPointTap,
    onDrag,
  } = props;
  const { viewport, moving, mapProps } = useNativeCamera(props);
  const labels = useMemo(
    () => (viewport ? withLineLabels(placeLabels(stands, viewport), lines ?? [], viewport) : []),
    [stands, lines, viewport],
  );
  const attribution = viewport && attributionOf(tileLayers, viewport);
  const isOnDark = hasDarkLayer(tileLayers);

  function tap(position: Position): void {
    const hit =
      viewport &&
      pointAt(placePoints(points, viewport), projectionOf(viewport).toPixel(position), 'tappable');
    if (hit) onPointTap?.(hit.point.id);
    else onTap(position);
  }

  return (
    <View style={styles.frame}>
      <MapView
        {...BARE_MAP}
        {...mapProps}
        // On iOS, tiles that are mounted later would cover the stands.
        key={tileLayers.map((layer) => layer.id).join()}
        testID="map"
        scrollEnabled={!props.embedded}
        style={StyleSheet.absoluteFill}
        onPress={({ nativeEvent: { coordinate } }) =>
          tap([coordinate.longitude, coordinate.latitude])
        }
      >
        <NativeTiles layers={tileLayers} />
        <NativeStands stands={stands} distant={isDistant(viewport)} isOnDark={isOnDark} />
        {lines?.map((line) => (
          <NativeLine key={line.id} line={line} />
        ))}
        {shapes.map((shape) => (
          <NativeShape key={shape.id} shape={shape} isOnDark={isOnDark} />
        ))}
      </MapView>
      {viewport && !moving && (
        <PointOverlay
          points={points}
          viewport={viewport}
          labels={labels.map(({ id, text, pixel, flagged }) => (
            <MapLabel key={id} text={text} centre={pixel} flagged={flagged} />
          ))}
          onTap={(pixel) => tap(projectionOf(viewport).toPosition(pixel))}
          onDrag={onDrag}
        />
      )}
      {!!attribution && (
        <AppText color={colors.secondaryText} style={styles.attribution}>
          {attribution}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.mapGround },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 4,
    fontSize: 11,
    backgroundColor: colors.card,
    opacity: 0.85,
    pointerEvents: 'none',
  },
});
