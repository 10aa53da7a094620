import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { keepDraft } from '@/store/DraftStore';
import { openDemoPlan, press } from '@/testing/phone-app';

async function pressAt(name, pageX, pageY) {
  const { onStartShouldSetResponderCapture } = screen.getByTestId('tap-guard').props;
  onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } });
  await press(name);
}

it('asks about a first-release draft, and lets no second tap answer for the planner', async () => {
  const { bundle } = await openDemoPlan();
  const [{ id, planId, number, ageYears }] = bundle.stands;
  const href = `/stand?id=${id}`;
  const content = {
    initial: { ageYears, meanHeightM: 1 },
    values: { ageYears: 199, meanHeightM: 1 },
  };
  await act(() => keepDraft({ key: href, href, planId, title: 'Avdelning', seen: {}, content }));
  await act(async () => router.navigate(href));
  expect(await screen.findByText(`• Stand ${number}`)).toBeOnTheScreen();

  await pressAt('Continue', 200, 500);
  await pressAt('Cancel', 210, 490);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Age (years)')).toHaveDisplayValue('199');
  expect(screen.getByLabelText('Mean height (m)')).not.toHaveDisplayValue('1');

  await act(() => jest.advanceTimersByTimeAsync(400));
  await pressAt('Cancel', 210, 490);
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  await press('Discard');
});
