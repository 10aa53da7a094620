import { writeFile } from 'node:fs/promises';

import type { ExportFormat, ExportQuery } from '@/domain/schema/export';

import { exportCsv } from './export-csv';
import { exportGeoJson } from './export-geojson';
import type { LoadedPlan } from './load-plan';

type Writer = (plan: LoadedPlan, target: string, query: ExportQuery) => Promise<void>;

const FLUSHED = { flush: true };

/** Only the formats that need them pay for loading the texts, fonts and libraries. */
const WRITERS: Record<ExportFormat, Writer> = {
  async pdf(plan, target, { lang }) {
    const { exportPdf } = await import('./pdf/export-pdf');
    await writeFile(target, await exportPdf(plan, lang), FLUSHED);
  },
  async gpkg(plan, target, { lang }) {
    const { exportGeoPackage } = await import('./geopackage/export-geopackage');
    await exportGeoPackage(plan, target, lang);
  },
  geojson: (plan, target) => writeFile(target, exportGeoJson(plan), FLUSHED),
  csv: (plan, target) => writeFile(target, exportCsv(plan), FLUSHED),
};

export function writeExport(plan: LoadedPlan, target: string, query: ExportQuery): Promise<void> {
  return WRITERS[query.format](plan, target, query);
}
