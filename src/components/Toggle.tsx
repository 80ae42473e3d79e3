import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { CORNER, layout, TARGET, themed } from './theme';

/** A switch whose whole row is the control. */
export function Toggle({ label, on, onChange }: { label: string; on: boolean; onChange(on: boolean): void }) {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[layout.row, styles.row]}
    >
      <Text size="lead" style={layout.fill}>
        {label}
      </Text>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  row: { minHeight: TARGET },
  track: { width: 48, padding: 3, borderRadius: CORNER, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.stamp },
  thumb: { width: 20, height: 20, backgroundColor: colors.paper },
}));
