import type { LatLngTuple } from 'leaflet';

import type { Position } from '@/domain/schema/polygon';

export const latLngOf = ([lon, lat]: Position): LatLngTuple => [lat, lon];
