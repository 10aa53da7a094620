import { screen, waitFor } from 'expo-router/testing-library';

import { openDemoPlan, press, type } from '@/testing/phone-app';

it("signs in, downloads a plan, and syncs a stand's age and status", async () => {
  const { bundle, tapStand, onServer } = await openDemoPlan();
  const [stand] = bundle.stands;

  await tapStand(stand);
  await press(/^Age/);
  await type('Age (years)', '131');
  await press('Save');
  await press('Needs review', 'radio');

  await waitFor(async () =>
    expect((await onServer()).stands[0]).toMatchObject({ ageYears: 131, status: 'needsReview' }),
  );
  expect(await screen.findByRole('button', { name: 'Age 131 years' })).toBeOnTheScreen();
});
