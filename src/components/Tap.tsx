import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './theme';

/** Anything that can be tapped. It shows that it was. */
export function Tap({ style, ...rest }: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, (pressed || rest.disabled) && layout.pressed]}
    />
  );
}
