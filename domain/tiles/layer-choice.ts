import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { boxHolds, type Box } from '@/domain/geometry/box';
import {
  OVERVIEW_MAX_ZOOM,
  STANDARD_LAYER,
  type MapPackage,
  type PackageLayer,
} from '@/domain/schema/map-package';

const nameOf = (layer: PackageLayer): string => layer.name ?? STANDARD_LAYER;
const isOverview = (layer: PackageLayer): boolean => layer.maxZoom <= OVERVIEW_MAX_ZOOM;

/** Those of the plan's own package, or else the counties'. Maps come before photos. */
export function layerNamesFor(packages: readonly MapPackage[]): string[] {
  const [own, counties] = partition(packages, 'planId').map((some) =>
    some.flatMap(({ layers }) => layers.filter((layer) => !isOverview(layer))),
  );
  return uniq(sortBy(own.length > 0 ? own : counties, (layer) => !!layer.isDark).map(nameOf));
}

export const isChosen = (layer: PackageLayer, chosen: string | undefined): boolean =>
  !isOverview(layer) && nameOf(layer) === chosen;

/**
 * The chosen layer, and the maps that reach beyond it, so that a photo of half the estate leaves
 * no ground blank. A photo shows only when chosen, since it changes how outlines are drawn.
 */
export function layersToShow({ layers }: MapPackage, chosen: string | undefined): PackageLayer[] {
  const deepestBoxOf = (name: string | undefined): Box | undefined =>
    layers.filter((layer) => isChosen(layer, name)).at(-1)?.bbox;
  const hidden = deepestBoxOf(chosen);
  return layers.filter((layer) => {
    if (isOverview(layer) || isChosen(layer, chosen)) return true;
    const [west, south, east, north] = deepestBoxOf(nameOf(layer)) ?? layer.bbox;
    const isHidden = hidden && boxHolds(hidden, [west, south]) && boxHolds(hidden, [east, north]);
    return !layer.isDark && !isHidden;
  });
}
