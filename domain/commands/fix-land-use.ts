import type { Change } from '@/domain/records/apply-changes';
import { landUseMismatch, resizedHa } from '@/domain/rules/land-use';
import type { LandUseArea } from '@/domain/schema/land-use';
import type { Stand } from '@/domain/schema/stand';
import { propose, upsert, type Command } from './command';
import { resizeRows } from './land-use-changes';

function corrections(stand: Stand, rows: readonly LandUseArea[], newId: () => string): Change[] {
  const missingHa = landUseMismatch(stand, rows);
  if (missingHa === undefined) return [];
  if (rows.length > 0) return resizeRows(rows, resizedHa(rows, missingHa));
  const { id: standId, areaHa } = stand;
  return [upsert('landUseArea', newId(), { standId, class: 'productiveForest', areaHa })];
}

/** Makes the rows add up to the stand. */
export function fixLandUse(standId: string): Command {
  return (records, { newId }) => {
    const stand = records.get('stand', standId);
    const rows = records.children('landUseArea', standId);
    return propose('edit', stand ? corrections(stand, rows, newId) : []);
  };
}
