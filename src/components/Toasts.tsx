import { useEffect, useState } from 'react';
import { Snackbar } from 'react-native-paper';
import { onToast, type Toast } from './toast';

const ABOVE_THE_TOTAL = { bottom: 124 };

export function Toasts() {
  const [shown, setShown] = useState<Toast>();
  useEffect(() => onToast(setShown), []);
  if (!shown) return null;
  return (
    <Snackbar
      key={shown.text}
      visible
      duration={5000}
      action={shown.action}
      onDismiss={() => setShown(undefined)}
      wrapperStyle={ABOVE_THE_TOTAL}
    >
      {shown.text}
    </Snackbar>
  );
}
