import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Tap } from './Tap';
import { Text } from './Text';
import { layout, TARGET } from './theme';

/** A switch whose whole row can be tapped. The row is the control; the switch only shows its state. */
export function Toggle({ label, on, onChange }: { label: string; on: boolean; onChange(on: boolean): void }) {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[layout.row, { minHeight: TARGET }]}
    >
      <Text size="lead" style={layout.fill}>
        {label}
      </Text>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch value={on} onValueChange={onChange} />
      </View>
    </Tap>
  );
}
