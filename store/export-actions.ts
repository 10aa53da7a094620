import { EXPORT_TYPES, nameExportFile, type ExportQuery } from '@/domain/schema/export';
import type { Plan } from '@/domain/schema/plan';
import { fetchExport } from '@/services/api/fetch-export';
import { saveFile } from '@/services/save-file';

import { workspace } from './workspace';

/** Syncs first, so that the file has today's work. Answers its name, unless the planner backs out. */
export async function exportPlan(plan: Plan, query: ExportQuery): Promise<string | undefined> {
  const { api, runner } = workspace();
  await runner.syncNow();
  const bytes = await fetchExport(api, plan.id, query);
  const name = nameExportFile(plan.name, query.format);
  return (await saveFile(name, EXPORT_TYPES[query.format], bytes)) ? name : undefined;
}
