import { writeFile } from 'node:fs/promises';

import type { ExportFormat, ExportQuery } from '@/domain/schema/export';

import { exportCsv } from './export-csv';
import { exportGeoJson } from './export-geojson';
import { exportGeoPackage } from './export-geopackage';
import type { LoadedPlan } from './load-plan';

type Writer = (plan: LoadedPlan, target: string, query: ExportQuery) => Promise<void>;

const FLUSHED = { flush: true };

const WRITERS: Record<ExportFormat, Writer> = {
  async pdf(plan, target, { lang }) {
    // Only a PDF pays for loading its library and fonts.
    const { exportPdf } = await import('./pdf/export-pdf');
    await writeFile(target, await exportPdf(plan, lang), FLUSHED);
  },
  gpkg: exportGeoPackage,
  geojson: (plan, target) => writeFile(target, exportGeoJson(plan), FLUSHED),
  csv: (plan, target) => writeFile(target, exportCsv(plan), FLUSHED),
};

export function writeExport(plan: LoadedPlan, target: string, query: ExportQuery): Promise<void> {
  return WRITERS[query.format](plan, target, query);
}
