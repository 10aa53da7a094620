import once from 'lodash/once';

import { OVERVIEW_MAX_ZOOM } from '@/domain/schema/map-package';
import { COUNTIES } from '@/domain/tiles/counties';

import { drawnSource, type Shape } from './drawn-source';
import { naturalEarth } from './natural-earth/natural-earth';
import { SWEDEN_BOX } from './overview-limits';
import type { TileSource } from './tile-source';

const WATER = '#BFDDF2';
const SHORE = '#7FB2D9';
const LARGE_TOWN = 100_000;

type Style = Omit<Shape, 'lines'>;

const areas = (kind: 'abroad' | 'lake', style: Style): Shape[] =>
  naturalEarth(kind).flatMap(({ geometry }) =>
    geometry.coordinates.map((lines) => ({ lines, ...style })),
  );

const routes = (kind: 'river' | 'railway' | 'road' | 'highway', style: Style): Shape[] =>
  naturalEarth(kind).flatMap(({ geometry }) =>
    geometry.coordinates.map((line) => ({ lines: [line], ...style })),
  );

/** All of Sweden, plainly, for a server that has been given no tiles. */
export const overview = once((): TileSource =>
  drawnSource({
    attribution: 'Natural Earth',
    minZoom: 5,
    maxZoom: OVERVIEW_MAX_ZOOM,
    box: SWEDEN_BOX,
    background: WATER,
    shapes: [
      ...areas('abroad', { fill: '#EFEEEA' }),
      ...COUNTIES.flatMap(({ polygons }) =>
        polygons.map((lines) => ({ lines, fill: '#E3EDD5', stroke: '#A5B294' })),
      ),
      ...routes('river', { stroke: SHORE }),
      ...areas('lake', { fill: WATER, stroke: SHORE }),
      ...routes('railway', { stroke: '#9A9A9A', dash: [5, 3], minZoom: 7 }),
      ...routes('road', { stroke: '#D9B382', width: 1.2, minZoom: 7 }),
      ...routes('highway', { stroke: '#D98A55', width: 1.6, minZoom: 6 }),
    ],
    labels: naturalEarth('town').map(({ properties, geometry }) => ({
      text: properties.name,
      position: geometry.coordinates,
      color: '#3F3F46',
      size: 12,
      minZoom: properties.population > LARGE_TOWN ? 6 : 7,
      dot: true,
    })),
  }),
);
