import { polygon, square } from '@/domain/testing/fixtures';

import { importPlan, standsAmong } from './import-plan';
import { readGeoJson } from './read-geojson';

const feature = (properties, geometry = square(0, 0)) => ({
  type: 'Feature',
  properties,
  geometry,
});
const textOf = (features, extra) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...extra });
const imported = (features, { columnChoices, ...extra } = {}) =>
  importPlan(readGeoJson(Buffer.from(textOf(features, extra))), { columnChoices });
const standOf = (properties, geometry) =>
  standsAmong(imported([feature({ number: 1, ...properties }, geometry)]).entries)[0];
const percents = (stand) => stand.speciesMix.map((share) => share.percent);

describe('columns', () => {
  it('matches Swedish and cut-off names in any case, and says which it ignored', () => {
    const { entries, ignoredColumns } = imported([
      feature({
        avdNr: 7,
        ALDER: 45,
        meanHeight: 9,
        Si: 't 24',
        hkl: 'g1',
        Ägoslag: 'myr',
        FID: 0,
      }),
    ]);
    expect(entries.map((entry) => entry.record)).toMatchObject([
      { number: '7', ageYears: 45, meanHeightM: 9, siteIndex: 'T24', cuttingClass: 'G1' },
      { class: 'mire', areaHa: 1 },
    ]);
    expect(ignoredColumns).toEqual(['FID']);
  });

  it('asks when two columns fit one field, and follows --column', () => {
    const features = [feature({ NR: 1, AVDNR: 2, ALD: 30, STATUS: 'aktiv' })];
    expect(() => imported(features)).toThrow('NR and AVDNR could each be number');
    expect(() => imported(features, { columnChoices: ['ageYears=X'] })).toThrow('NR, AVDNR');
    const columnChoices = ['number=avdnr', 'ageYears=ALD', 'status='];
    expect(standsAmong(imported(features, { columnChoices }).entries)).toMatchObject([
      { number: '2', ageYears: 30, status: 'unvisited' },
    ]);
  });
});

describe('values', () => {
  it('reads numbers written as text, and keeps empty apart from zero', () => {
    const stand = standOf({ HÖJD: '12,5', STAMANTAL: '1 200', VOLYM: 0, ÅLDER: '', GY: null });
    expect(stand).toMatchObject({ meanHeightM: 12.5, stemsPerHa: 1200, volumeM3ha: 0 });
    expect([stand.ageYears, stand.basalAreaM2]).toEqual([undefined, undefined]);
  });

  it('does not guess whether a separator marks thousands', () => {
    expect(() => standOf({ STAMANTAL: '1,200' })).toThrow('thousands or decimals');
    expect(standOf({ HÖJD: '14,600' }).meanHeightM).toBe(14.6);
  });

  it.each([
    [{ TALL: 6, GRAN: 3, LÖV: 1 }, [60, 30, 10]],
    [{ TALL: '60 %', GRAN: 40, LÖV: '' }, [60, 40]],
    [{ TALL: 0.25, GRAN: 0.75 }, [25, 75]],
    [{ TALL: 33, GRAN: 33, LÖV: 33 }, [34, 33, 33]],
    [{ TALL: 'X', GRAN: 0 }, [100]],
    [{ TALL: 0, GRAN: null }, []],
  ])('makes a mix of %j', (shares, expected) => {
    const stand = standOf(shares);
    expect([percents(stand), stand.status]).toEqual([expected, 'unvisited']);
  });

  it('flags a stand when some of its species are missing', () => {
    const { entries, warnings } = imported([feature({ NR: 1, TALL: 30, GRAN: 30, ASP: 40 })]);
    expect(entries[0].record.status).toBe('needsReview');
    expect(warnings).toEqual([expect.stringContaining('total 60')]);
  });
});

describe('outlines', () => {
  it('drops heights and turns rings one way', () => {
    const [ring] = square(0, 0).coordinates;
    const coordinates = [ring.map((position) => [...position, 120]).reverse()];
    expect(standOf({}, { type: 'Polygon', coordinates }).geometry).toEqual(square(0, 0));
  });

  it('makes one stand of each part', () => {
    const coordinates = [square(0, 0).coordinates, square(200, 0, 200).coordinates];
    const { entries } = imported([feature({ NR: 5 }, { type: 'MultiPolygon', coordinates })]);
    expect(standsAmong(entries)).toMatchObject([
      { number: '5', areaHa: 1 },
      { number: '5', areaHa: 4 },
    ]);
  });

  it('marks overlaps over 0.01 ha for review, and no smaller ones', () => {
    const features = [0, 98, 197.5].map((x, NR) => feature({ NR }, square(x, 0)));
    const statuses = standsAmong(imported(features).entries).map((stand) => stand.status);
    expect(statuses).toEqual(['needsReview', 'needsReview', 'unvisited']);
  });

  it('reads metres only when the file declares their system', () => {
    // prettier-ignore
    const ring = [[5e5, 665e4], [500_100, 665e4], [500_100, 6_650_200], [5e5, 665e4]];
    const features = [feature({ NR: 1 }, { type: 'Polygon', coordinates: [ring] })];
    const named = (name) => imported(features, { crs: { type: 'name', properties: { name } } });
    expect(named('urn:ogc:def:crs:EPSG::3006').entries[0].record.areaHa).toBe(1);
    expect(() => imported(features)).toThrow('declares no coordinate system');
    expect(() => named('EPSG:4326')).toThrow('in metres');
    expect(() => named('EPSG:3021')).toThrow('EPSG:3021 is not supported');
  });
});

it('lists every bad feature with its number and cause', () => {
  // prettier-ignore
  const bowTie = polygon([[0, 0], [100, 100], [100, 0], [0, 100]]);
  const features = [
    feature({ NR: '1a', ÅLDER: 'gammal' }),
    feature({ NR: 2 }),
    feature({ NR: 3 }, bowTie),
    feature({ NR: '', ÅLDER: -1 }, null),
  ];
  expect(() => imported(features)).toThrow(
    /^Nothing was imported\.\nFeature 1 \(stand 1a\): ÅLDER "gammal" is not a number\nFeature 3 \(stand 3\): The outline crosses.*\nFeature 4: ÅLDER -1 must be from 0 to 1000; NR is empty.*; It has no geometry$/,
  );
});

it('takes a byte-order mark, and another encoding only when it is named', () => {
  const text = textOf([feature({ ÅLDER: 45 })]);
  const { features } = readGeoJson(Buffer.from(`\uFEFF${text}`));
  expect(features[0].properties).toEqual({ ÅLDER: 45 });
  expect(() => readGeoJson(Buffer.from(text, 'latin1'))).toThrow('--encoding');
  expect(readGeoJson(Buffer.from(text, 'latin1'), 'windows-1252').features).toEqual(features);
});
