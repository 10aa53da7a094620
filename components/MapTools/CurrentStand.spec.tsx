import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { at, square } from '@/domain/testing/fixtures';
import { planOf } from '@/domain/testing/shapes';
import { useLocationStore } from '@/store/LocationStore';
import { usePlanStore } from '@/store/PlanStore';

import { CurrentStand } from './CurrentStand';

jest.mock('@/services/location/watch-location', () => ({ watchLocation: () => () => undefined }));

it('names the stand that the planner is in only while their position is fresh', async () => {
  usePlanStore.setState({ view: { records: planOf({ 7: square(0, 0) }) } });
  useLocationStore.setState({ fix: { position: at(50, 50), accuracyM: 5, takenAtMs: Date.now() } });
  renderRouter({ index: CurrentStand });
  expect(screen.getByText('You are in stand 7')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(11_000));
  await waitFor(() => expect(screen.queryByText('You are in stand 7')).toBeNull());
});
