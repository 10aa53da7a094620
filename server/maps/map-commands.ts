import { SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import throttle from 'lodash/throttle';

import { readConfig, userPath } from '@/server/config';

import { importMbtiles } from './import-mbtiles';

export function addMapCommands(program: Command): void {
  program
    .command('maps')
    .description('manage offline maps')
    .command('import')
    .argument('<file>', 'an .mbtiles file of PNG, JPEG or WebP tiles', userPath)
    .description('make the map packages from your own tiles, replacing the last import')
    .option('--attribution <text>', "the credit shown on the map (default: the file's own)")
    .action((file: string, { attribution }: { attribution?: string }) => {
      const bar = new SingleBar({
        format: '[{bar}] {percentage}% | {value}/{total} tiles | {eta_formatted} left',
        noTTYOutput: true,
        stopOnComplete: true,
      });
      // The import never lets timers run, and the bar needs them when it writes to a log.
      const render = throttle(() => bar.render(), 2_000, { trailing: false });
      const onProgress = (done: number, total: number): void => {
        if (done === 1) bar.start(total, 0);
        bar.update(done);
        if (bar.isActive) render();
      };
      try {
        const { dataDir } = readConfig(process.env);
        const { kept, skipped } = importMbtiles(file, dataDir, { attribution, onProgress });
        console.log(`Imported ${kept} tiles. The server offers the new packages from now on`);
        if (skipped > 0) console.log(`Left out ${skipped} outside Sweden or the packages' zooms`);
      } finally {
        bar.stop();
      }
    });
}
