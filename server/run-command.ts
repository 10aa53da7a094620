import { messageOf } from './user-error';

/** Runs a program so that a failure is one plain message and a non-zero exit. */
export function runCommand(main: () => Promise<unknown>): void {
  // Exits only once all is written, since a pipe takes a long refusal in pieces.
  main().catch((error) =>
    process.stderr.write(`error: ${messageOf(error)}\n`, () => process.exit(1)),
  );
}
