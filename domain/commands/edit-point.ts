import { standAt } from '@/domain/geometry/stand-at';
import type { MarkerFields } from '@/domain/schema/marker';
import type { PlanSymbolFields } from '@/domain/schema/plan-symbol';
import type { Position } from '@/domain/schema/polygon';

import { propose, remove, upsert, type Command } from './command';

export type MarkerValues = Pick<MarkerFields, 'type' | 'label'>;
export type SymbolValues = Pick<PlanSymbolFields, 'symbolCode' | 'rotationDeg' | 'label'>;

/** The marker belongs to the stand that it lies in, if any. */
export function addMarker([lon, lat]: Position, values: MarkerValues): Command {
  return (records, { newId }) => {
    const standId = standAt(records, [lon, lat])?.id ?? null;
    return propose('edit', [
      upsert('marker', newId(), { planId: records.planId, standId, lon, lat, ...values }),
    ]);
  };
}

export function editMarker(markerId: string, values: Partial<MarkerValues>): Command {
  return () => propose('edit', [upsert('marker', markerId, values)]);
}

export function deleteMarker(markerId: string): Command {
  return (records) =>
    propose('delete', [
      remove('marker', markerId),
      ...records.children('note', markerId).map((note) => remove('note', note.id)),
    ]);
}

export function addSymbol([lon, lat]: Position, values: SymbolValues): Command {
  return ({ planId }, { newId }) =>
    propose('edit', [upsert('planSymbol', newId(), { planId, lon, lat, ...values })]);
}

export function editSymbol(symbolId: string, values: Partial<SymbolValues>): Command {
  return () => propose('edit', [upsert('planSymbol', symbolId, values)]);
}

export function deleteSymbol(symbolId: string): Command {
  return () => propose('delete', [remove('planSymbol', symbolId)]);
}
