import { randomBytes } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';

import { localPlaneAt } from '@/domain/geometry/local-plane';
import { at, square } from '@/domain/testing/fixtures';

import {
  feature,
  filesBeside,
  geoJsonFile,
  imported,
  newPath,
  savedAs,
  written,
  zipped,
} from './testing/files';

const FEATURES = [
  feature({ AVDNR: '1Ö', ÅLDER: 45, HÖJD: 18.5 }),
  feature({ AVDNR: '2', ÅLDER: null, HÖJD: 0 }, square(100, 0)),
];
const STANDS = geoJsonFile(FEATURES);
const saved = (name, ...options) => savedAs(STANDS, newPath(name), ...options);
const shapefile = async (...options) =>
  filesBeside(await saved('a.shp', '-t_srs', 'EPSG:3006', ...options));
const text = (content) => Buffer.from(content);

async function expectStands(path, options) {
  const { stands } = await imported(path, options);
  expect(stands.map((each) => [each.number, each.ageYears, each.meanHeightM, each.areaHa])).toEqual(
    [
      ['1Ö', 45, 18.5, 1],
      ['2', undefined, 0, 1],
    ],
  );
  const offset = localPlaneAt(at(0, 0)).toMetres(stands[0].geometry.coordinates[0][0]);
  expect(Math.hypot(...offset)).toBeLessThan(0.01);
}

describe('formats and coordinate systems', () => {
  it.each([
    ['a.gpkg', '-t_srs EPSG:3008 -nlt MULTISURFACE -dim XYZM'],
    ['a.gpkg', '-t_srs EPSG:4619'],
    ['a.shp', '-t_srs EPSG:3021'],
    ['a.shp', '-t_srs EPSG:3857 -lco ENCODING=UTF-8'],
    ['a.geojson', '-t_srs EPSG:3021'],
    ['a.kml', '-f KML'],
  ])('reads %s saved with %s', async (name, options) => {
    await expectStands(await saved(name, ...options.split(' ')));
  });

  it("puts RT 90 where Lantmäteriet's direct projection does", async () => {
    const ring = [0, 100, 200, 0].map((step) => [1_500_000 + step, 6_650_000 + (step % 200)]);
    const file = geoJsonFile([feature({ NR: 1 }, { type: 'Polygon', coordinates: [ring] })]);
    const [shifted, direct] = await Promise.all(
      ['EPSG:3021', 'EPSG:3847'].map(
        async (crs) => (await imported(file, { crs })).stands[0].geometry.coordinates[0][0],
      ),
    );
    expect(Math.hypot(...localPlaneAt(direct).toMetres(shifted))).toBeLessThan(1);
  });

  it('refuses a datum that it cannot place, until the system is named', async () => {
    const files = filesBeside(await saved('a.shp', '-t_srs', 'EPSG:3021'));
    const prj = String(files['a.prj']).replace(/"[^"]*(RT_1990|RT90)[^"]*"/g, '"Local"');
    const zip = zipped({ ...files, 'a.prj': text(prj) });
    await expect(imported(zip)).rejects.toThrow('does not say how it lies against WGS84');
    await expectStands(zip, { crs: 'EPSG:3021' });
  });

  it('reads metres only when their system is named', async () => {
    const zip = zipped(omit(await shapefile(), 'a.prj'));
    await expect(imported(zip)).rejects.toThrow('declares no coordinate system');
    await expect(imported(zip, { crs: 'EPSG:4326' })).rejects.toThrow('does not fit');
    await expect(imported(zip, { crs: 'EPSG:1' })).rejects.toThrow('EPSG:1 is not known');
    await expectStands(zip, { crs: 'EPSG:3006' });
  });

  it('reads a KML number that was left empty as unknown, and a name as the number', async () => {
    const kml = readFileSync(await saved('a.kml', '-f', 'KML'), 'utf8')
      .replace(
        /(<Placemark>)([^]*?)<SimpleData name="AVDNR">(.*?)<\/SimpleData>/g,
        '$1<name>$3</name>$2',
      )
      .replace('<SimpleData name="HÖJD">0', '<SimpleData name="ÅLDER"></SimpleData>$&');
    expect(kml).not.toContain('<SimpleData name="AVDNR"');
    await expectStands(written('a.kmz', readFileSync(zipped({ 'doc.kml': text(kml) }))));
    await expect(imported(written('a.kml', kml.slice(0, -200)))).rejects.toThrow('not valid KML');
  });

  it("sees an open GeoPackage's last edits, and leaves its files alone", async () => {
    const path = await saved('a.gpkg', '-nln', 'a', '-lco', 'SPATIAL_INDEX=NO');
    const open = new DatabaseSync(path);
    open.exec('pragma journal_mode = wal; update a set ÅLDER = 46');
    const before = filesBeside(path);
    expect((await imported(path)).stands[0].ageYears).toBe(46);
    expect(filesBeside(path)).toEqual(before);
    open.close();
  });
});

describe('encodings', () => {
  it.each([
    ['no .cpg', {}],
    ["ArcGIS's Latin-1", { 'a.cpg': text('88591') }],
    ["QGIS's system encoding", { 'a.cpg': text('System') }],
  ])('reads Windows-1252 with %s', async (_, files) => {
    const own = omit(await shapefile('-lco', 'ENCODING=CP1252'), 'a.cpg');
    await expectStands(zipped({ ...own, ...files }));
  });

  it.each(['utf-8', 'cp850'])(
    'asks for the encoding when %s comes out garbled',
    async (encoding) => {
      const zip = zipped(omit(await shapefile('-lco', `ENCODING=${encoding}`), 'a.cpg'));
      await expect(imported(zip)).rejects.toThrow('--encoding');
      await expectStands(zip, { encoding });
    },
  );

  it('takes GeoJSON with a byte-order mark, and another encoding only when named', async () => {
    const json = readFileSync(STANDS, 'utf8');
    await expectStands(written('a.json', `\uFEFF${json}`));
    const latin = written('a.json', Buffer.from(json, 'latin1'));
    await expect(imported(latin)).rejects.toThrow('--encoding');
    await expectStands(latin, { encoding: 'windows-1252' });
  });
});

describe('Shapefiles and zips', () => {
  it("takes any case, no .shx, a Mac's extras and names that lead out of the zip", async () => {
    const files = mapKeys(omit(await shapefile(), 'a.shx'), (_, name) =>
      name === 'a.dbf' ? '../Skog/A.DBF' : `../Skog/${name}`,
    );
    const zip = zipped({ ...files, '__MACOSX/._a.shp': text('junk'), 'about.json': text('{}') });
    await expectStands(zip);
    expect(readdirSync(dirname(zip))).toEqual(['delivery.zip']);
  });

  it('leaves out a row that was deleted in the GIS', async () => {
    const files = await shapefile();
    files['a.dbf'].write('*', files['a.dbf'].readUInt16LE(8));
    expect((await imported(zipped(files))).stands).toMatchObject([{ number: '2' }]);
  });

  it.each(['a.shp', 'a.shx', 'a.dbf', 'a.prj'])(
    'refuses a Shapefile with %s cut short',
    async (part) => {
      const files = await shapefile();
      const zip = zipped({ ...files, [part]: files[part].subarray(0, -16) });
      await expect(imported(zip)).rejects.toThrow('damaged');
    },
  );

  it('refuses a table that is missing, or has fewer rows than there are shapes', async () => {
    const [files, short] = [await shapefile(), await shapefile('-limit', '1')];
    await expect(imported(zipped(omit(files, 'a.dbf')))).rejects.toThrow('no .dbf');
    const uneven = zipped({ ...files, 'a.dbf': short['a.dbf'] });
    await expect(imported(uneven)).rejects.toThrow('2 shapes, 1 rows');
  });

  it('refuses a zip by the size that it states, before unpacking it', async () => {
    const zip = readFileSync(zipped({ 'a.shp': randomBytes(2 ** 19) }));
    zip.writeUInt32LE(300 * 2 ** 20, zip.lastIndexOf('PK\x01\x02') + 24);
    await expect(imported(written('a.zip', zip))).rejects.toThrow('more than 256 MB');
  });
});

it('names the polygon layers, and takes --layer', async () => {
  const well = geoJsonFile([feature({ NR: 1 }, { type: 'Point', coordinates: at(5, 5) })]);
  const path = await saved('a.gpkg', '-nln', 'Bestånd');
  await savedAs(well, path, '-update', '-nln', 'Brunnar');
  await expectStands(path);
  await savedAs(geoJsonFile([feature({ NR: 9 })]), path, '-update', '-nln', 'Fastighet');
  await expect(imported(path)).rejects.toThrow('layers are "Bestånd", "Fastighet"');
  await expect(imported(path, { layer: 'Skog' })).rejects.toThrow('There is no layer "Skog"');
  await expectStands(path, { layer: 'bestånd' });
  copyFileSync(STANDS, `${dirname(path)}/Ny.geojson`);
  await expectStands(dirname(path), { layer: 'Ny' });
});
