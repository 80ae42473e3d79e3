import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONT, useColors, type Colors } from './theme';

const sizes = StyleSheet.create({
  tab: { fontSize: 11, lineHeight: 14 },
  label: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  lead: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 22, lineHeight: 28 },
  total: { fontSize: 28, lineHeight: 34 },
});
const faces = StyleSheet.create({
  regular: { fontFamily: FONT.regular },
  strong: { fontFamily: FONT.strong },
});

interface Props extends TextProps {
  size?: keyof typeof sizes;
  tone?: keyof Colors;
  strong?: boolean;
}

export function Text({ size = 'body', tone = 'ink', strong, style, ...rest }: Props) {
  const color = useColors()[tone];
  return (
    <NativeText {...rest} style={[sizes[size], strong ? faces.strong : faces.regular, { color }, style]} />
  );
}
