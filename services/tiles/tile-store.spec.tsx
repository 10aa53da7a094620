import { Directory, File, Paths } from 'expo-file-system';
import range from 'lodash/range';

import { tileStore } from './tile-store';

const TILES = range(180).map((index) => ({
  path: `13/${index % 3}/${index}`,
  bytes: new Uint8Array([1]),
}));

function countFiles(folder = new Directory(Paths.document)) {
  return folder
    .list()
    .reduce((sum, each) => sum + (each instanceof File ? 1 : countFiles(each)), 0);
}

it('takes a package off the map at once, and frees its files a few at a time', async () => {
  await tileStore.write('county', TILES);
  await tileStore.remove('county');
  expect(await tileStore.folders()).toEqual([]);
  // The same package may come again while the old files are still going.
  await tileStore.write('county', TILES.slice(0, 1));

  for (let left = TILES.length + 1; left > 1; left = countFiles()) {
    await new Promise((resolve) => setTimeout(resolve));
    expect(left - countFiles()).toBeLessThan(50);
  }
  await tileStore.freeBytes();
  expect(await tileStore.read('county', TILES[0].path)).not.toBeNull();
});

it('finishes a deletion that was cut short, before it tells the free space', async () => {
  const leftover = new File(Paths.document, 'tiles/.trash/old/13/1/1');
  leftover.create({ intermediates: true });
  await tileStore.folders();
  await tileStore.freeBytes();
  expect(leftover.exists).toBe(false);
});
