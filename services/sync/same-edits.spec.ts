import { deleteStand } from '@/domain/commands/delete-stand';
import { addMarker, deleteMarker } from '@/domain/commands/edit-point';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { redrawBorder } from '@/domain/commands/redraw-border';
import { savePlot } from '@/domain/commands/save-plot';
import { at, plotAt } from '@/domain/testing/fixtures';
import { line } from '@/domain/testing/shapes';
import { twoPlanners } from '@/services/testing/two-planners';

let plan, server, me, colleague, bundle, first, second;
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle } = await twoPlanners());
  [first, second] = plan.standIds;
});
const age = () => editStand(first, { ageYears: 50 });

it.each([
  ['edit', age],
  ['deletion', () => deleteStand(first)],
  ['merge', () => mergeStands(first, second)],
  ['border', () => redrawBorder(first, line('100,0 120,50 100,100'))],
])('the same %s by both leaves no card, and writes nothing', async (_, edit) => {
  await colleague.runAndSync(edit());
  const before = await bundle();
  await me.runAndSync(edit());
  expect(me.replica.queue).toEqual([]);
  expect(await bundle()).toEqual(before);
});

it.each([
  ['another field', () => [age(), editStand(first, { meanHeightM: 12 })]],
  ['a plot', () => [savePlot({ values: plotAt(first), apply: { ageYears: 50 } })]],
])('the card stays if it also holds %s', async (_, edits) => {
  await colleague.runAndSync(age());
  await me.runAndSync(...edits());
  expect(await me.cards()).toHaveLength(1);
});

it('my deletion of a record that a restore has lost waits for it to come back', async () => {
  const restore = await server.backUp();
  await colleague.runAndSync(addMarker(at(10, 10), { type: 'hazard' }));
  await me.sync();
  await me.run(deleteMarker((await bundle()).markers[0].id));
  await restore();
  for (const device of [me, colleague, me]) await device.sync();
  expect([me.replica.queue, (await bundle()).markers]).toEqual([[], []]);
});
