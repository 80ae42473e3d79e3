import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tap } from './Tap';
import { Text } from './Text';
import { layout, SPACE, TARGET, themed, useColors } from './theme';

interface Props extends Pick<PressableProps, 'onPress' | 'aria-expanded'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Stands at the row's end. */
  children?: ReactNode;
}

export function Row({ title, detail, icon, children, ...tap }: Props) {
  const color = useColors().faint;
  const Box = tap.onPress ? Tap : View;
  return (
    <Box {...tap} style={[layout.row, useStyles().row]}>
      <View style={layout.fill}>
        <Text size="lead">{title}</Text>
        {detail ? (
          <Text size="label" tone="faint">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {icon && <Icon name={icon} color={color} />}
    </Box>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: TARGET,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
  },
}));
