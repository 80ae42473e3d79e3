import { Path, Svg } from 'react-native-svg';
import { ICONS, STROKE, type IconProps } from './icons';

export const Icon = ({ name, color }: IconProps) => (
  <Svg width={24} height={24} aria-hidden>
    <Path d={ICONS[name]} stroke={color} {...STROKE} />
  </Svg>
);
