import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { rowOfStands, square } from '@/domain/testing/fixtures';
import { runProgram, startServerProcess } from '@/server/testing/processes';
import { startTestServer } from '@/server/testing/test-server';

const EMAIL = 'a@example.com';

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.stop());

const run = (script, args, environment, input) =>
  runProgram(
    script,
    args,
    { ...server.storage.environment, INIT_CWD: server.dataDir, ...environment },
    input,
  );
const admin = (line, input) => run('server/admin/main.ts', line.split(' '), {}, input);
const oneLine = (cause) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(`^error: .*${cause}.*\n$`),
});

it("gets a plan from the operator's folder to a planner and back, while the server runs", async () => {
  const features = [{ properties: { AVDNR: 12 }, geometry: square(0, 0) }];
  writeFileSync(join(server.dataDir, 'stands.geojson'), JSON.stringify({ features }));
  await admin(`user add ${EMAIL}`, 'typed password\n');
  const { stdout } = await admin('plan import stands.geojson --name Åsen');
  const id = stdout.trimEnd().split('\n').at(-1);
  await admin(`plan assign ${id} ${EMAIL}`);
  const { api } = await server.signIn(EMAIL, 'typed password');
  expect(await api.listPlans()).toMatchObject([{ id, name: 'Åsen', standCount: 1 }]);
  await admin(`plan unassign ${id} ${EMAIL}`);
  expect(await api.listPlans()).toEqual([]);
});

it.each(['create', 'import land.geojson'])('takes a boundary in plan %s', async (command) => {
  const features = [{ properties: {}, geometry: square(0, 0) }];
  writeFileSync(join(server.dataDir, 'land.geojson'), JSON.stringify({ features }));
  const { stdout } = await admin(`plan ${command} --name Åsen --boundary land.geojson`);
  expect(stdout).toContain('Boundary: 400 m round 1.00 ha');
  const id = stdout.trimEnd().split('\n').at(-1);
  const { api } = await server.addPlanner(EMAIL, [id]);
  expect((await api.fetchBundle(id)).lines).toMatchObject([
    { kind: 'propertyBoundary', geometry: { coordinates: square(0, 0).coordinates[0] } },
  ]);
});

it('names a mistake in one line', async () => {
  writeFileSync(join(server.dataDir, 'cut.geojson'), '{\n"features": [\n}');
  const outcomes = await Promise.all([
    admin('plan import gone.zip --name X'),
    admin('plan import cut.geojson --name X'),
    run('server/serve.ts', [], { PORT: new URL(server.url).port }),
  ]);
  expect(outcomes).toEqual(['no such file', 'not valid JSON', 'already in use'].map(oneLine));
});

it('keeps the demo out of real data and off the network', async () => {
  const demo = (environment) => run('server/demo/start.ts', [], environment);
  await run('server/admin/main.ts', ['plan', 'create', '--name', 'Real'], { DATABASE_URL: '' });
  expect(await Promise.all([demo({}), demo({ HOST: 'forestry.invalid' })])).toEqual(
    ['real users or plans', 'loopback only'].map(oneLine),
  );
});

it('stops cleanly on SIGTERM', async () => {
  await server.addPlan(rowOfStands());
  const { url, stop } = await startServerProcess(server.storage.environment);
  expect((await fetch(`${url}/health`)).status).toBe(200);
  expect(await stop()).toBe(0);
});
