import { ICONS, STROKE, type IconProps } from './icons';

export const Icon = ({ name, color }: IconProps) => (
  <svg width={24} height={24} aria-hidden>
    <path d={ICONS[name]} stroke={color} {...STROKE} />
  </svg>
);
