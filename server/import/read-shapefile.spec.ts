import { unzipSync, zipSync } from 'fflate';

import { zippedShapefile } from '@/server/testing/shapefile';

import { importPlan, standsAmong } from './import-plan';
import { readShapefile } from './read-shapefile';

// Jest can load only the browser build of shpjs.
globalThis.self = globalThis;

const SWEREF_99_TM =
  'PROJCS["SWEREF99_TM",GEOGCS["GCS_SWEREF99",DATUM["D_SWEREF99",SPHEROID["GRS_1980",6378137,298.257222101]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",15],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]';
const declared = { 'plan/Stands.prj': SWEREF_99_TM };

function row(index, cells, deleted) {
  const [x, y] = [500_000 + index * 100, 6_650_000];
  // prettier-ignore
  return { ring: [[x, y], [x, y + 100], [x + 100, y + 100], [x + 100, y], [x, y]], cells, deleted };
}
const ROWS = [row(0, { AVDNR: '1', ÅLDER: 45 }), row(1, { AVDNR: '2', ÅLDER: '' })];
const standsIn = async (zip, encoding) =>
  standsAmong(importPlan(await readShapefile(zip, encoding)).entries);

it.each([
  ['Windows-1252 with no .cpg', { files: declared }],
  ['declared UTF-8', { encoding: 'utf8', files: { ...declared, 'plan/Stands.cpg': 'UTF-8' } }],
  ["ArcGIS's Latin-1", { files: { ...declared, 'plan/Stands.cpg': '88591' } }],
  ["QGIS's system encoding", { files: { ...declared, 'plan/Stands.cpg': 'System' } }],
  ["a Mac's extra files", { files: { ...declared, '__MACOSX/plan/._Stands.shp': 'junk' } }],
])('reads SWEREF 99 TM in %s', async (_, options) => {
  const [first, second] = await standsIn(zippedShapefile(ROWS, options));
  expect(first).toMatchObject({ number: '1', ageYears: 45, areaHa: 1 });
  expect(first.geometry.coordinates[0][0][0]).toBe(15);
  expect(second).not.toHaveProperty('ageYears');
});

it('leaves out a row that was deleted in the GIS', async () => {
  const zip = zippedShapefile([row(2, ROWS[0].cells, true), ROWS[1]], { files: declared });
  expect(await standsIn(zip)).toMatchObject([{ number: '2' }]);
});

it('asks for the encoding when column names come out garbled', async () => {
  const zip = zippedShapefile(ROWS, { encoding: 'utf8', files: declared });
  await expect(standsIn(zip)).rejects.toThrow('--encoding');
  expect((await standsIn(zip, 'utf-8'))[0].ageYears).toBe(45);
});

it('asks for the encoding when only a value comes out garbled', async () => {
  const zip = zippedShapefile([row(0, { AVDNR: '1Ö' })], { encoding: 'utf8', files: declared });
  await expect(standsIn(zip)).rejects.toThrow('--encoding');
  expect(await standsIn(zip, 'utf-8')).toMatchObject([{ number: '1Ö' }]);
});

it('refuses a table that ends inside its last value', async () => {
  const files = unzipSync(zippedShapefile([ROWS[0]], { files: declared }));
  files['plan/Stands.DBF'] = files['plan/Stands.DBF'].slice(0, -15);
  await expect(standsIn(zipSync(files))).rejects.toThrow('cut short');
});

it.each([
  ['half a .prj', { 'plan/Stands.prj': SWEREF_99_TM.slice(0, 150) }, 'cut short'],
  ['no .prj', {}, 'declares no coordinate system'],
  ['RT 90', { 'plan/Stands.prj': SWEREF_99_TM.replaceAll('SWEREF99', 'RT90') }, 'not supported'],
  ['two layers', { ...declared, 'roads.shp': '' }, 'must hold one .shp file'],
])('refuses a zip with %s', async (_, files, cause) => {
  await expect(standsIn(zippedShapefile(ROWS, { files }))).rejects.toThrow(cause);
});
