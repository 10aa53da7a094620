import { z } from 'zod';

/** Each format is also its files' ending. */
export const EXPORT_TYPES = {
  pdf: 'application/pdf',
  gpkg: 'application/geopackage+sqlite3',
  geojson: 'application/geo+json',
  csv: 'text/csv',
} as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;
export const EXPORT_FORMATS = Object.keys(EXPORT_TYPES) as ExportFormat[];

export const EXPORT_TIMEOUT_MS = 5 * 60_000;

export const exportQuerySchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  /** Of the PDF. */
  lang: z.enum(['sv', 'en']).default('sv'),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

/** The plan's name, without what a file system would not take. */
export function nameExportFile(planName: string, format: ExportFormat): string {
  const name = planName
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .slice(0, 80);
  return `${name || 'plan'}.${format}`;
}
