import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import type { MapPackage } from '@/domain/schema/map-package';
import type { StoredMap } from '@/domain/tiles/stored-map';
import type { Database } from '@/services/database/tables';
import { userItems, type UserItems } from '@/services/database/user-items';

import type { TileStore } from './tile-store.types';

/** Counties belong to whoever uses the device; a plan's package only to the user who got it. */
const EVERYONE = 'everyone';

const ownerOf = (userId: string, { planId }: { planId?: string }): string =>
  planId ? userId : EVERYONE;

/** Each revision has a folder of its own, so tiles of two revisions never mix. */
export function folderOf(userId: string, mapPackage: MapPackage): string {
  return `${ownerOf(userId, mapPackage)}.${mapPackage.id}.${mapPackage.revision}`;
}

/** What one user can see of the device's maps. Memory changes only after the disk has. */
export class MapLibrary {
  /** The server's last list. */
  listed: readonly MapPackage[] = [];
  stored: Readonly<Record<string, StoredMap>> = {};
  private readonly lists: UserItems<readonly MapPackage[]>;

  constructor(
    private readonly db: Database,
    private readonly userId: string,
    private readonly tiles: TileStore,
  ) {
    this.lists = userItems(db, userId, 'mapList');
  }

  async load(): Promise<void> {
    this.listed = (await this.lists.all()).last ?? [];
    this.stored = {
      ...(await this.mapsOf(EVERYONE).all()),
      ...(await this.mapsOf(this.userId).all()),
    };
  }

  async putList(listed: readonly MapPackage[]): Promise<void> {
    if (isEqual(listed, this.listed)) return;
    await this.lists.put('last', listed);
    this.listed = listed;
  }

  /** Records first and frees tiles second: a kill between them leaves only work for `sweep`. */
  async put(id: string, next: StoredMap | undefined): Promise<void> {
    const before: StoredMap | undefined = this.stored[id];
    if (next === before) return;
    const maps = this.mapsOf(ownerOf(this.userId, next ?? before));
    await (next ? maps.put(id, next) : maps.remove(id));
    this.stored = next ? { ...this.stored, [id]: next } : omit(this.stored, id);
    const kept = this.foldersOf(next);
    if (this.foldersOf(before).some((folder) => !kept.includes(folder))) await this.sweep();
  }

  /** Frees the folders that no record names. Other users' folders are left alone. */
  async sweep(): Promise<void> {
    const used = Object.values(this.stored).flatMap((stored) => this.foldersOf(stored));
    for (const folder of await this.tiles.folders()) {
      const ours = [EVERYONE, this.userId].includes(folder.split('.')[0]);
      if (ours && !used.includes(folder)) await this.tiles.remove(folder);
    }
  }

  private foldersOf(stored: StoredMap | undefined): string[] {
    const revisions = compact([stored?.complete, stored?.download?.of]);
    return revisions.map((revision) => folderOf(this.userId, revision));
  }

  private mapsOf(owner: string): UserItems<StoredMap> {
    return userItems(this.db, owner, 'map');
  }
}
