import type { Command } from 'commander';

import {
  accountIdOf,
  addAccount,
  disableAccount,
  enableAccount,
  listAccounts,
  setPassword,
} from '@/server/accounts/accounts';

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

  user
    .command('password <email>')
    .description("set a new password, and sign the planner's devices out")
    .action((email: string) =>
      withDatabase(async (db) => {
        await setPassword(db, await accountIdOf(db, email), await readPassword());
        console.log(`Changed the password of ${email} and signed their devices out`);
      }),
    );

  user
    .command('disable <email>')
    .description('keep a planner from signing in, and sign their devices out')
    .action((email: string) =>
      withDatabase(async (db) => {
        await disableAccount(db, await accountIdOf(db, email));
        console.log(`Disabled ${email} and signed their devices out`);
      }),
    );

  user
    .command('enable <email>')
    .description('let a disabled planner sign in again')
    .action((email: string) =>
      withDatabase(async (db) => {
        await enableAccount(db, await accountIdOf(db, email));
        console.log(`Enabled ${email}`);
      }),
    );

  user
    .command('list')
    .description('list the planners')
    .action(() =>
      withDatabase(async (db) => {
        for (const { email, disabled } of await listAccounts(db)) {
          console.log(`${email}\t${disabled ? 'disabled' : 'active'}`);
        }
      }),
    );
}
