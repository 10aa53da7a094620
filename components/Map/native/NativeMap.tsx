import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polygon, type LatLng } from 'react-native-maps';

import { colors } from '@/constants/theme';
import type { Position } from '@/domain/schema/polygon';
import type { MapEngineProps } from '@/types/map-scene.types';

const latLngOf = ([longitude, latitude]: Position): LatLng => ({ latitude, longitude });

export function NativeMap({ stands, target, onTap }: MapEngineProps): ReactElement {
  const [west, south, east, north] =
    'box' in target ? target.box : [...target.centre, ...target.centre];
  return (
    <MapView
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={{
        ...latLngOf([(west + east) / 2, (south + north) / 2]),
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onTap([coordinate.longitude, coordinate.latitude])
      }
    >
      {stands.map(({ id, geometry, color, selected }) => {
        const [shell, ...holes] = geometry.coordinates.map((ring) => ring.map(latLngOf));
        return (
          <Polygon
            key={id}
            coordinates={shell}
            holes={holes}
            fillColor={`${color}73`}
            strokeColor={selected ? colors.mapAccent : colors.text}
          />
        );
      })}
    </MapView>
  );
}
