import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-location', () => jest.requireActual('./fake-location'));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('@/services/testing/sqlite-file').sqliteFile(),
}));
jest.mock('@/services/api/api', () => ({ api: jest.requireActual('./phone-backend').api }));

// The engines draw nothing here, so they become plain views that hold their props.
jest.mock('react-native-maps', () => jest.requireActual('./fake-native-maps'));
jest.mock('@/components/Map/leaflet/LeafletMap', () => jest.requireActual('./fake-leaflet-map'));
