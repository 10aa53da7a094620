import { CATALOGUE } from '@/constants/translations/catalogue';
import { deleteStand } from '@/domain/commands/delete-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { splitStand } from '@/domain/commands/split-stand';
import { at, NOW, rowOfStands, square, treatment } from '@/domain/testing/fixtures';
import { createStandIn } from '@/services/api/stand-in';
import { testDevice } from '@/services/testing/test-device';

import { createFormat } from './create-format';
import { describeRefusal } from './describe-refusal';
import { wordAction, wordDifferences } from './word-changes';

const plan = rowOfStands();
const [id] = plan.standIds;

it.each([
  ['en', 'Stand 1: age 45 → 50', editStand(id, { ageYears: 50 })],
  ['sv', 'Avdelning 1: medelhöjd – → 12,5', editStand(id, { meanHeightM: 12.5 })],
  ['en', 'Stand 1, treatment (Thinning): added', saveTreatment({ values: treatment(id) })],
  ['en', 'Stand 1: split, new part 4', splitStand(id, [at(60, -10), at(60, 110)])],
  ['en', 'Stand 1: deleted', deleteStand(id)],
])('words a change in %s as "%s"', async (language, line, command) => {
  const device = await testDevice({ api: createStandIn([plan], () => NOW), planId: plan.id });
  const { action } = await device.run(command);
  const wording = {
    texts: CATALOGUE[language],
    format: createFormat(language, true),
    records: await device.records(),
  };
  expect(wordAction(action, wording)).toEqual([line]);
});

const wordingIn = (unitsHa) => ({
  texts: CATALOGUE.en,
  format: createFormat('en', unitsHa),
  records: plan.records,
});

it.each([
  ['winter.', 'summer.', '…brook, so fell in winter. → …brook, so fell in summer.'],
  ['winter.', 'winter. Ask Eva.', '…so fell in winter. → …so fell in winter. Ask Eva.'],
])('shows where a long note differs: "%s" and "%s"', (from, to, words) => {
  const start = 'The ground is soft all along the brook, so fell in ';
  const sides = [{ text: start + from }, { text: start + to }] as const;
  expect(wordDifferences(['text'], sides, wordingIn(true))).toContain(words);
});

it('words a changed area in the chosen unit', () => {
  const sides = [
    { areaHa: 0.6, geometry: square(0, 0, 10) },
    { areaHa: 0.05, geometry: square(0, 0, 20) },
  ] as const;
  expect(wordDifferences(['areaHa', 'geometry'], sides, wordingIn(false))).toMatch(
    /6\s000 m² → 500 m², .* 100 m² → 400 m²$/,
  );
});

it.each([
  [true, 0.25, 'by 0.25 ha. The limit is 0.01 ha.'],
  [true, 0.01002, 'by 0.0101 ha. The limit is 0.01 ha.'],
  [false, 0.025, 'by 250 m². The limit is 100 m².'],
  [false, 0.01002, 'by 101 m². The limit is 100 m².'],
])('words an overlap in the chosen unit (hectares: %s, %d)', (unitsHa, overlapHa, words) => {
  const { texts, format } = wordingIn(unitsHa);
  const refusal = {
    type: 'violation',
    violation: { rule: 'overlap', otherNumber: '2', overlapHa },
  };
  expect(describeRefusal(refusal, texts, format)).toBe(`It overlaps stand 2 ${words}`);
});

it('says how far a marker was moved', () => {
  const [from, to] = [at(0, 0), at(30, 40)].map(([lon, lat]) => ({ lon, lat }));
  expect(wordDifferences(['lat', 'lon'], [from, to], wordingIn(true))).toMatch(/^moved 50\sm$/);
});
