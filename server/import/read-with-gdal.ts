import { randomUUID } from 'node:crypto';
import { basename, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { Geometry } from 'wkx';

import { GdalError, ogr2ogr, ogrinfo, type Input } from '@/server/gdal/programs';
import type { Gdal } from '@/server/gdal/start-gdal';
import { UserError } from '@/server/user-error';

import { planSchema } from './read-geojson';
import type { Layer, Source, SourceFeature } from './source';

export interface LayerInfo {
  readonly name: string;
  readonly featureCount: number;
  readonly fields: readonly { name: string }[];
  readonly geometryFields: readonly { type: string; coordinateSystem?: { wkt: string } | null }[];
  readonly metadata: Readonly<Record<string, Readonly<Record<string, string>> | undefined>>;
}

/** A layer of mixed or undeclared geometry may hold polygons. */
const POLYGON_TYPE = /Polygon|Surface|Geometry/;
/** What a GeoPackage says when it was given no system. */
const UNDEFINED_SYSTEM = /^\w+\["Undefined/;
/** GDAL hands a layer over as a plain SQLite table, since it writes text ten times as slowly. */
const AS_PLAIN_TABLE = [
  ['-f', 'SQLite', '-nln', 'features', '-a_srs', 'None', '-unsetFid', '-forceNullable'],
  ['-dim', 'XY', '-nlt', 'CONVERT_TO_LINEAR', '-nlt', 'GEOMETRY'],
  ['-lco', 'LAUNDER=NO', '-lco', 'FID=row number', '-lco', 'GEOMETRY_NAME=row shape'],
].flat();

/** A Shapefile cuts a name at ten bytes, which may fall inside a letter. */
const withoutHalfLetter = (name: string): string => name.replace(/(?<=.{5})\uFFFD$/, '');

function unlessDamaged<Result>({ path }: Input, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof GdalError)) throw error;
    const cause = error.message.replace(/\/\S+\//g, '');
    throw new UserError(`${basename(path)} is damaged, or is not what its name says: ${cause}`);
  }
}

export const describeLayers = (gdal: Gdal, input: Input): LayerInfo[] =>
  unlessDamaged(input, () => ogrinfo<{ layers: LayerInfo[] }>(gdal, input, ['-mdd', 'all'])).layers;

/** GDAL carries an exported plan's `plan` member into a GeoPackage, as metadata. */
function planIn({ metadata }: LayerInfo): Source['plan'] {
  return planSchema.parse(JSON.parse(metadata.NATIVE_DATA?.NATIVE_DATA ?? '{}').plan);
}

function featuresIn(table: string, columns: readonly string[]): SourceFeature[] {
  const db = new DatabaseSync(table, { readOnly: true, readBigInts: true, returnArrays: true });
  const features = Array.from(db.prepare('SELECT * FROM features').iterate(), (row) => {
    const [, shape, ...cells] = row as unknown as [bigint, Uint8Array | null, ...unknown[]];
    const values = cells.map((cell) => (typeof cell === 'bigint' ? Number(cell) : cell));
    return {
      properties: Object.fromEntries(columns.map((column, index) => [column, values[index]])),
      geometry: shape && Geometry.parse(Buffer.from(shape)).toGeoJSON(),
    };
  });
  db.close();
  return features;
}

export function gdalLayer(gdal: Gdal, input: Input, info: LayerInfo, scratch: string): Layer {
  const [geometry] = info.geometryFields;
  const columns = info.fields.map(({ name }) => withoutHalfLetter(name));
  const wkt = geometry?.coordinateSystem?.wkt;
  return {
    name: info.name,
    hasPolygons: info.featureCount > 0 && POLYGON_TYPE.test(geometry?.type ?? ''),
    columns,
    system: wkt && !UNDEFINED_SYSTEM.test(wkt) ? wkt : undefined,
    async read() {
      const table = join(scratch, `${randomUUID()}.sqlite`);
      const options = [...AS_PLAIN_TABLE, info.name];
      unlessDamaged(input, () => ogr2ogr(gdal, input, gdal.pathOf(table), options));
      return { features: featuresIn(table, columns), plan: planIn(info) };
    },
  };
}
