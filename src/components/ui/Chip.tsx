import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { STATUS_STYLES, type StatusTone } from './tones';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: StatusTone;
  isSelected?: boolean;
  /** Use `radio` or `checkbox` when the chip is a choice, so that `isSelected` is announced. */
  role?: 'button' | 'radio' | 'checkbox';
  /** A 44-point chip that shares its row equally, such as a suggested amount. */
  isStretched?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  tone = 'neutral',
  isSelected = false,
  role = 'button',
  isStretched,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const textTone = isSelected ? 'primary-foreground' : STATUS_STYLES[tone].textTone;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 justify-center active:opacity-60',
        isStretched ? 'min-w-[20%] grow' : 'min-w-11 max-w-72',
      )}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1.5 rounded-chip border py-1',
          isStretched ? 'min-h-11 px-2' : 'min-h-9 px-3',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-background',
        )}
      >
        {icon ? <Icon name={icon} size={14} tone={textTone} /> : null}
        <Text
          variant={isStretched ? 'strong' : 'captionStrong'}
          tone={textTone}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={14} tone={textTone} /> : null}
      </View>
    </Pressable>
  );
}

/** A horizontally scrolling row of chips, with its own gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-gutter py-1.5">{children}</View>
      </ScrollView>
    </View>
  );
}
