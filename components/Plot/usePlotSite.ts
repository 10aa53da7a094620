import { useEffect, useMemo } from 'react';
import type { FieldValues, UseFormSetValue } from 'react-hook-form';

import { placeOf, type Place, type PlotFormValues } from '@/domain/forms/plot-form';
import { contains } from '@/domain/geometry/contains';
import { standAt } from '@/domain/geometry/stand-at';
import type { Stand } from '@/domain/schema/stand';
import { useFirstFix, useFreshFix } from '@/hooks/useLocation';
import { useRecordEvenIfDeleted, useRecords } from '@/hooks/useRecords';

export interface PlotSite {
  readonly place: Place | null;
  /** The stand that the plot will be saved in. A colleague may have deleted it. */
  readonly stand: Stand | undefined;
  /** The stand that it lies in, when that is another. */
  readonly otherStand: Stand | undefined;
  /** The stand that it lies in. */
  readonly standHere: Stand | undefined;
}

/**
 * The plot's place and stand. The first fix joins the form only once the planner has `begun`:
 * alone it is no unsaved work, but a half-counted plot must keep it through a kill.
 * A plot that `isAwaited` opens where the last one lay, so it follows the planner until then.
 */
export function usePlotSite(
  { place: chosen, standId }: PlotFormValues,
  { begun, isAwaited }: { begun: boolean; isAwaited: boolean },
  setValue: UseFormSetValue<FieldValues>,
): PlotSite {
  const [first, latest] = [useFirstFix(), useFreshFix()];
  const fix = isAwaited ? latest : first;
  const place = useMemo(() => chosen ?? (fix && placeOf(fix)), [chosen, fix]);
  useEffect(() => {
    if (begun && place && !chosen) setValue('place', place);
  }, [begun, place, chosen, setValue]);

  const named = useRecordEvenIfDeleted('stand', standId);
  const standHere = useRecords((records) => {
    if (!place) return undefined;
    // On a shared border, both stands hold the position.
    const inNamed = named && !named.deleted && contains(named.geometry, place.position);
    return inNamed ? named : standAt(records, place.position);
  });
  const stand = named ?? standHere;
  return { place, stand, standHere, otherStand: standHere === stand ? undefined : standHere };
}
