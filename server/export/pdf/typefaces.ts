import { readFileSync } from 'node:fs';

import cloneDeepWith from 'lodash/cloneDeepWith';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
// This build holds its data tables, which the other reads from files that a bundle lacks.
import pdfmake from 'pdfmake/build/pdfmake';
import roboto from 'pdfmake/build/vfs_fonts';

// A PDF does not fall back on another typeface by itself, so what Roboto lacks is marked as it is
// written.

const FILES = {
  signs: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  emoji: require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
};

/** With what joins them into one. A digit is an emoji only on a keycap. */
const EMOJI = /(?:(?![\d#*©®™])\p{Emoji}|[\d#*](?=\uFE0F\u20E3)|\p{Emoji_Component}(?<![\d#*]))+/u;
/** Rarer letters, such as Sami ones, and fractions, arrows, ticks and shapes. Figures keep their signs. */
const SIGNS = /(?:(?![≤≥−]|\p{Emoji})[\u0180-\u02FF\u1D00-\u1FFF\u2100-\u2BFF])+/u;
const FOREIGN = new RegExp(`(${EMOJI.source}|${SIGNS.source})`, 'u');

interface Run {
  readonly text: string;
  readonly font?: keyof typeof FILES;
}

export function splitByTypeface(words: string): Run[] {
  return words.split(FOREIGN).flatMap((text, index): Run[] => {
    if (index % 2 === 0) return text ? [{ text }] : [];
    return [{ text, font: SIGNS.test(text) ? 'signs' : 'emoji' }];
  });
}

/** Flat, since pdfmake drops the style of a piece whose text is a list. */
function splitPieces(text: string | readonly (string | Run)[]): Run[] {
  return [text]
    .flat()
    .flatMap((piece) =>
      typeof piece === 'string'
        ? splitByTypeface(piece)
        : splitByTypeface(piece.text).map((run) => ({ ...piece, ...run })),
    );
}

/** The same content, with each stretch of its text in a typeface that has it. */
export function withTypefaces<Node>(content: Node): Node {
  return cloneDeepWith(content, (value, key) => {
    if (key === 'text')
      return Array.isArray(value) || FOREIGN.test(value) ? splitPieces(value) : value;
    const isBareText = typeof key === 'number' && typeof value === 'string';
    return isBareText && FOREIGN.test(value) ? { text: splitPieces(value) } : undefined;
  });
}

export const loadPdfmake = once((): typeof pdfmake => {
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.addVirtualFileSystem(roboto);
  pdfmake.addVirtualFileSystem(mapValues(FILES, (path) => readFileSync(path, 'base64')));
  pdfmake.addFonts(
    mapValues(FILES, (_, name) => ({ normal: name, bold: name, italics: name, bolditalics: name })),
  );
  return pdfmake;
});
