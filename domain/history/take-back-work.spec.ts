import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { undo } from '@/domain/commands/undo';
import { line } from '@/domain/testing/shapes';
import { bringForwardNow, markDone } from '@/domain/testing/work-commands';
import { twoPlanners } from '@/services/testing/two-planners';

import { listPastActions } from './past-action';
import { takeBack } from './take-back';

const OLD = { volumeM3ha: 200, growthM3ha: 5, inventoryYear: 2017 };

/** Thins the first stand, does the later work, and takes the thinning back. */
async function takeThinningBack(doLater) {
  const { plan, me, bundle } = await twoPlanners();
  await me.runAndSync(...plan.standIds.map((id) => editStand(id, OLD)));
  const thinning = { category: 'thinning', removalPct: 30 };
  await me.runAndSync(markDone(await me.records(), plan.standIds[0], thinning));
  await doLater(me, plan.standIds);
  await me.sync();
  const entries = await me.api.fetchHistory(plan.id);
  const actions = listPastActions({ entries, isWhole: true, sent: [], queue: [], myEmail: '' });
  const [action, newer] = [actions.at(-4), actions.slice(0, -4)];
  const { consequences } = await me.run(takeBack(action, newer));
  if (consequences) await me.run(takeBack(action, newer, consequences));
  await me.sync();
  const { stands, completedTreatments } = await bundle();
  expect(
    completedTreatments.filter((work) => !work.deleted && work.standId === plan.standIds[0]),
  ).toEqual([]);
  return stands
    .filter(({ deleted, status }) => !deleted && status === 'needsReview')
    .map(({ number }) => number)
    .sort();
}

const split = (id) => splitStand(id, line('60,-10 60,110'));

it.each([
  ['a split', (me, [id]) => me.run(split(id)), ['1', '4']],
  ['a merge', (me, [id, otherId]) => me.run(mergeStands(id, otherId)), ['1']],
  ['bringing forward', (me, ids) => me.run(bringForwardNow(ids)), ['1']],
  ['an undone split', async (me, [id]) => me.run(undo((await me.run(split(id))).action)), []],
  ['a split elsewhere', (me, [, id]) => me.run(splitStand(id, line('160,-10 160,110'))), []],
  ['a new site index', (me, [id]) => me.run(editStand(id, { siteIndex: 'T24' })), []],
])(
  'taking a thinning back after %s marks the stands that it misdescribes',
  async (_, doLater, numbers) => {
    expect(await takeThinningBack(doLater)).toEqual(numbers);
  },
);
