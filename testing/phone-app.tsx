import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { innerPoint } from '@/domain/geometry/inner-point';
import { DEMO_ESTATES, inventPlan } from '@/server/demo/invent-plan';
import { clearSession } from '@/services/session/cached-session';
import { signOut } from '@/store/session-actions';
import { useSessionStore } from '@/store/SessionStore';

import { backend, PASSWORD } from './phone-backend';

afterEach(async () => {
  await act(signOut);
  await clearSession();
  useSessionStore.setState(useSessionStore.getInitialState());
});

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(target));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export async function tapMap([longitude, latitude]) {
  const map = await screen.findByTestId('map');
  await act(async () => {
    if (Platform.OS === 'ios')
      map.props.onPress({ nativeEvent: { coordinate: { longitude, latitude } } });
    else map.props.onTap([longitude, latitude]);
  });
}

/** The whole app, on a new device, signed in with the small demo plan open on the map. */
export async function openDemoPlan() {
  const plan = inventPlan(DEMO_ESTATES[1], new Date());
  backend.serve([plan]);
  renderRouter('./app');
  await type('E-mail', 'planner@example.com');
  await type('Password', PASSWORD);
  await press('Sign in');
  await press('Download for offline', 'switch');
  await press(`Open ${plan.name}`);

  const onServer = () => backend.standIn.fetchBundle(plan.id);
  return {
    onServer,
    bundle: await onServer(),
    tapStand: (stand) => tapMap(innerPoint(stand.geometry)),
  };
}
