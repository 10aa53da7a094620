import type { Command } from 'commander';

import { addAccount } from '@/server/accounts/accounts';

import { readPassword } from './read-password';
import { withDatabase } from './with-database';

export function addUserCommands(program: Command): void {
  const user = program.command('user').description("manage planners' accounts");

  user
    .command('add <email>')
    .description('add a planner; the password is asked for, or read from standard input')
    .action((email: string) =>
      withDatabase(async (db) => {
        await addAccount(db, { email, password: await readPassword() });
        console.log(`Added ${email}`);
      }),
    );
}
