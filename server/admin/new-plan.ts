import { randomUUID } from 'node:crypto';

import { SingleBar } from 'cli-progress';
import sumBy from 'lodash/sumBy';

import { importPlan, standsAmong, type ImportedPlan } from '@/server/import/import-plan';
import { boundaryEntries } from '@/server/import/read-boundary';
import { readSource } from '@/server/import/read-source';
import type { Source, SourceOptions } from '@/server/import/source';
import { createPlan } from '@/server/plans/plans';

import { readBoundaryOption, reportBoundary, type BoundaryOptions } from './plan-boundary';
import { withDatabase } from './with-database';

export interface PlanOptions extends SourceOptions, BoundaryOptions {
  readonly name: string;
  readonly property?: string;
  readonly column?: readonly string[];
}

/** Smaller files are done before a bar could be read. */
const FEATURES_WORTH_A_BAR = 1000;

async function importWithProgress(
  source: Source,
  columnChoices?: readonly string[],
): Promise<ImportedPlan> {
  if (source.features.length < FEATURES_WORTH_A_BAR) return importPlan(source, { columnChoices });
  const bar = new SingleBar({ format: '{stage} [{bar}] {value}/{total}', noTTYOutput: true });
  const onStage = (stage: string, steps: number): (() => void) => {
    bar.stop();
    bar.start(steps, 0, { stage });
    return () => bar.increment();
  };
  try {
    return await importPlan(source, { columnChoices, onStage });
  } finally {
    bar.stop();
  }
}

function report({ usedColumns, ignoredColumns, warnings, entries }: ImportedPlan): string[] {
  const used = usedColumns.map(({ column, field }) =>
    column === field ? field : `${column} as ${field}`,
  );
  const stands = standsAmong(entries);
  return [
    `Columns used: ${used.join(', ') || 'none'}`,
    `Columns ignored: ${ignoredColumns.join(', ') || 'none'}`,
    ...warnings,
    `Imported ${stands.length} stands, ${sumBy(stands, 'areaHa').toFixed(2)} ha, as the plan`,
  ];
}

export async function createNewPlan(options: PlanOptions): Promise<void> {
  const boundary = await readBoundaryOption(options);
  const id = randomUUID();
  const { name, property: propertyDesignation } = options;
  await withDatabase(async (db) => {
    await createPlan(db, { id, name, propertyDesignation, entries: boundaryEntries(id, boundary) });
    console.log([...reportBoundary(boundary, []), id].join('\n'));
  });
}

export async function importFile(file: string, options: PlanOptions): Promise<void> {
  const boundary = await readBoundaryOption(options);
  const source = await readSource(file, options);
  await withDatabase(async (db) => {
    const imported = await importWithProgress(source, options.column);
    const id = await createPlan(db, {
      id: imported.id,
      entries: [...imported.entries, ...boundaryEntries(imported.id, boundary)],
      name: options.name,
      propertyDesignation: options.property ?? source.plan?.propertyDesignation,
      ownerRef: source.plan?.ownerRef,
    });
    const ofBoundary = reportBoundary(boundary, standsAmong(imported.entries));
    console.log([...ofBoundary, ...report(imported), id].join('\n'));
  });
}
