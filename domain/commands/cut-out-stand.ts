import groupBy from 'lodash/groupBy';

import { areaHa } from '@/domain/geometry/area';
import { cutOut } from '@/domain/geometry/cut-out';
import type { CoverRefusal, PiecesById } from '@/domain/geometry/give-way';
import { applyChanges, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { scaledToHa, totalHa } from '@/domain/rules/land-use';
import type { LandUseFields } from '@/domain/schema/land-use';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { propose, upsert, type Command, type Environment } from './command';
import { drawStand } from './draw-stand';
import { outlinesById, resizeStands, rowsHaFor, withGroundFollowed } from './move-ground';
import { copyStand, type Part } from './split-stand';

type Row = Pick<LandUseFields, 'class' | 'areaHa'>;

/** What the givers' rows lose. The rest of the patch counts as productive forest. */
function landUseOf(
  patch: Part,
  records: PlanRecords,
  pieces: PiecesById,
  newId: () => string,
): Change[] {
  const given = records
    .all('stand')
    .filter(({ id }) => id in pieces)
    .flatMap((stand) => {
      const left = rowsHaFor(records, stand, pieces[stand.id]);
      return records
        .children('landUseArea', stand.id)
        .map((row, index): Row => ({ class: row.class, areaHa: row.areaHa - left[index] }));
    })
    .filter((row) => row.areaHa > 0);
  const patchHa = areaHa(patch.geometry);
  const restHa = totalHa([{ areaHa: patchHa - totalHa(given) }]);
  // A single are is rounding, and must not put forest into a patch of mire.
  if (restHa > 0.01 || given.length === 0)
    given.push({ class: 'productiveForest', areaHa: restHa });

  const rows = Object.values(groupBy(given, 'class')).map((same) => ({
    ...same[0],
    areaHa: totalHa(same),
  }));
  const hectares = scaledToHa(rows, patchHa);
  return rows.map((row, index) =>
    upsert('landUseArea', newId(), { ...row, standId: patch.id, areaHa: hectares[index] }),
  );
}

interface Patch {
  readonly patch: Polygon;
  readonly giver: Stand;
  /** What is left of each stand under it. */
  readonly pieces: PiecesById;
}

export function takePatch(
  records: PlanRecords,
  { patch: geometry, giver, pieces }: Patch,
  environment: Environment,
): Change[] {
  const { newId, now } = environment;
  const patch = { id: newId(), geometry };
  const created = [
    ...copyStand(records, giver, [patch]),
    ...landUseOf(patch, records, pieces, newId),
  ];
  const withPatch = applyChanges(records, created, now());
  const resized = resizeStands(withPatch, pieces, environment, withPatch.get('stand', patch.id));
  return withGroundFollowed(records, [...created, ...resized]);
}

/** A new stand, taken out of those it lies over. It gets the main giver's figures and no treatments. */
export function cutOutStand(drawn: Polygon): Command<CoverRefusal> {
  return (records, environment) => {
    const cut = cutOut(drawn, outlinesById(records.all('stand')));
    if (cut?.type === 'notTaken') return cut;
    const giver = cut && records.get('stand', cut.giverId);
    // With nothing to cut, it is saved or refused as any drawn outline is.
    if (!giver) return drawStand(drawn)(records, environment);
    return propose('draw', takePatch(records, { ...cut, giver }, environment));
  };
}
