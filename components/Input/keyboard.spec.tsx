import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { openDemoPlan, press, type } from '@/testing/phone-app';

function scrollViewAround(element) {
  return element.type === 'RCTScrollView' ? element : scrollViewAround(element.parent);
}

it('closes the keyboard on a drag, and when a dialog opens', async () => {
  const { bundle, tapStand } = await openDemoPlan();
  await tapStand(bundle.stands[0]);
  await press(/^Age/);
  await type('Age (years)', '131');
  expect(scrollViewAround(screen.getByLabelText('Age (years)')).props.keyboardDismissMode).toBe(
    'on-drag',
  );

  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await act(async () => router.back());
  await screen.findByRole('button', { name: 'Discard' });
  expect(dismiss).toHaveBeenCalled();
});
