import { createHash, randomUUID } from 'node:crypto';

import { rowOfStands } from '@/domain/testing/fixtures';
import { ACCESS_TOKEN_LIFETIME_MS } from '@/server/accounts/tokens';
import { PASSWORD, startTestServer } from '@/server/testing/test-server';

let server, planner;
beforeEach(async () => {
  server = await startTestServer();
  planner = await server.addPlanner('a@example.com');
});
afterEach(() => server.stop());

async function post(path, body) {
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${planner.holder.tokens.accessToken}`,
  };
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers,
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json().catch(() => null) };
}

it('signs in whatever the letter case and spaces of the address', async () => {
  expect(
    (await post('/auth/login', { email: ' A@Example.com ', password: PASSWORD })).body.userId,
  ).toBe(planner.userId);
});

it('gives one answer for a wrong password and an unknown address', async () => {
  const wrong = await post('/auth/login', { email: 'a@example.com', password: 'wrong' });
  expect(wrong.status).toBe(401);
  expect(await post('/auth/login', { email: 'b@example.com', password: 'wrong' })).toEqual(wrong);
});

it.each([null, 'text/plain', 'application/x-www-form-urlencoded'])(
  'asks for JSON when the content type is %s',
  async (type) => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: type ? { 'content-type': type } : {},
      body: Buffer.from(JSON.stringify({ email: 'a@example.com', password: PASSWORD })),
    });
    expect(response.status).toBe(415);
    expect((await response.json()).message).toContain('Content-Type: application/json');
  },
);

it('stores no password or token in the clear', async () => {
  const stored = JSON.stringify([
    await server.db.selectFrom('account').selectAll().execute(),
    await server.db.selectFrom('token').selectAll().execute(),
  ]);
  for (const secret of [
    PASSWORD,
    planner.holder.tokens.accessToken,
    planner.holder.tokens.refreshToken,
  ])
    expect(stored).not.toContain(secret);
});

it('refreshes an expired access token once for parallel calls', async () => {
  const replace = jest.spyOn(planner.holder, 'replace');
  server.time.offsetMs = ACCESS_TOKEN_LIFETIME_MS;
  expect(await Promise.all([planner.api.listPlans(), planner.api.listPlans()])).toEqual([[], []]);
  expect(replace).toHaveBeenCalledTimes(1);
});

const refresh = async (tokens) => (await post('/auth/refresh', tokens)).body;
const statusOfRefresh = async (tokens) => (await post('/auth/refresh', tokens)).status;

it('accepts a refresh token until its successor is used, and none after logout', async () => {
  const old = planner.holder.tokens;
  const [, late] = [await refresh(old), await refresh(old), await refresh(old)];
  const newest = await refresh(late);
  expect(newest.userId).toBe(planner.userId);
  await post('/auth/logout', newest);
  expect(await statusOfRefresh(newest)).toBe(401);
});

it.each([1, 5])(
  'ends a sign-in for both holders when a token comes back %i refreshes later',
  async (count) => {
    const other = await server.signIn('a@example.com');
    const stolen = planner.holder.tokens;
    let tokens = await refresh(stolen);
    for (let n = 0; n < count; n++) tokens = await refresh(tokens);
    planner.holder.tokens = tokens;
    expect(await planner.api.listPlans()).toEqual([]);

    expect(await statusOfRefresh(stolen)).toBe(401);
    await expect(planner.api.listPlans()).rejects.toMatchObject({ failure: 'unauthorized' });
    expect(await other.api.listPlans()).toEqual([]);
  },
);

it("goes on from the first release's token, and notices when that comes back", async () => {
  const old = { refreshToken: 'of-the-first-release' };
  const hash = createHash('sha256').update(old.refreshToken).digest('base64url');
  const row = {
    hash,
    kind: 'refresh',
    sign_in_id: randomUUID(),
    account_id: planner.userId,
    issued_at: 0,
  };
  await server.db.insertInto('token').values(row).execute();
  await refresh(old);
  const newest = await refresh(await refresh(old));
  expect(newest.userId).toBe(planner.userId);
  expect([await statusOfRefresh(old), await statusOfRefresh(newest)]).toEqual([401, 401]);
});

it('keeps a few rows for a sign-in, however often it is refreshed', async () => {
  const countRows = async () => (await server.db.selectFrom('token').selectAll().execute()).length;
  let tokens;
  for (let n = 0; n < 20; n++) tokens = await refresh(planner.holder.tokens);
  expect(await countRows()).toBe(9);
  for (let n = 0; n < 20; n++) tokens = await refresh(tokens);
  expect(await countRows()).toBe(3);
});

it("keeps a stranger's guesses from locking planners out behind a proxy on this machine", async () => {
  const logIn = async (client, password) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': client };
    const body = JSON.stringify({ email: 'a@example.com', password });
    return (await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body })).status;
  };
  // The proxy adds the last address, and the stranger makes up the rest.
  for (let n = 1; n <= 110; n++) await logIn(`192.0.2.${n}, 2001:db8::${n}`, 'wrong');
  expect(await logIn('2001:db8::ffff', PASSWORD)).toBe(429);
  expect(await logIn('198.51.100.7', PASSWORD)).toBe(200);
});

it('keeps an unassigned plan out of reach', async () => {
  const planId = await server.addPlan(rowOfStands());
  expect((await fetch(`${server.url}/plans`)).status).toBe(401);
  await expect(planner.api.fetchBundle(planId)).rejects.toMatchObject({ failure: 'notFound' });
});

it.each([
  ['/auth/login', { email: 'a@example.com' }, /password/],
  ['/sync', { changes: [] }, /array of changes/],
  ['/sync', '[{"entity":', /JSON/],
])('names the cause of a malformed request to %s', async (path, body, cause) => {
  expect(await post(path, body)).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(cause) },
  });
});

it.each(['a@example.com', 'nobody@example.com'])(
  'stops guessing at %s after ten failures, even when sent at once',
  async (email) => {
    const guesses = await Promise.all(
      Array.from({ length: 13 }, () => post('/auth/login', { email, password: 'wrong' })),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await post('/auth/login', { email, password: PASSWORD })).toMatchObject({
      status: 429,
      body: { error: 'rateLimited' },
    });
    expect(await planner.api.listPlans()).toEqual([]);
    expect((await server.addPlanner('other@example.com')).userId).toBeDefined();
  },
);

it('refuses a request past the limits, and names the limit', async () => {
  expect((await post('/sync', Array(10_001).fill({}))).body.message).toMatch(
    /at most 10000 changes/,
  );
  expect(await post('/auth/login', { email: 'a'.repeat(9000) })).toMatchObject({
    status: 413,
    body: { message: expect.stringMatching(/8192 bytes/) },
  });
});

it('answers a deeply nested payload as one bad change', async () => {
  const plan = rowOfStands();
  planner = await server.addPlanner('b@example.com', [await server.addPlan(plan)]);
  const nested = `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
  const change = `{"entity":"stand","entityId":"${plan.standIds[0]}","op":"upsert","baseVersion":1,"payload":${nested}}`;
  expect(await post('/sync', `[${change}]`)).toMatchObject({
    status: 200,
    body: [{ reason: 'invalid' }],
  });
});
