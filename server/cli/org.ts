import type { Command } from 'commander';
import { dataOption, withData, type DataOptions } from './data';

const provision = () => import('../accounts/provision');

export function addOrgCommand(program: Command): void {
  const org = program.command('org').description("add and list organisations, the provider's customers");

  org
    .command('add <name>')
    .description('add an organisation, with one company profile and the starter fee bands')
    .addOption(dataOption())
    .action((name: string, options: DataOptions) =>
      withData(options, async ({ db }) => {
        const id = await (await provision()).provisionOrganisation(db, name);
        console.log(`Added ${name} with the id ${id}`);
      }),
    );

  org
    .command('list')
    .description('print the id, name and number of users of each, separated by tabs')
    .addOption(dataOption())
    .action((options: DataOptions) =>
      withData(options, async ({ db }) => {
        for (const { id, name, users } of await (await provision()).listOrganisations(db)) {
          console.log([id, name, users].join('\t'));
        }
      }),
    );
}
