import { memo } from 'react';
import { View } from 'react-native';
import type { Quote } from '../api/quote/shapes';
import { describeRate } from '../services/i18n/describe';
import { useT } from '../services/i18n/useT';
import {
  customerLines,
  hasRoundingGap,
  premiumSteps,
  sharesOf,
  shownLines,
} from '../services/pricing/breakdown';
import { BreakdownLine } from './BreakdownLine';
import { Shares } from './Shares';
import { Text } from './Text';
import { layout } from './theme';

/** A priced car's lines, its rate and the disclaimer. `forCustomer` leaves out every cost and the margin. */
export const Breakdown = memo(function Breakdown({
  quote,
  forCustomer,
}: {
  quote: Quote;
  forCustomer?: boolean;
}) {
  const t = useT();
  const shares = forCustomer ? [] : sharesOf(quote);
  const footnotes = [
    !forCustomer && quote.basis.rate && describeRate(t, quote.basis),
    hasRoundingGap(quote) && t('quote.roundingGap'),
    t('quote.disclaimer'),
  ];
  return (
    <View style={layout.stack}>
      {shares.length > 0 && <Shares shares={shares} />}
      <View>
        {(forCustomer ? customerLines(quote) : shownLines(quote)).map((line) => (
          <BreakdownLine key={line.key} line={line}>
            {line.key === 'otrInsurance' &&
              premiumSteps(quote).map((step) => <BreakdownLine key={step.key} line={step} />)}
          </BreakdownLine>
        ))}
      </View>
      {footnotes.map((text, at) =>
        text ? (
          <Text key={at} size="label" tone="faint">
            {text}
          </Text>
        ) : null,
      )}
    </View>
  );
});
