import { Breakdown } from '../../components/Breakdown';
import { Notice } from '../../components/Notice';
import { useT } from '../../services/i18n/useT';
import { hasMargin } from '../../services/pricing/breakdown';
import { usePriced } from './formStore';
import { useSettled } from './useSettled';

const PAUSE_MS = 100;

/** The breakdown follows the pinned total by a moment, so that it never holds up a keystroke or the first paint. */
export function Result({ forCustomer }: { forCustomer: boolean }) {
  const t = useT();
  const quote = useSettled(
    usePriced((priced) => priced.quote),
    PAUSE_MS,
  );
  if (!quote) return null;
  // Without a margin the selling price is the dealer's cost.
  if (forCustomer && !hasMargin(quote)) return <Notice text={t('calculate.needsMargin')} />;
  return <Breakdown quote={quote} forCustomer={forCustomer} />;
}
