import { deleteStand } from '@/domain/commands/delete-stand';
import { addNote } from '@/domain/commands/edit-note';
import { editStand, setStandStatus } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { splitStand } from '@/domain/commands/split-stand';
import { at, environment, plotAt } from '@/domain/testing/fixtures';
import { seededRandom } from '@/server/demo/seeded-random';
import { setPlanWanted } from '@/services/replica/held-plans';
import { randomEdit } from '@/services/testing/simulation/planner';
import { twoPlanners } from '@/services/testing/two-planners';

import { findMissingDeleted, listPastActions } from './past-action';
import { takeBack } from './take-back';

let plan, server, me, colleague, bundle, stand, first, second;
async function setUp() {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
}
beforeEach(setUp);
afterEach(() => server.close());

const age = (ageYears) => editStand(first, { ageYears });
const split = () => splitStand(first, [at(60, -10), at(60, 110)]);

async function history({ isOnline = true } = {}) {
  if (isOnline) await me.sync();
  return listPastActions({
    entries: isOnline ? await me.api.fetchHistory(plan.id) : [],
    isWhole: isOnline,
    sent: await me.replica.readSent(plan.id),
    queue: me.replica.queue,
    myEmail: `${me.userId}@example.com`,
  });
}

it('shows when work was made, and orders it by the server’s clock alone', async () => {
  const run = (device, ageYears, time) =>
    device.run(age(ageYears), { environment: { ...environment, now: () => time } });
  const times = [
    '2027-04-26T09:00:00.000Z',
    '2031-01-01T00:00:00.000Z',
    '1970-01-01T00:00:00.000Z',
  ];
  for (const [index, time] of times.entries()) await run(colleague, 50 + index, time);
  await colleague.sync();
  await me.sync();
  await run(me, 60, times[0]);
  const shown = (await history()).map(({ changes, madeAt }) => [
    changes[0].payload.ageYears,
    madeAt,
  ]);
  // A clock that is ahead gives way to the time of sync.
  expect(shown).toEqual([
    [60, times[0]],
    [52, times[2]],
    [51, undefined],
    [50, times[0]],
  ]);
  expect(await history({ isOnline: false })).toMatchObject([{ madeAt: times[0] }]);
});

it('lists each action once, newest first, and offline the device’s own', async () => {
  await me.runAndSync(age(50));
  await colleague.sync();
  await colleague.runAndSync(age(60));
  const online = await history();
  expect(online.map(({ by }) => by)).toEqual([`${colleague.userId}@example.com`, null]);
  await me.run(age(70));
  expect(await history({ isOnline: false })).toMatchObject([
    { state: 'pending', changes: [{ payload: { ageYears: 70 } }] },
    { state: 'synced', changes: [{ payload: { ageYears: 50 } }] },
  ]);
});

it('takes back a colleague’s edit, with the status that it moved, and only once', async () => {
  await colleague.runAndSync(setStandStatus(first, 'done'), age(50));
  const [edit] = await history();
  await me.runAndSync(takeBack(edit, []));
  expect(await stand(first)).toMatchObject({ ageYears: 45, status: 'done' });
  expect(await me.run(takeBack(edit, []))).toEqual({ type: 'alreadyBack' });
});

it('says first that a later value would be written over, and leaves other fields alone', async () => {
  await colleague.runAndSync(age(50), editStand(first, { ageYears: 60, volumeM3ha: 90 }));
  const [later, earlier] = await history();
  const { consequences } = await me.run(takeBack(earlier, [later]));
  expect(consequences).toMatchObject([{ from: { ageYears: 60 }, to: { ageYears: 45 } }]);
  await me.runAndSync(takeBack(earlier, [later], consequences));
  expect(await stand(first)).toMatchObject({ ageYears: 45, volumeM3ha: 90, status: 'inProgress' });
});

it('takes back a split, moving a later plot home and naming a later note that goes', async () => {
  await colleague.runAndSync(split());
  const [made] = await history();
  const part = (await bundle()).stands.find(({ number }) => number === '4').id;
  const note = addNote({ targetType: 'stand', targetId: part }, { text: 'Wet' });
  await me.runAndSync(savePlot({ values: plotAt(part, 80) }), note);
  const { consequences } = await me.run(takeBack(made, []));
  expect(consequences).toMatchObject([
    { type: 'move', entity: 'samplePlot', standId: first },
    { type: 'remove', entity: 'note' },
  ]);
  await me.runAndSync(takeBack(made, [], consequences));
  expect(await stand(first)).toMatchObject({ areaHa: 1 });
  expect(await bundle()).toMatchObject({
    stands: { length: 3 },
    samplePlots: [{ standId: first }],
  });
});

it('refuses a split whose outline has been built on, since that would leave a gap', async () => {
  await colleague.runAndSync(split());
  const [made] = await history();
  const part = (await bundle()).stands.find(({ number }) => number === '4').id;
  await me.runAndSync(mergeStands(second, part));
  expect(await me.run(takeBack(made, []))).toEqual({ type: 'builtOn', entity: 'stand', id: part });
});

it('restores a stand that was deleted before the plan was downloaded', async () => {
  await colleague.runAndSync(savePlot({ values: plotAt(first) }), deleteStand(first));
  for (const wanted of [false, true]) await setPlanWanted(me.replica, plan.id, wanted);
  const [deletion] = await history();
  const entries = findMissingDeleted(await me.api.fetchHistory(plan.id), (await me.view()).copy);
  expect(entries).toHaveLength(3);
  await me.replica.exclusively(({ write }) => write({ copies: [{ planId: plan.id, entries }] }));
  await me.runAndSync(takeBack(deletion, []));
  expect(await bundle()).toMatchObject({ stands: { length: 3 }, samplePlots: { length: 1 } });
  expect(me.replica.queue).toEqual([]);
});

it('gives back the first plan when any history is taken back from its end', async () => {
  const describe = (records) =>
    records
      .everyEntry()
      .filter(({ record }) => !record.deleted)
      .map(({ record: { version, updatedAt, updatedBy, status, ...fields } }) =>
        Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
      )
      .sort((a, b) => a.id.localeCompare(b.id));
  for (let seed = 1; seed <= 15; seed++) {
    await server.close();
    await setUp();
    const [random, start] = [seededRandom(seed), describe(await me.records())];
    for (let step = 0; step < 15; step++) {
      const edit = randomEdit(await colleague.records(), random);
      if (edit) await colleague.run(edit.command);
    }
    await colleague.sync();
    for (const action of await history()) {
      // Only a status, which moves by itself, can differ from what the action left.
      const { consequences = [] } = await me.run(takeBack(action, []));
      expect(consequences.filter(({ to }) => Object.keys(to ?? {}).join() !== 'status')).toEqual(
        [],
      );
      await me.run(takeBack(action, [], consequences));
    }
    await me.sync();
    expect([me.replica.queue, describe(await me.records())]).toEqual([[], start]);
  }
});
