import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Command } from 'commander';
import groupBy from 'lodash/groupBy';

import { accountIdOf } from '@/server/accounts/accounts';
import { importGeoJson } from '@/server/import/import-geojson';
import {
  assignPlan,
  createPlan,
  findPlans,
  listAssignments,
  unassignPlan,
} from '@/server/plans/plans';

import { withDatabase } from './with-database';

interface PlanOptions {
  readonly name: string;
  readonly property?: string;
}

export function addPlanCommands(program: Command): void {
  const plan = program.command('plan').description('manage plans');
  const newPlanCommand = (signature: string): Command =>
    plan
      .command(signature)
      .requiredOption('--name <name>', "the plan's name")
      .option('--property <designation>', 'the property designation');

  newPlanCommand('create')
    .description('make an empty plan and print its id')
    .action(({ name, property }: PlanOptions) =>
      withDatabase(async (db) =>
        console.log(await createPlan(db, { name, propertyDesignation: property })),
      ),
    );

  newPlanCommand('import <file>')
    .description('make a plan from a GeoJSON file of stands and print its id')
    .action(async (file: string, { name, property }: PlanOptions) => {
      const id = randomUUID();
      const entries = importGeoJson(new TextDecoder().decode(await readFile(file)), id);
      await withDatabase(async (db) =>
        console.log(await createPlan(db, { id, name, propertyDesignation: property, entries })),
      );
    });

  plan
    .command('assign <planId> <email>')
    .description('give a planner a plan')
    .action((planId: string, email: string) =>
      withDatabase(async (db) => {
        await assignPlan(db, planId, await accountIdOf(db, email));
        console.log(`Assigned the plan to ${email}`);
      }),
    );

  plan
    .command('unassign <planId> <email>')
    .description('take a plan from a planner')
    .action((planId: string, email: string) =>
      withDatabase(async (db) => {
        const had = await unassignPlan(db, planId, await accountIdOf(db, email));
        console.log(had ? `Took the plan from ${email}` : `The plan was not assigned to ${email}`);
      }),
    );

  plan
    .command('list')
    .description('list the plans: id, name, property, stands and planners')
    .action(() =>
      withDatabase(async (db) => {
        const planners = groupBy(await listAssignments(db), 'planId');
        for (const { id, name, propertyDesignation, standCount } of await findPlans(db, {})) {
          const emails = planners[id]?.map(({ email }) => email).join(', ') ?? 'unassigned';
          console.log([id, name, propertyDesignation, `${standCount} stands`, emails].join('\t'));
        }
      }),
    );
}
