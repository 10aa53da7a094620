import { SingleBar } from 'cli-progress';
import type { Command } from 'commander';

import { readConfig } from '@/server/config';

import { importMbtiles } from './import-mbtiles';

export function addMapCommands(program: Command): void {
  program
    .command('maps')
    .description('manage offline maps')
    .command('import <file>')
    .description('make the map packages from an MBTiles file of raster tiles, replacing the last')
    .option('--attribution <text>', "the credit shown on the map (default: the file's own)")
    .action((file: string, { attribution }: { attribution?: string }) => {
      const bar = new SingleBar({
        format: '[{bar}] {percentage}% | {value}/{total} tiles | {eta_formatted} left',
        noTTYOutput: true,
        stopOnComplete: true,
      });
      const onProgress = (done: number, total: number): void =>
        done === 1 ? bar.start(total, done) : bar.update(done);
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
