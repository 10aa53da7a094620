import sumBy from 'lodash/sumBy';

import { upsert } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { keepCutsOutOfNo } from '@/domain/commands/set-aside';
import { splitStand } from '@/domain/commands/split-stand';
import { undo } from '@/domain/commands/undo';
import { USUAL_CHAIN } from '@/domain/rules/treatment-steps';
import { treatment } from '@/domain/testing/fixtures';
import { eastOf, markDone, saveAgreeing } from '@/domain/testing/work-commands';
import { twoPlanners } from '@/services/testing/two-planners';

const THINNING = { category: 'thinning', removalPct: 30, plannedYear: 2019 };
const FELLING = {
  category: 'finalFelling',
  removalPct: 95,
  plannedYear: 2019,
  followUps: USUAL_CHAIN,
};
const OLD = { volumeM3ha: 200, growthM3ha: 5, inventoryYear: 2017 };

/** Both planners hold one treatment on the first stand, which has 200 m³sk on one hectare. */
async function proposed(fields) {
  const planners = await twoPlanners();
  const { plan, me, colleague, bundle } = planners;
  const [standId] = plan.standIds;
  await me.runAndSync(
    editStand(standId, OLD),
    saveTreatment({ values: treatment(standId, fields) }),
  );
  await colleague.sync();
  const [{ id }] = (await bundle()).treatments;
  const live = async (key) => (await bundle())[key].filter((record) => !record.deleted);
  /** With `across`, only east of that. */
  const mark = async (device, { across = 0, ...typed } = {}) => {
    const records = await device.records();
    const part = across ? eastOf(records.get('stand', standId), across) : undefined;
    return markDone(records, id, { ...typed, part });
  };
  return { ...planners, standId, id, live, mark };
}

describe('work carried out', () => {
  it('walks a chain step by step, counting from the years that it was done', async () => {
    const { me, mark, live } = await proposed({ ...FELLING, comment: 'Wet' });
    await me.runAndSync(await mark(me, { year: 2025 }));
    expect(await live('treatments')).toMatchObject([
      {
        category: 'soilScarification',
        plannedYear: 2026,
        removalPct: null,
        comment: null,
        followUps: [{ yearsAfter: 1 }, { yearsAfter: 9 }],
      },
    ]);
    for (let step = 0; step < 3; step++) await me.runAndSync(await mark(me));
    expect(await live('treatments')).toEqual([]);
    expect((await live('completedTreatments')).map(({ areaHa }) => areaHa)).toEqual([1, 1, 1, 1]);
  });

  it('makes a part its own stand, and the rest keeps its number and the proposal', async () => {
    const { me, mark, live, stand, standId } = await proposed(FELLING);
    await me.runAndSync(await mark(me, { across: 0.3 }));
    const [work] = await live('completedTreatments');
    expect(work).toMatchObject({ areaHa: 0.7, removedM3: 133 });
    expect(await stand(work.standId)).toMatchObject({ number: '4', areaHa: 0.7, volumeM3ha: 0 });
    expect(await stand(standId)).toMatchObject({ number: '1', areaHa: 0.3, volumeM3ha: 200 });
    expect(
      Object.fromEntries((await live('treatments')).map((each) => [each.standId, each.category])),
    ).toEqual({ [standId]: 'finalFelling', [work.standId]: 'soilScarification' });
  });

  it('is shared by a split, kept by a merge, and may stand beside "No action"', async () => {
    const { me, mark, live, stand, standId } = await proposed(THINNING);
    await me.runAndSync(
      await mark(me),
      saveTreatment({ values: treatment(standId, { category: 'noAction' }) }),
      splitStand(standId, eastOf(await stand(standId), 0.75).line),
    );
    const shares = async () =>
      (await live('completedTreatments')).map((each) => [each.areaHa, each.removedM3]).sort();
    expect(await shares()).toEqual([
      [0.25, 15],
      [0.75, 45],
    ]);
    const part = (await live('stands')).find(({ number }) => number === '4');
    await me.runAndSync(mergeStands(standId, part.id));
    expect(await live('completedTreatments')).toMatchObject([{ standId }, { standId }]);
  });

  it('can be marked again after Undo, but not twice', async () => {
    const { me, mark, live } = await proposed(THINNING);
    const [first, again] = [await mark(me), await mark(me)];
    await me.runAndSync(undo((await me.run(first)).action), first);
    expect(await me.run(again)).toMatchObject({ violation: { rule: 'recordedTwice' } });
    expect(await live('completedTreatments')).toHaveLength(1);
  });
});

describe.each(['keepMine', 'drop'])('two planners mark one treatment, then %s', (choice) => {
  const isMine = choice === 'keepMine';

  it.each([
    ['a thinning', THINNING, 140],
    ['a chain on half the stand', { ...FELLING, areaSharePct: 50 }, 105],
    ['work that changes no figure', { category: 'cleaning' }, 200],
  ])('%s is recorded once', async (_, fields, volumeM3ha) => {
    const { me, colleague, mark, live, stand, standId } = await proposed(fields);
    await colleague.runAndSync(await mark(colleague, { year: 2021 }));
    await me.runAndSync(await mark(me, { year: 2023 }));
    const asked = await me.choose(choice);
    if (isMine) expect(asked).toEqual([]);
    expect(await me.cards()).toEqual([]);
    expect(await live('completedTreatments')).toMatchObject([{ year: isMine ? 2023 : 2021 }]);
    expect(await live('treatments')).toHaveLength(fields.followUps ? 1 : 0);
    expect(await stand(standId)).toMatchObject({ volumeM3ha });
  });

  it.each([
    [1, 2, 'planting'],
    [2, 2, 'planting'],
    [2, 1, isMine ? 'planting' : 'soilScarification'],
  ])('%i steps of mine and %i of theirs leave %s next', async (mine, theirs, category) => {
    const { me, colleague, mark, live } = await proposed(FELLING);
    for (let step = 0; step < theirs; step++) await colleague.runAndSync(await mark(colleague));
    for (let step = 0; step < mine; step++) await me.run(await mark(me));
    await me.sync();
    await me.choose(choice);
    expect(await live('completedTreatments')).toHaveLength(category === 'planting' ? 2 : 1);
    expect(await live('treatments')).toMatchObject([{ category }]);
  });

  it.each([
    [0.4, 0.42, isMine ? 0.6 : 0.58],
    [0.42, 0.4, isMine ? 0.58 : 0.6],
    [0.4, 0, 1],
    [0, 0.4, isMine ? 1 : 0.6],
  ])('east of %f and east of %f count no ground twice', async (mine, theirs, totalHa) => {
    const { me, colleague, mark, live } = await proposed(FELLING);
    await colleague.runAndSync(await mark(colleague, { across: theirs }));
    await me.runAndSync(await mark(me, { across: mine }));
    await me.choose(choice);
    expect(await me.cards()).toEqual([]);
    const work = await live('completedTreatments');
    expect(sumBy(work, 'areaHa')).toBeCloseTo(totalHa);
    expect(sumBy(work, 'removedM3')).toBeCloseTo(totalHa * 190, 0);
  });

  it('it is recorded once in the stand that it was merged into', async () => {
    const { plan, me, colleague, mark, live, standId } = await proposed(THINNING);
    await colleague.runAndSync(
      await mark(colleague),
      mergeStands(plan.standIds[1], standId, 'spread'),
    );
    await me.runAndSync(await mark(me));
    await me.choose(choice);
    expect(await live('completedTreatments')).toMatchObject([
      { standId: plan.standIds[1], areaHa: 1 },
    ]);
  });
});

it('refuses "No action" with follow-ups, as one, or as work carried out', async () => {
  const { me, standId, id, live } = await proposed(FELLING);
  const [{ version }] = await live('treatments');
  const change = (payload) => ({
    entity: 'treatment',
    entityId: id,
    op: 'upsert',
    baseVersion: version,
    payload,
  });
  const work = { standId, category: 'noAction', year: 2020, areaHa: 1 };
  const results = await me.api.postChanges([
    change({ category: 'noAction' }),
    change({ followUps: [{ ...USUAL_CHAIN[0], category: 'noAction' }] }),
    change({ followUps: Array(7).fill(USUAL_CHAIN[0]) }),
    { ...upsert('completedTreatment', crypto.randomUUID(), work), baseVersion: 0 },
  ]);
  expect(results.map(({ message }) => message)).toEqual([
    '"No action" cannot have follow-ups',
    'followUps.0.category: "No action" is not work',
    expect.stringMatching(/^followUps: .*6/),
    'category: "No action" is not work',
  ]);
});

it('keeps "No action" alone when it meets a colleague’s new follow-ups', async () => {
  const { me, colleague, id, live } = await proposed(THINNING);
  await colleague.runAndSync(saveTreatment({ id, values: { followUps: USUAL_CHAIN } }));
  await me.runAndSync(saveTreatment({ id, values: { category: 'noAction' } }));
  expect(await me.choose('keepMine')).toMatchObject([{ type: 'set', to: { followUps: [] } }]);
  expect(await live('treatments')).toMatchObject([{ category: 'noAction', followUps: [] }]);
});

it('asks where a treatment goes on a full stand, and touches shares only for another part', async () => {
  const { me, standId, id, live } = await proposed({ ...THINNING, plannedYear: 2029 });
  const values = treatment(standId, { category: 'finalFelling', areaSharePct: 50 });
  const { type, placements } = await me.run(saveTreatment({ values }));
  expect([type, placements.map(({ order }) => order)]).toEqual([
    'choosePlacement',
    ['after', 'before'],
  ]);
  expect(await me.run(saveTreatment({ values, placement: 'apart' }))).toMatchObject({
    type: 'lowerShares',
  });
  await me.runAndSync(saveTreatment({ values, placement: placements[0] }));
  expect(await live('treatments')).toMatchObject([
    { id, areaSharePct: 100, followUps: [{ category: 'finalFelling', yearsAfter: 10 }] },
  ]);
});

it('asks before NO and a cut meet, whichever comes first', async () => {
  const later = { category: 'thinning', yearsAfter: 5, season: 'any' };
  const { me, standId, id, live, stand } = await proposed({
    category: 'cleaning',
    followUps: [later],
  });
  const setAside = editStand(standId, { goalClass: 'NO' });
  expect(await me.run(keepCutsOutOfNo(setAside))).toMatchObject({ treatments: [{ id }] });
  await me.runAndSync(keepCutsOutOfNo(setAside, { [standId]: { mayRemove: [id] } }));
  expect(await live('treatments')).toMatchObject([{ category: 'cleaning', followUps: [] }]);

  const input = { id, values: { followUps: [later] } };
  expect(await me.run(saveTreatment(input))).toEqual({ type: 'leaveNo' });
  await me.runAndSync(saveAgreeing(input));
  expect(await stand(standId)).toMatchObject({ goalClass: 'PF' });
});
