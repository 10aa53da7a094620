import sum from 'lodash/sum';

// A package is a ustar archive of `z/x/y` files, a named layer's in a folder of its own. The server
// makes any byte range of it on demand and a device unpacks from any entry on,
// which the streaming tar libraries cannot do.

const BLOCK = 512;
const FIELDS = {
  name: 0,
  mode: 100,
  size: 124,
  time: 136,
  checksum: 148,
  type: 156,
  magic: 257,
  folder: 345,
};
const TILE_PATH = /^([\w-]+\/)?\d+\/\d+\/\d+$/;

/** Two empty blocks close the archive. */
export const TAR_END_BYTES = 2 * BLOCK;

export interface TileFile {
  readonly path: string;
  readonly bytes: Uint8Array;
}

export const pathIn = (folder: string | undefined, path: string): string =>
  folder ? `${folder}/${path}` : path;

export function entryLength(tileBytes: number): number {
  return BLOCK + Math.ceil(tileBytes / BLOCK) * BLOCK;
}

const octal = (value: number, digits: number): string => value.toString(8).padStart(digits, '0');

export function packEntry({ path, bytes }: TileFile): Uint8Array {
  const entry = new Uint8Array(entryLength(bytes.length));
  const write = (offset: number, text: string): void =>
    entry.set(new TextEncoder().encode(text), offset);
  const parts = path.split('/');
  write(FIELDS.name, parts.slice(-3).join('/'));
  write(FIELDS.folder, parts.slice(0, -3).join('/'));
  write(FIELDS.mode, octal(0o644, 7));
  write(FIELDS.size, octal(bytes.length, 11));
  write(FIELDS.time, octal(0, 11));
  write(FIELDS.type, '0');
  write(FIELDS.magic, 'ustar\x0000');
  write(FIELDS.checksum, ' '.repeat(8));
  write(FIELDS.checksum, `${octal(sum(entry.subarray(0, BLOCK)), 6)}\0`);
  entry.set(bytes, BLOCK);
  return entry;
}

/**
 * The whole tiles in bytes that begin at an entry, and where the next entry begins.
 * Null if the bytes are not part of a package.
 */
export function unpackEntries(part: Uint8Array): { files: TileFile[]; length: number } | null {
  const files: TileFile[] = [];
  let length = 0;
  const read = (offset: number, size: number): string =>
    String.fromCharCode(...part.subarray(length + offset, length + offset + size)).split('\0')[0];

  while (length + BLOCK <= part.length) {
    const path = pathIn(read(FIELDS.folder, 64), read(FIELDS.name, 32));
    if (path === '') {
      length += BLOCK;
      continue;
    }
    const size = parseInt(read(FIELDS.size, 12), 8);
    if (!TILE_PATH.test(path) || !(size > 0)) return null;
    if (length + entryLength(size) > part.length) break;
    files.push({ path, bytes: part.slice(length + BLOCK, length + BLOCK + size) });
    length += entryLength(size);
  }
  return { files, length };
}
