import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Forestry Planning Field',
  slug: 'forestry-planning-field',
  scheme: 'forestryfield',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'org.forestryplanning.field', supportsTablet: true },
  android: { package: 'org.forestryplanning.field' },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: ['expo-router'],
};

export default config;
