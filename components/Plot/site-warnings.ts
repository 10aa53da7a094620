import type { Texts } from '@/constants/translations/catalogue';
import { ACCURATE_WITHIN_M, isAccurate } from '@/domain/rules/gps-fix';

import type { PlotSite } from './usePlotSite';

export function standWarning(site: PlotSite, { plots }: Texts): string | undefined {
  const { place, stand, standHere } = site;
  if (stand?.deleted) return plots.standDeleted(stand.number);
  if (!place) return undefined;
  if (!stand) return plots.inNoStand;
  return stand.id === standHere?.id ? undefined : plots.outsideStand(stand.number);
}

export function accuracyWarning({ place }: PlotSite, { plots }: Texts): string | undefined {
  if (place?.source !== 'gps' || isAccurate(place.accuracyM)) return undefined;
  return place.accuracyM === null ? plots.unknownAccuracy : plots.poorAccuracy(ACCURATE_WITHIN_M);
}
