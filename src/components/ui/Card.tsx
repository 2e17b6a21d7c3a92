import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HeroFigure } from './HeroFigure';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { ThemeScope, useTheme } from './ThemeScope';

interface CardProps {
  children: ReactNode;
  /** Makes the card a button with a chevron. */
  onPress?: () => void;
}

export function Card({ children, onPress }: CardProps): ReactElement {
  return (
    <PressableArea onPress={onPress} className="flex-row items-center gap-3 bg-surface p-4">
      <View className="flex-1">{children}</View>
      {onPress ? <Icon name="chevron-right" /> : null}
    </PressableArea>
  );
}

/** A hero figure on the opposite color scheme. */
export function HeroCard(props: ComponentProps<typeof HeroFigure>): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <ThemeScope colorScheme={colorScheme === 'light' ? 'dark' : 'light'}>
      <View className="bg-surface p-5">
        <HeroFigure {...props} />
      </View>
    </ThemeScope>
  );
}
