import { text } from 'node:stream/consumers';

import { exportQuerySchema } from '@/domain/schema/export';
import { runCommand } from '@/server/run-command';

import { parsePlan } from './load-plan';
import { writeExport } from './write-export';

// The process of `exportApart`: it writes the bundle on its input as TARGET, in FORMAT and LANG.
runCommand(async () => {
  const [target, format, lang] = process.argv.slice(2);
  const plan = parsePlan(await text(process.stdin));
  await writeExport(plan, target, exportQuerySchema.parse({ format, lang }));
});
