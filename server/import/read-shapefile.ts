import { unzipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';

import { messageOf, UserError } from '@/server/user-error';

import { systemDescribed, undeclaredSystem } from './coordinate-system';
import type { Source } from './source';

const PARTS = /^(?!__MACOSX\/).*\.(shp|dbf|prj|cpg)$/i;
/** What GIS tools in Sweden write when they leave out the .cpg file. */
const UNDECLARED_ENCODING = 'windows-1252';
/** ArcGIS's name for Latin-1, and QGIS's for the computer's own encoding. */
const MEANS_UNDECLARED = /^\s*((ISO )?88591|System)?\s*$/i;
const DELETED_MARK = 0x2a;

function unlessDamaged<Result>(part: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw new UserError(`The ${part} file is damaged: ${messageOf(error)}`);
  }
}

/** The files of the zip's one layer, by their endings. */
function layerIn(zip: Uint8Array): { shp: Buffer; dbf: Buffer; prj?: Buffer; cpg?: Buffer } {
  const files = mapKeys(
    unlessDamaged('zip', () => unzipSync(zip, { filter: ({ name }) => PARTS.test(name) })),
    (_, name) => name.toLowerCase(),
  );
  const layers = Object.keys(files).filter((name) => name.endsWith('.shp'));
  if (layers.length !== 1) {
    const found = layers.join(', ') || 'none';
    throw new UserError(`The zip must hold one .shp file, with the stands. It holds ${found}`);
  }
  const [shp, dbf, prj, cpg] = ['shp', 'dbf', 'prj', 'cpg']
    .map((ending) => files[layers[0].replace(/shp$/, ending)])
    .map((bytes) => bytes && Buffer.from(bytes));
  if (!dbf) throw new UserError(`The zip has no .dbf file beside ${layers[0]}`);
  return { shp, dbf, prj, cpg };
}

/** Where a row of the table begins. */
const startOf = (dbf: Buffer, row: number): number =>
  dbf.readUInt16LE(8) + row * dbf.readUInt16LE(10);

/** A row deleted in a GIS stays in the table until that is packed, and shpjs reads it like any. */
const isDeleted = (dbf: Buffer, row: number): boolean => dbf[startOf(dbf, row)] === DELETED_MARK;

export async function readShapefile(zip: Uint8Array, encoding?: string): Promise<Source> {
  // Its entry for require() does not load in Node.
  const { parseDbf, parseShp } = await import('shpjs');
  const { shp, dbf, prj, cpg } = layerIn(zip);
  const named = encoding ?? cpg?.toString() ?? '';
  const codePage = Buffer.from(MEANS_UNDECLARED.test(named) ? UNDECLARED_ENCODING : named);
  const shapes = unlessDamaged('.shp', () => parseShp(shp));
  const rows = unlessDamaged('.dbf', () => parseDbf(dbf, codePage));
  if (dbf.length < startOf(dbf, rows.length)) throw new UserError('The .dbf file is cut short');
  if (shapes.length !== rows.length) {
    throw new UserError(`The Shapefile is damaged: ${shapes.length} shapes, ${rows.length} rows`);
  }
  return {
    features: shapes
      .map((geometry, row) => ({ geometry, properties: rows[row] ?? {} }))
      .filter((_, row) => !isDeleted(dbf, row)),
    toDegrees: prj
      ? systemDescribed(new TextDecoder().decode(prj))
      : undeclaredSystem('Add the .prj file to the zip'),
  };
}
