import { deleteCompletedWork, editCompletedWork } from '@/domain/commands/carry-out';
import { editStand } from '@/domain/commands/edit-stand';
import { keepCutsOutOfNo } from '@/domain/commands/set-aside';
import { USUAL_CHAIN } from '@/domain/rules/treatment-steps';
import { treatment } from '@/domain/testing/fixtures';
import { bringForwardNow, eastOf, markDone, saveAgreeing } from '@/domain/testing/work-commands';

/** Edits of chains, completed work and old figures: the kind of record, and a command for one. */
export function listWorkEdits(records, { between, pick }) {
  const year = () => pick([2021, 2026, 2027]);
  const followUps = () => USUAL_CHAIN.slice(0, pick([0, 1, 3]));
  const ids = (entity) =>
    records
      .all(entity)
      .map(({ id }) => id)
      .sort();
  const inPart = (standId) => eastOf(records.get('stand', standId), between(0.3, 0.7));

  const fell = ({ id }) => {
    const fields = { category: 'finalFelling', removalPct: 95, followUps: followUps() };
    return saveAgreeing({ values: treatment(id, fields) }, pick([0, 1, 9]));
  };
  const carryOut = (isPart) => (each) =>
    each.category === 'noAction' || !records.get('stand', each.standId)
      ? saveAgreeing({ id: each.id, values: { category: 'thinning', removalPct: 30 } })
      : markDone(records, each.id, {
          year: year(),
          part: isPart ? inPart(each.standId) : undefined,
        });
  const date = ({ id }) =>
    editStand(id, { inventoryYear: 2017, growthM3ha: pick([null, 5, 8]), volumeM3ha: 200 });
  const setAside = ({ id }) =>
    keepCutsOutOfNo(editStand(id, { goalClass: 'NO' }), { [id]: { mayRemove: ids('treatment') } });

  return [
    ...[fell, fell, date, date, setAside].map((command) => ['stand', command]),
    ['stand', ({ id }) => markDone(records, id, { category: 'thinning', removalPct: 30 })],
    ['stand', ({ id }) => bringForwardNow([id], { growthM3ha: 6, meanHeightM: 20 })],
    [null, () => bringForwardNow(ids('stand'))],
    ...[false, false, false, true].map((isPart) => ['treatment', carryOut(isPart)]),
    ['treatment', ({ id }) => saveAgreeing({ id, values: { followUps: followUps() } })],
    [
      'completedTreatment',
      ({ id }) => pick([editCompletedWork(id, { year: year() }), deleteCompletedWork(id)]),
    ],
  ];
}
