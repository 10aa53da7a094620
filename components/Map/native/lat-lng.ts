import type { LatLng, Region } from 'react-native-maps';

import type { Box } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';

export const latLngOf = ([longitude, latitude]: Position): LatLng => ({ latitude, longitude });

export function regionOf([west, south, east, north]: Box): Region {
  return {
    ...latLngOf([(west + east) / 2, (south + north) / 2]),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}
