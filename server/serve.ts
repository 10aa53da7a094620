// First, since loading the rest already grows the heap.
import './lean-heap';

import { readConfig } from './config';
import { refuseDemoData } from './demo/demo-accounts';
import { runCommand } from './run-command';
import { runServer } from './run-server';
import { refuseDamaged } from './storage/damage';
import { openDatabase, sqlitePathIn } from './storage/open-database';

runCommand(async () => {
  const config = readConfig(process.env);
  if (!config.databaseUrl) refuseDamaged(sqlitePathIn(config.dataDir));
  const db = await openDatabase(config);
  await refuseDemoData(db);
  console.log(`Forestry Planning Field is running at ${await runServer(db, config)}`);
});
