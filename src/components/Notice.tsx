import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { SPACE, themed } from './theme';

/** A warning or a failure, with whatever mends it. */
export function Notice({
  text,
  tone = 'caution',
  children,
}: {
  text: string;
  tone?: 'caution' | 'danger';
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      <Text size="label" tone={tone}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  notice: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  caution: { backgroundColor: colors.cautionGround },
  danger: { backgroundColor: colors.tint },
}));
