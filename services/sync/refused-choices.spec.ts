import { drawStand } from '@/domain/commands/draw-stand';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { reshapeStands } from '@/domain/commands/reshape-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { splitStand } from '@/domain/commands/split-stand';
import { plotAt, square } from '@/domain/testing/fixtures';
import { line, shape } from '@/domain/testing/shapes';
import { twoPlanners } from '@/services/testing/two-planners';

// A colleague's edit can reach the server between my "Keep mine" and its sync.

let plan, server, me, colleague, bundle, stand, first, second;
const volume = (id, volumeM3ha) => editStand(id, { volumeM3ha });
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
  await colleague.runAndSync(volume(first, 100), volume(second, 100));
  await me.sync();
});
const numbered = async (wanted) => (await bundle()).stands.find(({ number }) => number === wanted);

async function keepMineAfter(...edits) {
  for (const edit of edits) {
    await me.decide('keepMine');
    await colleague.runAndSync(edit);
    await me.sync();
    expect(await me.cards()).toHaveLength(1);
  }
  return me.choose('keepMine');
}

describe('my merge', () => {
  beforeEach(async () => {
    await colleague.runAndSync(volume(second, 200));
    await me.runAndSync(mergeStands(first, second));
  });

  it('is worked out from the latest figures, however often it is refused', async () => {
    expect(await keepMineAfter(volume(second, 300), volume(first, 500))).toEqual([]);
    expect(await stand(first)).toMatchObject({ areaHa: 2, volumeM3ha: 400 });
  });

  it('is worked out anew when a restore has lost the choice', async () => {
    const restore = await server.backUp();
    await me.choose('keepMine');
    await restore();
    await colleague.runAndSync(editStand(first, { meanHeightM: 10 }), volume(second, 400));
    await me.sync();
    await me.choose('keepMine');
    expect((await stand(first)).volumeM3ha).toBe(250);
  });
});

it('my split gives both parts the latest figures, and later work on a part stays', async () => {
  await colleague.runAndSync(volume(first, 200));
  await me.runAndSync(splitStand(first, line('60,-10 60,110')));
  await me.decide('keepMine');
  const part = (await me.records()).all('stand').find(({ number }) => number === '4');
  await me.run(savePlot({ values: plotAt(part.id, 80) }));
  await colleague.runAndSync(volume(first, 300));
  await me.sync();
  await me.choose('keepMine');
  expect((await numbered('4')).volumeM3ha).toBe(300);
  expect((await bundle()).samplePlots).toMatchObject([{ standId: part.id }]);
});

it('my figure is weighed into the merged stand as it is now', async () => {
  await colleague.runAndSync(mergeStands(first, second));
  await me.runAndSync(volume(second, 200));
  await keepMineAfter(volume(first, 300));
  expect((await stand(first)).volumeM3ha).toBe(350);
});

it('an outline that I had adjusted to fit still gives way', async () => {
  await colleague.runAndSync(drawStand(square(0, 100)));
  await me.runAndSync(reshapeStands({ [first]: shape('-20,0 100,0 100,100 50,150 0,100') }));
  await me.decide('fitMine');
  await colleague.runAndSync(volume(first, 300));
  await me.sync();
  await me.choose('keepMine');
  expect((await numbered('4')).areaHa).toBe(1);
});

it('unless a colleague’s stand now covers it whole', async () => {
  await colleague.runAndSync(volume(first, 200));
  await me.runAndSync(splitStand(first, line('80,-10 80,110')));
  await me.decide('fitMine');
  await colleague.runAndSync(splitStand(first, line('60,-10 60,110')));
  await me.sync();
  await me.choose('keepMine');
  expect(me.replica.queue).toEqual([]);
});
