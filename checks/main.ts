import { resolve } from 'node:path';

import { runCommand } from '@/server/run-command';

import { checkEstateAreas } from './estate-areas';
import { checkEstateBorders } from './estate-borders';
import { checkEstateEdits } from './estate-edits';
import { checkEstateFormats } from './estate-formats';
import { checkEstateJob } from './estate-job';
import { checkEstateVolumes } from './estate-volumes';
import { checkSwedishOutlines } from './swedish-outlines';
import { checkWalks } from './walks';

/** Each gets the data folder, prints what it found, and throws if that is not good enough. */
const CHECKS: readonly ((folder: string) => void | Promise<void>)[] = [
  checkEstateAreas,
  checkEstateVolumes,
  checkEstateFormats,
  checkSwedishOutlines,
  checkEstateEdits,
  checkEstateBorders,
  checkWalks,
  checkEstateJob,
];

runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Error('Name the data folder: npm run check:data -- FOLDER');
  for (const check of CHECKS) await check(resolve(folder));
});
