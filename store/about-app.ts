// Screens may not import services.
export { API_URL } from '@/services/api/api-url';
export { APP_VERSION } from '@/services/app-version';
