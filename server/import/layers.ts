import { readdir, stat } from 'node:fs/promises';
import { extname, join, parse } from 'node:path';

import { UserError } from '@/server/user-error';

import { layerOf, readGeoJson } from './read-geojson';
import { geoPackageLayers } from './read-geopackage';
import { kmlLayers } from './read-kml';
import { SHAPEFILE_PARTS, shapefileLayer } from './read-shapefile';
import { readText } from './read-text';
import type { Layer } from './source';
import { unpackZip } from './unpack-zip';

type Reader = (path: string, scratch: string, encoding?: string) => Promise<Layer[]>;

const readJsonFile: Reader = async (path, _, encoding) => [
  layerOf(parse(path).name, readGeoJson(await readText(path, encoding))),
];

const READERS: Readonly<Record<string, Reader | undefined>> = {
  '.gpkg': geoPackageLayers,
  '.shp': async (path, scratch, encoding) => [await shapefileLayer(path, scratch, encoding)],
  '.geojson': readJsonFile,
  '.json': readJsonFile,
  '.kml': async (path, _, encoding) => kmlLayers(parse(path).name, await readText(path, encoding)),
};
const ZIP_ENDINGS = ['.zip', '.kmz'];
const FORMATS = 'a GeoPackage (.gpkg), Shapefile (.shp), GeoJSON (.geojson) or KML (.kml, .kmz)';

const endingOf = (path: string): string => extname(path).toLowerCase();

async function filesAt(path: string, scratch: string): Promise<string[]> {
  const isFolder = (await stat(path)).isDirectory();
  if (!isFolder && !ZIP_ENDINGS.includes(endingOf(path))) return [path];
  const files = isFolder
    ? (await readdir(path)).filter((name) => !name.startsWith('.')).map((name) => join(path, name))
    : await unpackZip(path, [...Object.keys(READERS), ...SHAPEFILE_PARTS], scratch);
  // Beside other map files, a .json is a delivery's description of them.
  const isMapFile = (file: string): boolean =>
    endingOf(file) in READERS && endingOf(file) !== '.json';
  return files.some(isMapFile) ? files.filter(isMapFile) : files;
}

export async function layersAt(path: string, scratch: string, encoding?: string): Promise<Layer[]> {
  const files = (await filesAt(path, scratch)).filter((file) => endingOf(file) in READERS);
  if (files.length === 0) throw new UserError(`${path} is not, and does not hold, ${FORMATS}`);
  const layers: Layer[] = [];
  for (const file of files)
    layers.push(...(await READERS[endingOf(file)]!(file, scratch, encoding)));
  return layers;
}

/** Layers of the same name, as from two folders, are told apart by a number. */
function uniqueNames(layers: readonly Layer[]): string[] {
  return layers.map(({ name }, index) => {
    const earlier = layers.slice(0, index).filter((other) => other.name === name).length;
    return earlier > 0 ? `${name} ${earlier + 1}` : name;
  });
}

/** A boundary may be lines, so any layer can hold it. */
export function chooseLayer(
  layers: readonly Layer[],
  wanted: string | undefined,
  content: 'stands' | 'boundary',
): Layer {
  const needsPolygons = content === 'stands' && layers.length > 1;
  const candidates = needsPolygons ? layers.filter((layer) => layer.hasPolygons) : layers;
  if (candidates.length === 0) throw new UserError('The file holds no polygons');
  if (candidates.length === 1 && wanted === undefined) return candidates[0];
  const names = uniqueNames(candidates);
  const folded = (name?: string): string | undefined => name?.normalize().toLowerCase();
  const chosen = candidates[names.findIndex((name) => folded(name) === folded(wanted))];
  if (chosen) return chosen;
  const lead =
    wanted === undefined ? `Choose the ${content}` : `There is no layer "${wanted}". Choose`;
  throw new UserError(
    `${lead} with --layer. The ${content === 'stands' ? 'polygon ' : ''}layers are ${names.map((name) => `"${name}"`).join(', ')}`,
  );
}
