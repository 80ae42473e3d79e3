import { Button } from '../../components/Button';
import { toastError } from '../../components/toast';
import { useT } from '../../services/i18n/useT';
import { signOut } from '../../services/session/operations';
import { useAppDispatch } from '../hooks';

export function SignOutButton() {
  const t = useT();
  const dispatch = useAppDispatch();
  return <Button label={t('settings.signOut')} onPress={() => void dispatch(signOut()).catch(toastError)} />;
}
