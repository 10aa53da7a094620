// First, since loading the rest already grows the heap.
import './lean-heap';

import { readConfig } from './config';
import { refuseDemoData } from './demo/demo-accounts';
import { runCommand } from './run-command';
import { runServer } from './run-server';
import { openDatabase } from './storage/open-database';

runCommand(async () => {
  const config = readConfig(process.env);
  const db = await openDatabase(config);
  await refuseDemoData(db);
  console.log(`Forestry Planning Field is running at ${await runServer(db, config)}`);
});
