import omitBy from 'lodash/omitBy';

import { bringForward } from '@/domain/commands/bring-forward';
import { carryOut } from '@/domain/commands/carry-out';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { boxOf } from '@/domain/geometry/box';
import { innerPoint } from '@/domain/geometry/inner-point';
import { splitPolygon } from '@/domain/geometry/split-polygon';
import { buildProposalKey } from '@/domain/rules/completed-work';
import { suggestFigures } from '@/domain/rules/figures-after-work';
import { readProductiveHa } from '@/domain/rules/productive-area';

import { NOW } from './fixtures';

/** A device's clock may be wrong, which must not change what a seed does. */
const thisYear = (command) => (records, environment) =>
  command(records, { ...environment, now: () => NOW });

/** Saves a treatment, and says yes to the form's questions. `choice` picks among placements. */
export const saveAgreeing = (input, choice = 0) =>
  thisYear((records, environment) => {
    const outcome = saveTreatment(input)(records, environment);
    const answer = {
      removeOthers: () => ({ mayRemove: outcome.others.map(({ id }) => id) }),
      leaveNo: () => ({ goalClass: 'PF' }),
      choosePlacement: () => ({ placement: outcome.placements[choice] ?? 'apart' }),
      lowerShares: () => ({
        values: { ...input.values, areaSharePct: outcome.fit.ownPct },
        otherShares: outcome.fit.shares,
      }),
    }[outcome.type]?.();
    return answer ? saveAgreeing({ ...input, ...answer })(records, environment) : outcome;
  });

export const bringForwardNow = (standIds, given?) => thisYear(bringForward(standIds, given));

/** The ground east of a line from south to north, `across` of the way over the stand. */
export function eastOf({ geometry }, across) {
  const [west, south, east, north] = boxOf(geometry);
  const lon = west + (east - west) * across;
  // prettier-ignore
  const line = [[lon, south - 1e-4], [lon, north + 1e-4]];
  const points = splitPolygon(geometry, line).parts?.map(innerPoint);
  return { line, at: points?.find(([x]) => x > lon) ?? [east, north], share: 1 - across };
}

/** Marks a treatment as carried out, or records `work` on a stand, with the suggested figures. */
export function markDone(records, id, { part = undefined, ...typed } = {}) {
  const treatment = records.get('treatment', id);
  const stand = records.get('stand', treatment?.standId ?? id);
  const work = { areaSharePct: 100, ...treatment, year: 2027, species: ['spruce'], ...typed };
  if (part) work.areaSharePct = 100;
  const productiveHa = readProductiveHa(records, stand);
  const areaHa = Math.round(productiveHa * (part?.share ?? 1) * work.areaSharePct) / 100;
  const wood = (stand.volumeM3ha * areaHa * work.removalPct) / 100;
  return carryOut({
    standId: stand.id,
    proposal: treatment && { treatment, key: buildProposalKey(records, treatment) },
    part,
    work: { category: work.category, year: work.year, areaHa, removedM3: Math.round(wood) || null },
    figures: omitBy(suggestFigures(stand, work), (value) => value === undefined),
  });
}
