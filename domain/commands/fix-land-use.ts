import type { Change } from '@/domain/records/apply-changes';
import { landUseMismatch, productiveRowTaking, scaledToHa, totalHa } from '@/domain/rules/land-use';
import type { LandUseArea } from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';
import { propose, upsert, type Command } from './command';

/** Edits that give each row the hectares at its index. */
export function resizeRows(rows: readonly LandUseArea[], hectares: readonly number[]): Change[] {
  return rows.map(({ id }, index) => upsert('landUseArea', id, { areaHa: hectares[index] }));
}

function corrections(stand: Stand, rows: readonly LandUseArea[], newId: () => string): Change[] {
  const missingHa = landUseMismatch(stand, rows);
  if (missingHa === undefined) return [];
  const row = productiveRowTaking(rows, missingHa);
  if (row) return resizeRows([row], [row.areaHa]);
  if (totalHa(rows) > 0) return resizeRows(rows, scaledToHa(rows, stand.areaHa));
  const { id: standId, areaHa } = stand;
  return [upsert('landUseArea', newId(), { standId, class: 'productiveForest', areaHa })];
}

/**
 * Makes the rows add up to the stand. Productive forest takes the difference if it can, and
 * otherwise all rows change in proportion.
 */
export function fixLandUse(standId: string): Command {
  return (records, { newId }) => {
    const stand = records.get('stand', standId);
    const rows = records.children('landUseArea', standId);
    return propose('edit', stand ? corrections(stand, rows, newId) : []);
  };
}
