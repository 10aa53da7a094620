import { requireSecureUrl } from '@/utils/require-secure-url';

const configured = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8080';

/** Fixed when the app is built. */
export const API_URL = __DEV__ ? configured : requireSecureUrl(configured);
