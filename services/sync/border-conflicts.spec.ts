import { propose, upsert } from '@/domain/commands/command';
import { cutOutStand } from '@/domain/commands/cut-out-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { redrawBorder } from '@/domain/commands/redraw-border';
import { splitStand } from '@/domain/commands/split-stand';
import { environment, square } from '@/domain/testing/fixtures';
import { line } from '@/domain/testing/shapes';
import { twoPlanners } from '@/services/testing/two-planners';

it.each([
  ['a redrawn border', (id) => redrawBorder(id, line('100,0 84,0 84,100 100,100'))],
  ['a patch', () => cutOutStand(square(30, 30, 40))],
])(
  '"Keep mine" on %s keeps the figures and mire that a colleague has recorded',
  async (_, edit) => {
    const { plan, me, colleague, bundle, stand } = await twoPlanners();
    const [standId] = plan.standIds;
    const [forest] = plan.records.children('landUseArea', standId);
    await colleague.runAndSync(editStand(standId, { ageYears: 60 }), () =>
      propose('edit', [
        upsert('landUseArea', forest.id, { areaHa: 0.7 }),
        upsert('landUseArea', environment.newId(), { standId, class: 'mire', areaHa: 0.3 }),
      ]),
    );
    await me.runAndSync(edit(standId));
    await me.choose('keepMine');

    expect(await me.cards()).toEqual([]);
    expect(await stand(standId)).toMatchObject({ areaHa: 0.84, ageYears: 60 });
    const rows = (await bundle()).landUseAreas.filter((row) => row.standId === standId);
    expect(Object.fromEntries(rows.map((row) => [row.class, row.areaHa]))).toEqual({
      productiveForest: 0.54,
      mire: 0.3,
    });
  },
);

describe('a colleague has changed an outline whose border I moved', () => {
  const moveEastBorder = ([, second]) => redrawBorder(second, line('200,0 220,0 220,100 200,100'));
  const merge = (kept, other) => (ids) => mergeStands(ids[kept], ids[other]);

  // prettier-ignore
  it.each([
    ['their merge stays', merge(1, 0), moveEastBorder, ['2: 2.2', '3: 0.8']],
    ['also if it took my stand', merge(0, 1), moveEastBorder, ['1: 2.2', '3: 0.8']],
    ['also where I gave ground up', merge(0, 1), ([, id]) => redrawBorder(id, line('100,100 150,60 200,100')), ['1: 1.8', '3: 1']],
    ['also under my patch', merge(0, 1), () => cutOutStand(square(130, 30, 40)), ['1: 1.84', '3: 1', '4: 0.16']],
    ['their move of another stretch stays', ([id]) => redrawBorder(id, line('100,0 130,0 130,100 100,100')), moveEastBorder, ['1: 1.3', '2: 0.9', '3: 0.8']],
    ['their two parts share what I gained', ([, id]) => splitStand(id, line('90,60 210,60')), moveEastBorder, ['1: 1', '2: 0.72', '3: 0.8', '4: 0.48']],
    ['on the same stretch, mine is kept', ([, id]) => redrawBorder(id, line('200,0 250,0 250,100 200,100')), moveEastBorder, ['1: 1', '2: 1.2', '3: 0.8']],
    ['likewise if they merged across it', merge(1, 2), moveEastBorder, ['1: 1', '2: 1.2', '3: 0.8']],
  ])('%s', async (_, theirs, mine, expected) => {
    const { plan, me, colleague, bundle } = await twoPlanners();
    await colleague.runAndSync(theirs(plan.standIds));
    await me.runAndSync(mine(plan.standIds));
    await me.choose('keepMine');
    const { stands } = await bundle();
    expect(stands.map(({ number, areaHa }) => `${number}: ${areaHa}`).sort()).toEqual(expected);
  });
});
