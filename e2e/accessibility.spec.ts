import AxeBuilder from '@axe-core/playwright';

import { CATALOGUE } from '@/constants/translations/catalogue';

import { expect, test } from './support/fixtures';
import { TOURS } from './support/tour';

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ hasBaseMaps: true });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in ${name}`, async ({ planner, page, demo }) => {
    const found = {};
    async function look(state) {
      const violations = await seriousViolations(page);
      if (violations.length > 0) found[state] = violations;
    }
    await tour({ planner, page, demo, texts: CATALOGUE.en, look });
    expect(found).toEqual({});
  });
}

test('the page has a title, and declares the language that the app speaks', async ({
  planner,
  page,
}) => {
  await planner.startSignedIn();
  await planner.tap('Settings', 'tab');
  await expect(page).toHaveTitle('Forestry Planning Field');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await planner.tap('Svenska', 'radio');
  await expect(page.locator('html')).toHaveAttribute('lang', 'sv');
});
