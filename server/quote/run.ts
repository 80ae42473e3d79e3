import type { Language } from '../../src/api/vocabulary';
import { translator } from '../../src/services/i18n/translator';
import { STARTER_BANDS } from '../../src/services/pricing/starterBands';
import { malaysianDay } from '../../src/services/text/days';
import { readTable } from '../files/readTable';
import { COLUMNS, type Cells } from './columns';
import { asJson, asText } from './print';
import { quoteRow } from './quoteRow';
import { readBands } from './readBands';

export type QuoteOptions = Cells & { file?: string; bands?: string; json?: boolean; language: Language };

/** Flags stand in for whatever a file's rows leave empty. */
export async function runQuote({
  file,
  bands: bandsFile,
  json,
  language,
  ...flags
}: QuoteOptions): Promise<void> {
  const t = translator(language);
  const today = malaysianDay(new Date());
  const bands = bandsFile
    ? await readBands(bandsFile)
    : STARTER_BANDS.map((band) => ({ ...band, sample: true }));
  for (const { row, cells } of file
    ? await readTable(file, COLUMNS)
    : [{ row: 0, cells: { market: flags.market ?? 'JP' } }]) {
    const outcome = quoteRow({ ...flags, ...cells }, bands, today, t);
    if ('error' in outcome) process.exitCode = 1;
    console.log(json ? asJson(outcome) : (file ? `${file}:${row}\n` : '') + asText(outcome, t));
  }
}
