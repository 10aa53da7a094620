import { propose, upsert } from '@/domain/commands/command';
import { cutOutStand } from '@/domain/commands/cut-out-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { redrawBorder } from '@/domain/commands/redraw-border';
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
