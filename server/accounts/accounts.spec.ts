import { PASSWORD, startTestServer } from '@/server/testing/test-server';

import { addAccount, disableAccount, enableAccount, setPassword } from './accounts';
import { refreshSignIn } from './tokens';

const EMAIL = 'a@example.com';

let server, planner;
beforeEach(async () => {
  server = await startTestServer();
  planner = await server.addPlanner(EMAIL);
});
afterEach(() => server.stop());
const refresh = (token) => refreshSignIn(server.db, token, Date.now());

it("ends one user's sign-ins with their old password", async () => {
  const colleague = await server.addPlanner('b@example.com');
  await setPassword(server.db, planner.userId, 'another password');
  await expect(planner.api.listPlans()).rejects.toThrow();
  await expect(server.signIn(EMAIL)).rejects.toThrow();
  expect((await server.signIn(EMAIL, 'another password')).userId).toBe(planner.userId);
  expect(await colleague.api.listPlans()).toEqual([]);
});

it('lets a disabled user in again only once enabled, and only by signing in', async () => {
  await disableAccount(server.db, planner.userId);
  await expect(server.signIn(EMAIL)).rejects.toThrow();
  await enableAccount(server.db, planner.userId);
  await expect(planner.api.listPlans()).rejects.toThrow();
  expect((await server.signIn(EMAIL)).userId).toBe(planner.userId);
});

it('leaves no token from refreshes that race with disabling', async () => {
  const refreshes = () =>
    Array.from({ length: 8 }, () => refresh(planner.holder.tokens.refreshToken));
  await Promise.all([...refreshes(), disableAccount(server.db, planner.userId), ...refreshes()]);
  expect(await server.db.selectFrom('token').select('hash').execute()).toEqual([]);
});

it('lets only one of two successors of a refresh token live on', async () => {
  const { refreshToken } = planner.holder.tokens;
  const successors = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
  const outcomes = await Promise.all(successors.map((tokens) => refresh(tokens.refreshToken)));
  expect(outcomes.filter(Boolean)).toHaveLength(1);
});

it('refuses a second account for one address, however it is written', async () => {
  const credentials = { email: ' A@Example.com', password: PASSWORD };
  await expect(addAccount(server.db, credentials)).rejects.toThrow('exists already');
});
