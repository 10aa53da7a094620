import { randomUUID } from 'node:crypto';
import { constants, copyFileSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { crc32 } from 'node:zlib';

import memoize from 'lodash/memoize';

import type { Tile } from '@/domain/tiles/tile-grid';
import { UserError } from '@/server/user-error';

import { LAYER_TABLES, READ_TILE, readFacts, writeFacts } from './imported-source';
import { layerPath, removeUnfinished, unfinishedPath } from './layer-files';
import type { LayerFacts } from './tile-source';

/** The next edition of a layer, written beside it. The server sees nothing until `publish`. */
export class LayerDraft {
  /** Those of the layer that is being extended. */
  readonly factsBefore?: LayerFacts;
  private readonly path: string;
  private readonly draftPath: string;
  private readonly file: DatabaseSync;
  private readonly statement = memoize((sql: string): StatementSync => this.file.prepare(sql));
  private lastImageId: number;

  constructor(
    dataDir: string,
    private readonly name: string | undefined,
    { isExtending = false } = {},
  ) {
    this.path = layerPath(dataDir, name);
    this.draftPath = unfinishedPath(this.path, randomUUID());
    mkdirSync(dirname(this.path), { recursive: true, mode: 0o700 });
    removeUnfinished(dataDir, name);
    const isCopy = isExtending && existsSync(this.path);
    if (isCopy) copyFileSync(this.path, this.draftPath, constants.COPYFILE_FICLONE);
    this.file = new DatabaseSync(this.draftPath);
    // The file is thrown away if anything fails, so it needs no journal.
    this.file.exec(`pragma journal_mode = off; begin; ${isCopy ? '' : LAYER_TABLES}`);
    if (isCopy) this.factsBefore = readFacts(this.file);
    this.lastImageId = Number(this.statement('select max(id) as id from image').get()?.id);
  }

  read({ z, x, y }: Tile): Uint8Array | undefined {
    return this.statement(READ_TILE).get(z, x, y)?.bytes as Uint8Array | undefined;
  }

  write({ z, x, y }: Tile, bytes: Uint8Array): void {
    this.statement(
      'delete from image where id = (select image_id from tile where z = ? and x = ? and y = ?)',
    ).run(z, x, y);
    const id = ++this.lastImageId;
    this.statement('insert into image values (?, ?)').run(id, bytes);
    const addTile = this.statement('replace into tile values (?, ?, ?, ?, ?, ?)');
    addTile.run(z, x, y, bytes.length, crc32(bytes), id);
  }

  /** The present moment, for `countSince` and `pairsSince`. */
  mark(): number {
    return this.lastImageId;
  }

  countSince(mark: number): number {
    return Number(this.statement('select count(*) n from tile where image_id > ?').get(mark)?.n);
  }

  /** The tiles of a zoom that were written after a mark, two columns at a time. */
  *pairsSince(mark: number, z: number): Generator<Tile[]> {
    const pairs = 'select distinct x / 2 * 2 as west from tile where z = ? and image_id > ?';
    const tiles = 'select z, x, y from tile where z = ? and x between ? and ? and image_id > ?';
    for (const { west } of this.statement(pairs).all(z, mark))
      yield this.statement(tiles).all(z, west, Number(west) + 1, mark) as unknown as Tile[];
  }

  /** Images from all over the layer. */
  sample(count: number): Uint8Array[] {
    const query = this.statement(`
      select bytes from image where id in (select image_id from (
        select image_id, row_number() over (order by z, x, y) as place from tile
      ) where place % (select max(1, count(*) / ?) from tile) = 0)`);
    return query.all(BigInt(count)).map(({ bytes }) => bytes as Uint8Array);
  }

  /** Takes the layer's place in one step. */
  publish(facts: Omit<LayerFacts, 'name'>): void {
    if (!existsSync(this.draftPath))
      throw new UserError('The layer was imported again or removed meanwhile. Nothing was stored');
    writeFacts(this.file, { ...facts, name: this.factsBefore?.name ?? this.name });
    this.file.exec('commit');
    this.file.close();
    renameSync(this.draftPath, this.path);
  }

  /** Does nothing after `publish`. */
  discard(): void {
    if (this.file.isOpen) this.file.close();
    rmSync(this.draftPath, { force: true });
  }
}
