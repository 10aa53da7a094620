import { expect, test } from './support/fixtures';

const answerPersist = (page, answer) =>
  page.addInitScript((isKept) => (navigator.storage.persist = async () => isKept), answer);

test('a Safari tab leads to the installed app before a plan is downloaded', async ({
  page,
  planner,
}) => {
  await answerPersist(page, false);
  await page.addInitScript(() => (navigator.standalone = false));
  await planner.startSignedIn();
  await expect(page.getByRole('alert')).toContainText('Add to Home Screen');

  const card = page.getByRole('group', { name: 'Lillmossen' });
  await card.getByRole('switch').click();
  await planner.tap('Cancel');
  await expect(card.getByRole('switch')).not.toBeChecked();
  await card.getByRole('switch').click();
  await planner.tap('Download here anyway');
  await expect(card).toContainText('On device');
  await expect(page.getByRole('alert')).toContainText('Add to Home Screen');

  await answerPersist(page, true);
  await page.reload();
  await expect(card).toContainText('On device');
  await expect(page.getByText(/may erase/)).toBeHidden();
});

test('other browsers advise installing, and a private window is told why it cannot start', async ({
  page,
  planner,
}) => {
  await answerPersist(page, false);
  await planner.startSignedIn();
  const card = page.getByRole('group', { name: 'Lillmossen' });
  await card.getByRole('switch').click();
  await expect(card).toContainText('On device');
  await expect(page.getByText('install the app from the browser’s menu')).toBeVisible();

  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('No', 'SecurityError'));
  });
  await page.reload();
  await expect(page.getByText('Open it in a window that is not private')).toBeVisible();
});
