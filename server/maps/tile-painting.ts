import { createCanvas, loadImage, type Canvas, type Image } from '@napi-rs/canvas';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { ancestorOf, pathOf, TILE_PIXELS, type Tile } from '@/domain/tiles/tile-grid';

import type { LayerDraft } from './layer-draft';

const JPEG_QUALITY = 85;
const OPAQUE = 255;
/** Photos lie at 0.2 to 0.5 of white, and topographic maps at 0.8 and up. */
const DARK_BELOW = 0.62;
const BRIGHTNESS_SAMPLES = 32;
/** Enough to keep the threads busy that code images, and few enough to need little memory. */
export const TILES_AT_ONCE = 16;

export const blankTile = (): Canvas => createCanvas(TILE_PIXELS, TILE_PIXELS);

const pixelsOf = (canvas: Canvas): Uint8ClampedArray =>
  canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data;

function hasAlphaEverywhere(canvas: Canvas, alpha: number): boolean {
  const pixels = pixelsOf(canvas);
  for (let index = 3; index < pixels.length; index += 4) if (pixels[index] !== alpha) return false;
  return true;
}

function flattened(...pictures: (Canvas | Image)[]): Canvas {
  const canvas = blankTile();
  for (const picture of pictures)
    canvas.getContext('2d').drawImage(picture, 0, 0, TILE_PIXELS, TILE_PIXELS);
  return canvas;
}

/** JPEG is a tenth of the size, but would turn ground without data black. */
export const encodeTile = (canvas: Canvas): Promise<Buffer> =>
  hasAlphaEverywhere(canvas, OPAQUE) ? canvas.encode('jpeg', JPEG_QUALITY) : canvas.encode('png');

/** What the layer had shows through where the picture is clear, as at the seam of two sheets. */
export async function paintTile(draft: LayerDraft, tile: Tile, picture: Canvas): Promise<void> {
  if (hasAlphaEverywhere(picture, 0)) return;
  const below = draft.read(tile);
  draft.write(tile, await encodeTile(below ? flattened(await loadImage(below), picture) : picture));
}

/** Keeps a ready-made tile byte for byte, unless it would hide ground that the layer has. */
export async function pasteTile(draft: LayerDraft, tile: Tile, bytes: Uint8Array): Promise<void> {
  const picture = draft.read(tile) && flattened(await loadImage(bytes));
  if (picture && !hasAlphaEverywhere(picture, OPAQUE)) await paintTile(draft, tile, picture);
  else draft.write(tile, bytes);
}

/** Paints tiles of one zoom, at half their size, into the zoom above. */
export async function paintParents(draft: LayerDraft, tiles: readonly Tile[]): Promise<void> {
  const half = TILE_PIXELS / 2;
  const parentOf = (tile: Tile): Tile => ancestorOf(tile, tile.z - 1);
  async function paintParent(children: Tile[]): Promise<void> {
    const picture = blankTile();
    for (const child of children) {
      const image = await loadImage(draft.read(child) as Uint8Array);
      const [left, top] = [(child.x % 2) * half, (child.y % 2) * half];
      picture.getContext('2d').drawImage(image, left, top, half, half);
    }
    await paintTile(draft, parentOf(children[0]), picture);
  }
  const families = Object.values(groupBy(tiles, (tile) => pathOf(parentOf(tile))));
  for (const some of chunk(families, TILES_AT_ONCE)) await Promise.all(some.map(paintParent));
}

/** Whether dark outlines would be lost on the layer. */
export async function looksDark(draft: LayerDraft): Promise<boolean> {
  let [light, ground] = [0, 0];
  for (const image of await Promise.allSettled(
    draft.sample(BRIGHTNESS_SAMPLES).map((bytes) => loadImage(bytes)),
  )) {
    if (image.status === 'rejected') continue;
    const pixels = pixelsOf(flattened(image.value));
    for (let index = 0; index < pixels.length; index += 4) {
      const luma = 0.3 * pixels[index] + 0.59 * pixels[index + 1] + 0.11 * pixels[index + 2];
      light += luma * pixels[index + 3];
      ground += OPAQUE * pixels[index + 3];
    }
  }
  return light < DARK_BELOW * ground;
}
