import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join, posix } from 'node:path';

import { unzipSync, type UnzipFileFilter } from 'fflate';

import { messageOf, UserError } from '@/server/user-error';

import { MOST_BYTES, MOST_MB } from './read-text';

const MOST_FILES = 1000;
/** What a Mac adds to a zip, and other hidden files. */
const HIDDEN = /(^|[/\\])(__MACOSX[/\\]|\.[^./\\])/;

function unzip(zip: Uint8Array, filter: UnzipFileFilter): Record<string, Uint8Array> {
  try {
    return unzipSync(zip, { filter });
  } catch (error) {
    throw new UserError(`The zip is damaged or has a password: ${messageOf(error)}`);
  }
}

/** Unpacks the files with these endings, and returns their paths. */
export async function unpackZip(
  path: string,
  endings: readonly string[],
  scratch: string,
): Promise<string[]> {
  const tooLarge = new UserError(
    `${basename(path)} unpacks to more than ${MOST_MB} MB or ${MOST_FILES} files. Unpack it, and name the file with the stands`,
  );
  if ((await stat(path)).size > MOST_BYTES) throw tooLarge;
  const zip = await readFile(path);
  const isWanted = ({ name }: { name: string }): boolean =>
    !HIDDEN.test(name) && endings.includes(posix.extname(name).toLowerCase());

  // Nothing is inflated past its stated size, so the sizes can be summed beforehand.
  let [count, bytes] = [0, 0];
  unzip(zip, (file) => {
    if (isWanted(file))
      [count, bytes] = [count + 1, bytes + Math.max(file.originalSize, file.size)];
    return false;
  });
  if (bytes > MOST_BYTES || count > MOST_FILES) throw tooLarge;

  // The zip's folders become numbers, so that no name in it can lead out of `scratch`.
  const folders: string[] = [];
  const paths: string[] = [];
  for (const [name, content] of Object.entries(unzip(zip, isWanted))) {
    const { dir, base } = posix.parse(name.replaceAll('\\', '/'));
    if (!folders.includes(dir)) await mkdir(join(scratch, String(folders.push(dir) - 1)));
    const file = join(
      scratch,
      String(folders.indexOf(dir)),
      base.replace(/[\p{Cc}:*?"<>|]/gu, '_'),
    );
    await writeFile(file, content);
    paths.push(file);
  }
  return paths;
}
