import fc from 'fast-check';

import { findOutlineFault } from '@/domain/geometry/outline-fault';
import { at, polygon, square } from '@/domain/testing/fixtures';

import { feature, geoJsonFile, imported, mixOf } from './testing/files';

const planOf = (features, options) => imported(geoJsonFile(features), options);
const rowsOf = (rows, options) =>
  planOf(
    rows.map((cells, index) => feature({ NR: index + 1, ...cells }, square(index * 100, 0))),
    options,
  );
const standOf = async (cells, geometry) =>
  (await planOf([feature({ number: 1, ...cells }, geometry)])).stands[0];
const statuses = ({ stands }) => stands.map(({ status }) => status);

describe('columns', () => {
  it('matches Swedish and cut-off names in any case, and says which it ignored', async () => {
    const cells = { avdNr: 7, ALDER: 45, meanHeight: 9, Si: 't 24', hkl: 'g1', Ägoslag: 'myr' };
    const { entries, ignoredColumns } = await planOf([feature({ ...cells, FID: 0 })]);
    expect(entries.map((entry) => entry.record)).toMatchObject([
      { number: '7', ageYears: 45, meanHeightM: 9, siteIndex: 'T24', cuttingClass: 'G1' },
      { class: 'mire', areaHa: 1 },
    ]);
    expect(ignoredColumns).toEqual(['FID']);
  });

  it('asks when two columns fit one field, and follows --column', async () => {
    const features = [feature({ NR: 1, AVDNR: 2, ALD: 30, STATUS: 'aktiv' })];
    await expect(planOf(features)).rejects.toThrow('NR and AVDNR could each be number');
    await expect(planOf(features, { columnChoices: ['ageYears=X'] })).rejects.toThrow('NR, AVDNR');
    const columnChoices = ['number=avdnr', 'ageYears=ALD', 'status='];
    expect((await planOf(features, { columnChoices })).stands).toMatchObject([
      { number: '2', ageYears: 30, status: 'unvisited' },
    ]);
  });

  it('numbers every stand only when told to, or when there is no column to mistake', async () => {
    const features = [feature({ FIGUR: 7 })];
    await expect(planOf(features)).rejects.toThrow('No column holds the stand number');
    expect((await planOf(features, { columnChoices: ['number='] })).stands[0].number).toBe('1');
    expect((await planOf([feature(null)])).stands[0].number).toBe('1');
  });

  it('gives no number that a later row has', async () => {
    const { stands } = await rowsOf([{ NR: '' }, { NR: '16b' }, { NR: null }]);
    expect(stands.map(({ number }) => number)).toEqual(['17', '16b', '18']);
  });
});

describe('values', () => {
  it('reads numbers written as text, and keeps empty apart from zero', async () => {
    const stand = await standOf({
      HÖJD: '12,5',
      STAMANTAL: '1 200',
      VOLYM: 0,
      ÅLDER: '',
      GY: null,
    });
    expect(stand).toMatchObject({ meanHeightM: 12.5, stemsPerHa: 1200, volumeM3ha: 0 });
    expect([stand.ageYears, stand.basalAreaM2]).toEqual([undefined, undefined]);
  });

  it('does not guess whether a separator marks thousands', async () => {
    await expect(standOf({ STAMANTAL: '1,200' })).rejects.toThrow('thousands or decimals');
    expect((await standOf({ HÖJD: '14,600' })).meanHeightM).toBe(14.6);
  });

  it('marks a volume that only makes sense as the total of a 4 ha stand', async () => {
    const statusWith = async (VOLYM) =>
      (await standOf({ VOLYM, GY: 20, HÖJD: 20 }, square(0, 0, 200))).status;
    expect([await statusWith(190), await statusWith(760)]).toEqual(['unvisited', 'needsReview']);
  });

  it.each([{ MÅLKLASS: 'PG/NS' }, { HKL: 'G1/2' }, { ÄGOSLAG: 'Skog/myr' }, { ÄGOSLAG: 2 }])(
    'leaves %j to the planner',
    async (cells) => {
      const { stands, notes } = await rowsOf([cells]);
      expect(stands[0].status).toBe('needsReview');
      expect(notes[0].text).toContain(String(Object.values(cells)[0]));
    },
  );
});

describe('species', () => {
  it.each([
    [{ TALL: 6, GRAN: 3, LÖV: 1 }, [60, 30, 10]],
    [{ TALL: '60 %', GRAN: 40, LÖV: '' }, [60, 40]],
    [{ TALL: 0.25, GRAN: 0.75 }, [25, 75]],
    [{ TALL: 33, GRAN: 33, LÖV: 33 }, [34, 33, 33]],
    [{ TALL: 'X', GRAN: 0 }, [100]],
    [{ TALL: 0, GRAN: null }, []],
    [{ Andel_gran: 5, ASP: 3, GRÅAL: 1, LÖV: 1 }, [50, 50]],
  ])('makes a mix of %j', async (shares, expected) => {
    const stand = await standOf(shares);
    expect([Object.values(mixOf(stand)), stand.status]).toEqual([expected, 'unvisited']);
  });

  it('marks one missing tenth, and a row of percentages among tenths', async () => {
    const plan = await rowsOf([{ TALL: 10 }, { TALL: 9 }, { TALL: 'X' }, { TALL: 100 }]);
    expect(statuses(plan)).toEqual(['unvisited', 'needsReview', 'unvisited', 'needsReview']);
  });

  it('names a column that fills the gap, and marks its stands until it is read', async () => {
    const rows = [
      { GRAN: 100, LEHTI: 0, KOD: 5 },
      { GRAN: 10, LEHTI: 90, KOD: 5 },
      { GRAN: 0, LEHTI: 100, KOD: 5 },
      { GRAN: 95, LEHTI: 5, KOD: 5 },
    ];
    const plan = await rowsOf(rows);
    expect(statuses(plan)).toEqual(['unvisited', ...Array(3).fill('needsReview')]);
    expect(plan.warnings.filter((line) => line.includes('--column'))).toEqual([
      expect.stringContaining('otherDeciduous=LEHTI'),
    ]);
    const mended = await rowsOf(rows, { columnChoices: ['otherDeciduous=LEHTI'] });
    expect([mended.warnings, mixOf(mended.stands[2])]).toEqual([[], { otherDeciduous: 100 }]);
  });
});

describe('outlines', () => {
  it('drops heights, closes rings and turns them one way', async () => {
    const [ring] = square(0, 0).coordinates;
    const open = ring
      .map((position) => [...position, 120])
      .reverse()
      .slice(0, -1);
    const stand = await standOf({}, { type: 'Polygon', coordinates: [open] });
    expect(stand.geometry).toEqual(square(0, 0));
  });

  it('makes one stand of each part', async () => {
    const coordinates = [square(0, 0).coordinates, square(200, 0, 200).coordinates];
    const { stands } = await planOf([feature({ NR: 5 }, { type: 'MultiPolygon', coordinates })]);
    expect(stands).toMatchObject([
      { number: '5', areaHa: 1 },
      { number: '5', areaHa: 4 },
    ]);
  });

  it('marks overlaps over 0.01 ha for review, and no smaller ones', async () => {
    const plan = await planOf([0, 98, 197.5].map((x, NR) => feature({ NR }, square(x, 0))));
    expect(statuses(plan)).toEqual(['needsReview', 'needsReview', 'unvisited']);
    expect(plan.notes[0].text).toContain('överlappar avdelning 1 med 0,020 ha');
  });

  it('repairs a loop that moves the area a little, and leaves it for review', async () => {
    // prettier-ignore
    const looped = polygon([[0, 0], [120, 0], [100, -20], [100, 100], [0, 100]]);
    const { stands, notes } = await planOf([feature({ NR: 1 }, looped)]);
    expect(stands.map(({ areaHa }) => areaHa).sort()).toEqual([0.02, 1]);
    expect(notes[0].text).toContain('from 0.98 to 1.02 ha');
  });

  it('stores only sound outlines, whatever the corners', async () => {
    const corner = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => [x * 3, y * 3]);
    const rings = fc.sample(fc.array(corner, { minLength: 1, maxLength: 7 }), {
      seed: 1,
      numRuns: 200,
    });
    const shifted = rings.map((ring, index) => ring.map(([x, y]) => [x + index * 20, y]));
    const small = shifted.map((ring, NR) => feature({ NR }, polygon(ring)));
    const { stands } = await planOf(small);
    expect(stands.length).toBeGreaterThan(100);
    expect(stands.filter(({ geometry }) => findOutlineFault(geometry))).toEqual([]);
  });

  it('leaves out labels and rows with no ground, and tells the planner of lost stands', async () => {
    const { stands, warnings, notes } = await planOf([
      feature({ NR: 1 }),
      feature({ NR: 1 }, { type: 'Point', coordinates: at(50, 50) }),
      feature({ NR: 2, ÅLDER: 40 }, null),
    ]);
    expect(stands).toHaveLength(1);
    expect(warnings).toEqual([
      'Feature 2 (stand 1): It is a Point, and was left out',
      'Feature 3 (stand 2): It covers no ground, and was left out',
    ]);
    expect(notes).toMatchObject([{ targetType: 'plan', text: expect.stringMatching(/out: 2\.$/) }]);
  });
});

it('lists every feature that would take a guess, with its number and cause', async () => {
  // prettier-ignore
  const bowTie = polygon([[0, 0], [100, 100], [100, 0], [0, 100]]);
  const swapped = {
    ...square(0, 0),
    coordinates: [square(0, 0).coordinates[0].map(([x, y]) => [y, x])],
  };
  const features = [
    feature({ NR: '1a', ÅLDER: 'gammal' }),
    feature({ NR: 2 }),
    feature({ NR: 3 }, bowTie),
    feature({ NR: '', ÅLDER: -1 }, swapped),
  ];
  await expect(planOf(features)).rejects.toThrow(
    /^Nothing was imported\.\nFeature 1 \(stand 1a\): ÅLDER "gammal" is not a number\nFeature 3 \(stand 3\): The outline crosses.*from 0.00 to 0.50 ha\nFeature 4: ÅLDER -1 must be from 0 to 1000; .*East must come before north.*$/,
  );
});
