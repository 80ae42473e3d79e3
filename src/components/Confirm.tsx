import { Dialog, Portal } from 'react-native-paper';
import { useT } from '../services/i18n/useT';
import { Button } from './Button';
import { Text } from './Text';
import { layout } from './theme';

/** Asks before something that is hard to undo. It shows for as long as it is mounted. */
export function Confirm({
  text,
  label,
  onConfirm,
  onCancel,
}: {
  text: string;
  label: string;
  onConfirm(): void;
  onCancel(): void;
}) {
  const t = useT();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Content>
          <Text size="lead">{text}</Text>
        </Dialog.Content>
        <Dialog.Actions style={layout.wrap}>
          <Button label={t('common.cancel')} onPress={onCancel} />
          <Button kind="main" label={label} onPress={onConfirm} />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
