import compact from 'lodash/compact';
import inRange from 'lodash/inRange';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { boxesMeet } from '@/domain/geometry/box';
import { boxOfTile } from '@/domain/tiles/tile-grid';
import { withScratchFolder } from '@/server/gdal/scratch-folder';
import { startGdal } from '@/server/gdal/start-gdal';
import { UserError } from '@/server/user-error';

import { LayerDraft } from './layer-draft';
import { cleanLayerName } from './layer-files';
import { naming, surveyFiles, USEFUL_TILES } from './map-files';
import { MAX_IMPORT_ZOOM, MIN_IMPORT_ZOOM, SWEDEN_BOX } from './overview-limits';
import { paintSheet, tileCountOf } from './raster/paint-sheet';
import type { Workshop } from './raster/raster-info';
import type { Sheet } from './raster/sheets';
import { openMbtiles } from './read-mbtiles';
import { looksDark, paintParents, pasteTile } from './tile-painting';

const CREDIT_SEPARATOR = ' · ';

export interface ImportOptions {
  /** Without it, the standard layer. */
  readonly layer?: string;
  /** Keeps what the layer has, where the files have nothing. */
  readonly add?: boolean;
  /** Shown on the map in place of the files' own. */
  readonly attribution?: string;
  /** From 0 to 1. */
  readonly onProgress?: (share: number) => void;
}

export interface ImportSummary {
  readonly kept: number;
  /** Tiles of MBTiles files that lie outside Sweden, or at a zoom that no package holds. */
  readonly skipped: number;
  /** The same, of whole GeoTIFF and GeoPackage files. */
  readonly unused: readonly string[];
  readonly isExtended: boolean;
  readonly attribution: string;
}

type OnTiles = (count: number) => void;

/** Gives the number of tiles left out. */
async function copyTiles(draft: LayerDraft, path: string, onTiles: OnTiles): Promise<number> {
  const mbtiles = openMbtiles(path);
  try {
    let skipped = 0;
    for (const { bytes, ...tile } of mbtiles.tiles()) {
      const hasUsefulZoom = inRange(tile.z, MIN_IMPORT_ZOOM, MAX_IMPORT_ZOOM + 1);
      if (hasUsefulZoom && boxesMeet(SWEDEN_BOX, boxOfTile(tile)))
        await naming(path, () => pasteTile(draft, tile, bytes));
      else skipped++;
      onTiles(1);
    }
    return skipped;
  } finally {
    mbtiles.close();
  }
}

/** From the deepest zoom up: each starts as a reduction of the last, under its own sheets. */
async function paintSheets(
  workshop: Workshop,
  draft: LayerDraft,
  sheets: Sheet[],
  onTiles: OnTiles,
): Promise<void> {
  const start = draft.mark();
  for (let z = MAX_IMPORT_ZOOM; z >= MIN_IMPORT_ZOOM; z--) {
    for (const tiles of draft.pairsSince(start, z + 1)) {
      await paintParents(draft, tiles);
      onTiles(tiles.length / 4);
    }
    for (const sheet of sheets.filter(({ zoom }) => zoom === z))
      await naming(sheet.path, () => paintSheet(workshop, draft, sheet, onTiles));
  }
}

/** Changes one layer in one step, once every file has been read. */
export async function importMaps(
  paths: readonly string[],
  dataDir: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const name = cleanLayerName(options.layer);
  const { tileSets, sheets, unused } = await surveyFiles(uniq(paths));
  const sheetTiles = sumBy(sheets, ({ blocks }) => sumBy(blocks, tileCountOf));
  // The zooms above a sheet's own add a third.
  const total = sumBy(tileSets, 'count') + (4 / 3) * sheetTiles;
  let done = 0;
  const onTiles: OnTiles = (count) => options.onProgress?.(Math.min(1, (done += count) / total));

  const draft = new LayerDraft(dataDir, name, { isExtending: options.add });
  try {
    const start = draft.mark();
    let skipped = 0;
    for (const { path } of tileSets) skipped += await copyTiles(draft, path, onTiles);
    if (sheets.length > 0) {
      const gdal = await startGdal();
      await withScratchFolder((scratch) => paintSheets({ gdal, scratch }, draft, sheets, onTiles));
    }
    const kept = draft.countSince(start);
    if (kept === 0) {
      const files = paths.length === 1 ? `${paths[0]} has` : 'The files have';
      throw new UserError(`${files} no ${USEFUL_TILES}`);
    }

    const credits = [
      ...(draft.factsBefore?.attribution.split(CREDIT_SEPARATOR) ?? []),
      ...[...tileSets, ...sheets].flatMap((each) => each.attribution.split(CREDIT_SEPARATOR)),
    ];
    const attribution = options.attribution ?? uniq(compact(credits)).join(CREDIT_SEPARATOR);
    draft.publish({ attribution, isDark: await looksDark(draft) });
    options.onProgress?.(1);
    return { kept, skipped, unused, attribution, isExtended: !!draft.factsBefore };
  } finally {
    draft.discard();
  }
}
