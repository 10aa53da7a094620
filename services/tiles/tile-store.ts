import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import chunk from 'lodash/chunk';
import map from 'lodash/map';
import partition from 'lodash/partition';
import without from 'lodash/without';

import { dataUrlOf } from '@/domain/tiles/tile-image';

import type { TileStore } from './tile-store.types';

/** Writing or deleting a file blocks the screen, so it gets a turn after this many. */
const FILES_PER_TURN = 16;
/** Holds removed packages until their files are gone. No package's folder starts with a dot. */
const TRASH = '.trash';

const directory = (...names: string[]): Directory =>
  new Directory(Paths.document, 'tiles', ...names);

const trash = (...names: string[]): Directory => directory(TRASH, ...names);
const trashMutex = new Mutex();

async function inTurns<T>(files: readonly T[], work: (file: T) => void): Promise<void> {
  for (const turn of chunk(files, FILES_PER_TURN)) {
    turn.forEach(work);
    await new Promise((resolve) => setTimeout(resolve));
  }
}

/** `Directory.delete` alone would hold the screen until a county's last tile is gone. */
async function emptyInTurns(folder: Directory): Promise<void> {
  const [folders, files] = partition(folder.list(), (entry) => entry instanceof Directory);
  await inTurns(files, (file) => file.delete());
  for (const inner of folders) {
    await emptyInTurns(inner);
    inner.delete();
  }
}

function emptyTrash(): Promise<void> {
  return trashMutex
    .runExclusive(() => (trash().exists ? emptyInTurns(trash()) : undefined))
    .catch(console.warn);
}

/** Loose files without an ending, which is what react-native-maps reads. */
export const tileStore: TileStore = {
  write: (folder, files) =>
    inTurns(files, ({ path, bytes }) => {
      const file = new File(directory(folder), path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    }),
  async read(folder, path) {
    const file = new File(directory(folder), path);
    return file.exists ? dataUrlOf(await file.base64()) : null;
  },
  async folders() {
    // Every start lists the folders, and so finishes a deletion that was cut short.
    void emptyTrash();
    const root = directory();
    return root.exists ? without(map(root.list(), 'name'), TRASH) : [];
  },
  async remove(folder) {
    const bin = trash(randomUUID());
    bin.create({ intermediates: true });
    directory(folder).moveSync(bin);
    void emptyTrash();
  },
  async freeBytes() {
    await trashMutex.waitForUnlock();
    return Paths.availableDiskSpace;
  },
  directoryOf: (folder) => directory(folder).uri,
};
