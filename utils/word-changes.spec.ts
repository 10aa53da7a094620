import { CATALOGUE } from '@/constants/translations/catalogue';
import { deleteStand } from '@/domain/commands/delete-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { splitStand } from '@/domain/commands/split-stand';
import { at, NOW, rowOfStands, treatment } from '@/domain/testing/fixtures';
import { createStandIn } from '@/services/api/stand-in';
import { testDevice } from '@/services/testing/test-device';

import { createFormat } from './create-format';
import { wordAction } from './word-changes';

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
