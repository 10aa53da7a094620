import { addMarker, deleteMarker, editMarker } from '@/domain/commands/edit-point';
import { editStand, setStandStatus } from '@/domain/commands/edit-stand';
import { deleteStand } from '@/domain/commands/delete-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { splitStand } from '@/domain/commands/split-stand';
import { entriesOf } from '@/domain/sync/bundle';
import { at, plotAt } from '@/domain/testing/fixtures';
import { removeLostPlan, setPlanWanted } from '@/services/replica/held-plans';
import { fingerprint } from '@/services/testing/simulation/device';
import { twoPlanners } from '@/services/testing/two-planners';

let plan, server, me, colleague, bundle, stand, first, restoreBackup;
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first] = plan.standIds;
  await me.runAndSync(editStand(plan.standIds[2], { ageYears: 7 }));
  await colleague.sync();
  restoreBackup = await server.backUp();
});

const edit = (fields) => editStand(first, fields);
const noticesOf = (device) => device.replica.plan(plan.id).notices ?? [];

async function expectAllAgree(order = [me, colleague]) {
  for (const device of [...order, ...order, ...order]) await device.sync();
  const onServer = fingerprint(entriesOf(await bundle()));
  for (const device of order) {
    expect([device.status.problem, device.replica.queue]).toEqual([null, []]);
    expect(fingerprint((await device.records()).everyEntry())).toEqual(onServer);
  }
}

describe.each([
  ['announced', true],
  ['unannounced', false],
])('after an %s restore', (_, isAnnounced) => {
  const restore = () => restoreBackup({ isAnnounced });

  it('sends 40 lost edits and the unsent ones again, once, and tells the planner', async () => {
    const years = Array.from({ length: 40 }, (_, index) => index + 100);
    await me.runAndSync(...years.map((n) => editStand(plan.standIds[n % 3], { ageYears: n })));
    await me.run(edit({ meanHeightM: 12 }));
    await restore();
    await expectAllAgree();

    const stands = await Promise.all(plan.standIds.map(stand));
    expect(stands.map(({ ageYears }) => ageYears)).toEqual([138, 139, 137]);
    expect(stands[0].meanHeightM).toBe(12);
    expect(await me.api.fetchHistory(plan.id)).toHaveLength(42);
    expect(noticesOf(me)).toMatchObject([{ type: 'restored', lostCount: 40 }]);
    expect(noticesOf(colleague)).toEqual([]);
  });

  it('is not misled when the server has come to the same versions again', async () => {
    await me.runAndSync(edit({ ageYears: 50 }));
    await restore();
    await colleague.runAndSync(edit({ meanHeightM: 20 }));
    await expectAllAgree();
    expect(await stand(first)).toMatchObject({ ageYears: 50, meanHeightM: 20 });
  });

  it('shows a conflict where values clash, and overwrites nothing', async () => {
    await me.runAndSync(edit({ ageYears: 50 }), editStand(plan.standIds[1], { ageYears: 51 }));
    await restore();
    await colleague.runAndSync(edit({ ageYears: 60 }));
    await me.sync();
    expect(await me.cards()).toMatchObject([{ kind: 'conflict', actions: [{}] }]);
    expect([(await stand(first)).ageYears, (await stand(plan.standIds[1])).ageYears]).toEqual([
      60, 51,
    ]);
    await me.choose('keepMine');
    await expectAllAgree();
    expect((await stand(first)).ageYears).toBe(50);
  });

  it('does not delete a stand that a colleague has worked on since', async () => {
    await me.runAndSync(deleteStand(first));
    await restore();
    await colleague.runAndSync(edit({ ageYears: 60 }));
    await me.sync();
    expect(await me.cards()).toHaveLength(1);
    expect((await stand(first)).ageYears).toBe(60);
  });

  it('asks about a new record that a colleague brought back and then deleted', async () => {
    await me.runAndSync(addMarker(at(10, 10), { type: 'hazard' }));
    await colleague.sync();
    const [{ id }] = (await colleague.records()).all('marker');
    await restore();
    await colleague.runAndSync(editMarker(id, { label: 'Brant' }));
    await colleague.choose('keepMine');
    await colleague.runAndSync(deleteMarker(id));
    await me.sync();
    await colleague.runAndSync(edit({ ageYears: 60 }));
    await me.sync();
    expect((await bundle()).markers).toEqual([]);
    await me.choose('keepMine');
    await expectAllAgree();
    expect((await bundle()).markers).toMatchObject([{ id, label: 'Brant' }]);
  });

  it.each([
    ['the earlier', () => [me, colleague]],
    ['the later', () => [colleague, me]],
  ])("ends as it was when two devices' work builds on each other, %s first", async (_, order) => {
    const second = plan.standIds[1];
    await me.runAndSync(
      edit({ ageYears: 50, meanHeightM: 10, stemsPerHa: 900 }),
      editStand(second, { ageYears: 80 }),
      splitStand(plan.standIds[2], [at(260, -10), at(260, 110)]),
      addMarker(at(10, 10), { type: 'hazard' }),
    );
    await colleague.sync();
    const records = await colleague.records();
    const part = records.all('stand').find(({ id }) => !plan.standIds.includes(id));
    await colleague.runAndSync(
      edit({ ageYears: 45, meanHeightM: 11 }),
      setStandStatus(second, 'done'),
      savePlot({ values: plotAt(part.id, 280) }),
      deleteMarker(records.all('marker')[0].id),
    );
    await me.sync();
    await me.run(edit({ meanHeightM: 12 }));
    const values = (entries) =>
      fingerprint(
        entries.map(({ record }) => ({
          record: { ...record, version: 0, updatedAt: '', updatedBy: '' },
        })),
      );
    const before = values((await me.records()).everyEntry());

    await restore();
    await expectAllAgree(order());
    expect(values(entriesOf(await bundle()))).toEqual(before);
  });

  it('sends the work in a plan that has since been switched off', async () => {
    await me.runAndSync(edit({ ageYears: 50 }));
    await setPlanWanted(me.replica, plan.id, false);
    await restore();
    await me.sync();
    expect((await stand(first)).ageYears).toBe(50);
    expect(me.replica.plan(plan.id)).toMatchObject({ cursor: null, notices: [{ lostCount: 1 }] });
  });

  it('sends the work in a plan that was taken back after the backup', async () => {
    await me.runAndSync(edit({ ageYears: 50 }));
    await server.assign(me.userId, false);
    await me.sync();
    expect(me.replica.plans).toEqual([]);
    await restore();
    await server.assign(me.userId, true);
    await me.sync();
    expect((await stand(first)).ageYears).toBe(50);
  });
});

it('sends the same work again after each of two restores', async () => {
  await me.runAndSync(edit({ ageYears: 50 }));
  for (const ageYears of [51, 52]) {
    await restoreBackup();
    await me.runAndSync(editStand(plan.standIds[1], { ageYears }));
  }
  await expectAllAgree();
  expect([(await stand(first)).ageYears, (await stand(plan.standIds[1])).ageYears]).toEqual([
    50, 52,
  ]);
});

describe('a plan that the server has lost', () => {
  beforeEach(async () => {
    await me.runAndSync(edit({ ageYears: 50 }));
    await me.run(edit({ meanHeightM: 12 }));
    await restoreBackup();
    await server.db.deleteFrom('assignment').execute();
    for (const device of [me, colleague, me, colleague]) await device.sync();
  });

  it('stays on the device, read-only, until the planner removes it', async () => {
    for (const device of [me, colleague]) {
      expect(device.replica.plans).toMatchObject([{ isLost: true }]);
      expect(device.status.problem).toBeNull();
      expect(await device.run(edit({ ageYears: 1 }))).toEqual({ type: 'readOnly' });
    }
    await me.restart();
    expect((await me.records()).get('stand', first)).toMatchObject({
      ageYears: 50,
      meanHeightM: 12,
    });
    await removeLostPlan(me.replica, plan.id);
    expect([me.replica.plans, me.replica.queue]).toEqual([[], []]);
  });

  it('gets its work back when it is assigned again', async () => {
    for (const { userId } of [me, colleague]) await server.assign(userId, true);
    await expectAllAgree();
    expect(await stand(first)).toMatchObject({ ageYears: 50, meanHeightM: 12 });
  });
});
