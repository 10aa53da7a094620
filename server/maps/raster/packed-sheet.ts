import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { addDecoder, BaseDecoder, fromFile, type GeoTIFF, type GeoTIFFImage } from 'geotiff';

import type { Input } from '@/server/gdal/programs';
import { UserError } from '@/server/user-error';

import { COLOURS, coloursOf, describePacked } from './describe-packed';
import type { Workshop } from './raster-info';

// GDAL's WebAssembly build cannot open a GeoTIFF that is packed with JPEG, ZSTD or WebP, so
// geotiff.js unpacks it to bare pixels first.

export const PACKED_WITH = /missing codec (JPEG|ZSTD|WEBP)/i;
const [WEBP, FULL_SIZE_MASK] = [50_001, 4];
/** A multiple of the usual blocks' heights, so that none is unpacked twice. */
const ROWS_AT_ONCE = 1024;

/** The library's own needs a browser. */
class WebpDecoder extends BaseDecoder {
  override async decodeBlock(block: ArrayBufferLike): Promise<ArrayBufferLike> {
    const image = await loadImage(Buffer.from(block));
    const context = createCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const hasAlpha = (this.parameters.bitsPerSample as number[]).length === 4;
    return data.filter((_, index) => hasAlpha || index % 4 < 3).buffer;
  }
}
addDecoder(WEBP, async () => WebpDecoder);

async function withTiff<Result>(
  path: string,
  work: (tiff: GeoTIFF) => Promise<Result>,
): Promise<Result> {
  const tiff = await fromFile(path);
  try {
    return await work(tiff);
  } finally {
    await tiff.close();
  }
}

/** The library reads zeros past the end of a file. */
async function refuseCutShort(
  path: string,
  { fileDirectory, isTiled }: GeoTIFFImage,
): Promise<void> {
  const { size } = await stat(path);
  const starts = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  const ends = Array.from(starts ?? [], (start, index) => Number(start) + Number(lengths?.[index]));
  if (ends.some((end) => end > size)) throw new UserError('is cut short');
}

async function findMask(tiff: GeoTIFF): Promise<GeoTIFFImage | undefined> {
  for (let index = 1; index < (await tiff.getImageCount()); index++) {
    const image = await tiff.getImage(index);
    if (image.fileDirectory.getValue('NewSubfileType') === FULL_SIZE_MASK) return image;
  }
  return undefined;
}

async function* readRows(image: GeoTIFFImage): AsyncGenerator<Uint8Array> {
  const [width, height] = [image.getWidth(), image.getHeight()];
  for (let top = 0; top < height; top += ROWS_AT_ONCE) {
    const window = [0, top, width, Math.min(top + ROWS_AT_ONCE, height)];
    const part = { window, interleave: true } as const;
    const rows = coloursOf(image) === COLOURS.yCbCr ? image.readRGB(part) : image.readRasters(part);
    yield new Uint8Array((await rows).buffer);
  }
}

/** Where the sheet lies, without its pixels. */
export const surveyPacked = (path: string): Promise<Input> =>
  withTiff(path, async (tiff) => {
    const image = await tiff.getImage();
    await refuseCutShort(path, image);
    return describePacked(image);
  });

/** It takes the place in the workshop of the sheet that was unpacked before. */
export function unpackSheet({ gdal, scratch }: Workshop, path: string): Promise<Input> {
  async function unpack(image: GeoTIFFImage, name: string): Promise<string> {
    await writeFile(join(scratch, name), readRows(image));
    return gdal.pathOf(join(scratch, name));
  }
  return withTiff(path, async (tiff) => {
    const [image, mask] = [await tiff.getImage(), await findMask(tiff)];
    const pixels = await unpack(image, 'sheet');
    const { path: description, drivers } = await describePacked(image, {
      pixels,
      mask: mask && (await unpack(mask, 'mask')),
    });
    await writeFile(join(scratch, 'sheet.vrt'), description);
    return { path: gdal.pathOf(join(scratch, 'sheet.vrt')), drivers };
  });
}
