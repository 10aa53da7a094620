import { AxiosError } from 'axios';

import { createApiClient } from '@/services/api/api-client';

const dropped = () => new AxiosError('Network Error', 'ERR_NETWORK');
const PORTAL = '<html>Sign in to the network</html>';

/** Each takes the step that delivers a request, and answers what the device gets back. */
export const FAULTS = {
  lostRequest: () => Promise.reject(dropped()),
  lostReply: (deliver) => deliver().then(() => Promise.reject(dropped())),
  duplicate: (deliver) => deliver().then(() => deliver()),
  serverDies: (deliver) => deliver(dropped()).then(() => Promise.reject(dropped())),
  status500: (deliver) => deliver().then(() => ({ status: 500, data: 'Internal Server Error' })),
  htmlWith200: async () => ({ status: 200, data: PORTAL }),
  portalWith401: async () => ({ status: 401, data: PORTAL }),
  cutOffJson: (deliver) =>
    deliver().then(({ status, data }) => ({ status, data: data.slice(0, -1) })),
};

/** The app's real API client, with `transport` in place of the network. */
export function apiOver(transport, tokens) {
  const holder = { tokens, replace: async (next) => void (holder.tokens = next) };
  async function adapter(config) {
    const response = { ...(await transport(config)), headers: {}, config };
    if (response.status !== 200)
      throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  }
  return createApiClient('', adapter).signedIn(holder);
}
