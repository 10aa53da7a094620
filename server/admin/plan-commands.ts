import { Option, type Command } from 'commander';
import groupBy from 'lodash/groupBy';

import { accountIdOf } from '@/server/accounts/accounts';
import { userPath } from '@/server/config';
import { FIELDS } from '@/server/import/columns';
import { assignPlan, findPlans, listAssignments, unassignPlan } from '@/server/plans/plans';

import { exportFile } from './export-plan';
import { createNewPlan, importFile } from './new-plan';
import { withDatabase } from './with-database';

export function addPlanCommands(program: Command): void {
  const plan = program.command('plan').description('manage plans');
  const newPlanCommand = (signature: string): Command =>
    plan
      .command(signature)
      .requiredOption('--name <name>', "the plan's name")
      .option('--property <designation>', 'the property designation')
      .option(
        '--boundary <file>',
        "the property's boundary, as polygons or lines in any format that import reads",
        userPath,
      )
      .option('--boundary-layer <name>', 'the layer with the boundary, if the file has several')
      .option('--boundary-crs <code>', "the boundary's coordinate system, if the file does not say")
      .option(
        '--encoding <name>',
        "the text's encoding, such as windows-1252, if the file does not say",
      );

  newPlanCommand('create')
    .description('make a plan without stands, and print its id')
    .action(createNewPlan);

  newPlanCommand('import')
    .description('make a plan from a file of stands, and print its id')
    .argument(
      '<file>',
      'a .gpkg, .shp, .geojson, .kml or .kmz file, or a zip or folder with one',
      userPath,
    )
    .option('--layer <name>', 'the layer with the stands, if several have polygons')
    .option('--crs <code>', 'the coordinate system, such as EPSG:3006, if the file does not say')
    .option(
      '--column <field=COLUMN>',
      `the column that holds a field; "field=" leaves it out. Repeat for more. Fields: ${FIELDS.join(', ')}`,
      (choice: string, earlier: string[] = []) => [...earlier, choice],
    )
    .action(importFile);

  plan
    .command('export <planId>')
    .description('write a plan as a PDF, a GeoPackage or GeoJSON, or its stand table as CSV')
    .requiredOption('--out <file>', 'a .pdf, .gpkg, .geojson or .csv file', userPath)
    .addOption(
      new Option('--lang <language>', 'the language of a PDF or GeoPackage')
        .choices(['sv', 'en'])
        .default('sv'),
    )
    .action(exportFile);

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
