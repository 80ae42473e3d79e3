import { Option, type Command } from 'commander';
import { LANGUAGES } from '../../src/api/vocabulary';
import { translator } from '../../src/services/i18n/translator';
import { COLUMNS } from '../quote/columns';
import type { QuoteOptions } from '../quote/run';

export function addQuoteCommand(program: Command): void {
  const command = program
    .command('quote')
    .description('price one car from flags, or every row of a CSV file; switches read yes or no')
    .option('--file <file>', 'a CSV file whose columns are the inputs below')
    .option('--bands <file>', 'fee bands to use in place of the starter bands')
    .option('--json', 'print a line of JSON for each car')
    .addOption(new Option('--language <code>', 'the language of the output').choices(LANGUAGES).default('en'))
    .action(async (options: QuoteOptions) => (await import('../quote/run')).runQuote(options));
  for (const column of COLUMNS) {
    command.option(
      `--${column.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)} <value>`,
      translator('en')(`input.${column}`),
    );
  }
}
