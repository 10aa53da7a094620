/** Runs a program so that a failure is one plain message and a non-zero exit. */
export function runCommand(main: () => Promise<unknown>): void {
  main().catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exit(1);
  });
}
