import { propose, upsert } from '@/domain/commands/command';
import { cutOutStand } from '@/domain/commands/cut-out-stand';
import { withDrawnStands } from '@/domain/commands/draw-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { redrawBorder } from '@/domain/commands/redraw-border';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { undo } from '@/domain/commands/undo';
import { environment, square, treatment } from '@/domain/testing/fixtures';
import { line, shape } from '@/domain/testing/shapes';
import { bringForwardNow, eastOf, markDone } from '@/domain/testing/work-commands';
import { queueDecision, queueUndoChoice } from '@/services/replica/queue-decision';
import { twoPlanners } from '@/services/testing/two-planners';

const OLD = { volumeM3ha: 200, growthM3ha: 5, inventoryYear: 2017 };
const THINNED = { category: 'thinning', removalPct: 30 };

let plan, server, me, colleague, bundle, stand, first, second;
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
  await me.runAndSync(editStand(first, OLD), editStand(second, { ...OLD, volumeM3ha: 100 }));
  await colleague.sync();
});

const live = async (key) => (await bundle())[key].filter((record) => !record.deleted);

/** The first stand and those that were made, as "number: volume, land use, treatments". */
async function describeStands() {
  const [stands, rows, treatments] = await Promise.all(
    ['stands', 'landUseAreas', 'treatments'].map(live),
  );
  return stands
    .filter(({ id }) => !plan.standIds.slice(1).includes(id))
    .map(({ id, number, volumeM3ha }) => {
      const own = (all) => all.filter(({ standId }) => standId === id);
      const landUse = own(rows).map((row) => `${row.class.slice(0, 4)} ${row.areaHa}`);
      return `${number}: ${volumeM3ha ?? '?'}, ${landUse.sort().join(' + ')}, ${own(treatments).length}`;
    })
    .sort();
}

const surveyFirst = () =>
  propose('edit', [
    upsert('stand', first, { volumeM3ha: 260 }),
    upsert('landUseArea', plan.records.children('landUseArea', first)[0].id, { areaHa: 0.8 }),
    upsert('landUseArea', environment.newId(), { standId: first, class: 'mire', areaHa: 0.2 }),
    upsert('treatment', environment.newId(), treatment(first)),
  ]);

const GROUND_EDITS = [
  [
    'a split',
    () => splitStand(first, line('75,-10 75,110')),
    ['1: 260, mire 0.15 + prod 0.6, 1', '4: 260, mire 0.05 + prod 0.2, 1'],
  ],
  [
    'a patch',
    () => cutOutStand(square(30, 30, 40)),
    ['1: 260, mire 0.2 + prod 0.64, 1', '4: 260, prod 0.16, 0'],
  ],
  [
    'a patch that cuts the stand in two',
    () => cutOutStand(shape('60,0 80,0 80,100 60,100')),
    ['1: 260, mire 0.15 + prod 0.45, 1', '4: 260, prod 0.2, 0', '5: 260, mire 0.05 + prod 0.15, 1'],
  ],
  [
    'a neighbour’s border that cuts the stand in two',
    () => redrawBorder(second, line('100,60 -10,60 -10,80 100,80')),
    ['1: 260, mire 0.15 + prod 0.45, 1', '4: 260, mire 0.05 + prod 0.15, 1'],
  ],
  [
    'an outline whose offcut became a stand',
    () =>
      withDrawnStands(reshapeStands({ [first]: shape('20,0 100,0 100,100 20,100') }), [
        square(0, 200, 50),
      ]),
    ['1: 260, mire 0.2 + prod 0.6, 1', '4: ?, prod 0.25, 0'],
  ],
];

describe('a colleague has surveyed the stand', () => {
  it.each(GROUND_EDITS)('"Keep mine" works %s out from that', async (_, edit, expected) => {
    await colleague.runAndSync(surveyFirst);
    await me.runAndSync(edit());
    await me.choose('keepMine');
    expect(await me.cards()).toEqual([]);
    expect(await describeStands()).toEqual(expected);
  });

  it.each(GROUND_EDITS)('%s can be kept, undone and kept again', async (_, edit, expected) => {
    await colleague.runAndSync(surveyFirst);
    await me.runAndSync(edit());
    const decision = { card: (await me.cards())[0], choice: 'keepMine' };
    const made = await queueDecision(me.replica, decision, environment);
    await me.sync();
    expect(await queueUndoChoice(me.replica, made, environment)).toMatchObject({
      type: 'resolved',
    });
    await me.sync();
    await me.choose('keepMine');
    expect(await describeStands()).toEqual(expected);
  });

  it.each(GROUND_EDITS.slice(0, 4))(
    '%s that a restore lost is not sent again with the old values',
    async (_, edit, expected) => {
      const restore = await server.backUp();
      await me.runAndSync(edit());
      await restore({ isAnnounced: true });
      await colleague.runAndSync(editStand(first, { volumeM3ha: 260 }));
      await me.sync();
      expect(await me.cards()).toHaveLength(1);
      await me.choose('keepMine');
      const volumes = (rows) => rows.map((row) => row.split(',')[0]);
      expect(volumes(await describeStands())).toEqual(volumes(expected));
    },
  );

  it.each([
    ['a merge', () => mergeStands(first, second)],
    ['a patch', () => cutOutStand(square(30, 30, 40))],
    ['bringing all forward', () => bringForwardNow(plan.standIds)],
  ])('nothing is written or asked of %s that I undid', async (_, edit) => {
    await colleague.runAndSync(surveyFirst, editStand(first, { status: 'done' }));
    const before = await bundle();
    await me.runAndSync(undo((await me.run(edit())).action));
    expect(await me.cards()).toEqual([]);
    expect(await bundle()).toEqual(before);
  });
});

describe('a colleague has changed the outline', () => {
  const areas = async () =>
    (await live('stands')).map(({ number, areaHa }) => `${number}: ${areaHa}`).sort();
  const splitFirst = (course) => () => splitStand(first, line(course));
  const [merge, cutOut] = [() => mergeStands(first, second), () => cutOutStand(square(10, 30, 40))];

  // prettier-ignore
  it.each([
    ['my split keeps the ground that they merged in', merge, splitFirst('25,-10 25,110'), ['1: 1.75', '3: 1', '4: 0.25']],
    ['also if that is then cut off', merge, splitFirst('75,-10 75,110'), ['1: 1', '3: 1', '4: 0.25', '5: 0.75']],
    ['my patch keeps it too', merge, cutOut, ['1: 1.84', '3: 1', '4: 0.16']],
    ['my patch leaves their part', splitFirst('75,-10 75,110'), cutOut, ['1: 0.59', '2: 1', '3: 1', '4: 0.25', '5: 0.16']],
    ['my split leaves their patch', cutOut, splitFirst('75,-10 75,110'), ['1: 0.59', '2: 1', '3: 1', '4: 0.16', '5: 0.25']],
  ])('%s', async (_, theirs, mine, expected) => {
    await colleague.runAndSync(theirs());
    await me.runAndSync(mine());
    await me.choose('keepMine');
    expect(await areas()).toEqual(expected);
  });
});

it('marks a stand in which we each recorded a thinning of our own', async () => {
  await colleague.runAndSync(markDone(await colleague.records(), first, THINNED));
  await me.runAndSync(markDone(await me.records(), first, THINNED));
  expect(await me.choose('keepMine')).toMatchObject([{ type: 'review', id: first }]);
});

it.each([
  ['thinned', THINNED, 190],
  ['felled', { category: 'finalFelling' }, 0],
])(
  'bringing a stand forward does not undo that a colleague has %s it',
  async (_, work, volumeM3ha) => {
    await colleague.runAndSync(markDone(await colleague.records(), first, work));
    await me.runAndSync(bringForwardNow([first]));
    // A felled stand is this year's, which leaves nothing to choose.
    if (volumeM3ha > 0) await me.choose('keepMine');
    expect(me.replica.queue).toEqual([]);
    expect(await stand(first)).toMatchObject({ inventoryYear: 2027, volumeM3ha });
  },
);

it('keeps a growth that I typed for a stand that a colleague has brought forward', async () => {
  await colleague.runAndSync(bringForwardNow([first]));
  await me.runAndSync(bringForwardNow([first], { growthM3ha: 7 }));
  await me.choose('keepMine');
  expect(await stand(first)).toMatchObject({ volumeM3ha: 250, growthM3ha: 7 });
});

it('a part that I felled gets the site index that a colleague has given its stand', async () => {
  await colleague.runAndSync(editStand(first, { siteIndex: 'G28', cuttingClass: 'S2' }));
  const records = await me.records();
  const part = eastOf(records.get('stand', first), 0.7);
  await me.runAndSync(markDone(records, first, { category: 'finalFelling', part }));
  await me.choose('keepMine');
  const felled = (await live('stands')).find(({ number }) => number === '4');
  expect(felled).toMatchObject({ siteIndex: 'G28', cuttingClass: 'K1', volumeM3ha: 0 });
});

describe('figures and their year stay together', () => {
  const thinFirst = async () => markDone(await me.records(), first, THINNED);

  it('when I thin old figures that a colleague has brought forward', async () => {
    await colleague.runAndSync(bringForwardNow(plan.standIds));
    await me.runAndSync(await thinFirst());
    expect(await me.choose('keepMine')).toMatchObject([
      { type: 'set', from: { volumeM3ha: 140 }, to: { volumeM3ha: 190 } },
    ]);
    expect(await stand(first)).toMatchObject({
      inventoryYear: 2027,
      ageYears: 55,
      volumeM3ha: 190,
    });
  });

  it('or else the stand is marked for review', async () => {
    await colleague.runAndSync(editStand(first, { inventoryYear: 2010 }));
    await me.runAndSync(await thinFirst());
    expect(await me.choose('keepMine')).toMatchObject([{ type: 'review' }]);
  });

  it('when I bring all forward and thin a stand whose age a colleague has corrected', async () => {
    await colleague.runAndSync(editStand(first, { ageYears: 60 }));
    await me.run(bringForwardNow(plan.standIds));
    await me.runAndSync(await thinFirst());
    await me.choose('keepMine');
    expect(await stand(first)).toMatchObject({
      inventoryYear: 2027,
      ageYears: 70,
      volumeM3ha: 175,
    });
  });
});
