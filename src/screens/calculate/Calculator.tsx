import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Provider } from 'react-redux';
import { MARKETS } from '../../api/vocabulary';
import { Button, IconButton } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { layout, SPACE, themed, WIDE } from '../../components/theme';
import type { Form } from '../../services/form/form';
import { useT } from '../../services/i18n/useT';
import { CarFields } from './CarFields';
import { createFormStore, FormContext, useForm, useFormDispatch } from './formStore';
import { MaxBid } from './MaxBid';
import { MoreOptions } from './MoreOptions';
import { OnTheRoad } from './OnTheRoad';
import { PinnedTotal } from './PinnedTotal';
import { Result } from './Result';

interface Props {
  initial: Form;
  onChange(form: Form): void;
}

export function Calculator({ initial, onChange }: Props) {
  const t = useT();
  const styles = useStyles();
  const wide = useWindowDimensions().width >= WIDE;
  const [store] = useState(() => createFormStore(initial));
  const [forCustomer, setForCustomer] = useState(false);
  useEffect(() => store.subscribe(() => onChange(store.getState())), [store, onChange]);

  const clear = () => store.dispatch({ type: 'cleared' });
  const result = <Result forCustomer={forCustomer} />;
  return (
    <Provider store={store} context={FormContext}>
      <View style={[layout.row, styles.header]}>
        <View style={layout.fill}>
          <MarketChoice />
        </View>
        <Button label={t('calculate.clear')} onPress={clear} />
        <IconButton
          icon={forCustomer ? 'show' : 'hide'}
          label={t(forCustomer ? 'calculate.showCosts' : 'calculate.hideCosts')}
          onPress={() => setForCustomer(!forCustomer)}
        />
      </View>
      <View style={styles.panes}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={layout.fill}
          contentContainerStyle={styles.pane}
        >
          <View style={forCustomer ? layout.gone : layout.stack}>
            <CarFields />
            <OnTheRoad />
            <MaxBid />
            <MoreOptions />
          </View>
          {!wide && result}
        </ScrollView>
        {wide && (
          <ScrollView style={layout.fill} contentContainerStyle={styles.pane}>
            {result}
          </ScrollView>
        )}
      </View>
      <PinnedTotal forCustomer={forCustomer} />
    </Provider>
  );
}

function MarketChoice() {
  const t = useT();
  const dispatch = useFormDispatch();
  return (
    <Choice
      unlabelled
      label={t('input.market')}
      options={MARKETS}
      nameOf={(market) => t(`word.${market}`)}
      value={useForm((form) => form.typed.market)}
      onChange={(market) => dispatch({ type: 'marketSwitched', market })}
    />
  );
}

const COLUMN = { width: '100%', maxWidth: 1200, alignSelf: 'center' } as const;

const useStyles = themed((colors) => ({
  header: {
    ...COLUMN,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: 2,
    borderColor: colors.ink,
  },
  panes: { ...COLUMN, flex: 1, flexDirection: 'row' },
  pane: { padding: SPACE.l, gap: SPACE.m },
}));
