import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { selectReference } from '../../services/form/reference';
import { useT } from '../../services/i18n/useT';
import { selectUser } from '../../services/session/slice';
import { useAppSelector } from '../hooks';
import { LanguageChoice } from './LanguageChoice';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const t = useT();
  const { tariff } = useAppSelector(selectReference);
  return (
    <Page title={t('tab.settings')}>
      <LanguageChoice />
      <Row title={t('settings.account')} detail={useAppSelector(selectUser)?.email} />
      <SignOutButton />
      <Text size="label" tone="faint">
        {t('settings.tariff', { day: tariff.effectiveFrom, asOf: tariff.asOf })}
      </Text>
    </Page>
  );
}
