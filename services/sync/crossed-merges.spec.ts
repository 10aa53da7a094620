import { propose, upsert } from '@/domain/commands/command';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { redrawBorder } from '@/domain/commands/redraw-border';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { environment, treatment } from '@/domain/testing/fixtures';
import { line } from '@/domain/testing/shapes';
import { twoPlanners } from '@/services/testing/two-planners';

// Stand 1 has 0.6 ha of forest and stand 2 has 1 ha, so all of 1 is 37.5% of the two.

let plan, server, me, colleague, bundle, stand, first, second;
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
  await me.runAndSync(() =>
    propose('edit', [
      upsert('landUseArea', plan.records.children('landUseArea', first)[0].id, { areaHa: 0.6 }),
      upsert('landUseArea', environment.newId(), { standId: first, class: 'mire', areaHa: 0.4 }),
    ]),
  );
  await colleague.sync();
});

const merge = () => mergeStands(first, second);
const felling = (fields) =>
  saveTreatment({ values: treatment(first, { category: 'finalFelling', ...fields }) });

async function sharesAtRest() {
  for (const device of [me, colleague, me, colleague]) await device.sync();
  expect([me.replica.queue, colleague.replica.queue]).toEqual([[], []]);
  return (await bundle()).treatments.map(({ areaSharePct }) => areaSharePct).sort();
}

/** Sends the device's work, and loses the pull that would follow. */
async function pushOnly(device, ...commands) {
  device.useLink((deliver, { url }) => (url === '/sync' ? deliver() : { status: 503, data: '' }));
  await device.runAndSync(...commands);
  device.useLink(undefined);
}

describe('a felling keeps its hectares', () => {
  it('when the merge arrives first, and the planner is told', async () => {
    await colleague.runAndSync(merge());
    await me.runAndSync(felling());
    expect(await sharesAtRest()).toEqual([38]);
    expect((await stand(first)).status).toBe('needsReview');
    expect(me.replica.plan(plan.id).notices[0].consequences).toContainEqual(
      expect.objectContaining({ from: { areaSharePct: 100 }, to: { areaSharePct: 38 } }),
    );
  });

  it('when the merge arrives last', async () => {
    await colleague.runAndSync(felling({ areaSharePct: 80 }));
    await me.runAndSync(merge());
    expect(await sharesAtRest()).toEqual([30]);
  });

  it('once only, when both devices see the crossing', async () => {
    await pushOnly(colleague, felling());
    await pushOnly(me, merge());
    expect(await sharesAtRest()).toEqual([38]);
  });

  it('when the merge is on a card', async () => {
    await colleague.runAndSync(felling(), editStand(first, { ageYears: 90 }));
    await me.runAndSync(merge());
    await me.choose('keepMine');
    expect(await sharesAtRest()).toEqual([38]);
  });

  it('when the felling is on a card, and then takes nothing from their thinning', async () => {
    await colleague.runAndSync(merge(), felling({ category: 'thinning', areaSharePct: 60 }));
    await me.runAndSync(felling());
    await me.choose('keepMine');
    expect(await sharesAtRest()).toEqual([38, 60]);
  });

  it('when it was a thinning until I changed it', async () => {
    await me.runAndSync(felling({ category: 'thinning' }));
    const [{ id }] = (await bundle()).treatments;
    await colleague.sync();
    await colleague.runAndSync(merge());
    await me.runAndSync(saveTreatment({ id, values: { category: 'finalFelling' } }));
    expect(await sharesAtRest()).toEqual([38]);
  });

  it('when it was unsent at a restore', async () => {
    const restore = await server.backUp();
    await me.runAndSync(editStand(plan.standIds[2], { ageYears: 90 }));
    await me.run(felling());
    await restore();
    await colleague.runAndSync(merge());
    expect(await sharesAtRest()).toEqual([38]);
  });

  it('when the stand has grown by a moved border', async () => {
    await colleague.runAndSync(redrawBorder(first, line('100,0 160,0 160,100 100,100')));
    await me.runAndSync(felling());
    expect(await sharesAtRest()).toEqual([50]);
  });
});

describe('a felling keeps its share', () => {
  it('if it was proposed for the merged stand', async () => {
    await pushOnly(me, merge());
    await colleague.sync();
    await colleague.runAndSync(felling());
    expect(await sharesAtRest()).toEqual([100]);
  });

  it('if a restore only changes the order in which the two arrive', async () => {
    const restore = await server.backUp();
    await me.runAndSync(merge());
    await colleague.sync();
    await colleague.runAndSync(felling());
    await restore();
    await colleague.sync();
    expect(await sharesAtRest()).toEqual([100]);
  });

  it('if I merged the stand myself afterwards', async () => {
    await colleague.runAndSync(editStand(plan.standIds[2], { ageYears: 90 }));
    await me.runAndSync(felling(), merge());
    expect(await sharesAtRest()).toEqual([100]);
  });
});
