import { addMarker, deleteMarker, editMarker } from '@/domain/commands/edit-point';
import { editStand } from '@/domain/commands/edit-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { undo } from '@/domain/commands/undo';
import { at } from '@/domain/testing/fixtures';
import { twoPlanners } from '@/services/testing/two-planners';

// Without a new epoch, one epoch has several histories, and their versions recur.

let plan, server, me, colleague, addDevice, bundle, stand, first, restore;
async function backUp() {
  const restoreBackup = await server.backUp();
  return () => restoreBackup({ isAnnounced: false });
}
beforeEach(async () => {
  ({ plan, server, me, colleague, addDevice, bundle, stand } = await twoPlanners());
  [first] = plan.standIds;
  restore = await backUp();
});

const age = (ageYears) => editStand(first, { ageYears });
const ageAndCards = async (device) => [
  (await stand(first)).ageYears,
  (await device.cards()).length,
];

describe('a second restore before a device has synced', () => {
  it.each([
    ['the earlier', () => [colleague, me], 60],
    ['the later', () => [me, colleague], 50],
  ])('shows two lost edits as a clash, %s first', async (_, order, ageYears) => {
    await colleague.runAndSync(age(60));
    await restore();
    await me.runAndSync(age(50));
    await restore();
    for (const device of order()) await device.sync();
    expect(await ageAndCards(order()[1])).toEqual([ageYears, 1]);
  });

  it('does not take an edit that a later backup brings back for one that I had seen', async () => {
    await colleague.runAndSync(age(60));
    const restoreLater = await backUp();
    await restore();
    await me.runAndSync(age(50));
    await restoreLater();
    await me.sync();
    expect(await ageAndCards(me)).toEqual([60, 1]);
  });
});

it('still knows an edit from just before the backup as seen', async () => {
  await colleague.runAndSync(age(60));
  restore = await backUp();
  await me.sync();
  await me.runAndSync(splitStand(first, [at(60, -10), at(60, 110)]));
  await restore();
  await me.sync();
  expect([await me.cards(), (await bundle()).stands.length]).toEqual([[], 4]);
});

describe('a form that is open across the restore', () => {
  /** The colleague's lost edit is replaced by another with the same version. */
  async function overtake(id, edit, ...values) {
    await colleague.runAndSync(edit(values[0]));
    await me.sync();
    const seen = (await me.view()).seen([id]);
    await restore();
    await me.sync();
    await (await addDevice()).runAndSync(edit(values[1]));
    await me.sync();
    await me.run(edit(values[2]), { seen });
    await me.sync();
  }

  it('conflicts with a new edit that has the version that it saw', async () => {
    await overtake(first, age, 60, 70, 50);
    expect(await ageAndCards(me)).toEqual([70, 1]);
  });

  it('does so also on a record of mine that was lost', async () => {
    await me.runAndSync(addMarker(at(10, 10), { type: 'hazard' }));
    await colleague.sync();
    const [{ id }] = (await bundle()).markers;
    await overtake(id, (label) => editMarker(id, { label }), 'Lost', 'New', 'Mine');
    expect([(await bundle()).markers[0].label, (await me.cards()).length]).toEqual(['New', 1]);
  });

  it('saves when only my own work was lost', async () => {
    await me.runAndSync(age(46));
    restore = await backUp();
    await me.runAndSync(age(47));
    const seen = (await me.view()).seen([first]);
    await restore();
    await me.sync();
    await me.run(age(50), { seen });
    await me.sync();
    expect(await ageAndCards(me)).toEqual([50, 0]);
  });
});

describe('a deleted record', () => {
  const markers = async () => (await bundle()).markers;

  it('is not deleted again over an edit that followed its Undo', async () => {
    await me.runAndSync(addMarker(at(10, 10), { type: 'hazard' }));
    const [{ id }] = await markers();
    restore = await backUp();
    await me.runAndSync(undo((await me.run(deleteMarker(id))).action));
    await colleague.sync();
    await colleague.runAndSync(editMarker(id, { label: 'Brant' }));
    await restore();
    for (const device of [colleague, me]) await device.sync();
    const changes = (await me.api.fetchHistory(plan.id)).flatMap((entry) => entry.changes);
    expect(changes.map(({ op }) => op)).not.toContain('delete');
    expect([await markers(), me.replica.queue]).toMatchObject([[{ label: 'Brant' }], []]);
  });

  it('can be kept if a colleague sent it in my place just before I did', async () => {
    await me.runAndSync(addMarker(at(10, 10), { type: 'hazard' }));
    await colleague.sync();
    const [{ id }] = await markers();
    await restore();
    me.useLink((deliver, { url }) => (url === '/sync' ? { status: 503, data: '' } : deliver()));
    await me.sync();
    me.useLink(undefined);
    await colleague.runAndSync(editMarker(id, { label: 'Brant' }));
    await colleague.choose('keepMine');
    await colleague.runAndSync(deleteMarker(id));
    await me.sync();
    await me.choose('keepMine');
    expect([await markers(), me.replica.queue]).toMatchObject([[{ id }], []]);
  });
});
