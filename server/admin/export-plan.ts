import { extname } from 'node:path';

import { EXPORT_FORMATS, exportQuerySchema } from '@/domain/schema/export';
import { loadPlan } from '@/server/export/load-plan';
import { writeExport } from '@/server/export/write-export';
import { UserError } from '@/server/user-error';
import { writeThenRename } from '@/server/write-then-rename';

import { withDatabase } from './with-database';

export async function exportFile(
  planId: string,
  { out, lang }: { out: string; lang: string },
): Promise<void> {
  const query = exportQuerySchema.safeParse({
    format: extname(out).slice(1).toLowerCase(),
    lang,
  }).data;
  if (!query)
    throw new UserError(`The file after --out must end in .${EXPORT_FORMATS.join(', .')}`);
  await withDatabase(async (db) => {
    const loaded = await loadPlan(db, planId);
    await writeThenRename(out, (draft) => writeExport(loaded, draft, query));
    console.log(`Wrote ${loaded.stands.length} stands to ${out}`);
  });
}
