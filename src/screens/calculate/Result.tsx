import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import type { Quote } from '../../api/quote/shapes';
import { Breakdown } from '../../components/Breakdown';
import { Notice } from '../../components/Notice';
import { layout } from '../../components/theme';
import { describeWarning } from '../../services/i18n/describe';
import { useT } from '../../services/i18n/useT';
import { hasMargin } from '../../services/pricing/breakdown';
import { usePriced } from './formStore';

/** The breakdown follows the pinned total by a moment, so that it never holds up a keystroke. */
export function Result({ forCustomer }: { forCustomer: boolean }) {
  return <Lines quote={useDeferredValue(usePriced(({ quote }) => quote))} forCustomer={forCustomer} />;
}

const Lines = memo(function Lines({ quote, forCustomer }: { quote: Quote; forCustomer: boolean }) {
  const t = useT();
  // Without a margin the selling price is the dealer's cost.
  if (forCustomer && !hasMargin(quote)) return <Notice text={t('calculate.needsMargin')} />;
  const warnings = forCustomer || !quote.basis.netPrice ? [] : quote.warnings;
  return (
    <View style={layout.stack}>
      <View style={layout.tight}>
        {warnings.map((warning) => (
          <Notice key={warning.code} text={describeWarning(t, warning)} />
        ))}
      </View>
      <Breakdown quote={quote} forCustomer={forCustomer} />
    </View>
  );
});
