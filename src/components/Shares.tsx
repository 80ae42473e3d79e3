import { View } from 'react-native';
import { useT } from '../services/i18n/useT';
import type { Share } from '../services/pricing/breakdown';
import { Text } from './Text';
import { layout, useColors } from './theme';

const TONES = { car: 'ink', shipping: 'faint', taxes: 'stamp', dealer: 'good', road: 'caution' } as const;

/** Where the money goes, as one stacked bar. */
export function Shares({ shares }: { shares: Share[] }) {
  const t = useT();
  const colors = useColors();
  return (
    <View style={layout.tight}>
      <View style={{ flexDirection: 'row', height: 10, gap: 2 }}>
        {shares.map(({ part, pct }) => (
          <View key={part} style={{ flex: Number(pct), backgroundColor: colors[TONES[part]] }} />
        ))}
      </View>
      <View style={layout.wrap}>
        {shares.map(({ part, pct }) => (
          <Text key={part} size="label" tone={TONES[part]}>{`■ ${t(`share.${part}`)} ${pct}%`}</Text>
        ))}
      </View>
    </View>
  );
}
