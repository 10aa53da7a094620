import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { areaHa } from '@/domain/geometry/area';
import type { PiecesById } from '@/domain/geometry/give-way';
import { overlapM2 } from '@/domain/geometry/overlap';
import { applyChanges, type Change } from '@/domain/records/apply-changes';
import type { PlanRecords } from '@/domain/records/plan-records';
import { resizedHa, totalHa } from '@/domain/rules/land-use';
import { largestRemainder } from '@/domain/rules/largest-remainder';
import { measureProductiveHa } from '@/domain/rules/productive-area';
import type { CompletedTreatment } from '@/domain/schema/completed-treatment';
import type { Polygon } from '@/domain/schema/polygon';
import type { Stand } from '@/domain/schema/stand';

import { copy, upsert, type Environment } from './command';

const SAME_WORK = ['category', 'year', 'recordedAt', 'proposalKey'];

const toAres = (hectares: number): number => Math.round(hectares * 100);

/** The ares that work can cover before and after: the forest, or all of a stand that has none. */
function measureRoom(records: PlanRecords, stand: Stand, pieces: readonly Polygon[]): number[] {
  const leftHa = totalHa(pieces.map((piece) => ({ areaHa: areaHa(piece) })));
  const rows = records.children('landUseArea', stand.id);
  const forestHa = measureProductiveHa(stand, rows);
  if (rows.length === 0 || forestHa === 0) return [stand.areaHa, leftHa].map(toAres);
  const resized = resizedHa(rows, leftHa - stand.areaHa).map((hectares, index) => ({
    ...rows[index],
    areaHa: hectares,
  }));
  return [forestHa, measureProductiveHa(stand, resized)].map(toAres);
}

function findSameWork(
  records: PlanRecords,
  standId: string,
  work: CompletedTreatment,
): CompletedTreatment | undefined {
  return records
    .children('completedTreatment', standId)
    .find((each) => isEqual(pick(each, SAME_WORK), pick(work, SAME_WORK)));
}

/**
 * A patch takes its share of the completed work, and so does a neighbour where the same work was
 * done. Ground that joins any other stand is described by that stand from then on: the work's
 * hectares are cut to what is left, and its wood stays, since that was felled all the same.
 */
export function moveWorkWithGround(
  records: PlanRecords,
  pieces: PiecesById,
  { newId, now }: Environment,
  patch?: Stand,
): Change[] {
  const changes: Change[] = [];
  const outlines = { ...pieces, ...(patch && { [patch.id]: [patch.geometry] }) };
  for (const stand of Object.keys(pieces).flatMap((id) => records.get('stand', id) ?? [])) {
    const held = records.children('completedTreatment', stand.id);
    const [hadAres, leftAres] = measureRoom(records, stand, pieces[stand.id]);
    if (held.length === 0 || leftAres >= hadAres) continue;
    const takenM2 = (id: string): number =>
      sumBy(outlines[id], (piece) => overlapM2(piece, stand.geometry));

    for (const { id } of held) {
      const soFar = applyChanges(records, changes, now());
      const work = soFar.get('completedTreatment', id) as CompletedTreatment;
      const takers = Object.keys(outlines).filter(
        (each) => each !== stand.id && (each === patch?.id || findSameWork(soFar, each, work)),
      );
      const weights = takers.map((each) => Math.round(takenM2(each)));
      const lostAres = Math.min(hadAres - leftAres, Math.ceil(sum(weights) / 100));
      const workAres = toAres(work.areaHa);
      const given = largestRemainder(weights, Math.round((workAres * lostAres) / hadAres));
      const [keptM3, ...givenM3] = largestRemainder(
        [workAres - sum(given), ...given],
        work.removedM3 ?? 0,
      );
      const withWood = (removedM3: number): object | false =>
        typeof work.removedM3 === 'number' && sum(given) > 0 && { removedM3 };

      const keptAres = Math.min(workAres - sum(given), leftAres);
      if (keptAres === workAres) continue;
      changes.push(
        upsert('completedTreatment', id, { areaHa: keptAres / 100, ...withWood(keptM3) }),
      );
      takers.forEach((standId, index) => {
        if (given[index] === 0) return;
        const same = findSameWork(soFar, standId, work);
        const share = {
          areaHa: (toAres(same?.areaHa ?? 0) + given[index]) / 100,
          ...withWood((same?.removedM3 ?? 0) + givenM3[index]),
        };
        changes.push(
          same
            ? upsert('completedTreatment', same.id, share)
            : copy('completedTreatment', work, newId(), { ...share, standId }),
        );
      });
    }
  }
  return changes;
}
