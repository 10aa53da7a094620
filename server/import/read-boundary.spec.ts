import { flatAreaM2 } from '@/domain/geometry/area';
import { isClosed, lengthM, lineThrough } from '@/domain/geometry/line';
import { clipToProperty } from '@/domain/geometry/property';
import { square } from '@/domain/testing/fixtures';
import { line, shape } from '@/domain/testing/shapes';

import { readBoundary } from './read-boundary';
import { feature, geoJsonFile, newPath, savedAs } from './testing/files';

const HOLED = shape('0,0 100,0 100,100 0,100', '10,10 10,40 40,40 40,10');
const fileOf = (...geometries) => geoJsonFile(geometries.map((each) => feature({ a: 1 }, each)));
const linesFile = (...courses) => fileOf(...courses.map((course) => lineThrough(line(course))));
const read = async (path, options = {}) =>
  (await readBoundary(path, options))
    .map(({ coordinates }) => [Math.round(lengthM(coordinates)), isClosed(coordinates)])
    .sort();

it("gives a line for each of the polygons' rings", async () => {
  const coordinates = [HOLED.coordinates, square(500, 0, 50).coordinates];
  // prettier-ignore
  expect(await read(fileOf({ type: 'MultiPolygon', coordinates }))).toEqual([[120, true], [200, true], [400, true]]);
});

const lineOf = (course) => lineThrough(line(course));

// prettier-ignore
it.each([
  ['a polygon inside', [square(0, 0), square(20, 20, 50)], 10_000],
  ['a hole that another polygon fills', [HOLED, square(10, 10, 30)], 10_000],
  ['a hole beside a subdivision', [HOLED, shape('40,0 100,0 100,100 40,100')], 9_100],
  ['a holed polygon twice', [HOLED, HOLED], 9_100],
  ['dividers that cross, and end on an edge', ['0,0 100,0 100,100 0,100 0,0', '30,0.1 30,100', '60,0 60,100', '0,30 100,30', '0,60 100,60'].map(lineOf), 10_000],
  ['a closed line along the edge', ['0,0 100,0 100,100 0,100 0,0', '20,0.05 50,-0.05 50,50 20,0.05'].map(lineOf), 10_000],
  ['a closed line alone inside', ['0,0 100,0 100,100 0,100 0,0', '20,20 50,20 50,50 20,50 20,20'].map(lineOf), 9_100],
])('trims to the property in a file with %s', async (_, geometries, areaM2) => {
  const lines = (await readBoundary(fileOf(...geometries), {})).map((geometry) => ({ kind: 'propertyBoundary', geometry }));
  expect(clipToProperty(square(-50, -50, 200), lines).map(flatAreaM2)).toEqual([expect.closeTo(areaM2, -1)]);
});

// prettier-ignore
it.each([
  ['in any order and direction', ['0,0 100,0', '0,100 100,100', '100,0 100,100', '0,100 0,0'], [[400, true]]],
  ['whose ends nearly meet', ['0,0 100,0 100,100', '100.2,100 0,100 0,0.3'], [[400, true]]],
  ['that are there twice', ['0,0 100,0 100,100', '0,0 100,0', '100,100 0,100 0,0'], [[400, true]]],
  ['round two parcels', ['100,0 0,0 0,100 100,100', '100,0 100,100', '100,0 150,0 150,100 100,100'], [[300, true], [400, true]]],
  ['with a spur', ['0,0 100,0 100,100 0,100 0,0', '100,0 150,0'], [[400, true], [50, false]]],
  ['with a gap', ['100,0 100,100 0,100', '0,0 100,0'], [[300, false]]],
])('joins stretches %s', async (_, courses, lines) => {
  expect(await read(linesFile(...courses))).toEqual(lines);
});

it.each([
  ['a.gpkg', 'GPKG', 'EPSG:3006'],
  ['a.shp', 'ESRI Shapefile', 'EPSG:3021'],
  ['a.kml', 'KML', 'EPSG:4326'],
])('reads lines from %s', async (name, format, system) => {
  const source = linesFile('0,0 100,0 100,100', '0,0 0,100 100,100');
  const path = await savedAs(source, newPath(name), '-f', format, '-t_srs', system);
  expect(await read(path)).toEqual([[400, true]]);
});

it("names the boundary's own option for a file in metres that declares no system", async () => {
  // prettier-ignore
  const path = fileOf(lineThrough([[500_000, 6_650_000], [500_300, 6_650_400]]));
  await expect(read(path)).rejects.toThrow(/The boundary was not read.*--boundary-crs EPSG:3006/);
  expect(await read(path, { crs: 'EPSG:3006' })).toEqual([[500, false]]);
});

// prettier-ignore
it.each([
  [{ type: 'Point', coordinates: [15, 60] }, /no polygons or lines/],
  [lineThrough([[60, 15], [60.1, 15]]), /not within Sweden, at 60, 15/],
  [lineThrough([[15, 60], 'east']), /not a list of positions/],
  [square(0, 0, 60_000), /50 km across/],
])('refuses %j', (geometry, cause) => expect(read(fileOf(geometry))).rejects.toThrow(cause));
