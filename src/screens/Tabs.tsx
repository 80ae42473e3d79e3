import { useState } from 'react';
import { View } from 'react-native';
import { Page } from '../components/Page';
import { TabBar, type Tab } from '../components/TabBar';
import { Text } from '../components/Text';
import { layout } from '../components/theme';
import { useT } from '../services/i18n/useT';
import { CalculateScreen } from './calculate/CalculateScreen';
import { SettingsScreen } from './settings/SettingsScreen';

/** Calculate stays mounted beneath the other tabs, so that coming back to it costs nothing. */
export function Tabs() {
  const t = useT();
  const [tab, setTab] = useState<Tab>('calculate');
  return (
    <>
      <View style={layout.fill}>
        <View style={tab === 'calculate' ? layout.fill : layout.gone}>
          <CalculateScreen />
        </View>
        {tab === 'settings' && <SettingsScreen />}
        {tab !== 'calculate' && tab !== 'settings' && (
          <Page title={t(`tab.${tab}`)}>
            <Text tone="faint">{t('tab.notYet')}</Text>
          </Page>
        )}
      </View>
      <TabBar current={tab} onChange={setTab} />
    </>
  );
}
