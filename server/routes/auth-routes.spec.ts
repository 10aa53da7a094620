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

it('accepts a refresh token until its successor is used, and none after logout', async () => {
  const old = { refreshToken: planner.holder.tokens.refreshToken };
  await post('/auth/refresh', old);
  const successor = (await post('/auth/refresh', old)).body;
  const newest = (await post('/auth/refresh', successor)).body;
  expect((await post('/auth/refresh', old)).status).toBe(401);
  await post('/auth/logout', newest);
  expect((await post('/auth/refresh', newest)).status).toBe(401);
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
  const nested = '{"a":'.repeat(50_000) + '1' + '}'.repeat(50_000);
  const change = `{"entity":"stand","entityId":"${plan.standIds[0]}","op":"upsert","baseVersion":1,"payload":${nested}}`;
  expect(await post('/sync', `[${change}]`)).toMatchObject({
    status: 200,
    body: [{ reason: 'invalid' }],
  });
});
