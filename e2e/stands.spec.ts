import { expect, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const sheetOf = (page) => page.getByRole('region', { name: /^(Stand|Avdelning) \d/ });

/** Opens stand 2 from the map, and counts taps from there. */
async function openStand({ planner, demo }) {
  const stand = await demo.stand('2');
  await planner.start();
  planner.taps = 0;
  await planner.tapStand(stand);
  return stand;
}

async function dragBy(page, target, distance) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 4);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 4 + distance, { steps: 10 });
  await page.mouse.up();
}

async function retype(page, label, text) {
  const input = page.getByLabel(label, { exact: true });
  await input.clear();
  await input.pressSequentially(text);
}

test('from the map, a status takes 2 taps and a figure 3, and each can be undone', async ({
  planner,
  page,
  demo,
}) => {
  const stand = await openStand({ planner, demo });
  await planner.tap('Needs review', 'radio');
  expect(planner.taps).toBe(2);
  await expect.poll(async () => (await demo.stand('2')).status).toBe('needsReview');
  await planner.tap('Undo');
  await expect.poll(async () => (await demo.stand('2')).status).toBe(stand.status);

  await planner.tap('Close');
  planner.taps = 0;
  await planner.tapStand(stand);
  await planner.tap(/^Mean height/);
  await expect(page.getByLabel('Mean height (m)')).toBeFocused();
  await page.keyboard.type('12,5');
  await planner.tap('Save');
  expect(planner.taps).toBe(3);
  await expect
    .poll(() => demo.stand('2'))
    .toMatchObject({ meanHeightM: 12.5, status: 'inProgress' });

  await planner.tap('Undo');
  await expect
    .poll(() => demo.stand('2'))
    .toMatchObject({ meanHeightM: stand.meanHeightM, status: stand.status });
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]) {
  test(`at ${viewport.width} wide, the resting sheet offers the daily work and leaves map`, async ({
    planner,
    page,
    demo,
  }) => {
    await page.setViewportSize(viewport);
    await openStand({ planner, demo });
    const sheet = sheetOf(page);
    for (const name of ['Add treatment', 'Add sample plot', 'Add note', /^Volume/])
      await expect(button(sheet, name)).toBeInViewport({ ratio: 1 });
    await expect(sheet.getByRole('radio', { name: 'Done' })).toBeInViewport({ ratio: 1 });
    expect((await sheet.boundingBox()).y).toBeGreaterThan(viewport.height / 3);
  });
}

test('the sheet is dragged up, down and away, and presses nothing on the way', async ({
  planner,
  page,
  demo,
}) => {
  await openStand({ planner, demo });
  const review = page.getByRole('radio', { name: 'Needs review' });
  await dragBy(page, review, -250);
  await expect(button(page, 'Show less')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Species mix' })).toBeInViewport();

  await dragBy(page, button(page, 'Show less'), 250);
  await expect(button(page, 'Show all details')).toBeVisible();
  await expect(review).not.toBeChecked();

  await dragBy(page, button(page, 'Show all details'), 200);
  await expect(sheetOf(page)).toHaveCount(0);
});

test('every field is edited in one form, with help where it goes wrong', async ({
  planner,
  page,
  demo,
}) => {
  await openStand({ planner, demo });
  await planner.tap('Edit stand');
  await retype(page, 'Stand number', '3');
  await expect(page.getByText('Another stand is also numbered 3')).toBeVisible();
  await retype(page, 'Site index', 't 24');
  await retype(page, 'Stems (per ha)', '1 200');
  await planner.tap('E3', 'radio');
  await retype(page, 'Age (years)', '1,2,3');
  await retype(page, 'Pine (%)', '60');
  await retype(page, 'Spruce (%)', '30');
  await page.getByLabel('Birch (%)').clear();
  await expect(page.getByText('The mix totals 90%, which is 10 too little.')).toBeVisible();

  await planner.tap('Save');
  await expect(page.getByText('Enter a whole number from 0 to 1000')).toBeVisible();
  await page.getByLabel('Age (years)').clear();
  await planner.tap('Save');
  await expect(page.getByRole('alertdialog')).toContainText(/Pine 60 → 67.*Spruce 30 → 33/);
  await planner.tap('Scale and save');

  await expect
    .poll(async () => (await demo.bundle()).stands.find((each) => each.cuttingClass === 'E3'))
    .toMatchObject({
      number: '3',
      siteIndex: 'T24',
      stemsPerHa: 1200,
      ageYears: null,
      speciesMix: [
        { species: 'pine', percent: 67 },
        { species: 'spruce', percent: 33 },
      ],
    });
});

test('land use that misses the area warns, and one tap mends it', async ({
  planner,
  page,
  demo,
}) => {
  const stand = await openStand({ planner, demo });
  const rows = async () =>
    (await demo.bundle()).landUseAreas.filter((row) => row.standId === stand.id && !row.deleted);
  const totalHa = async () => (await rows()).reduce((sum, row) => sum + row.areaHa, 0).toFixed(2);
  const warning = page.getByText(/^Land use totals/).filter({ visible: true });

  await planner.tap('Show all details');
  await planner.tap('Edit land use');
  await planner.tap('Add land use');
  await page.getByRole('group', { name: 'Low-productive' }).getByLabel('Rock').click();
  await retype(page, 'Rock (ha)', '0,5');
  await expect(warning).toContainText(`the stand is ${stand.areaHa.toFixed(2)} ha`);
  await planner.tap('Save');
  await expect(sheetOf(page)).toContainText('Rock0.50 ha');

  await planner.tap('Adjust to stand area');
  await expect(warning).toHaveCount(0);
  await expect.poll(rows).toContainEqual(expect.objectContaining({ class: 'rock', areaHa: 0.5 }));
  await expect.poll(totalHa).toBe(stand.areaHa.toFixed(2));

  await planner.tap('Edit land use');
  await expect(page.getByLabel('Rock (ha)')).toHaveValue('0.50');
  await planner.tap('Remove Rock');
  await page
    .getByRole('button', { name: /^Give this row the rest/ })
    .first()
    .click();
  await planner.tap('Save');
  await expect.poll(rows).not.toContainEqual(expect.objectContaining({ class: 'rock' }));
  expect(await totalHa()).toBe(stand.areaHa.toFixed(2));
});

test('deleting lists what goes with the stand, and can be cancelled or undone', async ({
  planner,
  page,
  demo,
}) => {
  const stand = await openStand({ planner, demo });
  const onServer = async () => {
    const { stands, notes } = await demo.bundle();
    return [...stands, ...notes].filter(
      (record) => !record.deleted && (record.id === stand.id || record.text === 'Wet corner'),
    ).length;
  };
  await planner.tap('Add note');
  await page.getByRole('textbox').fill('Wet corner');
  await planner.tap('Save');
  await planner.tap('Show all details');
  await planner.tap('Delete stand');
  await expect(page.getByRole('alertdialog')).toContainText(
    /Delete stand 2\?.*Land use.*Wet corner/,
  );
  await planner.tap('Cancel');
  await expect.poll(onServer).toBe(2);

  await planner.tap('Delete stand');
  await planner.tap('Delete');
  await expect(sheetOf(page)).toHaveCount(0);
  await expect.poll(onServer).toBe(0);
  await planner.tap('Undo');
  await expect.poll(onServer).toBe(2);
});

test.describe('in Swedish', () => {
  test.use({ locale: 'sv-SE' });

  test('a decimal is typed with a comma or a point, and shown with a comma', async ({
    planner,
    page,
    demo,
  }) => {
    await openStand({ planner, demo });
    await planner.tap(/^Medelhöjd/);
    await retype(page, 'Medelhöjd (m)', '12,5');
    await retype(page, 'Grundyta (m²/ha)', '12.5');
    await planner.tap('Spara');
    await expect(button(page, 'Grundyta 12,5 m²/ha')).toBeVisible();
    await expect
      .poll(() => demo.stand('2'))
      .toMatchObject({ meanHeightM: 12.5, basalAreaM2: 12.5 });
  });
});
