import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';

import { GdalError } from '@/server/gdal/programs';
import { startGdal } from '@/server/gdal/start-gdal';
import { messageOf, UserError } from '@/server/user-error';

import { MAX_IMPORT_ZOOM, MIN_IMPORT_ZOOM } from './overview-limits';
import { CONVERT } from './raster/describe-packed';
import { surveyGeoPackage, surveyGeoTiff, type Sheet } from './raster/sheets';
import { openMbtiles } from './read-mbtiles';

export interface TileSet {
  readonly path: string;
  readonly attribution: string;
  readonly count: number;
}

export interface Survey {
  /** MBTiles, whose tiles are copied. */
  readonly tileSets: TileSet[];
  /** Pictures that are cut into tiles. */
  readonly sheets: Sheet[];
  /** Files that lie outside Sweden, or are too coarse for any package. */
  readonly unused: string[];
}

export const USEFUL_TILES = `tiles over Sweden at zoom ${MIN_IMPORT_ZOOM} to ${MAX_IMPORT_ZOOM}`;

const SIGNATURES = {
  geoTiff: /^(II[*+]\0|MM\0[*+])/,
  // SQLite's application id, which is GPKG, or GP10 or GP11 in the first versions.
  geoPackage: /^SQLite format 3[^]{53}GP/,
  mbtiles: /^SQLite format 3/,
};

async function kindOf(path: string): Promise<string> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new UserError(`${path} does not exist`);
  if (!stats.isFile()) throw new UserError(`${path} is not a file. Name the files, as in *.tif`);
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(100)).finally(() => file.close());
  const head = buffer.toString('latin1');
  const [kind] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(head)) ?? [];
  if (!kind) throw new UserError(`${path} is not a GeoTIFF, GeoPackage or MBTiles file`);
  return kind;
}

/** Says which of many files a fault lies in. */
export async function naming<Result>(
  path: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    const isWorded = error instanceof UserError && !(error instanceof GdalError);
    const cause = messageOf(error);
    const codec = /missing codec (\w+)/.exec(cause)?.[1];
    if (codec) {
      throw new UserError(`${path} is packed with ${codec}, which cannot be read here. ${CONVERT}`);
    }
    throw new UserError(`${path} ${isWorded ? cause : `could not be imported (${cause})`}`);
  }
}

/** Looks at every file before any is imported, so that most faults show in the first seconds. */
export async function surveyFiles(paths: readonly string[]): Promise<Survey> {
  const survey: Survey = { tileSets: [], sheets: [], unused: [] };
  for (const path of paths) {
    const kind = await kindOf(path);
    if (kind === 'mbtiles') {
      const { attribution, count, close } = openMbtiles(path);
      close();
      survey.tileSets.push({ path, attribution, count });
      continue;
    }
    const gdal = await startGdal();
    const surveyFile = kind === 'geoTiff' ? surveyGeoTiff : surveyGeoPackage;
    const sheets = await naming(path, () => surveyFile(gdal, path));
    if (sheets.length === 0) survey.unused.push(path);
    survey.sheets.push(...sheets);
  }
  return survey;
}
