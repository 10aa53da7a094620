import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';

import { readSession, writeSession } from './cached-session';

const session = {
  email: 'a@example.com',
  tokens: { accessToken: 'first secret', refreshToken: 'second secret', userId: 'user' },
};

it('keeps tokens in the secure store alone, and clears them after a reinstall', async () => {
  await writeSession(session);
  expect(await readSession()).toEqual(session);
  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    ['lastUserId', 'user'],
  ]);

  await AsyncStorage.clear();
  expect(await readSession()).toBeNull();
  expect(await getItemAsync('session')).toBeNull();
});
