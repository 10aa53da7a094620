import { readFile, stat } from 'node:fs/promises';

import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { describeIssues } from '@/domain/schema/payload';
import { WORK_FILE_FORMAT, workFileSchema, type WorkFile } from '@/domain/sync/work-file';
import { UserError } from '@/server/user-error';

const MOST_MB = 256;

export async function readWorkFile(path: string): Promise<WorkFile> {
  if ((await stat(path)).size > MOST_MB * 1024 * 1024)
    throw new UserError(`${path} is larger than the limit of ${MOST_MB} MB`);
  const text = attempt(
    (bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
    await readFile(path),
  );
  if (isError(text)) throw new UserError(`${path} is not UTF-8. Use the file as the app saved it`);
  const file = attempt(JSON.parse, text);
  if (isError(file)) throw new UserError(`${path} is not JSON, or was cut short`);
  if (file?.format !== WORK_FILE_FORMAT)
    throw new UserError(`${path} is not from the app's "Save unsynced work to a file"`);
  const { error } = workFileSchema.safeParse(file);
  if (!error) return file;
  throw new UserError(
    `${path} is damaged, or from an app that is newer than this server: ${describeIssues(error)}`,
  );
}
