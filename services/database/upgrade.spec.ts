import sortBy from 'lodash/sortBy';

import { ENTITY_NAMES } from '@/domain/schema/entities';
import { cardsOf } from '@/domain/sync/conflicts/cards';
import { Replica } from '@/services/replica/replica';
import { failingFile, sqliteFile } from '@/services/testing/sqlite-file';
import { releasedDevice, SHOWN } from '@/testing/format-1/open';

import { connect } from './connect';
import { userItems } from './user-items';

const { userId } = SHOWN.tokens;
const planId = SHOWN.bundle.plan.id;
const inOrder = (entries) => sortBy(entries, 'record.id');

async function contentsOf(file) {
  const tables = await file.getAllAsync("select name from sqlite_master where type = 'table'", []);
  const queries = ['pragma user_version', ...tables.map(({ name }) => `select * from ${name}`)];
  return JSON.stringify(await Promise.all(queries.map((query) => file.getAllAsync(query, []))));
}

it("opens the first release's database whole", async () => {
  const db = await connect(await releasedDevice(sqliteFile()));
  const replica = await Replica.open(db, userId);
  const view = await replica.view(planId);

  expect(inOrder(view.records.everyEntry())).toMatchObject(inOrder(SHOWN.onDevice));
  expect(replica.queue.map(({ state }) => state)).toEqual([
    'conflict',
    ...Array(4).fill('pending'),
  ]);
  expect(cardsOf(view, replica.queue)).toMatchObject([{ cause: { reason: 'stale' } }]);
  expect(await userItems(db, userId, 'setting').all()).toEqual({
    relascopeFactor: 2,
    openPlanId: planId,
  });
  expect(Object.values(await userItems(db, userId, 'draft').all())).toMatchObject([
    { content: { values: { text: 'Halvskriven' } } },
  ]);
  const held = new Set(SHOWN.onDevice.map(({ entity }) => entity));
  expect(ENTITY_NAMES.filter((entity) => held.has(entity))).toHaveLength(7);
});

it('leaves the old database as it was, at whichever statement the upgrade dies', async () => {
  const file = await releasedDevice(failingFile());
  const before = await contentsOf(file);
  let deaths = 0;
  for (; ; deaths++) {
    file.failAfter(deaths, 'killed');
    const error = await connect(file).then(
      () => undefined,
      (thrown) => thrown,
    );
    file.failAfter(Infinity);
    if (!error) break;
    expect(error.message).toBe('killed');
    expect(await contentsOf(file)).toBe(before);
  }
  expect(deaths).toBeGreaterThan(5);
});

it('refuses a database from a newer release, and leaves it as it is', async () => {
  const file = await releasedDevice(sqliteFile());
  await file.execAsync('pragma user_version = 1000');
  const before = await contentsOf(file);
  await expect(connect(file)).rejects.toThrow('newer version of the app');
  expect(await contentsOf(file)).toBe(before);
});
