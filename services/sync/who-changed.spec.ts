import { editStand } from '@/domain/commands/edit-stand';
import { indexChanges, lastChangeOf } from '@/domain/sync/last-change';
import { twoPlanners } from '@/services/testing/two-planners';

it('tells a colleague’s changes from mine, also under my unsynced edit', async () => {
  const { plan, me, colleague, stand } = await twoPlanners();
  const [theirs, mine] = plan.standIds;
  await colleague.runAndSync(editStand(theirs, { ageYears: 50 }));
  await me.runAndSync(editStand(mine, { ageYears: 60 }));
  await me.run(editStand(theirs, { volumeM3ha: 100 }));

  const [them, myself] = [(await stand(theirs)).updatedBy, (await stand(mine)).updatedBy];
  const view = await me.view();
  const changes = indexChanges(view, myself);
  expect(them).not.toBe(myself);
  expect(changes.size).toBe(2);
  expect(changes.get(theirs)).toMatchObject({ last: { by: null }, byColleague: { by: them } });
  expect(changes.get(mine)).toEqual({ last: lastChangeOf(mine, view), byColleague: undefined });
});
