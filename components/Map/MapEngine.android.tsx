import Constants from 'expo-constants';
import type { ComponentType } from 'react';

import type { MapEngineProps } from '@/types/map-scene.types';

import { BridgedMap } from './leaflet/BridgedMap';

/** Without a key react-native-maps is not linked, and merely importing it would throw. */
export const MapEngine: ComponentType<MapEngineProps> = Constants.expoConfig?.extra?.googleMaps
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('./native/NativeMap').NativeMap
  : BridgedMap;
