import { existsSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import unescape from 'lodash/unescape';

import { pathOf, type Tile } from '@/domain/tiles/tile-grid';
import { imageTypeOf, MAX_TILE_BYTES } from '@/domain/tiles/tile-image';
import { messageOf, UserError } from '@/server/user-error';

const VECTOR = 'holds vector tiles. Render them to PNG, JPEG or WebP tiles first';
const GZIP = '\x1f\x8b';

export interface Mbtiles {
  readonly attribution: string;
  readonly count: number;
  /** One at a time, each checked. */
  tiles(): Generator<Tile & { readonly bytes: Uint8Array }>;
  close(): void;
}

function imageFault(bytes: unknown): string | undefined {
  if (!(bytes instanceof Uint8Array)) return 'is not an image';
  const image = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const head = image.toString('latin1', 0, 12);
  const tail = image.subarray(-64).toString('latin1');
  if (head.startsWith(GZIP)) return `is compressed data, so the file probably ${VECTOR}`;
  switch (imageTypeOf(head)) {
    case 'image/png':
      return tail.includes('IEND') ? undefined : 'is cut short';
    case 'image/jpeg':
      return tail.includes('\xff\xd9') ? undefined : 'is cut short';
    case 'image/webp':
      return image.readUInt32LE(4) + 8 <= image.length ? undefined : 'is cut short';
    default:
      return 'is not a PNG, JPEG or WebP image';
  }
}

/** Attributions are often HTML, and the app shows them as text. */
const plainText = (html: string): string =>
  unescape(html.replace(/<[^>]*>/g, '').replaceAll('&copy;', '©')).trim();

/** Every fault in the file is thrown as a UserError that names it. */
export function openMbtiles(path: string): Mbtiles {
  const refusal = (reason: string): UserError => new UserError(`${path} ${reason}`);
  function reading<T>(step: () => T): T {
    try {
      return step();
    } catch (error) {
      throw refusal(`is damaged, or is not an MBTiles file (${messageOf(error)})`);
    }
  }

  if (!existsSync(path)) throw refusal('does not exist');
  const file = reading(() => new DatabaseSync(path, { readOnly: true }));
  const rows = reading(() => file.prepare('select name, value from metadata').all());
  const metadata = new Map(rows.map(({ name, value }) => [name, String(value ?? '')]));
  if (/pbf|mvt/.test(metadata.get('format') ?? '')) throw refusal(VECTOR);

  return {
    attribution: plainText(metadata.get('attribution') || (metadata.get('name') ?? '')),
    count: reading(() => Number(file.prepare('select count(*) as n from tiles').get()?.n)),
    close: () => file.close(),

    *tiles() {
      const query = 'select zoom_level, tile_column, tile_row, tile_data from tiles';
      const cursor = reading(() => file.prepare(query).iterate());
      for (let row; (row = reading(() => cursor.next().value));) {
        const [z, x, fromSouth] = [row.zoom_level, row.tile_column, row.tile_row].map(Number);
        // MBTiles counts rows from the south, unless a file says otherwise.
        const y = metadata.get('scheme') === 'xyz' ? fromSouth : 2 ** z - 1 - fromSouth;
        const bytes = row.tile_data as Uint8Array;
        const onGrid = [x, y].every(
          (index) => Number.isInteger(index) && index >= 0 && index < 2 ** z,
        );
        const fault = onGrid ? imageFault(bytes) : 'lies outside the Web Mercator grid';
        const tileRefusal = (reason: string): UserError =>
          refusal(`cannot be used: tile ${pathOf({ z, x, y })} ${reason}`);
        if (fault) throw tileRefusal(fault);
        if (bytes.length > MAX_TILE_BYTES) throw tileRefusal('is larger than 1 MB');
        yield { z, x, y, bytes };
      }
    },
  };
}
