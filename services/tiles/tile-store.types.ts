import type { TileFile } from '@/domain/tiles/tile-tar';

/** Tiles by folder and `z/x/y` path. Packages share no folder, so deleting one spares the rest. */
export interface TileStore {
  write(folder: string, files: readonly TileFile[]): Promise<void>;
  /** An image URL, or null where there is no tile. */
  read(folder: string, path: string): Promise<string | null>;
  folders(): Promise<string[]>;
  remove(folder: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Where a native map finds the folder's files. A browser has no such place. */
  directoryOf(folder: string): string | undefined;
}
