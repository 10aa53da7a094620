import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import ICON_CODES from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import range from 'lodash/range';

const subsetFont: (font: Buffer, text: string, options: object) => Promise<Buffer> =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its published types are behind
  require('subset-font');

/** What users type, Sami place names included. A browser draws the rest in a font of its own. */
const LATIN = String.fromCodePoint(...range(0x20, 0x180), ...range(0x2010, 0x2027), 0x20ac);
const FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'tnum'];

/** The icons whose names stand in quotes, so an icon's name must never be put together. */
function listIcons(source: string): string {
  const words = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const named = Object.entries(ICON_CODES).filter(([name]) => words.has(name));
  return String.fromCodePoint(...named.map(([, code]) => code));
}

/** Cuts a build's fonts down to Latin letters, and the signs and icons that `source` uses. */
export async function trimFonts(folder: string, source: string): Promise<void> {
  for (const file of globSync(join(folder, '**/*.ttf'))) {
    const kept = basename(file).startsWith('Ionicons') ? listIcons(source) : LATIN + source;
    const text = [...new Set(kept)].join('');
    writeFileSync(file, await subsetFont(readFileSync(file), text, { keepFeatures: FEATURES }));
  }
}
