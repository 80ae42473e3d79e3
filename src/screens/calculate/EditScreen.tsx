import { useState } from 'react';
import { Confirm } from '../../components/Confirm';
import { formForSaved } from '../../services/form/openings';
import { selectReference } from '../../services/form/reference';
import { snapshotOf } from '../../services/history/record';
import { useT } from '../../services/i18n/useT';
import { useAppSelector } from '../hooks';
import { useNavigation, type Pages } from '../navigation';
import { Calculator } from './Calculator';

export function EditScreen({ calculation }: Pages['edit']) {
  const t = useT();
  const { back } = useNavigation();
  const [state, setState] = useState<'untouched' | 'changed' | 'leaving'>('untouched');
  const { inputs, quote } = snapshotOf(calculation);
  return (
    <>
      <Calculator
        initial={formForSaved(inputs, quote, useAppSelector(selectReference))}
        onChange={() => setState('changed')}
        editing={{
          calculation,
          onSaved: back,
          onBack: state === 'untouched' ? back : () => setState('leaving'),
        }}
      />
      {state === 'leaving' && (
        <Confirm
          text={t('common.leaveTitle')}
          label={t('common.discard')}
          onConfirm={back}
          onCancel={() => setState('changed')}
        />
      )}
    </>
  );
}
