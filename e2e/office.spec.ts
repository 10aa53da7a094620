import { editStand } from '@/domain/commands/edit-stand';
import { rowOfStands } from '@/domain/testing/fixtures';
import { workedPlan } from '@/domain/testing/worked-plan';

import { expect } from './support/fixtures';
import { test } from './support/square-plan';

const rowsOf = (page) => page.getByRole('button', { name: /^Stand \d/ });
const standRegion = (page, number) =>
  page.getByRole('region', { name: `Stand ${number}`, exact: true });

async function open(server, planner, plan) {
  await server.addPlanner('office@example.com', [await server.addPlan(plan)]);
  await planner.start(plan.name, 'office@example.com');
  planner.taps = 0;
}

test('the summary shows the plan worked on paper, offline, and its rows list their stands', async ({
  server,
  planner,
  page,
}) => {
  await open(server, planner, workedPlan());
  await planner.goOffline();
  await planner.tap('Plan menu');
  await planner.tap('Plan summary', 'menuitem');
  for (const figure of [
    '15.00 ha',
    '12.00 ha',
    '16.7 %',
    '≥1 900 m³',
    '190 m³/ha',
    '≥47 m³/yr',
    '5.2 m³/ha/yr',
  ])
    await expect(page.getByText(figure, { exact: true })).toBeVisible();

  // prettier-ignore
  const tables = {
    'Land use': 'Productive forest 12.00 80.0 Mire 2.50 16.7 Rock 0.50 3.3 Total 15.00 100.0',
    'Volume by species': 'Pine 949 49.9 Spruce 735 38.7 Birch 96 5.1 Not recorded 120 6.3 Total ≥1 900 100.0',
    'Age class': '40–49 years 4.00 33.3 600 150',
    'Cutting class': 'S2 Mature 3.50 29.2 1 050 300',
    'Goal class': 'untouched 1.00 8.3 250 250 Not recorded 2.00 16.7 – – Total 12.00 100.0 ≥1 900 190',
    'Proposed treatments': 'Thinning 3.50 ≥72 Final felling 3.50 945 Soil scarification 3.50 – Planting 5.00 – Total 15.50 ≥1 017',
    'Treatments by year': '2040 5.00 1 017 Thinning 1.50 72 Final felling 3.50 945 2041 5.00 –',
  };
  for (const [name, text] of Object.entries(tables))
    await expect(page.getByRole('region', { name })).toContainText(text, { useInnerText: true });

  await planner.tap(/^Growth is not recorded for 2 stands/);
  await expect(rowsOf(page)).toHaveText([/^Stand 5/, /^Stand 6/]);
  await planner.tap('Back');
  await planner.tap(/^Planting: 5.00 ha/);
  await expect(page.getByText('The treatments cover 5.00 ha')).toBeVisible();
  await expect(rowsOf(page)).toHaveText([/^Stand 1/, /^Stand 4/]);
});

test('the incomplete stands are two taps away, and Done says what is missing', async ({
  server,
  planner,
  page,
}) => {
  await open(server, planner, workedPlan());
  await planner.tap('Stand list');
  await planner.tap('Needs attention 2', 'checkbox');
  await expect(rowsOf(page)).toHaveText([/^Stand 5.*Missing: age/, /^Stand 6.*Missing: species/]);
  expect(planner.taps).toBe(2);

  await planner.tap(/^Stand 5 /);
  await planner.tap('Next stand');
  await expect(standRegion(page, 6)).toContainText(
    'Missing: species mix, treatment or “No action”',
  );
  await planner.tap('Done', 'radio');
  await expect(page.getByText('Stand 6: Done. Missing: species mix, treatment')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();

  await planner.tap('Close');
  await planner.tap('Legend');
  await planner.tap('Age', 'radio');
  await expect(page.getByRole('region', { name: 'Legend' })).toContainText(
    'Bare land (1)40–59 years (2)80–99 years (1)120+ years (1)Not recorded (1)Not productive forest (1)',
  );
});

test('a colleague’s changes today are three taps away', async ({ planner, page, squares }) => {
  await squares.run(editStand(squares.plan.standIds[1], { ageYears: 70 }));
  await squares.openOn(planner);
  await planner.tap('Stand list');
  await planner.tap(/^Stand 3 /);
  await planner.tap('Needs review', 'radio');

  planner.taps = 0;
  await planner.tap('Stand list');
  await planner.tap('Changed today 2', 'checkbox');
  await planner.tap('By a colleague 1', 'checkbox');
  await expect(rowsOf(page)).toHaveText([/^Stand 2.*colleague@example.com$/]);
  expect(planner.taps).toBe(3);
});

test('a long list keeps its place, and the table sorts and steps through edits', async ({
  server,
  planner,
  page,
}) => {
  await open(server, planner, rowOfStands(120));
  const row = (number) => page.getByRole('button', { name: new RegExp(`^Stand ${number} `) });
  await planner.tap('Stand list');
  await row(1).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(row(60)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await row(60).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row(60).click({ trial: true });
  const { y } = await row(60).boundingBox();
  await planner.tap(/^Stand 60 /);
  await planner.tap('Stand list');
  await expect.poll(async () => (await row(60).boundingBox()).y).toBeCloseTo(y, -1);

  await page.setViewportSize({ width: 1024, height: 768 });
  await planner.tap('Close');
  await planner.tap('Unvisited 120', 'checkbox');
  await planner.tap('Sorted by stand number, ascending');
  await planner.tap(/^Stand 113 /);
  await expect(row(113)).toBeInViewport({ ratio: 0.9 });
  await planner.tap('Done', 'radio');
  await expect(row(113)).toBeHidden();
  await planner.tap('Next stand');
  await planner.tap('Next stand');
  await expect(standRegion(page, 111)).toContainText('10 of 120 in the list');
  await expect(row(111)).toBeInViewport({ ratio: 0.9 });
});
