import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/theme';

import { useTheme } from './ThemeScope';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}

/** Decorative: the surrounding control supplies the accessible name. */
export function Icon({ name, size = 20, tone = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}
