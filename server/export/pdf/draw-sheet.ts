import clamp from 'lodash/clamp';
import escape from 'lodash/escape';

import { lookOfLine } from '@/constants/line-looks';
import { colors } from '@/constants/theme';
import { boxHolds, type Box } from '@/domain/geometry/box';
import type { Position } from '@/domain/schema/polygon';
import { FILL_OPACITY, LINE_SCALE } from '@/server/export/legend';

import { FRAME, standsOn, toPaper, type Sheet } from './map-sheets';
import { NUMBER_SIZE, placeNumbers, type Numbered, type PlacedNumber } from './place-numbers';
import { splitByTypeface } from './typefaces';

const SIGN_SIZE = 9;

/** All that the map shows, in metres east and north. */
export interface Scenery {
  readonly stands: readonly (Numbered & { readonly color: string })[];
  readonly lines: readonly { readonly kind: string; readonly path: readonly Position[] }[];
  readonly signs: readonly {
    readonly svg: string;
    readonly at: Position;
    readonly rotationDeg: number;
  }[];
}

const pathThrough = (points: readonly Position[]): string =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

function drawText(text: string, [x, y]: Position, size: number, color: string): string {
  const place = `x="${x.toFixed(1)}" y="${(y + size * 0.35).toFixed(1)}" font-size="${size}" font-weight="bold" text-anchor="middle"`;
  const runs = splitByTypeface(text).map((run) =>
    run.font ? `<tspan font-family="${run.font}">${escape(run.text)}</tspan>` : escape(run.text),
  );
  return `<text ${place} fill="${color}">${runs.join('')}</text>`;
}

function drawNumber({ number, at, box, pointsAt, isInside }: PlacedNumber): string {
  const [left, top, right, bottom] = box;
  const edge: Position | undefined = pointsAt && [
    clamp(pointsAt[0], left, right),
    clamp(pointsAt[1], top, bottom),
  ];
  return [
    pointsAt &&
      edge &&
      `<path d="${pathThrough([edge, pointsAt])}" stroke="${colors.destructive}" stroke-width="0.5"/><circle cx="${pointsAt[0]}" cy="${pointsAt[1]}" r="0.9" fill="${colors.destructive}"/>`,
    !isInside &&
      `<rect x="${left + 0.5}" y="${top + 0.5}" width="${right - left - 1}" height="${bottom - top - 1}" rx="2" fill="white" fill-opacity="0.75"/>`,
    drawText(number, at, NUMBER_SIZE, colors.text),
  ]
    .filter(Boolean)
    .join('');
}

function drawLine(kind: string, points: readonly Position[]): string {
  const { casing, ...line } = lookOfLine(kind);
  return [{ ...casing, dashes: undefined }, line]
    .map(({ stroke, width, dashes }) => {
      const dashing = dashes
        ? ` stroke-dasharray="${dashes.map((each) => each * LINE_SCALE).join(' ')}"`
        : '';
      return `<path d="${pathThrough(points)}" fill="none" stroke="${stroke}" stroke-width="${width * LINE_SCALE}" stroke-linecap="round" stroke-linejoin="round"${dashing}/>`;
    })
    .join('');
}

function drawSign(svg: string, [x, y]: Position, rotationDeg: number): string {
  const drawing = svg.replace(/<\/?svg[^>]*>/g, '');
  return `<g transform="translate(${x} ${y}) rotate(${rotationDeg}) scale(${SIGN_SIZE / 48}) translate(-24 -24)">${drawing}</g>`;
}

function drawKey(whole: Sheet, { ground }: Sheet, name: string): string {
  const [left, top] = toPaper(whole, [ground[0], ground[3]]);
  const [right, bottom] = toPaper(whole, [ground[2], ground[1]]);
  const middle: Position = [
    clamp((left + right) / 2, 30, FRAME[2] - 30),
    clamp((top + bottom) / 2, 10, FRAME[3] - 10),
  ];
  const size = clamp((right - left) / 6, 3, 13);
  return [
    `<rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" fill="none" stroke="${colors.accentText}" stroke-width="0.8"/>`,
    `<rect x="${middle[0] - size * 2.2}" y="${middle[1] - size * 0.7}" width="${size * 4.4}" height="${size * 1.4}" rx="2" fill="white" fill-opacity="0.85"/>`,
    drawText(name, middle, size, colors.accentText),
  ].join('');
}

/** A sheet as SVG. An overview shows where its `details` lie, and leaves the numbers to them. */
export function drawSheet(
  sheet: Sheet,
  scenery: Scenery,
  details: readonly { readonly sheet: Sheet; readonly name: string }[] = [],
): string {
  const stands = standsOn(sheet, scenery.stands);
  const isOverview = details.length > 0;
  const signs = (isOverview ? [] : scenery.signs)
    .filter(({ at }) => boxHolds(sheet.ground, at))
    .map((sign) => ({ ...sign, at: toPaper(sheet, sign.at) }));
  const half = SIGN_SIZE / 2;
  const taken = signs.map(({ at: [x, y] }): Box => [x - half, y - half, x + half, y + half]);
  const [, , width, height] = FRAME;
  const frame = `<rect width="${width}" height="${height}"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    `<clipPath id="frame">${frame}/></clipPath><g clip-path="url(#frame)">`,
    ...stands.map(
      ({ outline, color }) =>
        `<path d="${outline.coordinates.map((ring) => `${pathThrough(ring)}Z`).join('')}" fill="${color}" fill-opacity="${FILL_OPACITY}" fill-rule="evenodd" stroke="${colors.text}" stroke-width="${isOverview ? 0.25 : 0.45}" stroke-linejoin="round"/>`,
    ),
    ...scenery.lines.map(({ kind, path }) =>
      drawLine(
        kind,
        path.map((each) => toPaper(sheet, each)),
      ),
    ),
    ...signs.map(({ svg, at, rotationDeg }) => drawSign(svg, at, rotationDeg)),
    ...(isOverview ? [] : placeNumbers(stands, FRAME, taken).map(drawNumber)),
    ...details.map((detail) => drawKey(sheet, detail.sheet, detail.name)),
    `</g>${frame} fill="none" stroke="${colors.text}" stroke-width="1"/></svg>`,
  ].join('');
}
