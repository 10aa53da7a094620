import { at, treatment } from '@/domain/testing/fixtures';

import { expect, test } from './support/fixtures';
import { openRowPlan } from './support/row-plan';

const gpsAt = (x, y) => ({ longitude: at(x, y)[0], latitude: at(x, y)[1], accuracy: 5 });

/** Counts the database's unanswered calls. */
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window['calls'] = 0;
    window.Worker = class extends Worker {
      postMessage(message) {
        window['calls'] += 1;
        super.postMessage(message);
      }
      constructor(url, options) {
        super(url, options);
        this.addEventListener('message', () => (window['calls'] -= 1));
      }
    };
  }),
);

/** Kills the app once the draft is on disk, and starts it again at an address. */
async function restartAt(page, address) {
  await page.waitForFunction(() => window['calls'] === 0);
  await page.goto(address);
}

test('a plot that was cut short is named, and a new one can start where the planner now is', async ({
  planner,
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['geolocation']);
  const plan = await openRowPlan(server, planner);
  await planner.tap('Add sample plot');
  await context.setGeolocation(gpsAt(250, 50));
  await expect(page.getByRole('heading', { name: 'Sample plot · Stand 3' })).toBeVisible();
  await planner.tap('Count one Pine');
  const question = page.getByRole('alertdialog');

  await restartAt(page, page.url());
  await expect(page.getByLabel('Pine (m²/ha)')).toHaveValue('1');
  await expect(question).toHaveCount(0);

  await restartAt(page, '/settings');
  await planner.tap('Svenska', 'radio');
  await planner.tap('Karta', 'tab');
  const name = /Provyta · Avdelning 3 · \d\d:\d\d/;
  await expect(page.getByRole('alert').filter({ hasText: name })).toBeVisible();
  const addPlot = () => page.getByRole('toolbar').getByRole('button').last().click();
  await addPlot();
  await expect(question).toContainText(name);
  await page.getByTestId('modal-backdrop').click({ position: { x: 20, y: 20 } });

  await context.setGeolocation(gpsAt(50, 50));
  await planner.expectBanner('Du är i avdelning 1');
  await addPlot();
  await planner.tap('Börja om');
  await expect(page.getByRole('heading', { name: 'Provyta · Avdelning 1' })).toBeVisible();
  await expect(page.getByLabel('Tall (m²/ha)')).toHaveValue('');
  await page.getByLabel('Gran (m²/ha)').fill('9');
  await planner.tap('Spara');
  await plan
    .expectOnServer('samplePlots')
    .toMatchObject([
      { standId: plan.standIds[0], basalAreas: [{ species: 'spruce', basalAreaM2: 9 }] },
    ]);
});

test('a treatment draft shows today’s shares, and can bring back a removed treatment', async ({
  planner,
  page,
  server,
}) => {
  const plan = await openRowPlan(server, planner, ([standId]) => [
    { entity: 'treatment', payload: treatment(standId, { areaSharePct: 80 }) },
    {
      entity: 'treatment',
      payload: treatment(standId, { category: 'planting', areaSharePct: 20 }),
    },
  ]);
  const idOf = async (category) =>
    (await plan.bundle()).treatments.find((each) => each.category === category).id;
  await page.goto(`/treatment?id=${await idOf('planting')}`);
  await page.getByLabel('Comment').fill('Spruce');
  await expect(page.getByLabel(/^Thinning.*\(%\)/)).toHaveValue('80');

  await restartAt(page, `/treatment?id=${await idOf('thinning')}`);
  await page.getByLabel('Area share (%)').fill('40');
  await planner.tap('Save');
  await planner.tap('Continue');
  await expect(page.getByLabel('Comment')).toHaveValue('Spruce');
  await expect(page.getByLabel(/^Thinning.*\(%\)/)).toHaveValue('40');

  await restartAt(page, `/treatment?standId=${plan.standIds[0]}`);
  await planner.tap('No action', 'radio');
  await planner.tap('Save');
  await planner.tap('Remove and save');
  await planner.tap('Continue');
  await expect(page.getByText('You have removed this treatment')).toBeVisible();
  await planner.tap('Save');
  await planner.tap('Remove and save');
  await plan
    .expectOnServer('treatments')
    .toMatchObject([{ category: 'planting', comment: 'Spruce' }]);
});

test('a refused form shows its marked field, and the message goes with the correction', async ({
  planner,
  page,
  server,
}) => {
  await openRowPlan(server, planner);
  await page.setViewportSize({ width: 360, height: 640 });
  const [lon, lat] = at(50, 50);
  await page.goto(`/symbol?lon=${lon}&lat=${lat}`);
  await page.getByRole('radio').last().scrollIntoViewIfNeeded();
  await planner.tap('Save');
  await expect(page.getByText('Fill this in')).toBeInViewport();
  await expect(page.getByText('Check the marked fields')).toBeVisible();
  await planner.tap('Cairn', 'radio');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
