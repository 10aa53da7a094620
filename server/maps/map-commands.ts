import { existsSync, rmSync, statSync } from 'node:fs';

import { SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import throttle from 'lodash/throttle';

import { STANDARD_LAYER } from '@/domain/schema/map-package';
import { readConfig, userPath } from '@/server/config';
import { UserError } from '@/server/user-error';

import type { ImportOptions } from './import-maps';
import { openLayers } from './imported-source';
import { cleanLayerName, layerPath, removeUnfinished } from './layer-files';

const BAR_STEPS = 1_000;

const dataDir = (): string => readConfig(process.env).dataDir;

async function importFiles(files: string[], options: ImportOptions): Promise<void> {
  // Loaded here, so that the other commands start without a canvas.
  const { importMaps } = await import('./import-maps');
  const bar = new SingleBar({
    format: '[{bar}] {percentage}% | {eta_formatted} left',
    noTTYOutput: true,
    stopOnComplete: true,
  });
  // The import seldom lets timers run, and the bar needs them when it writes to a log.
  const render = throttle(() => bar.render(), 2_000, { trailing: false });
  let hasStarted = false;
  function onProgress(share: number): void {
    if (!hasStarted) bar.start(BAR_STEPS, 0);
    hasStarted = true;
    bar.update(Math.floor(share * BAR_STEPS));
    if (bar.isActive) render();
  }
  const { kept, skipped, unused, isExtended, attribution } = await importMaps(
    files.map(userPath),
    dataDir(),
    { ...options, onProgress },
  ).finally(() => bar.stop());

  const name = cleanLayerName(options.layer) ?? STANDARD_LAYER;
  const did = isExtended ? `Added ${kept} tiles to` : `Imported ${kept} tiles as`;
  console.log(`${did} the layer "${name}". The server offers the new packages from now on`);
  if (skipped > 0) console.log(`Left out ${skipped} outside Sweden or the packages' zooms`);
  for (const path of unused) console.log(`Left out ${path}: it is outside Sweden, or too coarse`);
  if (!attribution) console.log('The map shows no credit for this layer. --attribution gives one');
}

function listLayers(): void {
  const layers = openLayers(dataDir());
  if (layers.length === 0) console.log('No maps have been imported');
  for (const { name, minZoom, maxZoom, attribution } of layers) {
    const size = `${Math.ceil(statSync(layerPath(dataDir(), name)).size / 1e6)} MB`;
    console.log(
      [name ?? STANDARD_LAYER, `zoom ${minZoom}-${maxZoom}`, size, attribution].join('\t'),
    );
  }
}

function removeLayer(typed: string): void {
  const name = cleanLayerName(typed);
  const path = layerPath(dataDir(), name);
  removeUnfinished(dataDir(), name);
  if (!existsSync(path)) throw new UserError(`There is no layer "${typed}". See "maps list"`);
  rmSync(path);
  console.log(`Removed the layer "${name ?? STANDARD_LAYER}"`);
}

export function addMapCommands(program: Command): void {
  const maps = program.command('maps').description('manage offline maps');
  maps
    .command('import')
    .argument('<files...>', 'GeoTIFF sheets, GeoPackage tiles or MBTiles')
    .description("make one of the map's layers from your own files, replacing that layer")
    .option('--layer <name>', `the name that planners choose it by (default: ${STANDARD_LAYER})`)
    .option('--add', 'extend the layer with the files, and keep the ground that it has')
    .option('--attribution <text>', "the credit shown on the map (default: the files' own)")
    .action(importFiles);
  maps.command('list').description('list the layers: name, zooms, size, credit').action(listLayers);
  maps
    .command('remove')
    .argument('<layer>', 'its name')
    .description('remove a layer from the server and its packages')
    .action(removeLayer);
}
