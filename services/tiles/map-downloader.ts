import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { MapPackage } from '@/domain/schema/map-package';
import {
  advanced,
  deleted,
  halted,
  reconciled,
  started,
  type Download,
  type DownloadProblem,
  type StoredMap,
} from '@/domain/tiles/stored-map';
import { unpackEntries } from '@/domain/tiles/tile-tar';
import type { Database } from '@/services/database/tables';

import { fetchRange, listPackages, type Requester } from './map-api';
import { folderOf, MapLibrary } from './map-library';
import { NO_MAPS, problemOf, type MapStatus } from './map-status';
import type { TileStore } from './tile-store.types';

/** Maps never take this last part of the storage, so that edits can always be saved. */
export const RESERVED_BYTES = 100_000_000;
const RETRY_MS = 15_000;

interface Dependencies {
  readonly db: Database;
  readonly userId: string;
  readonly api: Requester;
  readonly tiles: TileStore;
  /** The plans that are on the device, or on their way to it. */
  readonly planIds: () => readonly string[];
  readonly onStatus: (status: MapStatus) => void;
}

/** One loop, one range at a time, plans' packages before counties. */
export class MapDownloader {
  private readonly library: MapLibrary;
  /** Held for every change to the library, and never while waiting for the network. */
  private readonly mutex = new Mutex();
  private status = NO_MAPS;
  private loop?: Promise<void>;
  private request?: { readonly download: Download; readonly controller: AbortController };
  private listIsStale = false;
  private stopped = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: Dependencies) {
    this.library = new MapLibrary(dependencies.db, dependencies.userId, dependencies.tiles);
  }

  /** Follows the plans, asks for the list and downloads. Resolves, never rejects, when idle. */
  async refresh(): Promise<void> {
    this.listIsStale = true;
    await this.reported(this.change(() => this.reconcile()));
    await this.run();
  }

  /** Starts, resumes or updates a package. Resolves when that is recorded. */
  async start(listed: MapPackage): Promise<void> {
    await this.reported(this.update(listed.id, (stored) => started(stored, listed)));
    void this.run();
  }

  pause(id: string): Promise<void> {
    return this.reported(this.update(id, (stored) => stored && halted(stored, 'paused')));
  }

  remove(id: string): Promise<void> {
    return this.reported(this.update(id, (stored) => stored && deleted(stored)));
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retryTimer);
    this.request?.controller.abort();
  }

  private reported(change: Promise<void>): Promise<void> {
    return change.catch(() => this.report({ problem: 'storage' }));
  }

  private run(): Promise<void> {
    return (this.loop ??= this.work().finally(() => (this.loop = undefined)));
  }

  private async work(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (!this.stopped) {
        const download = this.nextDownload();
        if (this.listIsStale) await this.fetchList();
        else if (download) await this.advance(download);
        else break;
      }
    } catch (error) {
      this.report({ problem: problemOf(error) });
      if (!this.stopped && (this.nextDownload() || this.lacksPlanMap()))
        this.retryTimer = setTimeout(() => void this.refresh(), RETRY_MS);
    }
  }

  private nextDownload(): Download | undefined {
    const running = Object.values(this.library.stored).flatMap(({ download }) =>
      download?.halt === null ? [download] : [],
    );
    return sortBy(running, ({ of }) => !of.planId)[0];
  }

  private lacksPlanMap(): boolean {
    const known = Object.values(this.library.stored).map(({ planId }) => planId);
    return this.dependencies.planIds().some((planId) => !known.includes(planId));
  }

  private async fetchList(): Promise<void> {
    this.listIsStale = false;
    const listed = await listPackages(this.dependencies.api);
    await this.change(async () => {
      await this.library.putList(listed);
      await this.reconcile();
    });
    this.report({ problem: null });
  }

  private async reconcile(): Promise<void> {
    const { library } = this;
    const planIds = this.dependencies.planIds();
    const listed = new Map(library.listed.map((each) => [each.id, each]));
    for (const id of union([...listed.keys()], Object.keys(library.stored)))
      await library.put(id, reconciled(library.stored[id], listed.get(id), planIds));
  }

  private async advance(download: Download): Promise<void> {
    const { api, tiles } = this.dependencies;
    const { of, storedBytes } = download;
    if ((await tiles.freeBytes()) - (of.sizeBytes - storedBytes) < RESERVED_BYTES)
      return this.fail(download, 'lowStorage');

    const controller = new AbortController();
    const onProgress = (bytes: number): void => {
      if (this.request?.download === download)
        this.report({ arriving: { id: of.id, bytes: storedBytes + bytes }, problem: null });
    };
    this.request = { download, controller };
    try {
      const part = await fetchRange(api, download, { signal: controller.signal, onProgress });
      if (part) return await this.store(download, part);
      // The new list restarts the download. If it does not, the server contradicts itself.
      await this.fetchList();
      await this.fail(download, 'damaged');
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      this.request = undefined;
      this.report({ arriving: null });
    }
  }

  private async store(download: Download, part: Uint8Array): Promise<void> {
    const { tiles, userId } = this.dependencies;
    const unpacked = unpackEntries(part);
    if (!unpacked?.length) return this.fail(download, 'damaged');
    await this.ifCurrent(download, (stored) =>
      tiles.write(folderOf(userId, download.of), unpacked.files).then(
        () => advanced(stored, download, unpacked.length),
        () => halted(stored, 'storage'),
      ),
    );
    this.report({ problem: null });
  }

  private fail(download: Download, problem: DownloadProblem): Promise<void> {
    return this.ifCurrent(download, (stored) => halted(stored, problem));
  }

  /** Does nothing if the download has been paused, deleted or restarted meanwhile. */
  private ifCurrent(
    download: Download,
    next: (stored: StoredMap) => StoredMap | Promise<StoredMap>,
  ): Promise<void> {
    return this.update(download.of.id, (stored) =>
      stored?.download === download ? next(stored) : stored,
    );
  }

  private update(
    id: string,
    next: (stored: StoredMap | undefined) => StoredMap | undefined | Promise<StoredMap>,
  ): Promise<void> {
    return this.change(async () => this.library.put(id, await next(this.library.stored[id])));
  }

  private change(step: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.stopped) return;
      const { library } = this;
      const publish = (): void =>
        this.report({ loaded: true, listed: library.listed, stored: library.stored });
      if (!this.status.loaded) {
        await library.load();
        publish();
        await library.sweep();
      }
      await step();
      const { request } = this;
      if (request && library.stored[request.download.of.id]?.download !== request.download)
        request.controller.abort();
      publish();
    });
  }

  private report(change: Partial<MapStatus>): void {
    this.status = { ...this.status, ...change };
    if (!this.stopped) this.dependencies.onStatus(this.status);
  }
}
