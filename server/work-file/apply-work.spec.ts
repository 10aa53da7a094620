import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { addNote } from '@/domain/commands/edit-note';
import { editStand } from '@/domain/commands/edit-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { at } from '@/domain/testing/fixtures';
import { WORK_FILE_FORMAT } from '@/domain/sync/work-file';
import { loadPlan } from '@/server/export/load-plan';
import { findPlans } from '@/server/plans/plans';
import { testStorage } from '@/server/testing/test-storage';
import { readWork } from '@/services/replica/read-work';
import { twoPlanners } from '@/services/testing/two-planners';

import { applyWork } from './apply-work';
import { readWorkFile } from './read-work-file';

let plan, server, me, colleague, stand, first, folder;
beforeEach(async () => {
  ({ plan, server, me, colleague, stand } = await twoPlanners());
  [first] = plan.standIds;
  folder = await testStorage('');
});
afterEach(() => folder.remove());

function read(text) {
  const path = join(folder.dataDir, 'work.json');
  writeFileSync(path, text);
  return readWorkFile(path);
}
async function savedText() {
  const [email, plans] = [`${me.userId}@example.com`, await readWork(me.replica)];
  return JSON.stringify({ format: WORK_FILE_FORMAT, version: 1, email, plans });
}
const savedFile = async () => read(await savedText());
const apply = async (file) => {
  const { lines, isComplete } = await applyWork(server.db, file);
  return [isComplete, lines.slice(1).join('\n')];
};
const history = () => colleague.api.fetchHistory(plan.id);

async function workOffline() {
  await me.run(editStand(first, { ageYears: 50 }));
  await me.run(editStand(first, { ageYears: 51 }));
  await me.run(splitStand(plan.standIds[1], [at(150, -10), at(150, 110)]));
  await me.run(addNote({ targetType: 'stand', targetId: first }, { text: 'Blöt mark' }));
}

it('applies the file as its planner, once, however often it is run and the device syncs', async () => {
  await workOffline();
  const file = await savedFile();
  expect(await apply(file)).toEqual([true, '"Test plan" took 4 changes; nothing is left to apply']);
  expect(await apply(file)).toEqual([true, '"Test plan" took 0 changes; nothing is left to apply']);
  await me.runAndSync(editStand(first, { ageYears: 52 }));
  await apply(file);

  expect(me.replica.queue).toEqual([]);
  expect((await stand(first)).ageYears).toBe(52);
  expect((await history()).map(({ by }) => by)).toEqual(Array(5).fill(file.email));
});

it("overwrites no colleague's value, and lists what is left", async () => {
  await workOffline();
  await colleague.runAndSync(editStand(first, { ageYears: 60 }));
  const [isComplete, report] = await apply(await savedFile());
  expect(isComplete).toBe(false);
  expect(report).toMatch(/took 2 changes; 2 could not be applied\n.*stand "1" {"ageYears":50}/);
  expect((await stand(first)).ageYears).toBe(60);
  await me.sync();
  expect(await me.cards()).toHaveLength(1);
});

it('waits for the plan to be assigned, and then applies what the server had refused', async () => {
  await workOffline();
  await server.assign(me.userId, false);
  await me.sync();
  const file = await savedFile();
  expect(await apply(file)).toEqual([false, expect.stringMatching('plan assign')]);
  await server.assign(me.userId, true);
  for (const count of [4, 0])
    expect(await apply(file)).toEqual([true, expect.stringMatching(`took ${count} changes`)]);
  await me.sync();
  expect(await history()).toHaveLength(4);
});

it.each(['file', 'device'])('brings lost work to a restored server once, %s first', async (way) => {
  const restore = await server.backUp();
  await me.runAndSync(editStand(first, { meanHeightM: 12 }));
  await workOffline();
  const file = await savedFile();
  await restore({ isAnnounced: false });
  await colleague.runAndSync(editStand(first, { stemsPerHa: 900 }));
  if (way === 'device') await me.sync();
  for (const count of [way === 'file' ? 5 : 0, 0])
    expect(await apply(file)).toEqual([true, expect.stringMatching(`took ${count} changes`)]);
  await me.sync();

  expect(me.replica.queue).toEqual([]);
  expect(await history()).toHaveLength(6);
  expect(await stand(first)).toMatchObject({ ageYears: 51, meanHeightM: 12, stemsPerHa: 900 });
});

it('makes a lost plan again, once, with all that the device shows', async () => {
  await colleague.runAndSync(editStand(first, { stemsPerHa: 900 }));
  await me.sync();
  await workOffline();
  for (const table of ['assignment', 'record', 'geometry', 'plan'])
    await server.db.deleteFrom(table).execute();
  await me.sync();
  const file = await savedFile();
  expect(await apply(file)).toEqual([true, expect.stringMatching('Made it again')]);
  expect(await apply(file)).toEqual([true, expect.stringMatching('made again earlier')]);

  const [made, ...others] = await findPlans(server.db, { accountId: me.userId });
  expect([made.name, others]).toEqual(['Test plan', []]);
  const { stands, records } = await loadPlan(server.db, made.id);
  expect(stands.map(({ areaHa }) => areaHa)).toEqual([1, 0.5, 1, 0.5]);
  expect(stands[0]).toMatchObject({ planId: made.id, ageYears: 51, stemsPerHa: 900 });
  expect(records.children('note', stands[0].id)).toMatchObject([{ text: 'Blöt mark' }]);
});

it('reads a file with a byte-order mark, and names the fault in any other', async () => {
  await workOffline();
  const text = await savedText();
  expect((await read(`\uFEFF${text}`)).plans).toHaveLength(1);
  await expect(read(text.slice(0, -9))).rejects.toThrow('cut short');
  await expect(read(Buffer.from(text, 'latin1'))).rejects.toThrow('not UTF-8');
  await expect(read('{"type":"FeatureCollection"}')).rejects.toThrow('Save unsynced work');
  await expect(read(text.replaceAll('"note"', '"road"'))).rejects.toThrow('newer than this server');
});
