import { propose, upsert } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
import { undo } from '@/domain/commands/undo';
import { bringForwardNow } from '@/domain/testing/work-commands';
import { twoPlanners } from '@/services/testing/two-planners';

const OLD = { volumeM3ha: 200, growthM3ha: 5, inventoryYear: 2017 };

it.each([
  ['keepMine', '2027 175'],
  ['drop', '2017 233'],
])('a disputed stand holds up no other that was brought forward (%s)', async (choice, first) => {
  const { plan, me, colleague, stand } = await twoPlanners();
  const ids = plan.standIds;
  const figures = async () =>
    (await Promise.all(ids.map(stand))).map((each) => `${each.inventoryYear} ${each.volumeM3ha}`);
  const makeOld = ids.map((id) => upsert('stand', id, OLD));
  await me.runAndSync(() => propose('edit', makeOld));
  await colleague.sync();
  await colleague.runAndSync(editStand(ids[0], { volumeM3ha: 233 }));
  await me.runAndSync(
    bringForwardNow(ids),
    editStand(ids[0], { volumeM3ha: 175 }),
    editStand(ids[1], { volumeM3ha: 180 }),
  );
  expect(await figures()).toEqual(['2017 233', '2027 180', '2027 250']);
  expect(await me.cards()).toMatchObject([{ actions: [{ changes: [{ entityId: ids[0] }] }, {}] }]);

  await me.choose(choice);
  expect(await figures()).toEqual([first, '2027 180', '2027 250']);
  expect(me.replica.queue).toEqual([]);
});

describe('bringing many stands forward', () => {
  async function oldPlan() {
    const planners = await twoPlanners();
    const [first, second, third] = planners.plan.standIds;
    await planners.me.runAndSync(() =>
      propose('edit', [
        upsert('stand', first, { ...OLD, status: 'unvisited' }),
        upsert('stand', second, { ...OLD, status: 'done' }),
        upsert('stand', third, { ...OLD, growthM3ha: null, status: 'done' }),
      ]),
    );
    await planners.colleague.sync();
    const shown = async () =>
      (await Promise.all(planners.plan.standIds.map(planners.stand))).map(
        (each) => `${each.inventoryYear} ${each.ageYears} ${each.volumeM3ha} ${each.status}`,
      );
    return { ...planners, shown, bringAll: bringForwardNow(planners.plan.standIds) };
  }

  it('skips unknown growth, changes no status, and does nothing a second time', async () => {
    const { me, shown, bringAll } = await oldPlan();
    const before = await shown();
    const { action } = await me.run(bringAll);
    expect(await me.run(bringAll)).toEqual({ type: 'unchanged' });
    await me.sync();
    expect(await shown()).toEqual([
      '2027 55 250 unvisited',
      '2027 55 250 done',
      '2017 45 200 done',
    ]);
    await me.runAndSync(undo(action));
    expect(await shown()).toEqual(before);
  });

  it('leaves what a colleague has measured, and their statuses, on "Keep mine"', async () => {
    const { plan, me, colleague, shown, bringAll } = await oldPlan();
    await colleague.runAndSync(
      editStand(plan.standIds[0], { volumeM3ha: 233, inventoryYear: 2027 }),
      editStand(plan.standIds[1], { status: 'needsReview' }),
    );
    await me.runAndSync(bringAll);
    await me.choose('keepMine');
    expect((await shown()).slice(0, 2)).toEqual([
      '2027 45 233 inProgress',
      '2027 55 250 needsReview',
    ]);
  });
});
