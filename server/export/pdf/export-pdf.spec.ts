import { DOMParser } from '@xmldom/xmldom';

import { upsert } from '@/domain/commands/command';
import { boxesMeet } from '@/domain/geometry/box';
import { applyChanges } from '@/domain/records/apply-changes';
import { byStandNumber } from '@/domain/stand-list/stand-number';
import { NOW } from '@/domain/testing/fixtures';
import { workedPlan } from '@/domain/testing/worked-plan';
import { seededRandom } from '@/server/demo/seeded-random';

import { exportPdf, writeDocument } from './export-pdf';
import { FRAME, planSheets, standsOn } from './map-sheets';
import { placeNumbers } from './place-numbers';

const loaded = ({ records, ...plan }) => ({
  plan,
  records,
  stands: byStandNumber(records.all('stand')),
});

function collect(node, key) {
  if (!node || typeof node !== 'object') return [];
  return [
    ...(key in node ? [node[key]] : []),
    ...Object.values(node).flatMap((each) => collect(each, key)),
  ];
}
function wordsIn(node) {
  if (typeof node === 'string') return node;
  if (Array.isArray(node)) return node.map(wordsIn).join(' ');
  return 'text' in node ? [node.text].flat().map(wordsIn).join('') : wordsIn(node.stack ?? []);
}
const rowsIn = (document) =>
  collect(document.content, 'body')
    .flat()
    .map((row) => row.map(wordsIn).filter(Boolean).join('|').replaceAll('\u00a0', ' '));

it('prints the figures of the plan that was worked by hand, in either language', () => {
  expect(rowsIn(writeDocument(loaded(workedPlan()), 'en'))).toEqual(
    expect.arrayContaining([
      'Productive forest|12.00|80.0',
      'Pine|949|49.9',
      'Total|12.00|100.0|≥1 900|190',
      expect.stringMatching(
        /^1\|4\.00\|3\.50\|95\|S2\|G28\|PG\|.*\|300\|1 050\|.*Final felling 2040 · 3\.50 ha · Removal 90% · 945/,
      ),
      '2040|5.00|1 017',
      '1|Planting (follow-up)|2|3.50|–',
      'Total|15.50|≥1 017',
    ]),
  );
  expect(rowsIn(writeDocument(loaded(workedPlan()), 'sv'))).toContain('Summa|15,50|≥1 017');
});

it('keeps a stand number that looks like markup as text, and prints a note of many pages', async () => {
  const plan = workedPlan();
  const [id] = plan.standIds;
  const note = { targetType: 'stand', targetId: id, text: 'Åsen\n'.repeat(300) };
  const changes = [
    upsert('stand', id, { number: '<g>&"' }),
    upsert('note', crypto.randomUUID(), note),
  ];
  const marked = loaded({ ...plan, records: applyChanges(plan.records, changes, NOW) });
  const [map] = collect(writeDocument(marked, 'sv').content, 'svg');
  const labels = new DOMParser().parseFromString(map, 'image/svg+xml').getElementsByTagName('text');
  expect([...labels].map((label) => label.textContent)).toContain('<g>&"');

  const countPages = async (each) =>
    Buffer.from(await exportPdf(each, 'sv'))
      .toString()
      .match(/\/Type \/Page\n/g).length;
  expect((await countPages(marked)) - (await countPages(loaded(plan)))).toBeGreaterThanOrEqual(5);
});

it('sets arrows and emoji in typefaces that have them', () => {
  const plan = { ...workedPlan(), name: '1→2 ✓ 🌲👍🏽 3 m³ ©' };
  expect(writeDocument(loaded(plan), 'sv').content[1].text).toEqual([
    { text: '1' },
    { text: '→', font: 'signs' },
    { text: '2 ' },
    { text: '✓', font: 'signs' },
    { text: ' ' },
    { text: '🌲👍🏽', font: 'emoji' },
    { text: ' 3 m³ ©' },
  ]);
});

it.each([1, 2, 3])(
  'gives each of 1200 stands its number on a sheet, touching no other: seed %i',
  (seed) => {
    const { between } = seededRandom(seed);
    const cuts = (count) =>
      Array.from({ length: count + 1 }, (_, index) => index * 120 + between(-50, 50));
    const [xs, ys] = [cuts(40), cuts(30)];
    const stands = xs.slice(1).flatMap((east, column) =>
      ys.slice(1).map((north, row) => {
        const [west, south] = [xs[column], ys[row]];
        // prettier-ignore
        const ring = [[west, south], [east, south], [east, north], [west, north], [west, south]];
        const middle = [(west + east) / 2, (south + north) / 2];
        return {
          number: String(column * 30 + row),
          outline: { type: 'Polygon', coordinates: [ring] },
          middle,
        };
      }),
    );
    const { details } = planSheets(stands, []);
    expect(details.length).toBeGreaterThan(1);
    const sheets = details.map((sheet) => placeNumbers(standsOn(sheet, stands), FRAME, []));
    expect(new Set(sheets.flat().map(({ number }) => number)).size).toBe(1200);
    for (const placed of sheets)
      expect(placed.filter((a) => placed.some((b) => a !== b && boxesMeet(a.box, b.box)))).toEqual(
        [],
      );
  },
);
