import { deleteStand } from '@/domain/commands/delete-stand';
import { drawStand } from '@/domain/commands/draw-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { deleteTreatment, saveTreatment } from '@/domain/commands/save-treatment';
import { undo } from '@/domain/commands/undo';
import { previewCard } from '@/domain/sync/conflicts/preview';
import { environment, plotAt, square, treatment } from '@/domain/testing/fixtures';
import { FAULTS } from '@/services/testing/simulation/network';
import { twoPlanners } from '@/services/testing/two-planners';

import { queueDecision } from './queue-decision';

let plan, server, me, colleague, bundle, stand, first, second;
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
});
afterEach(() => server.close());

const share = (areaSharePct) => saveTreatment({ values: treatment(first, { areaSharePct }) });
const shares = async () => (await bundle()).treatments.map((each) => each.areaSharePct).sort();
const decide = (card, choice) => queueDecision(me.replica, { card, choice }, environment);

it('keeps only the fields that I changed, and not one that I changed back', async () => {
  await colleague.runAndSync(editStand(first, { ageYears: 70, volumeM3ha: 200 }));
  await me.runAndSync(
    ...[{ ageYears: 50 }, { meanHeightM: 9 }, { ageYears: 45 }].map((each) =>
      editStand(first, each),
    ),
  );
  expect(await me.choose('keepMine')).toEqual([]);
  expect(await stand(first)).toMatchObject({
    ageYears: 70,
    volumeM3ha: 200,
    meanHeightM: 9,
    version: 3,
  });
});

it('does nothing when the server has moved since the card was shown', async () => {
  await colleague.runAndSync(editStand(first, { ageYears: 70 }));
  await me.runAndSync(editStand(first, { ageYears: 50 }));
  const [shown] = await me.cards();
  await colleague.runAndSync(editStand(first, { ageYears: 80 }));
  await me.sync();
  expect(await decide(shown, 'keepMine')).toEqual({ type: 'changed' });
});

it('waits while the outcome of a member is unknown', async () => {
  const seen = (await me.view()).seen([first]);
  await colleague.runAndSync(editStand(first, { ageYears: 70 }));
  await me.sync();
  me.useLink(FAULTS.lostReply);
  await me.runAndSync(editStand(first, { meanHeightM: 9 }));
  await me.run(editStand(first, { ageYears: 50 }), { seen });
  expect(await decide((await me.cards())[0], 'drop')).toEqual({ type: 'waiting' });
});

it.each([
  ['keepMine', [30, 70]],
  ['fitMine', [40, 60]],
])('%s brings shares down to 100', async (choice, expected) => {
  await colleague.runAndSync(share(60));
  await me.runAndSync(share(70));
  expect(await me.choose(choice)).toMatchObject([{ type: 'set' }]);
  expect(await shares()).toEqual(expected);
});

it('trims my outline when I ask it to fit', async () => {
  await colleague.runAndSync(drawStand(square(0, 200)));
  await me.runAndSync(drawStand(square(75, 200)));
  expect(await me.choose('fitMine')).toMatchObject([
    { type: 'set' },
    { type: 'renumber', to: '5' },
  ]);
  expect((await bundle()).landUseAreas.map((row) => row.areaHa).sort()).toEqual([0.75, 1, 1, 1, 1]);
});

it('takes along the card that a repair would touch', async () => {
  const [{ entityId: id }] = (await me.run(share(100))).action.changes;
  await me.sync();
  await colleague.sync();
  await colleague.runAndSync(saveTreatment({ id, values: { season: 'winter' } }));
  await me.runAndSync(saveTreatment({ id, values: { areaSharePct: 60 } }), share(40));
  expect(await me.choose('keepMine', 1)).toMatchObject([{ type: 'join', id }]);
  expect([me.replica.queue, await shares()]).toEqual([[], [40, 60]]);
});

it.each([
  ['deleting its stand removes', () => deleteStand(first), 'remove', 0],
  ['merging its stand moves', () => mergeStands(second, first), 'move', 1],
])('%s a plot that I never saw, after saying so', async (_, command, type, plotsLeft) => {
  await colleague.runAndSync(savePlot({ values: plotAt(first) }));
  await me.runAndSync(command());
  expect(await me.choose('keepMine')).toMatchObject([{ type, entity: 'samplePlot' }]);
  expect(await bundle()).toMatchObject({
    stands: { length: 2 },
    samplePlots: { length: plotsLeft },
  });
});

it('restores what was deleted with a stand, and not what was deleted before', async () => {
  const [{ entityId: id }] = (await colleague.run(share(30))).action.changes;
  await colleague.runAndSync(share(50), deleteTreatment(id), deleteStand(first));
  await me.runAndSync(savePlot({ values: plotAt(first) }));
  expect(await me.choose('keepMine')).toEqual([{ type: 'restore', entity: 'stand', id: first }]);
  expect(await shares()).toEqual([50]);
});

it('shows a restore that I undid as the deletion that it is', async () => {
  await colleague.runAndSync(deleteStand(first));
  await me.runAndSync(savePlot({ values: plotAt(first) }));
  const decision = { card: (await me.cards())[0], choice: 'keepMine' };
  const { question: agreed } = await queueDecision(me.replica, decision, environment);
  const { added } = await queueDecision(me.replica, { ...decision, agreed }, environment);
  await me.sync();
  await colleague.sync();
  await colleague.runAndSync(share(50));
  await me.runAndSync(undo(added[0]));

  const view = await me.view();
  const { comparisons } = previewCard((await me.cards())[0], view, me.replica.queue, environment);
  expect(comparisons).toContainEqual(expect.objectContaining({ id: first, mine: undefined }));
});

it("keeps an unassigned plan's work on one card, and sends it once the plan is back", async () => {
  await server.assign(me.userId, false);
  await me.runAndSync(editStand(first, { ageYears: 50 }), editStand(second, { ageYears: 60 }));
  expect(await me.cards()).toMatchObject([{ kind: 'failed', actions: { length: 2 } }]);
  await colleague.runAndSync(editStand(second, { ageYears: 70 }));
  await server.assign(me.userId, true);
  await me.sync();
  expect([(await stand(first)).ageYears, (await stand(second)).ageYears]).toEqual([50, 70]);
  expect(await me.cards()).toMatchObject([{ kind: 'conflict' }]);
});

it('lets an unassigned plan go once its work is discarded', async () => {
  await server.assign(me.userId, false);
  await me.runAndSync(editStand(first, { ageYears: 50 }));
  await me.choose('drop');
  expect(me.replica.plan(plan.id)).toBeUndefined();
});
