import { createHash } from 'node:crypto';
import { globSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { STANDARD_LAYER } from '@/domain/schema/map-package';
import { UserError } from '@/server/user-error';

/** Short enough for a button on a phone. */
const LONGEST_NAME = 30;
const STANDARD_FILE = 'imported.sqlite';

/** A name as it is stored and shown. The standard layer has none. */
export function cleanLayerName(typed: string = STANDARD_LAYER): string | undefined {
  const name = typed.normalize().trim().replace(/\s+/g, ' ');
  if (name === '' || name.length > LONGEST_NAME || /\p{C}/u.test(name))
    throw new UserError(`A layer's name is 1 to ${LONGEST_NAME} printable characters`);
  return name.toLowerCase() === STANDARD_LAYER.toLowerCase() ? undefined : name;
}

/** Safe as a file's name whatever the layer is called, and the same in any letter case. */
export const folderOfLayer = (name: string): string =>
  `layer-${createHash('sha256').update(name.toLowerCase()).digest('hex').slice(0, 12)}`;

export const layerPath = (dataDir: string, name?: string): string =>
  join(dataDir, 'maps', name ? `${folderOfLayer(name)}.sqlite` : STANDARD_FILE);

export function layerPaths(dataDir: string): string[] {
  const folder = join(dataDir, 'maps');
  const files = globSync([STANDARD_FILE, 'layer-*.sqlite'], { cwd: folder });
  return files.sort().map((file) => join(folder, file));
}

/** Changes with every import and removal. */
export function layersStamp(dataDir: string): string {
  const stats = layerPaths(dataDir).map((path) => statSync(path, { throwIfNoEntry: false }));
  return stats.map((each) => `${each?.ino}-${each?.mtimeMs}`).join();
}

export const unfinishedPath = (path: string, importId: string): string =>
  `${path}.${importId}.unfinished`;

/** What interrupted imports of one layer left behind. Imports of other layers may be running. */
export function removeUnfinished(dataDir: string, name?: string): void {
  const folder = join(dataDir, 'maps');
  for (const file of globSync('*.unfinished', { cwd: folder })) {
    const path = join(folder, file);
    // A file that does not name a layer was meant for the standard one.
    const isOwn = name ? path.startsWith(layerPath(dataDir, name)) : !file.startsWith('layer-');
    if (isOwn) rmSync(path);
  }
}
