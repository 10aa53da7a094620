import Constants from 'expo-constants';

/** Both come from package.json, through app.config.ts, on every platform. */
export const APP_VERSION = {
  version: Constants.expoConfig?.version ?? '',
  build: String(Constants.expoConfig?.extra?.build ?? ''),
};
