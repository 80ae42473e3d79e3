import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { toastError } from '../../components/toast';
import { useT } from '../../services/i18n/useT';
import { leave } from '../../services/session/operations';
import { useAppDispatch } from '../hooks';

export function SessionEndedScreen() {
  const t = useT();
  const dispatch = useAppDispatch();
  return (
    <Page title={t('common.appName')}>
      <Text size="lead" role="alert">
        {t('sessionEnded.message')}
      </Text>
      <Button
        kind="main"
        label={t('sessionEnded.signInAgain')}
        onPress={() => void dispatch(leave()).catch(toastError)}
      />
    </Page>
  );
}
