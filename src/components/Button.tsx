import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tap } from './Tap';
import { Text } from './Text';
import { CORNER, SPACE, TARGET, themed, useColors } from './theme';

const TONES = { main: 'paper', plain: 'ink', link: 'stamp', danger: 'danger' } as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof TONES;
  disabled?: boolean;
}

export function Button({ label, kind = 'plain', ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tap {...rest} style={[styles.button, styles[kind]]}>
      <Text strong tone={TONES[kind]}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({ icon, label, onPress }: Pick<Props, 'label' | 'onPress'> & { icon: IconName }) {
  return (
    <Tap aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name={icon} color={useColors().ink} />
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
  },
  main: { paddingHorizontal: SPACE.l, backgroundColor: colors.stamp },
  plain: { paddingHorizontal: SPACE.m, borderWidth: 1, borderColor: colors.outline },
  danger: { paddingHorizontal: SPACE.m, borderWidth: 1, borderColor: colors.danger },
  link: { alignItems: 'flex-start' },
}));
