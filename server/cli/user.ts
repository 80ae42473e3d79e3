import { Option, type Command } from 'commander';
import { ROLES, type Role } from '../../src/api/vocabulary';
import { dataOption, withData, type DataOptions } from './data';

const provision = () => import('../accounts/provision');

export function addUserCommand(program: Command): void {
  const user = program.command('user').description('add, list, disable and reset users');
  const command = (usage: string, description: string) =>
    user.command(usage).description(description).addOption(dataOption());

  command('add <email>', 'add a user and print their password')
    .requiredOption('--org <name or id>', 'their organisation')
    .option('--name <name>', 'the name that the app shows (default: the e-mail up to its @)')
    .addOption(
      new Option('--role <role>', 'an admin also edits fee bands and profiles')
        .choices(ROLES)
        .default('dealer'),
    )
    .action((email: string, options: DataOptions & { org: string; name?: string; role: Role }) =>
      withData(options, async ({ db }) => {
        const password = await (await provision()).provisionUser(db, email, options);
        console.log(`Added ${email} as ${options.role}.\nPassword: ${password}`);
      }),
    );

  command('list', 'print the e-mail, name, role, organisation and state of each, separated by tabs')
    .option('--org <name or id>', 'only the users of this organisation')
    .action((options: DataOptions & { org?: string }) =>
      withData(options, async ({ db }) => {
        for (const row of await (await provision()).listUsers(db, options.org)) {
          const state = row.disabled ? 'disabled' : 'enabled';
          console.log([row.email, row.displayName, row.role, row.organisation, state].join('\t'));
        }
      }),
    );

  command('reset <email>', 'sign a user out everywhere and print their new password').action(
    (email: string, options: DataOptions) =>
      withData(options, async ({ db }) => {
        console.log(`Password: ${await (await provision()).resetPassword(db, email)}`);
      }),
  );

  const setting = (disabled: boolean) => (email: string, options: DataOptions) =>
    withData(options, async ({ db }) => {
      await (await provision()).setDisabled(db, email, disabled);
      console.log(`${email} is ${disabled ? 'disabled' : 'enabled'}.`);
    });
  command(
    'disable <email>',
    'sign a user out everywhere and refuse their sign-ins; their data is kept',
  ).action(setting(true));
  command('enable <email>', 'let a disabled user sign in again').action(setting(false));
}
