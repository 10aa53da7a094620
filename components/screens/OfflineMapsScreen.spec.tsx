import { File } from 'expo-file-system';
import { act, renderHook, renderRouter, screen } from 'expo-router/testing-library';

import { pathOf } from '@/domain/tiles/tile-grid';
import { packEntry, TAR_END_BYTES } from '@/domain/tiles/tile-tar';
import { useBaseMap } from '@/hooks/useBaseMap';
import { tilesAround } from '@/server/maps/testing/mbtiles-file';
import { ApiError } from '@/services/api/api-error';
import { deleteMap } from '@/store/map-actions';
import { signOut } from '@/store/session-actions';
import { press, type } from '@/testing/phone-app';
import { api, backend, PASSWORD } from '@/testing/phone-backend';

const tiles = tilesAround({ zooms: [13], size: 600_000 }).slice(0, 12);
const archive = Buffer.concat([
  ...tiles.map((tile) => packEntry({ path: pathOf(tile), bytes: tile.bytes })),
  Buffer.alloc(TAR_END_BYTES),
]);
const bbox = [14, 59, 16, 61];
const county = {
  id: 'county-18',
  name: 'Örebro län',
  bbox,
  coverage: [bbox],
  sizeMb: 8,
  sizeBytes: archive.length,
  revision: 'first',
  layers: [{ bbox, minZoom: 13, maxZoom: 13, attribution: 'Test survey' }],
};

/** Answers each range as the next of `answers` says: `ok`, `cut`, or `hang` until it is aborted. */
function serveCounty(answers) {
  const offsets = [];
  async function request({ url, headers, signal }) {
    if (url === '/maps') return { data: [county] };
    const [start, end] = headers.Range.match(/\d+/g).map(Number);
    offsets.push(start);
    const answer = answers.shift() ?? 'ok';
    if (answer === 'hang')
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    if (answer !== 'ok') throw new ApiError('network');
    return { status: 206, data: new Uint8Array(archive.subarray(start, end + 1)).buffer };
  }
  jest.spyOn(api, 'signedIn').mockImplementation(() => ({ ...backend.standIn, request }));
  return offsets;
}

async function openOfflineMaps() {
  await type('E-mail', 'planner@example.com');
  await type('Password', PASSWORD);
  await press('Sign in');
  await press(/^Offline maps/);
}

it('stores every tile as a loose file, through a pause, a lost connection and a restart', async () => {
  const offsets = serveCounty(['ok', 'hang', 'ok', 'cut', 'ok', 'hang']);
  renderRouter('./app');
  await openOfflineMaps();

  await press('Download Örebro län');
  await screen.findByText(/Downloading 24%/);
  await press('Pause Örebro län');
  await screen.findByText(/Paused 24%/);

  await press('Resume Örebro län');
  await screen.findByText(/Waiting for a connection 49%/);
  await screen.findByText(/Downloading 74%/, {}, { timeout: 20_000, interval: 1_000 });

  await act(signOut);
  await openOfflineMaps();
  await screen.findByText(/· Downloaded/);
  const quarter = (archive.length - TAR_END_BYTES) / 4;
  expect(offsets.map((offset) => offset / quarter)).toEqual([0, 1, 1, 2, 2, 3, 3]);

  const { tileLayers, readTile } = renderHook(useBaseMap).result.current;
  const [{ id, directory }] = tileLayers;
  expect(directory).toMatch(/^file:\/\/\/mock\/document\/tiles\//);
  for (const tile of tiles)
    expect(tile.bytes.equals(await new File(directory, pathOf(tile)).bytes())).toBe(true);
  const [{ z, x, y, bytes }] = tiles;
  expect(await readTile(id, z, x, y)).toBe(`data:image/png;base64,${bytes.toString('base64')}`);
  expect(await readTile(id, z, 0, 0)).toBeNull();

  await act(() => deleteMap(county.id));
  expect(await readTile(id, z, x, y)).toBeNull();
});
