import { ApiError } from '@/services/api/api-error';
import { createStandIn } from '@/services/api/stand-in';

export const PASSWORD = 'right password';
const USER_ID = '00000000-0000-4000-8000-000000000001';

/** The stand-in behind the app in `.spec.tsx` tests. `serve` gives it new plans. */
export const backend = {
  standIn: createStandIn([], () => ''),
  serve(plans) {
    this.standIn = createStandIn(plans, () => new Date().toISOString());
  },
};

export const api = {
  async logIn({ password }) {
    if (password !== PASSWORD) throw new ApiError('unauthorized');
    return { accessToken: 'access', refreshToken: 'refresh', userId: USER_ID };
  },
  logOut: async () => {},
  signedIn: () => ({ ...backend.standIn, request: () => Promise.reject(new ApiError('network')) }),
};
