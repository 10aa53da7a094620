import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import keyBy from 'lodash/keyBy';

import { ENTITIES } from '@/domain/schema/entities';
import { connect } from '@/services/database/connect';
import { Replica } from '@/services/replica/replica';
import { sqliteFile } from '@/services/testing/sqlite-file';

async function readDatabase() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    // Each file of the pool starts with a sector that names what it holds.
    const file = await handle.getFile();
    if ((await file.slice(0, 4096).text()).includes('forestry.db\0'))
      return new Uint8Array(await file.slice(4096).arrayBuffer()).toBase64();
  }
}

/** The browser's own database has an empty queue, and every live record as the server has it. */
export async function expectEqualToServer({ page }, { api, userId }, planId) {
  const bundle = await api.fetchBundle(planId);
  const onServer = Object.values(ENTITIES).flatMap(({ bundleKey }) => bundle[bundleKey]);
  const liveById = (records) =>
    keyBy(
      records.filter(({ deleted }) => !deleted),
      'id',
    );
  await expect(async () => {
    const path = test.info().outputPath(`${randomUUID()}.db`);
    writeFileSync(path, await page.evaluate(readDatabase), 'base64');
    const db = await connect(sqliteFile(path));
    const replica = await Replica.open(db, userId);
    const { records } = await replica.view(planId).finally(() => db.destroy());
    expect(replica.queue).toEqual([]);
    expect(liveById(records.everyEntry().map(({ record }) => record))).toEqual(liveById(onServer));
  }).toPass({ timeout: 60_000 });
}
