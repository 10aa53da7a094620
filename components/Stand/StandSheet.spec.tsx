import { act, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openDemoPlan, press, type } from '@/testing/phone-app';

const drag = (translationY) =>
  act(async () => {
    fireGestureHandler(getByGestureTestId('stand-sheet-drag'), [
      { translationY: 0 },
      { translationY, velocityY: 0 },
    ]);
    jest.runOnlyPendingTimers();
  });

it('pulls up into the detail, saves its form, and goes down and away', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { bundle, tapStand, onServer } = await openDemoPlan();
  await tapStand(bundle.stands[0]);
  expect(await screen.findByRole('button', { name: 'Add treatment' })).toBeOnTheScreen();
  expect(screen.queryByText('Edit land use')).toBeNull();

  await drag(-200);
  await press(/^Stems/);
  await type('Site index', 't 24');
  await type('Mean height (m)', '12,5');
  await type('Larch (%)', '100');
  await press('Scale to 100%');
  await press('Save');
  await waitFor(async () =>
    expect((await onServer()).stands[0]).toMatchObject({
      siteIndex: 'T24',
      meanHeightM: 12.5,
      speciesMix: expect.arrayContaining([{ species: 'larch', percent: 50 }]),
    }),
  );

  const [, onBackButton] = listen.mock.lastCall;
  await act(async () => void onBackButton());
  expect(screen.getByRole('button', { name: 'Show all details' })).toBeOnTheScreen();
  await drag(200);
  expect(screen.queryByRole('button', { name: 'Show all details' })).toBeNull();
});
