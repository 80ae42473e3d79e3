import { View } from 'react-native';
import { useT } from '../services/i18n/useT';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { SPACE, themed, useColors } from './theme';

export const TABS = ['calculate', 'history', 'watchlists', 'notifications', 'settings'] as const;
export type Tab = (typeof TABS)[number];

export function TabBar({ current, onChange }: { current: Tab; onChange(tab: Tab): void }) {
  const t = useT();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map((tab) => {
        const tone = tab === current ? 'stamp' : 'faint';
        return (
          <Tap
            key={tab}
            role="tab"
            aria-selected={tab === current}
            onPress={() => onChange(tab)}
            style={styles.tab}
          >
            <Icon name={tab} color={colors[tone]} />
            <Text size="tab" tone={tone} maxFontSizeMultiplier={1.2}>
              {t(`tab.${tab}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule },
  tab: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
