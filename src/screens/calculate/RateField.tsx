import { CURRENCY_OF, RATE_UNIT, type Market } from '../../api/vocabulary';
import { Button } from '../../components/Button';
import { useT } from '../../services/i18n/useT';
import { formatRate } from '../../services/text/format';
import { FormField } from './controls';
import { useFormDispatch, usePriced } from './formStore';

export function RateField({ market }: { market: Market }) {
  const t = useT();
  const currency = CURRENCY_OF[market];
  const { rate, manual } = usePriced(({ context, quote }) => ({
    rate: context.customsRate,
    manual: quote.basis.rateManual,
  }));
  const isSample = rate && 'sample' in rate && rate.sample;
  const source = manual
    ? t('calculate.manualRate')
    : rate && t(isSample ? 'calculate.sampleRate' : 'calculate.rateOf', { day: rate.effectiveFrom });
  const per = t('calculate.per', { unit: RATE_UNIT[currency], currency });
  return (
    <FormField
      name="rate"
      prefill={rate && formatRate(rate.rateMyr)}
      hint={[per, source].filter(Boolean).join('\n')}
    />
  );
}

/** The way back from a manual rate. */
export function TodaysRate() {
  const t = useT();
  const dispatch = useFormDispatch();
  const rate = usePriced(({ quote, context }) => quote.basis.rateManual && context.customsRate?.rateMyr);
  if (!rate) return null;
  return (
    <Button
      kind="link"
      label={t('calculate.useRate', { rate })}
      onPress={() => dispatch({ type: 'todaysRateTaken' })}
    />
  );
}
