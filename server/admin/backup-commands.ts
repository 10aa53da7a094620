import type { Command } from 'commander';

import { readConfig, userPath } from '@/server/config';
import { backUp } from '@/server/storage/backup';
import { startEpoch } from '@/server/storage/epoch';

import { withDatabase } from './with-database';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .argument('<file>', 'a file that does not exist yet', userPath)
    .description('copy the embedded database, also while the server runs')
    .action(async (file: string) => {
      await backUp(readConfig(process.env), file);
      console.log(`Wrote ${file}`);
    });

  program
    .command('new-epoch')
    .description('after restoring any other kind of copy: make every device fetch its plans anew')
    .action(() =>
      withDatabase(async (db) => {
        await startEpoch(db);
        console.log('Started a new epoch');
      }),
    );
}
