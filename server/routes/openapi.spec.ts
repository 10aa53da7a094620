import published from '@/docs/openapi.json';
import { startTestServer } from '@/server/testing/test-server';

import { OPENAPI } from './openapi';

it('is published as the schemas stand (npm run build:openapi)', () => {
  expect(published).toEqual(OPENAPI);
});

it('names calls that exist, and the signed-in ones refuse a stranger', async () => {
  const server = await startTestServer();
  for (const [path, methods] of Object.entries(OPENAPI.paths)) {
    const [[method, { security }]] = Object.entries(methods);
    const { status } = await fetch(server.url + path.replace('{id}', 'x'), { method });
    expect([path, status]).toEqual([path, security ? (method === 'get' ? 200 : 400) : 401]);
  }
  await server.stop();
});
