import { useStore } from 'react-redux';
import { draftChanged } from '../../services/form/draft';
import type { State } from '../../services/store';
import { Calculator } from './Calculator';

export function CalculateScreen() {
  const store = useStore<State>();
  return (
    <Calculator initial={store.getState().draft} onChange={(form) => store.dispatch(draftChanged(form))} />
  );
}
