import { deleteStand } from '@/domain/commands/delete-stand';
import { drawStand } from '@/domain/commands/draw-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { splitStand } from '@/domain/commands/split-stand';
import { at, plotAt, square, treatment } from '@/domain/testing/fixtures';
import { createdBy, twoPlanners } from '@/services/testing/two-planners';

// What users of other field apps have met from their colleagues' edits, one test each.
let plan, server, me, colleague, addDevice, bundle, stand, first, second;
beforeEach(async () => {
  ({ plan, server, me, colleague, addDevice, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
});
afterEach(() => server.close());

const states = () => me.replica.queue.map((action) => action.state);
const age = (id, ageYears) => editStand(id, { ageYears });

it.each([
  ['keepMine', 50],
  ['drop', undefined],
])(
  'edit a stand that was deleted on the server: one conflict, and %s finishes',
  async (choice, ageYears) => {
    await colleague.runAndSync(deleteStand(first));
    await me.runAndSync(age(first, 50), savePlot({ values: plotAt(first) }), age(second, 60));
    expect(await me.cards()).toHaveLength(1);
    expect((await stand(second)).ageYears).toBe(60);
    await me.choose(choice);
    expect([states(), (await stand(first))?.ageYears]).toEqual([[], ageYears]);
    expect((await bundle()).landUseAreas).toHaveLength(ageYears ? 3 : 2);
  },
);

it('a pull ends during a half-typed form: the input is saved, and the remote edit still conflicts', async () => {
  const seen = (await me.view()).seen([first]);
  await colleague.runAndSync(age(first, 70));
  await me.sync();
  await me.run(age(first, 50), { seen });
  await me.sync();
  expect(states()).toEqual(['conflict']);
  expect([
    (await me.records()).get('stand', first).ageYears,
    (await stand(first)).ageYears,
  ]).toEqual([50, 70]);
});

it('"Keep mine" on an overlap, a "No action" clash and a missing record: each one ends', async () => {
  const restore = await server.backUp();
  // Its author would send it again, but never syncs after the restore.
  const author = await addDevice();
  const lostId = createdBy(await author.run(drawStand(square(0, 400))));
  await author.sync();
  await me.sync();
  await restore();
  await colleague.runAndSync(
    drawStand(square(0, 200)),
    saveTreatment({ values: treatment(first) }),
  );
  await me.runAndSync(
    drawStand(square(50, 200)),
    saveTreatment({ values: treatment(first, { category: 'noAction' }) }),
    age(lostId, 7),
  );
  expect(await me.choose('keepMine')).toMatchObject([{ type: 'set', entity: 'stand' }]);
  expect(await me.choose('keepMine')).toMatchObject([{ type: 'remove', entity: 'treatment' }]);
  expect(await me.choose('keepMine')).toMatchObject([{ type: 'restore', id: lostId }]);
  expect(states()).toEqual([]);
  const { treatments, landUseAreas } = await bundle();
  expect(treatments).toMatchObject([{ category: 'noAction' }]);
  expect(await stand(lostId)).toMatchObject({ ageYears: 7, areaHa: 1 });
  expect(landUseAreas.filter(({ standId }) => standId === lostId)).toHaveLength(1);
});

it('split offline, add plots to both halves, force a conflict: they wait whole, then apply whole', async () => {
  await colleague.runAndSync(age(first, 70));
  const part = createdBy(await me.run(splitStand(first, [at(60, -10), at(60, 110)])));
  await me.runAndSync(
    savePlot({ values: plotAt(first, 30) }),
    savePlot({ values: plotAt(part, 80) }),
  );
  expect(await bundle()).toMatchObject({ stands: { length: 3 }, samplePlots: [] });
  expect(await me.cards()).toMatchObject([{ actions: { length: 3 } }]);
  await me.choose('keepMine');
  expect(await bundle()).toMatchObject({ stands: { length: 4 }, samplePlots: { length: 2 } });
  expect(await stand(first)).toMatchObject({ ageYears: 70, areaHa: 0.6 });
});
