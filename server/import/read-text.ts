import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { UserError } from '@/server/user-error';

/** For a text file, and for what a zip unpacks to. 20,000 stands are about 45 MB of GeoJSON. */
export const MOST_MB = 256;
export const MOST_BYTES = MOST_MB * 1024 * 1024;

export async function readText(path: string, encoding = 'utf-8'): Promise<string> {
  if ((await stat(path)).size > MOST_BYTES) {
    throw new UserError(`${basename(path)} is larger than ${MOST_MB} MB`);
  }
  const [decoder, bytes] = [new TextDecoder(encoding, { fatal: true }), await readFile(path)];
  try {
    return decoder.decode(bytes);
  } catch {
    throw new UserError(
      `The file is not ${decoder.encoding} text. Name its encoding, as in --encoding windows-1252`,
    );
  }
}
