import { CATALOGUE } from '@/constants/translations/catalogue';
import { deleteStand } from '@/domain/commands/delete-stand';
import { drawStand } from '@/domain/commands/draw-stand';
import { addNote } from '@/domain/commands/edit-note';
import { addMarker } from '@/domain/commands/edit-point';
import { editStand } from '@/domain/commands/edit-stand';
import { mergeStands } from '@/domain/commands/merge-stand';
import { savePlot } from '@/domain/commands/save-plot';
import { saveTreatment } from '@/domain/commands/save-treatment';
import { splitStand } from '@/domain/commands/split-stand';
import { holdsOtherWork } from '@/domain/sync/conflicts/cards';
import { measurePlanVolumeM3, previewCard } from '@/domain/sync/conflicts/preview';
import { at, environment, plotAt, square, treatment } from '@/domain/testing/fixtures';
import { queueDecision, queueUndoChoice } from '@/services/replica/queue-decision';
import { twoPlanners } from '@/services/testing/two-planners';
import { createFormat } from '@/utils/create-format';
import { wordConflict, wordConsequence } from '@/utils/word-conflicts';

let plan, server, me, colleague, bundle, stand, first, second;
beforeEach(async () => {
  ({ plan, server, me, colleague, bundle, stand } = await twoPlanners());
  [first, second] = plan.standIds;
});
afterEach(() => server.close());

const volume = (id, volumeM3ha) => editStand(id, { volumeM3ha });
const note = (targetId) => addNote({ targetType: 'stand', targetId }, { text: 'Wet' });
const felling = (id) => saveTreatment({ values: treatment(id, { category: 'finalFelling' }) });
const splitAt60 = () => splitStand(first, [at(60, -10), at(60, 110)]);
const numbered = async (wanted) => (await bundle()).stands.find(({ number }) => number === wanted);
const total = async () => measurePlanVolumeM3((await me.view()).copy);
const wording = async () => ({
  texts: CATALOGUE.en,
  format: createFormat('en', true),
  records: await me.records(),
});

async function agreeOnVolumes(firstM3ha, secondM3ha) {
  await colleague.runAndSync(volume(first, firstM3ha), volume(second, secondM3ha));
  await me.sync();
}

async function shownCard() {
  const [[card], view] = [await me.cards(), await me.view()];
  const preview = previewCard(card, view, me.replica.queue, environment);
  const cause = wordConflict(card, preview, view, await wording());
  return { card, ...preview, cause: cause.replace(colleague.userId, 'b') };
}

async function worded(consequences) {
  const words = await wording();
  return consequences.map((each) => wordConsequence(each, words));
}

it.each([
  ['a plot in a stand that is deleted', () => [savePlot({ values: plotAt(first) })], true],
  ['a plot and a note there', () => [savePlot({ values: plotAt(first) }), note(first)], true],
  ['only the disputed value', () => [volume(first, 100)], false],
])('"Use server" on %s asks first: %#', async (_, commands, asks) => {
  await colleague.runAndSync(deleteStand(first));
  await me.runAndSync(...commands());
  const { card, cause } = await shownCard();
  expect(holdsOtherWork(card)).toBe(asks);
  expect(cause).toBe('b@example.com has deleted this on the server.');
});

describe('a colleague changes a volume from 150 to 450', () => {
  beforeEach(async () => {
    await agreeOnVolumes(150, 150);
    await colleague.runAndSync(volume(second, 450));
  });

  it('my merge uses it', async () => {
    await me.runAndSync(mergeStands(first, second));
    const { comparisons, volumes } = await shownCard();
    expect(comparisons).toContainEqual(
      expect.objectContaining({ id: second, serverBefore: { volumeM3ha: 150 }, theirs: 'merged' }),
    );
    expect(volumes).toBeUndefined();
    expect(await me.choose('keepMine')).toEqual([]);
    expect(await stand(first)).toMatchObject({ areaHa: 2, volumeM3ha: 300 });
  });

  it('both parts of my split get it', async () => {
    await me.runAndSync(splitStand(second, [at(160, -10), at(160, 110)]));
    await me.choose('keepMine');
    expect([(await numbered('4')).volumeM3ha, await total()]).toEqual([450, 600]);
  });

  it('my delete says that it goes too, also when they change it again', async () => {
    await me.runAndSync(deleteStand(second));
    await colleague.runAndSync(editStand(second, { ageYears: 50 }));
    await me.sync();
    expect((await shownCard()).volumes).toEqual({ mine: 150, server: 600 });
    expect(await worded(await me.choose('keepMine'))).toEqual([
      'Stand 2: a colleague’s change goes with it (age 45 → 50, volume 150 → 450)',
    ]);
  });
});

describe('a colleague merges 1 (50 m³/ha) and 2 (350)', () => {
  beforeEach(async () => {
    await agreeOnVolumes(50, 350);
    await colleague.runAndSync(mergeStands(first, second));
  });

  it('my plot, note and marker move to the stand that holds the ground', async () => {
    const marker = addMarker(at(150, 50), { type: 'hazard' });
    await me.runAndSync(savePlot({ values: plotAt(second, 150) }), note(second), marker);
    expect((await shownCard()).cause).toBe('b@example.com has merged stand 2 into stand 1.');
    expect(await me.choose('keepMine')).toMatchObject(Array(3).fill({ type: 'move' }));
    expect(await bundle()).toMatchObject({
      stands: { length: 2 },
      samplePlots: [{ standId: first }],
      markers: [{ standId: first }],
      notes: [{ targetId: first }],
    });
    expect(await total()).toBe(400);
  });

  it('my figures are weighed in, and my felling keeps its hectare', async () => {
    await me.runAndSync(editStand(second, { volumeM3ha: 400, goalClass: 'PF' }), felling(second));
    expect((await shownCard()).volumes).toEqual({ mine: 450, server: 400 });
    expect(await worded(await me.choose('keepMine'))).toEqual(
      expect.arrayContaining([
        'Stand 1: volume 200 → 225',
        'Stand 2: your goal class PF cannot be kept',
      ]),
    );
    expect(await stand(first)).toMatchObject({ volumeM3ha: 225, status: 'needsReview' });
    expect((await bundle()).treatments).toMatchObject([{ standId: first, areaSharePct: 50 }]);
  });

  it('my new outline brings 2 back, and 1 gets its own volume again', async () => {
    await me.runAndSync(splitStand(second, [at(160, -10), at(160, 110)]));
    await me.choose('keepMine');
    expect(await stand(first)).toMatchObject({ areaHa: 1, volumeM3ha: 50 });
    expect(await total()).toBe(400);
  });
});

describe('a split crosses a plot in the new part and a felling for the whole', () => {
  const work = () => [savePlot({ values: plotAt(first, 80) }), felling(first)];

  async function expectSetRight() {
    const part = await numbered('4');
    expect((await bundle()).samplePlots).toMatchObject([{ standId: part.id }]);
    expect([(await stand(first)).status, part.status]).toEqual(['needsReview', 'needsReview']);
    expect(me.replica.queue).toEqual([]);
  }

  it('when the split arrives first', async () => {
    await colleague.runAndSync(splitAt60());
    await me.runAndSync(...work());
    await expectSetRight();
  });

  it('when the split arrives last', async () => {
    await colleague.runAndSync(...work());
    await me.runAndSync(splitAt60());
    await expectSetRight();
  });

  it('when the plot was applied to the stand, and so is on a card', async () => {
    await colleague.runAndSync(splitAt60());
    const apply = { basalAreaM2: 20, speciesMix: [{ species: 'pine', percent: 100 }] };
    await me.runAndSync(savePlot({ values: plotAt(first, 80), apply }), felling(first));
    await me.choose('keepMine');
    await expectSetRight();
  });
});

describe('both make a stand 4', () => {
  const numbers = async () => (await bundle()).stands.map(({ number }) => number).sort();
  beforeEach(() => colleague.runAndSync(drawStand(square(0, 200))));

  it('the later one moves to the next free number, with a notice', async () => {
    await me.runAndSync(drawStand(square(200, 200)), drawStand(square(400, 200)));
    expect(await numbers()).toEqual(['1', '2', '3', '4', '5', '6']);
    expect(await worded(me.replica.plan(plan.id).notices[0].consequences)).toEqual([
      'Your new stand 4 is now stand 6, since a colleague has used 4',
    ]);
  });

  it('a card tells them apart', async () => {
    await me.runAndSync(drawStand(square(50, 200)));
    expect((await shownCard()).cause).toBe(
      'Yours, stand 4, overlaps b@example.com’s stand 4 by 0.50 ha.',
    );
    await me.choose('fitMine');
    expect(await numbers()).toEqual(['1', '2', '3', '4', '5']);
  });
});

describe.each(['keepMine', 'drop'])('undoing %s', (choice) => {
  let made;
  beforeEach(async () => {
    await colleague.runAndSync(volume(first, 70));
    const apply = { basalAreaM2: 20, speciesMix: [{ species: 'pine', percent: 100 }] };
    await me.runAndSync(volume(first, 50), savePlot({ values: plotAt(first), apply }));
    made = await queueDecision(me.replica, { card: (await me.cards())[0], choice }, environment);
    await me.sync();
  });

  it('brings back the card and the server’s values, and all of mine can still be kept', async () => {
    await queueUndoChoice(me.replica, made, environment);
    await me.sync();
    expect([(await stand(first)).volumeM3ha, (await bundle()).samplePlots]).toEqual([70, []]);
    expect((await shownCard()).volumes).toEqual({ mine: 50, server: 70 });
    expect(await me.choose('keepMine')).toEqual([]);
    expect((await stand(first)).volumeM3ha).toBe(50);
    expect((await bundle()).samplePlots).toHaveLength(1);
  });

  it('is refused after later work', async () => {
    await me.run(volume(first, 60));
    expect(await queueUndoChoice(me.replica, made, environment)).toEqual({ type: 'changed' });
  });
});
