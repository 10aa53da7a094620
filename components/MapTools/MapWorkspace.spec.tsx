import { screen, waitFor } from 'expo-router/testing-library';

import { boxAroundBoxes, boxOf } from '@/domain/geometry/box';
import { openDemoPlan, press, tapMap } from '@/testing/phone-app';

it('draws a stand beside the plan, refuses it while it crosses itself, and syncs it', async () => {
  const { bundle, onServer } = await openDemoPlan();
  const [, , east, north] = boxAroundBoxes(bundle.stands.map((stand) => boxOf(stand.geometry)));
  const tapCorner = (x, y) => tapMap([east + 0.002 * x, north + 0.001 * y]);

  await press('Draw stand');
  await tapCorner(1, 1);
  await tapCorner(2, 1);
  await tapCorner(1, 2);
  await tapCorner(2, 2);
  await press('Save');
  expect(await screen.findByText('The outline crosses or touches itself.')).toBeOnTheScreen();

  await press('Undo step');
  await press('Save');
  expect(await screen.findByText(`Stand ${bundle.stands.length + 1}`)).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await onServer()).stands).toHaveLength(bundle.stands.length + 1),
  );
});

it('starts a tool from its group’s menu, for the selected stand', async () => {
  const { bundle, tapStand } = await openDemoPlan();
  await tapStand(bundle.stands[0]);
  await press('Borders');
  await press('Split stand', 'menuitem');
  expect(await screen.findByText('Tap a line right across the stand')).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem')).toBeNull();
});
