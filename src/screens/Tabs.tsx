import { lazy, Suspense, useMemo, useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Page } from '../components/Page';
import { TabBar, type Tab } from '../components/TabBar';
import { Text } from '../components/Text';
import { layout } from '../components/theme';
import { useT } from '../services/i18n/useT';
import { CalculateScreen } from './calculate/CalculateScreen';
import { NavigationContext, type Navigation } from './navigation';
import { SettingsScreen } from './settings/SettingsScreen';

const HistoryScreen = lazy(async () => ({
  default: (await import('./history/HistoryScreen')).HistoryScreen,
}));
const PageStack = lazy(() => import('./PageStack'));

/** Calculate stays mounted beneath everything else, so that coming back to it costs nothing. */
export function Tabs() {
  const t = useT();
  const [tab, setTab] = useState<Tab>('calculate');
  const [page, setPage] = useState<ComponentProps<typeof PageStack>['first']>();
  const navigation = useMemo<Navigation>(
    () => ({ open: (name, params) => setPage({ name, params }), back: () => setPage(undefined) }),
    [],
  );
  return (
    <NavigationContext value={navigation}>
      <View style={page ? layout.gone : layout.fill}>
        <View style={layout.fill}>
          <View style={tab === 'calculate' ? layout.fill : layout.gone}>
            <CalculateScreen />
          </View>
          <Suspense>{tab === 'history' && <HistoryScreen />}</Suspense>
          {tab === 'settings' && <SettingsScreen />}
          {(tab === 'watchlists' || tab === 'notifications') && (
            <Page title={t(`tab.${tab}`)}>
              <Text tone="faint">{t('tab.notYet')}</Text>
            </Page>
          )}
        </View>
        <TabBar current={tab} onChange={setTab} />
      </View>
      <Suspense>{page && <PageStack first={page} onClose={navigation.back} />}</Suspense>
    </NavigationContext>
  );
}
