import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small values that belong to the device rather than to a user. */
type Flag = 'language' | 'lastUserId';

export const readFlag = (flag: Flag): Promise<string | null> => AsyncStorage.getItem(flag);
export const writeFlag = (flag: Flag, value: string): Promise<void> =>
  AsyncStorage.setItem(flag, value);
