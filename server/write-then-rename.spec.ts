import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeThenRename } from './write-then-rename';

it('leaves the old file after a failure, and keeps it private after a success', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'rename-'));
  const target = join(folder, 'plan.csv');
  writeFileSync(target, 'old', { mode: 0o600 });
  const failing = writeThenRename(target, async (draft) => {
    await writeFile(draft, 'half');
    throw new Error('The disk is full');
  });
  await expect(failing).rejects.toThrow('full');
  expect([readFileSync(target, 'utf8'), readdirSync(folder)]).toEqual(['old', ['plan.csv']]);

  await writeThenRename(target, (draft) => writeFile(draft, 'new'));
  expect([readFileSync(target, 'utf8'), statSync(target).mode & 0o777]).toEqual(['new', 0o600]);
  rmSync(folder, { recursive: true });
});
