import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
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
function measureRoom(
  records: PlanRecords,
  stand: Stand,
  pieces: readonly Polygon[],
): { hadAres: number; leftAres: number } {
  const leftHa = totalHa(pieces.map((piece) => ({ areaHa: areaHa(piece) })));
  const rows = records.children('landUseArea', stand.id);
  const forestHa = measureProductiveHa(stand, rows);
  if (rows.length === 0 || forestHa === 0)
    return { hadAres: toAres(stand.areaHa), leftAres: toAres(leftHa) };
  const resized = resizedHa(rows, leftHa - stand.areaHa).map((hectares, index) => ({
    ...rows[index],
    areaHa: hectares,
  }));
  return { hadAres: toAres(forestHa), leftAres: toAres(measureProductiveHa(stand, resized)) };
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

interface Giving {
  readonly work: CompletedTreatment;
  /** The ares that the work's stand had room for, and those of them that it has lost. */
  readonly hadAres: number;
  readonly lostAres: number;
  /** The square metres that each stand which shares the work has taken. */
  readonly takenM2: Readonly<Record<string, number>>;
}

function handOver(records: PlanRecords, giving: Giving, newId: () => string): Change[] {
  const { work, hadAres, lostAres, takenM2 } = giving;
  const weights = Object.values(takenM2).map(Math.round);
  const movedShare = Math.min(lostAres, Math.ceil(sum(weights) / 100)) / hadAres;
  const given = largestRemainder(weights, Math.round(toAres(work.areaHa) * movedShare));
  if (sum(given) === 0) return [];
  const keptAres = toAres(work.areaHa) - sum(given);
  const [keptM3, ...givenM3] = largestRemainder([keptAres, ...given], work.removedM3 ?? 0);
  const describe = (
    ares: number,
    removedM3: number,
  ): Pick<CompletedTreatment, 'areaHa' | 'removedM3'> => ({
    areaHa: ares / 100,
    ...(typeof work.removedM3 === 'number' && { removedM3 }),
  });
  const shares = Object.keys(takenM2).flatMap((standId, index) => {
    if (given[index] === 0) return [];
    const same = findSameWork(records, standId, work);
    const ares = toAres(same?.areaHa ?? 0) + given[index];
    const share = describe(ares, (same?.removedM3 ?? 0) + givenM3[index]);
    return same
      ? upsert('completedTreatment', same.id, share)
      : copy('completedTreatment', work, newId(), { ...share, standId });
  });
  return [upsert('completedTreatment', work.id, describe(keptAres, keptM3)), ...shares];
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
  const soFar = (): PlanRecords => applyChanges(records, changes, now());
  const outlines = { ...pieces, ...(patch && { [patch.id]: [patch.geometry] }) };
  const rooms = Object.keys(outlines)
    .flatMap((id) => records.get('stand', id) ?? [])
    .map((stand) => ({ stand, ...measureRoom(records, stand, outlines[stand.id]) }));

  for (const { stand, hadAres, leftAres } of rooms.filter((room) => room.leftAres < room.hadAres)) {
    for (const work of soFar().children('completedTreatment', stand.id)) {
      const takers = pickBy(
        omit(outlines, stand.id),
        (_, id) => id === patch?.id || findSameWork(records, id, work),
      );
      const takenM2 = mapValues(takers, (ground) =>
        sumBy(ground, (piece) => overlapM2(piece, stand.geometry)),
      );
      const giving = { work, hadAres, lostAres: hadAres - leftAres, takenM2 };
      changes.push(...handOver(soFar(), giving, newId));
    }
  }

  const shared = soFar();
  const cuts = rooms.flatMap(({ stand, leftAres }) =>
    shared
      .children('completedTreatment', stand.id)
      .filter((work) => toAres(work.areaHa) > leftAres)
      .map(({ id }) => upsert('completedTreatment', id, { areaHa: leftAres / 100 })),
  );
  return [...changes, ...cuts];
}
