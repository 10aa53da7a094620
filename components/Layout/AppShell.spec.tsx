import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';

import { ApiError } from '@/services/api/api-error';
import { sqliteFile } from '@/services/testing/sqlite-file';
import { openDemoPlan, press } from '@/testing/phone-app';
import { api, backend } from '@/testing/phone-backend';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Every opening gives this one file, as on a phone. */
let file;
beforeEach(() => {
  file = sqliteFile();
  openDatabaseAsync.mockReset().mockResolvedValue(file);
});

it('loses no offline edit when Android mounts the app again in the same runtime', async () => {
  const arrivals = [];
  let unsendable;
  const { signedIn } = api;
  jest.spyOn(api, 'signedIn').mockImplementation(() => ({
    ...signedIn(),
    async postChanges(changes, options) {
      const ids = changes.map(({ entityId }) => entityId);
      if (ids.includes(unsendable?.id)) throw new ApiError('network');
      arrivals.push(...ids);
      return backend.standIn.postChanges(changes, options);
    },
  }));
  const { bundle, tapStand, onServer } = await openDemoPlan();
  const [first, second] = bundle.stands.filter(({ status }) => status !== 'needsReview');
  async function flag(stand) {
    await tapStand(stand);
    await wait(1000);
    await press('Needs review', 'radio');
    await wait(1000);
  }

  unsendable = first;
  await flag(first);
  screen.unmount();
  unsendable = second;
  renderRouter('./app', { initialUrl: '/map' });
  await screen.findByTestId('map');
  await flag(second);
  // By now a runner left from the first mount has sent its own copy of the queue.
  await wait(40_000);
  const rows = await file.getAllAsync('select json from action', []);
  expect(rows.map(({ json }) => json).join()).toContain(second.id);

  unsendable = null;
  await wait(120_000);
  expect(arrivals).toEqual([first.id, second.id]);
  const { stands } = await onServer();
  for (const { id } of [first, second])
    expect(stands.find((stand) => stand.id === id).status).toBe('needsReview');
  expect(await file.getAllAsync('select json from action', [])).toEqual([]);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it('follows a setting that a full disk cannot store, and says so', async () => {
  await openDemoPlan();
  await file.execAsync(
    "create trigger full before insert on item begin select raise(fail, 'disk is full'); end",
  );
  act(() => router.navigate('/settings'));
  await press('Square metres', 'radio');
  expect(await screen.findByText(/could not store the setting/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Square metres' })).toBeChecked();
});

it.each([
  ['a newer release wrote it', () => file.execAsync('pragma user_version = 999'), /Update the app/],
  [
    'the disk is full',
    () =>
      openDatabaseAsync.mockRejectedValueOnce(new Error('Error code 13: database or disk is full')),
    /The device is full/,
  ],
  [
    'the cause is unknown',
    () => openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error')),
    /Do not uninstall/,
  ],
])('says what to do when the data cannot be opened and %s', async (_, spoil, advice) => {
  await spoil();
  renderRouter('./app');
  expect(await screen.findByText(advice)).toBeOnTheScreen();

  screen.unmount();
  openDatabaseAsync.mockResolvedValue(sqliteFile());
  renderRouter('./app');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
