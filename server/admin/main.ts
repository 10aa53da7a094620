import { Command } from 'commander';

import { runCommand } from '@/server/run-command';

import { addPlanCommands } from './plan-commands';
import { addUserCommands } from './user-commands';

const program = new Command('admin').description(
  'Operator commands. They read DATA_DIR as the server does.',
);
addUserCommands(program);
addPlanCommands(program);
runCommand(() => program.parseAsync());
