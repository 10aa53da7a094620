import { strFromU8 } from 'fflate';
import { createStore, get, keys, promisifyRequest, setMany } from 'idb-keyval';
import uniq from 'lodash/uniq';

import { dataUrlOf } from '@/domain/tiles/tile-image';

import type { TileStore } from './tile-store.types';

const store = createStore('forestry-tiles', 'tiles');

const base64Of = (bytes: Uint8Array): string => btoa(strFromU8(bytes, true));

export const tileStore: TileStore = {
  write: (folder, files) =>
    setMany(
      files.map(({ path, bytes }) => [`${folder}/${path}`, bytes]),
      store,
    ),
  async read(folder, path) {
    const bytes = await get<Uint8Array>(`${folder}/${path}`, store);
    return bytes ? dataUrlOf(base64Of(bytes)) : null;
  },
  folders: async () => uniq((await keys<string>(store)).map((key) => key.split('/')[0])),
  remove: (folder) =>
    store('readwrite', (tiles) => {
      tiles.delete(IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`));
      return promisifyRequest(tiles.transaction);
    }),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  directoryOf: () => undefined,
};
