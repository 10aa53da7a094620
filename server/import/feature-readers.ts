import difference from 'lodash/difference';

import { nextStandNumber } from '@/domain/rules/next-stand-number';
import { DERIVED_NAMES } from '@/server/export/derived-columns';

import { isEmptyCell } from './cells';
import { matchColumns } from './columns';
import { typeOf } from './geometry-parts';
import type { Ground } from './outlines';
import { readCells } from './read-cells';
import { exportedEntityOf, readExportedFeature } from './read-exported';
import { readStandRow } from './read-stand-row';
import type { ReadContext, Reading } from './reading';
import { matchExportedColumns, restoreProperties } from './restore-exported';
import { columnsOf, type SourceFeature } from './source';
import { findSpeciesScale } from './species-shares';

/** Reads one kind of feature, once it has seen all of that kind in the file. */
export interface FeatureReader {
  /** Each column that was read, with its field. */
  readonly uses: readonly { readonly column: string; readonly field: string }[];
  /** What the operator should know about the file as a whole. */
  readonly remarks: readonly string[];
  read(feature: SourceFeature, ground: Ground): Reading;
}

function whyLeftOut({ properties, geometry }: SourceFeature, { remarks }: Ground): string {
  const type = typeOf(geometry);
  if (type && !/Polygon|Collection/.test(String(type))) return `It is a ${type}, and was left out`;
  const isEmpty = remarks.length === 0 && Object.values(properties).every(isEmptyCell);
  return isEmpty ? 'The row is empty, and was skipped' : 'It covers no ground, and was left out';
}

/** For the rows of a GIS table. `numbersInUse` are those of the file's other stands. */
export function tableReader(
  features: readonly SourceFeature[],
  { choices, numbersInUse }: { choices: readonly string[]; numbersInUse: readonly string[] },
  context: ReadContext,
): FeatureReader {
  const columns = columnsOf(features);
  const uses = features.length > 0 ? matchColumns(columns, choices) : [];
  const rows = new Map(features.map((feature) => [feature, readCells(feature.properties, uses)]));
  const ignored = columns.filter((name) => !uses.some(({ column }) => column === name));
  const speciesScale = findSpeciesScale([...rows.values()], ignored);

  const numbers = [...numbersInUse, ...[...rows.values()].map(({ values }) => values.number ?? '')];
  let freeNumber = Number(nextStandNumber(numbers.map((number) => ({ number }))));
  const rowContext = { ...context, speciesScale, takeFreeNumber: () => String(freeNumber++) };
  return {
    uses,
    remarks: speciesScale.unreadColumns.map(
      (column) =>
        `The column ${column} looks like a tree species, and was not read. Name each column of a species, as in --column otherDeciduous=LÖV --column otherDeciduous=${column}`,
    ),
    read(feature, ground) {
      if (ground.outlines.length + ground.problems.length === 0) {
        return { remarks: [whyLeftOut(feature, ground)] };
      }
      return readStandRow(rows.get(feature)!, ground, rowContext);
    },
  };
}

const SAVED_ANEW =
  "A GIS has saved this export anew, without the plan's own notes. If it had any, they are in the exported file";

/** For what `plan export` wrote. If the file `isWhole`, no GIS has left anything out. */
export function exportReader(
  features: readonly SourceFeature[],
  isWhole: boolean,
  context: ReadContext,
): FeatureReader {
  const columns = columnsOf(features);
  const names = matchExportedColumns(columns);
  const records = new Map(
    features.map((feature) => {
      const entity = exportedEntityOf(feature)!;
      const restored = restoreProperties(entity, feature.properties, {
        names,
        isWhole,
      });
      return [feature, { entity, id: context.newId(), ...restored }];
    }),
  );
  const stands = [...records.values()].filter(({ entity }) => entity === 'stand');
  const standIds = new Map(stands.map(({ id, properties }) => [properties.id, id]));
  const unknown = isWhole ? difference(columns, [...names.keys()], DERIVED_NAMES) : [];
  return {
    uses: [
      ...[...names].map(([column, field]) => ({ column, field })),
      ...unknown.map((column) => ({ column, field: 'a field that the app does not show' })),
    ],
    remarks: isWhole || features.length === 0 ? [] : [SAVED_ANEW],
    read(feature, ground) {
      if (ground.problems.length > 0) return {};
      const { entity, id, properties, doubts } = records.get(feature)!;
      const restored = { ...feature, properties };
      const reading = readExportedFeature(
        restored,
        { entity, id, ground },
        { ...context, standIds },
      );
      return { ...reading, doubts: [...doubts, ...(reading.doubts ?? [])] };
    },
  };
}
