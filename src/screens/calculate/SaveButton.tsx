import { useRef } from 'react';
import type { Calculation } from '../../api/calculations/shapes';
import type { InputName } from '../../api/quote/shapes';
import { Button } from '../../components/Button';
import { toast, toastError } from '../../components/toast';
import { saveCalculation } from '../../services/history/save';
import { describeProblem } from '../../services/i18n/describe';
import { useT } from '../../services/i18n/useT';
import { useAppDispatch } from '../hooks';
import { usePriced } from './formStore';

const DOUBLE_TAP_MS = 500;

interface Props {
  replaces?: Calculation;
  onRefused(): void;
  onSaved?(): void;
}

export function SaveButton({ replaces, onRefused, onSaved }: Props) {
  const t = useT();
  const dispatch = useAppDispatch();
  const { inputs, quote, obstacles } = usePriced((priced) => priced);
  /** So that a double tap makes one record. */
  const saving = useRef(false);

  const save = () => {
    const [obstacle] = Object.entries(obstacles);
    if (obstacle) {
      onRefused();
      toast(`${t(`input.${obstacle[0] as InputName}`)}: ${describeProblem(t, obstacle[1])}`);
    } else if (!saving.current) {
      saving.current = true;
      void dispatch(saveCalculation({ inputs, quote, replaces }))
        .then(() => {
          toast(t('common.saved'));
          onSaved?.();
        }, toastError)
        .finally(() => setTimeout(() => (saving.current = false), DOUBLE_TAP_MS));
    }
  };
  return <Button kind="main" label={t('common.save')} onPress={save} />;
}
