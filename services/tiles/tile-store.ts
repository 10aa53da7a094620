import { Directory, File, Paths } from 'expo-file-system';
import chunk from 'lodash/chunk';

import { dataUrlOf } from '@/domain/tiles/tile-image';

import type { TileStore } from './tile-store.types';

/** Writing a file blocks the screen, so it gets a turn after this many. */
const FILES_PER_TURN = 16;

const directory = (...names: string[]): Directory =>
  new Directory(Paths.document, 'tiles', ...names);

/** Loose files without an ending, which is what react-native-maps reads. */
export const tileStore: TileStore = {
  async write(folder, files) {
    for (const turn of chunk(files, FILES_PER_TURN)) {
      for (const { path, bytes } of turn) {
        const file = new File(directory(folder), path);
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
      }
      await new Promise((resolve) => setTimeout(resolve));
    }
  },
  async read(folder, path) {
    const file = new File(directory(folder), path);
    return file.exists ? dataUrlOf(await file.base64()) : null;
  },
  async folders() {
    const root = directory();
    return root.exists ? root.list().map(({ name }) => name) : [];
  },
  remove: async (folder) => directory(folder).delete(),
  freeBytes: async () => Paths.availableDiskSpace,
  directoryOf: (folder) => directory(folder).uri,
};
