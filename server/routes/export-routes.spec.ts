import { workedPlan } from '@/domain/testing/worked-plan';
import { fetchExport } from '@/services/api/fetch-export';
import { startTestServer } from '@/server/testing/test-server';

let server, plan, api;
beforeAll(async () => {
  server = await startTestServer();
  plan = workedPlan();
  await server.addPlan({ ...plan, name: 'Räkneby "1"\r\n/2' });
  ({ api } = await server.addPlanner('a@example.com', [plan.id]));
});
afterAll(() => server.stop());

it('serves a planner the file under the plan’s name', async () => {
  const { data, headers } = await api.request({ url: `/plans/${plan.id}/export?format=csv` });
  expect(headers['content-disposition']).toBe(
    "attachment; filename*=UTF-8''R%C3%A4kneby%201%202.csv",
  );
  expect(data.split('\r\n')[1]).toMatch(/^1;4,00;.*;3,50;1050;/);
});

it('serves a GeoPackage', async () => {
  const bytes = await fetchExport(api, plan.id, { format: 'gpkg', lang: 'sv' });
  expect(Buffer.from(bytes.subarray(0, 15)).toString()).toBe('SQLite format 3');
});

it('refuses another planner, and a format that it does not have', async () => {
  const other = await server.addPlanner('b@example.com', []);
  const url = `/plans/${plan.id}/export?format=`;
  await expect(other.api.request({ url: `${url}csv` })).rejects.toMatchObject({ status: 404 });
  await expect(api.request({ url: `${url}doc` })).rejects.toThrow(/pdf.*gpkg.*geojson.*csv/);
});
