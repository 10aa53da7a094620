import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, basename } from 'node:path';

import { UserError } from './user-error';

/** The file gets its name last, so that a failure leaves the old one, and never half a new one. */
export async function writeThenRename(
  target: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  if (!existsSync(dirname(target))) throw new UserError(`There is no folder ${dirname(target)}`);
  const old = existsSync(target) ? await stat(target) : undefined;
  if (old?.isDirectory()) throw new UserError(`${target} is a folder`);
  const folder = await mkdtemp(`${target}.partial-`);
  try {
    const draft = join(folder, basename(target));
    await write(draft);
    if (old) await chmod(draft, old.mode);
    await rename(draft, target);
  } finally {
    await rm(folder, { recursive: true });
  }
}
