export { openSettings as openLocationSettings } from 'expo-linking';
