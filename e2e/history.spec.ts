import { editStand } from '@/domain/commands/edit-stand';
import { splitStand } from '@/domain/commands/split-stand';
import { at } from '@/domain/testing/fixtures';

import { expect } from './support/fixtures';
import { tapAt, test } from './support/square-plan';

test('History tells who did what, takes a colleague’s split back, and has my own offline', async ({
  planner,
  page,
  squares,
}) => {
  const [first, second] = squares.plan.standIds;
  await squares.run(splitStand(second, [at(160, -10), at(160, 110)]));
  await squares.run(editStand(first, { ageYears: 70 }));
  await squares.openOn(planner);
  await planner.tap(/^Sync/, 'tab');
  await planner.tap('History: Test plan');
  await expect(page.getByRole('group', { name: 'Stand 1: age 45 → 70' })).toContainText(
    'colleague@example.com',
  );
  const split = page.getByRole('group', { name: 'Stand 2: split, new part 4' });
  await expect(split.getByRole('img', { name: 'The outline before and after' })).toBeVisible();
  await split.getByRole('button', { name: 'Take back' }).click();
  await squares.expectHectares({ 1: 1, 2: 1, 3: 1 });

  await planner.goOffline();
  await planner.tap('Back');
  await planner.tap(/^Map/, 'tab');
  await tapAt(planner, [50, 50]);
  await planner.tap(/^Age/);
  await page.getByLabel('Age (years)').fill('80');
  await planner.tap('Save');
  await planner.tap('Show all details');
  await planner.tap(/^History Last changed .* by you$/);
  await expect(page.getByText(/changes made on this device/)).toBeVisible();
  const mine = page.getByRole('group', { name: 'Stand 1: age 70 → 80' });
  await expect(mine).toContainText('Not synced');
  await mine.getByRole('button', { name: 'Take back' }).click();
  await expect(page.getByRole('group', { name: 'Stand 1: age 80 → 70' })).toBeVisible();
});
