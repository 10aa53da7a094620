import { Command } from 'commander';

import { addMapCommands } from '@/server/maps/map-commands';
import { runCommand } from '@/server/run-command';

import { addBackupCommands } from './backup-commands';
import { addPlanCommands } from './plan-commands';
import { addUserCommands } from './user-commands';

// Last, so that the young heap has grown a little: at its smallest, a large import is a fifth slower.
import '@/server/lean-heap';

const program = new Command('admin').description(
  'Operator commands. They read DATA_DIR and DATABASE_URL as the server does.',
);
addUserCommands(program);
addPlanCommands(program);
addMapCommands(program);
addBackupCommands(program);
runCommand(() => program.parseAsync());
