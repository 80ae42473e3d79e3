import { useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Provider } from 'react-redux';
import type { Calculation } from '../../api/calculations/shapes';
import { MARKETS } from '../../api/vocabulary';
import { Button, IconButton } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { layout, SPACE, themed, WIDE } from '../../components/theme';
import type { Form } from '../../services/form/form';
import { useT } from '../../services/i18n/useT';
import { CarFields } from './CarFields';
import { createFormStore, FormContext, InsistContext, useForm, useFormDispatch } from './formStore';
import { MaxBid } from './MaxBid';
import { MoreOptions } from './MoreOptions';
import { OnTheRoad } from './OnTheRoad';
import { PinnedTotal } from './PinnedTotal';
import { Result } from './Result';
import { SaveButton } from './SaveButton';

interface Props {
  initial: Form;
  onChange?(form: Form): void;
  /** The saved calculation that is being edited, and the way back to it. */
  editing?: { calculation: Calculation; onSaved(): void; onBack(): void };
}

export function Calculator({ initial, onChange, editing }: Props) {
  const t = useT();
  const styles = useStyles();
  const wide = useWindowDimensions().width >= WIDE;
  const [store] = useState(() => createFormStore(initial));
  const [insist, setInsist] = useState(false);
  const [forCustomer, setForCustomer] = useState(false);
  useEffect(() => store.subscribe(() => onChange?.(store.getState())), [store, onChange]);

  const clear = () => {
    store.dispatch({ type: 'cleared' });
    setInsist(false);
  };
  const result = <Result forCustomer={forCustomer} />;
  return (
    <Provider store={store} context={FormContext}>
      <InsistContext value={insist}>
        <View style={[layout.row, styles.header]}>
          {editing && <IconButton icon="back" label={t('common.back')} onPress={editing.onBack} />}
          <View style={layout.fill}>
            <MarketChoice />
          </View>
          {!editing && <Button label={t('calculate.clear')} onPress={clear} />}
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
        <PinnedTotal forCustomer={forCustomer}>
          <SaveButton
            replaces={editing?.calculation}
            onRefused={() => setInsist(true)}
            onSaved={editing?.onSaved}
          />
        </PinnedTotal>
      </InsistContext>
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
