import { View } from 'react-native';
import { CURRENCY_OF } from '../../api/vocabulary';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { layout } from '../../components/theme';
import { describeNeeds, describeWarning } from '../../services/i18n/describe';
import { useT } from '../../services/i18n/useT';
import { maxBid } from '../../services/pricing/maxBid';
import { formatMoney, writeMoney } from '../../services/text/format';
import { Fold, FormField } from './controls';
import { useFormDispatch, usePriced } from './formStore';
import { PermitPreset } from './MoreOptions';

export function MaxBid() {
  const t = useT();
  const otr = usePriced(({ inputs }) => inputs.otrEnabled);
  return (
    <Fold title={t('quote.maxBid')} holds={['targetTotal']}>
      <FormField name="targetTotal" unit="RM" hint={t(otr ? 'line.otrTotal' : 'line.sellingPrice')} />
      <Answer />
    </Fold>
  );
}

function Answer() {
  const t = useT();
  const dispatch = useFormDispatch();
  const { inputs, context } = usePriced((priced) => priced);
  if (!inputs.targetTotal) return null;

  const bid = maxBid(inputs.targetTotal, inputs, context);
  if (bid.found === 'nothing') return <Notice text={t('problem.no_bid_fits')} />;
  if (bid.found === 'needs') return <Notice text={describeNeeds(t, bid.needs)} />;
  return (
    <View style={layout.tight}>
      <Text testID="max-bid" size="total" strong>
        {formatMoney(bid.price, CURRENCY_OF[inputs.market])}
      </Text>
      <Text size="label" tone="faint">
        {t('calculate.comesTo', { total: bid.total })}
      </Text>
      <Button
        label={t('calculate.useBid')}
        onPress={() => dispatch({ type: 'typed', field: 'price', text: writeMoney(bid.price) })}
      />
      {bid.warnings.map((warning) => (
        <Notice key={warning.code} text={describeWarning(t, warning)}>
          <PermitPreset />
        </Notice>
      ))}
    </View>
  );
}
