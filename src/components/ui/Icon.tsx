import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { ColorToken } from '@/constants/theme';

import { useTheme } from './ThemeScope';

export type IconName = FeatherIconName | 'banknote';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}

/** Drawn on Feather's grid, whose only icon for cash is a dollar sign. */
function BanknoteIcon({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
    >
      <Rect x={1} y={5} width={22} height={14} rx={2} />
      <Circle cx={12} cy={12} r={2.5} />
      <Path d="M5.5 12h.01M18.5 12h.01" />
    </Svg>
  );
}

/** Decorative: the surrounding control supplies the accessible name. */
export function Icon({ name, size = 20, tone = 'foreground' }: IconProps): ReactElement {
  const color = useTheme().colors[tone];
  if (name === 'banknote') return <BanknoteIcon size={size} color={color} />;
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
