import { CURRENCY_OF } from '../../src/api/vocabulary';
import { describeWarning, lineLabel, lineNote, lineWorking } from '../../src/services/i18n/describe';
import type { Translate } from '../../src/services/i18n/translator';
import { shownLines } from '../../src/services/pricing/breakdown';
import { formatMoney, toSenText } from '../../src/services/text/format';
import type { Outcome } from './quoteRow';

const AMOUNT_WIDTH = 18;

export function asJson(outcome: Outcome): string {
  if ('error' in outcome) return JSON.stringify(outcome);
  const { quote, maxBid } = outcome;
  const lines = Object.fromEntries(
    quote.lines.flatMap(({ key, amount }) => (amount ? [[key, toSenText(amount)] as const] : [])),
  );
  return JSON.stringify({ lines, warnings: quote.warnings.map(({ code }) => code), maxBid });
}

export function asText(outcome: Outcome, t: Translate): string {
  if ('error' in outcome) return `${outcome.error.field}: ${outcome.error.message}\n`;
  const { quote, maxBid } = outcome;
  const row = (figure: string, label: string) => `${figure.padStart(AMOUNT_WIDTH)}  ${label}`;
  return [
    ...(maxBid ? [row(formatMoney(maxBid, CURRENCY_OF[quote.basis.market]), t('quote.maxBid'))] : []),
    ...shownLines(quote).map((line) => {
      const note = line.amount ? lineNote(t, line) : lineWorking(t, line);
      return row(
        line.amount ? formatMoney(line.amount) : '—',
        lineLabel(t, line) + (note ? ` (${note})` : ''),
      );
    }),
    ...quote.warnings.map((warning) => `! ${describeWarning(t, warning)}`),
    `${t('quote.disclaimer')}\n`,
  ].join('\n');
}
