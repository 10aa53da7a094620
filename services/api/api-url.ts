/** Fixed when the app is built. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080';
