import { propose, remove, upsert } from '@/domain/commands/command';
import { editStand, saveLandUse } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { keepCutsOutOfNo } from '@/domain/commands/set-aside';
import { splitStand } from '@/domain/commands/split-stand';
import { undo } from '@/domain/commands/undo';
import { takeBack } from '@/domain/history/take-back';
import { at, environment, NOW, treatment } from '@/domain/testing/fixtures';
import { twoPlanners } from '@/services/testing/two-planners';

const id = environment.newId();

/** Stand 1 is to be thinned, and stand 2 is NO. */
async function neighbours(goalClass = null) {
  const planners = await twoPlanners();
  const [first, second] = planners.plan.standIds;
  await planners.me.runAndSync(() =>
    propose('edit', [
      upsert('treatment', id, treatment(first)),
      upsert('stand', first, { goalClass }),
      upsert('stand', second, { goalClass: 'NO' }),
    ]),
  );
  await planners.colleague.sync();
  const describeFirst = async () => [
    (await planners.stand(first)).goalClass,
    (await planners.bundle()).treatments.filter(({ deleted }) => !deleted).length,
  ];
  return { ...planners, first, second, describeFirst };
}

describe.each([null, 'PG'])('merging NO into a stand of class %s with a thinning', (own) => {
  const ANSWERS = [
    [{ mayRemove: [id] }, ['NO', 0]],
    [{ goalClass: 'PF' }, ['PF', 1]],
  ];

  it.each(ANSWERS)('asks, and saves the answer %j', async (answer, expected) => {
    const { me, first, second, describeFirst } = await neighbours(own);
    const merge = mergeStands(first, second);
    expect(await me.run(keepCutsOutOfNo(merge))).toMatchObject({
      type: 'cutInNo',
      setAside: { number: '2' },
      treatments: [{ id }],
    });
    await me.runAndSync(keepCutsOutOfNo(merge, { [first]: answer }));
    expect(await describeFirst()).toEqual(expected);
  });

  it.each(ANSWERS)('keeps the answer %j through a conflict', async (answer, expected) => {
    const { me, colleague, first, second, describeFirst, stand } = await neighbours(own);
    await colleague.runAndSync(editStand(second, { ageYears: 65 }));
    await me.runAndSync(keepCutsOutOfNo(mergeStands(first, second), { [first]: answer }));
    await me.choose('keepMine');
    expect(await describeFirst()).toEqual(expected);
    expect(await stand(first)).toMatchObject({ ageYears: 55, areaHa: 2 });
  });
});

it('does not ask when the NO stand is kept, since the other’s treatments go', async () => {
  const { me, first, second } = await neighbours();
  await me.runAndSync(keepCutsOutOfNo(mergeStands(second, first)));
});

it('asks before a felling is taken back into a stand that has since become NO', async () => {
  const { me, first } = await neighbours();
  const { action } = await me.run(() => propose('delete', [remove('treatment', id)]));
  await me.run(editStand(first, { goalClass: 'NO' }));
  expect(await me.run(keepCutsOutOfNo(takeBack({ ...action, at: NOW }, [])))).toMatchObject({
    type: 'cutInNo',
    kind: 'takeBack',
  });
});

it('leaves a clash that was there before to be split, edited and undone', async () => {
  const { me, first } = await neighbours('NO');
  const { action } = await me.run(editStand(first, { goalClass: 'PG' }));
  const commands = [
    undo(action),
    saveTreatment({ id, values: { comment: 'Ask the owner' } }),
    splitStand(first, [at(40, -5), at(40, 105)]),
  ];
  await me.runAndSync(...commands.map((command) => keepCutsOutOfNo(command)));
});

it('marks the stand for review where my cut crosses a colleague’s NO', async () => {
  const { me, colleague, plan, stand } = await twoPlanners();
  const [standId] = plan.standIds;
  await colleague.runAndSync(editStand(standId, { goalClass: 'NO' }));
  await me.runAndSync(saveTreatment({ values: treatment(standId) }));
  await me.sync();
  expect(await stand(standId)).toMatchObject({ goalClass: 'NO', status: 'needsReview' });
});

it('says so, and marks it, where keeping my NO leaves a colleague’s new cut', async () => {
  const { me, colleague, plan, stand } = await twoPlanners();
  const [standId] = plan.standIds;
  const thin = saveTreatment({ values: treatment(standId) });
  await colleague.runAndSync(editStand(standId, { goalClass: 'PG' }), thin);
  await me.runAndSync(editStand(standId, { goalClass: 'NO' }));
  expect(await me.choose('keepMine')).toMatchObject([{ type: 'review', id: standId }]);
  expect(await stand(standId)).toMatchObject({ goalClass: 'NO', status: 'needsReview' });
});

it('takes forest work from a stand that becomes mire, and leaves what comes before it', async () => {
  const { me, first, bundle } = await neighbours();
  const followUps = [{ category: 'planting', yearsAfter: 2, season: 'any' }];
  await me.run(saveTreatment({ id, values: { category: 'conservation', followUps } }));
  const records = await me.records();
  const [{ id: recordId }] = records.children('landUseArea', first);
  const row = { recordId, class: 'productiveForest', areaHa: 1 };
  const loss = { treatments: records.children('treatment', first) };
  await me.runAndSync(saveLandUse(first, [row], [{ ...row, class: 'mire' }], loss));
  expect((await bundle()).treatments).toMatchObject([{ category: 'conservation', followUps: [] }]);
});
