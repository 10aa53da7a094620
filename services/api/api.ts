import { createApiClient } from './api-client';
import { API_URL } from './api-url';

export const api = createApiClient(API_URL);
