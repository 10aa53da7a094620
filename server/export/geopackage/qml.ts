import escape from 'lodash/escape';

import type { LineLook } from '@/constants/line-looks';
import { colors } from '@/constants/theme';

// The pieces of a QGIS layer style. Sizes are in points.

type Attributes = Readonly<Record<string, string | number>>;

export function tag(name: string, attributes: Attributes, ...children: readonly string[]): string {
  const listed = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${escape(`${value}`)}"`,
  );
  return `<${name}${listed.join('')}>${children.join('')}</${name}>`;
}

/** Settings by name. One that is not text is a list of more of them. */
export function options(
  all: Readonly<Record<string, string | number | readonly string[]>>,
): string {
  const settings = Object.entries(all).map(([name, value]) =>
    typeof value === 'object'
      ? tag('Option', { name, type: 'List' }, ...value)
      : tag('Option', { name, value, type: 'QString' }),
  );
  return tag('Option', { type: 'Map' }, ...settings);
}

/** A symbol's type, and its layers from the bottom up. */
export interface Look {
  readonly type: 'fill' | 'line' | 'marker';
  readonly layers: readonly string[];
}

const layerOf = (kind: string, settings: Attributes, ...more: readonly string[]): string =>
  tag('layer', { class: kind }, options(settings), ...more);

export function fillLook(color: string, opacity: number): Look {
  const alpha = Math.round(opacity * 255).toString(16);
  const outline = { outline_color: colors.text, outline_width: 0.6, outline_width_unit: 'Point' };
  const fill = layerOf('SimpleFill', { color: color.replace('#', `#${alpha}`), ...outline });
  return { type: 'fill', layers: [fill] };
}

export function lineLook({ casing, ...line }: LineLook, scale: number): Look {
  const layers = [{ ...casing, dashes: undefined }, line].map(({ stroke, width, dashes }) =>
    layerOf('SimpleLine', {
      line_color: stroke,
      line_width: width * scale,
      line_width_unit: 'Point',
      capstyle: 'round',
      joinstyle: 'round',
      use_custom_dash: dashes ? 1 : 0,
      customdash: dashes?.map((length) => length * scale).join(';') ?? '',
      customdash_unit: 'Point',
    }),
  );
  return { type: 'line', layers };
}

/** `turnedBy` is an expression for its angle. */
export function signLook(svg: string, turnedBy = '0'): Look {
  const name = `base64:${Buffer.from(svg).toString('base64')}`;
  const named = (key: string, map: string): string => map.replace('<Option', `$& name="${key}"`);
  const angle = named('angle', options({ active: 'true', type: 3, expression: turnedBy }));
  const properties = named('properties', tag('Option', { type: 'Map' }, angle));
  const turning = tag('data_defined_properties', {}, tag('Option', { type: 'Map' }, properties));
  const sign = layerOf('SvgMarker', { name, size: 14, size_unit: 'Point' }, turning);
  return { type: 'marker', layers: [sign] };
}

export interface Category {
  /** The empty text stands for all other values. */
  readonly value: string;
  readonly label: string;
  readonly look: Look;
}

/** Draws each feature by the category that `expression` gives. */
export function drawBy(expression: string, categories: readonly Category[]): string {
  const listed = categories.map(({ value, label }, symbol) =>
    tag('category', { value, label, symbol, render: 'true' }),
  );
  const symbols = categories.map(({ look }, name) =>
    tag('symbol', { name, type: look.type, alpha: 1 }, ...look.layers),
  );
  return tag(
    'renderer-v2',
    { type: 'categorizedSymbol', attr: expression },
    tag('categories', {}, ...listed),
    tag('symbols', {}, ...symbols),
  );
}

/** Writes a column's text on each feature. */
export function labelBy(fieldName: string, place: 'inside' | 'beside' | 'along'): string {
  const buffer = tag('text-buffer', { bufferDraw: 1, bufferSize: 0.6, bufferColor: '255,255,255' });
  const font = { fontSize: 8, fontWeight: place === 'inside' ? 75 : 50, textColor: '24,24,27' };
  const placement = { inside: 4, beside: 0, along: 2 }[place];
  const settings = [
    tag('text-style', { fieldName, ...font }, buffer),
    tag('placement', { placement, dist: 2.5, placementFlags: 2 }),
  ];
  return tag('labeling', { type: 'simple' }, tag('settings', {}, ...settings));
}
