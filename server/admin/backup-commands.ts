import type { Command } from 'commander';

import { readConfig, userPath } from '@/server/config';
import { backUp } from '@/server/storage/backup';
import { startOver } from '@/server/storage/epoch';
import { restore } from '@/server/storage/restore';
import { applyWork } from '@/server/work-file/apply-work';
import { readWorkFile } from '@/server/work-file/read-work-file';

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
    .command('restore')
    .argument('<file>', 'a backup', userPath)
    .description('put a backup in place of the embedded database; stop the server first')
    .action(async (file: string) => {
      console.log((await restore(readConfig(process.env), file)).join('\n'));
    });

  program
    .command('apply-work')
    .argument('<file>', 'from "Save unsynced work to a file" on the Sync screen', userPath)
    .description("apply a planner's unsynced work once, and make again any plan that was lost")
    .action(async (path: string) => {
      const file = await readWorkFile(path);
      await withDatabase(async (db) => {
        const { lines, isComplete } = await applyWork(db, file);
        console.log(lines.join('\n'));
        if (!isComplete) process.exitCode = 1;
      });
    });

  program
    .command('new-epoch')
    .description(
      'after restoring any other kind of copy: end every sign-in, and make older apps fetch their plans anew',
    )
    .action(() =>
      withDatabase(async (db) => {
        await db.transaction().execute(startOver);
        console.log('Started a new epoch');
      }),
    );
}
