import { text } from 'node:stream/consumers';

import password from '@inquirer/password';

/** From a hidden prompt, or from the first line of standard input when that is piped. */
export async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return password({ message: 'Password:' });
  return (await text(process.stdin)).split(/\r?\n/)[0];
}
