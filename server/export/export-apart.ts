import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EXPORT_TIMEOUT_MS, type ExportQuery } from '@/domain/schema/export';
import { withScratchFolder } from '@/server/gdal/scratch-folder';

const [cwd, ...program] = __filename.endsWith('.ts')
  ? [join(__dirname, '../..'), '--import', 'tsx', join(__dirname, 'main.ts')]
  : [__dirname, join(__dirname, 'export.bundle.js')];

/** Makes the file in a process of its own, so that its seconds and memory are not the server's. */
export function exportApart(bundleJson: string, { format, lang }: ExportQuery): Promise<Buffer> {
  return withScratchFolder(async (scratch) => {
    const target = join(scratch, `plan.${format}`);
    const running = promisify(execFile)(process.execPath, [...program, target, format, lang], {
      cwd,
      timeout: EXPORT_TIMEOUT_MS,
    });
    // If it dies before it has read everything, its exit tells why.
    running.child.stdin?.on('error', () => undefined).end(bundleJson);
    await running;
    return readFile(target);
  });
}
