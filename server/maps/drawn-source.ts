import { crc32 } from 'node:zlib';

import {
  createCanvas,
  GlobalFonts,
  Path2D,
  type Canvas,
  type SKRSContext2D,
} from '@napi-rs/canvas';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import range from 'lodash/range';

import { boxAround, boxesMeet, type Box } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';
import { boxOfTile, pathOf, TILE_PIXELS, toGrid, type Tile } from '@/domain/tiles/tile-grid';

import { giveWay } from '@/server/give-way';
import { encodeTile } from './tile-painting';
import type { ListedTile, TileSource } from './tile-source';

const FONT = 'Map label';
/** How far a stroke may reach past its shape's box. */
const REACH_PIXELS = 8;

/** A polygon's rings, or lines. Widths and dashes are in pixels. */
export interface Shape {
  readonly lines: readonly (readonly Position[])[];
  readonly fill?: string;
  /** Repeated over the shape. It is one tile large. */
  readonly texture?: Canvas;
  readonly stroke?: string;
  readonly width?: number;
  readonly dash?: number[];
  readonly minZoom?: number;
}

export interface Label {
  readonly text: string;
  readonly position: Position;
  readonly color: string;
  readonly size: number;
  readonly minZoom: number;
  /** Marks the place with a dot, and puts the text above it. */
  readonly dot?: boolean;
}

export interface Drawing extends Omit<TileSource, 'list' | 'read'> {
  /** Nothing is drawn outside it. */
  readonly box: Box;
  readonly background: string;
  /** From the bottom up. */
  readonly shapes: readonly Shape[];
  readonly labels: readonly Label[];
}

/** The app's own font, so that labels are the same on a machine that has none. */
const loadFont = once(() =>
  GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    FONT,
  ),
);

function pixelOf(position: Position, { z, x, y }: Tile): Position {
  const [east, south] = toGrid(position, z);
  return [(east - x) * TILE_PIXELS, (south - y) * TILE_PIXELS];
}

/** Paths hold single-precision numbers, so each is laid out from a tile of its own. */
function layOut(shape: Shape, z: number): { path: Path2D; origin: Tile; pixels: Box } {
  const [x, y] = toGrid(shape.lines[0][0], z).map(Math.floor);
  const origin = { z, x, y };
  const lines = shape.lines.map((line) => line.map((position) => pixelOf(position, origin)));
  const path = new Path2D(lines.map((line) => `M${line.join('L')}`).join(''));
  return { path, origin, pixels: boxAround(lines.flat()) };
}

function drawLabel(context: SKRSContext2D, label: Label, tile: Tile): void {
  const [x, y] = pixelOf(label.position, tile);
  if (tile.z < label.minZoom || Math.max(Math.abs(x), Math.abs(y)) > 2 * TILE_PIXELS) return;
  context.font = `${label.size}px "${FONT}"`;
  context.textAlign = 'center';
  context.strokeStyle = 'rgba(255, 255, 255, 0.75)';
  context.lineWidth = 3;
  context.fillStyle = label.color;
  const baseline = label.dot ? y - 7 : y + label.size / 3;
  context.strokeText(label.text, x, baseline);
  context.fillText(label.text, x, baseline);
  if (!label.dot) return;
  context.beginPath();
  context.arc(x, y, 2.5, 0, 2 * Math.PI);
  context.stroke();
  context.fill();
}

/** Draws each tile when it is first asked for, and keeps it. */
export function drawnSource({ box, background, shapes, labels, ...rest }: Drawing): TileSource {
  loadFont();
  const shapesAt = memoize((z: number) =>
    shapes.flatMap((shape) => (z < (shape.minZoom ?? 0) ? [] : { ...shape, ...layOut(shape, z) })),
  );

  function drawShapes(context: SKRSContext2D, tile: Tile): void {
    for (const { path, origin, pixels, ...style } of shapesAt(tile.z)) {
      const { texture, stroke, width = 1, dash = [] } = style;
      const [left, top] = [(tile.x - origin.x) * TILE_PIXELS, (tile.y - origin.y) * TILE_PIXELS];
      const far = TILE_PIXELS + REACH_PIXELS;
      if (!boxesMeet(pixels, [left - REACH_PIXELS, top - REACH_PIXELS, left + far, top + far]))
        continue;
      context.save();
      context.translate(-left, -top);
      const fill = texture ? context.createPattern(texture, 'repeat') : style.fill;
      if (fill) {
        context.fillStyle = fill;
        context.fill(path, 'evenodd');
      }
      if (stroke) {
        context.strokeStyle = stroke;
        context.lineWidth = width;
        context.setLineDash(dash);
        context.stroke(path);
      }
      context.restore();
    }
  }

  const read = memoize((tile: Tile): Promise<Buffer> => {
    const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
    const context = canvas.getContext('2d');
    const [left, top] = pixelOf([box[0], box[3]], tile);
    const [right, bottom] = pixelOf([box[2], box[1]], tile);
    context.rect(left, top, right - left, bottom - top);
    context.clip();
    context.fillStyle = background;
    context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
    context.lineJoin = 'round';
    drawShapes(context, tile);
    for (const label of labels) drawLabel(context, label, tile);
    // Encoding is most of the work, and happens on another thread.
    return rest.isDark ? encodeTile(canvas) : canvas.encode('png');
  }, pathOf);

  async function listed(tile: Tile): Promise<ListedTile> {
    const bytes = await read(tile);
    return { ...tile, size: bytes.length, crc: crc32(bytes) };
  }

  return {
    ...rest,
    read,
    async list({ z, x, top, bottom }) {
      const tiles = range(top, bottom + 1)
        .map((y) => ({ z, x, y }))
        .filter((tile) => boxesMeet(box, boxOfTile(tile)));
      const encoding: Promise<ListedTile>[] = [];
      for (const tile of tiles) {
        encoding.push(listed(tile));
        await giveWay();
      }
      return Promise.all(encoding);
    },
  };
}
