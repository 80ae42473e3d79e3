import type { Command } from 'commander';
import { dataOption, withData, type DataOptions } from './data';

export function addBackupCommands(program: Command): void {
  program
    .command('backup <folder>')
    .description('copy the database and media into a new folder; the server may be running')
    .addOption(dataOption())
    .action((folder: string, options: DataOptions) =>
      withData(options, async ({ db }) => {
        const { backUp } = await import('../backup/backup');
        warnOfMissing(await backUp(db, options.data, folder));
        console.log(`Backed up to ${folder}`);
      }),
    );

  program
    .command('restore <folder>')
    .description('put a backup in place of the database and media, and sign everyone out')
    .option('--replace', 'go ahead even though the database is in use, losing what it holds')
    .addOption(dataOption())
    .action((folder: string, options: DataOptions & { replace?: boolean }) =>
      withData(options, async ({ db }) => {
        const { restore } = await import('../backup/backup');
        warnOfMissing(await restore(db, options.data, folder, Boolean(options.replace)));
        console.log(
          `Restored ${folder}. At their next sign-in, devices send the calculations that it lacks.`,
        );
      }),
    );
}

function warnOfMissing(mediaKeys: string[]): void {
  if (mediaKeys.length === 0) return;
  console.error(`warning: ${mediaKeys.length} media files were not found, the first being ${mediaKeys[0]}`);
  process.exitCode = 1;
}
