import { deleteStand } from '@/domain/commands/delete-stand';
import { at, square } from '@/domain/testing/fixtures';

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

test('overlapping stands show both outlines, and "Keep mine" asks before it trims the other', async ({
  planner,
  page,
  squares,
}) => {
  await squares.openOn(planner);
  await planner.goOffline();
  await planner.tap('Draw stand');
  await tapAt(planner, [50, 130], [150, 130], [150, 230], [50, 230]);
  await planner.tap('Save');
  await planner.tap('Offline – 1 changes pending');
  const theirs = { planId: squares.plan.id, number: '9', geometry: square(100, 120, 120) };
  await squares.change('stand', { id: crypto.randomUUID(), version: 0 }, theirs);
  await planner.goOnline();

  await expect(page.getByText(/Yours, stand 4, overlaps .* stand 9/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'My outline and the server’s' })).toBeVisible();
  await planner.tap('Keep mine');
  const question = page.getByRole('alertdialog');
  await expect(question).toContainText(/Stand 9: area 1.44 ha → 0.9\d ha/);
  await question.getByRole('button', { name: 'Keep mine' }).click();
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1, 4: 1, 9: 0.94 });
});

test('"Use server" names the plot that would go with a deleted stand, and can be undone', async ({
  planner,
  page,
  squares,
}) => {
  await page.context().grantPermissions(['geolocation']);
  const [longitude, latitude] = at(50, 50);
  await page.context().setGeolocation({ longitude, latitude, accuracy: 5 });
  await squares.openOn(planner);
  await planner.goOffline();
  await planner.tap('Add sample plot');
  await page.getByRole('textbox', { name: /^Pine/ }).fill('12');
  await planner.tap('Save');
  await planner.tap('Offline – 1 changes pending');
  const [standId] = squares.plan.standIds;
  await squares.run(deleteStand(standId));
  await planner.goOnline();

  await expect(
    page.getByText('colleague@example.com has deleted this on the server.'),
  ).toBeVisible();
  await planner.tap('Use server');
  const question = page.getByRole('alertdialog');
  await expect(question).toContainText(/Stand 1, sample plot \(.*\): added/);
  await question.getByRole('button', { name: 'Use server' }).click();
  await expect(page.getByText('Nothing is waiting to sync')).toBeVisible();

  await planner.tap('Undo');
  await planner.tap('Keep mine');
  await question.getByRole('button', { name: 'Keep mine' }).click();
  await expect.poll(squares.bundle).toMatchObject({
    stands: { length: 3 },
    samplePlots: [
      { standId, basalAreas: expect.arrayContaining([{ species: 'pine', basalAreaM2: 12 }]) },
    ],
  });
});
