import { propose, upsert } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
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
