import { randomUUID } from 'node:crypto';

import { upsert } from '@/domain/commands/command';
import { saveStandForm } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { splitStand } from '@/domain/commands/split-stand';
import { formValuesOf, standFormSchema } from '@/domain/forms/stand-form';
import { figuresOf } from '@/domain/plots/plot-figures';
import { applyChanges } from '@/domain/records/apply-changes';
import { NOW, plotAt, rowOfStands, treatment } from '@/domain/testing/fixtures';
import { line } from '@/domain/testing/shapes';
import { createStandIn } from '@/services/api/stand-in';
import { testDevice } from '@/services/testing/test-device';

const mix = (percents) =>
  Object.entries(percents).map(([species, percent]) => ({ species, percent }));
const FOLLOW_UPS = [{ category: 'planting', yearsAfter: 2, season: 'any' }];
const COUNTS = [
  { species: 'pine', basalAreaM2: 12, trees: 6 },
  { species: 'aspen', basalAreaM2: 4 },
];

let api, device, planId, first, second, plotId;
beforeEach(async () => {
  const plan = rowOfStands();
  [planId, [first, second], plotId] = [plan.id, plan.standIds, randomUUID()];
  const fromNewerRelease = [
    upsert('stand', first, {
      speciesMix: mix({ pine: 60, spruce: 10, aspen: 30 }),
      cuttingClass: 'Ö1',
      deadWoodM3ha: 8,
    }),
    upsert('stand', second, { speciesMix: mix({ spruce: 100 }) }),
    upsert('landUseArea', randomUUID(), { standId: first, class: 'water', areaHa: 0.1 }),
    upsert(
      'treatment',
      randomUUID(),
      treatment(first, { category: 'burning', priority: 4, followUps: FOLLOW_UPS }),
    ),
    upsert('samplePlot', plotId, { ...plotAt(first), basalAreas: COUNTS }),
  ];
  plan.records.putAll(applyChanges(plan.records, fromNewerRelease, NOW).ownEntries());
  api = createStandIn([{ ...plan, entries: plan.records.ownEntries() }], () => NOW);
  device = await testDevice({ api, planId });
});

async function runAndSync(command) {
  expect(await device.run(command)).toMatchObject({ type: 'saved' });
  await device.sync();
  expect(device.replica.queue).toEqual([]);
  return api.fetchBundle(planId);
}
const find = (records, id) => records.find((record) => record.id === id);

it('stay in a mix that is edited', async () => {
  const shown = formValuesOf((await device.records()).get('stand', first));
  const typed = { ...shown, percents: { ...shown.percents, pine: 50, spruce: 20 } };
  const { stands } = await runAndSync(saveStandForm(first, shown, standFormSchema.parse(typed)));
  expect(find(stands, first)).toMatchObject({
    speciesMix: mix({ pine: 50, spruce: 20, aspen: 30 }),
    cuttingClass: 'Ö1',
  });
});

it('pass from the other stand into a merged one', async () => {
  const { stands, landUseAreas } = await runAndSync(mergeStands(second, first));
  expect(find(stands, second)).toMatchObject({
    speciesMix: mix({ pine: 30, spruce: 55, aspen: 15 }),
    cuttingClass: 'Ö1',
    deadWoodM3ha: 8,
  });
  expect(landUseAreas).toContainEqual(expect.objectContaining({ standId: second, class: 'water' }));
});

it('are copied to both parts of a split', async () => {
  const { stands, treatments } = await runAndSync(splitStand(first, line('30,-10 30,110')));
  expect(stands.filter((stand) => stand.cuttingClass === 'Ö1')).toHaveLength(2);
  const copied = { category: 'burning', priority: 4, followUps: FOLLOW_UPS };
  expect(treatments).toMatchObject([copied, copied]);
});

it('stay in the rows of a plot that is counted again and applied', async () => {
  const basalAreas = [{ species: 'pine', basalAreaM2: 16 }, COUNTS[1]];
  const { samplePlots, stands } = await runAndSync(
    savePlot({ id: plotId, values: { basalAreas }, apply: figuresOf(basalAreas) }),
  );
  expect(samplePlots[0].basalAreas).toEqual([{ ...COUNTS[0], basalAreaM2: 16 }, COUNTS[1]]);
  expect(find(stands, first).speciesMix).toEqual(mix({ pine: 80, aspen: 20 }));
});

describe('from another program', () => {
  async function send(entity, payload) {
    const change = { entity, entityId: randomUUID(), op: 'upsert', baseVersion: 0, payload };
    const [result] = await api.postChanges([change]);
    return result;
  }

  it('are kept as keys of a row, within the limit on size', async () => {
    const plot = (row) => ({ ...plotAt(second), basalAreas: [{ ...COUNTS[0], ...row }] });
    expect(await send('samplePlot', plot())).toMatchObject({ status: 'ok' });
    const { samplePlots } = await api.fetchBundle(planId);
    expect(samplePlots.map(({ basalAreas }) => basalAreas[0].trees)).toEqual([6, 6]);
    for (const row of [{ long: 'x'.repeat(2001) }, { deep: { deeper: {} } }])
      expect(await send('samplePlot', plot(row))).toMatchObject({ reason: 'invalid' });
  });

  it.each([
    [{ category: 'thining' }, /^category: expected one of noAction, /],
    [{ priority: 45 }, /^priority: expected one of 1, 2, 3$/],
  ])('are refused as a choice that the stand does not hold: %j', async (fields, message) => {
    expect(await send('treatment', treatment(second, fields))).toMatchObject({
      reason: 'invalid',
      message: expect.stringMatching(message),
    });
  });
});
