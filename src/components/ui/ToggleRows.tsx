import type { ReactElement, ReactNode } from 'react';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

function ToggleRow({
  role,
  label,
  caption,
  value,
  onChange,
  isDisabled = false,
  children,
}: ToggleRowProps & { role: 'switch' | 'checkbox'; children: ReactNode }): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 py-1 active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {children}
    </Pressable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  const { value } = props;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <ToggleRow {...props} role="switch">
      <View
        className={clsx(
          'h-7 w-12 justify-center rounded-full border-2 px-0.5',
          value ? 'border-primary bg-primary' : 'border-muted bg-surface',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={clsx('h-5 w-5 rounded-full', value ? 'bg-primary-foreground' : 'bg-muted')}
          />
        </Animated.View>
      </View>
    </ToggleRow>
  );
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  return (
    <ToggleRow {...props} role="checkbox">
      <SelectionMark role="checkbox" isSelected={props.value} />
    </ToggleRow>
  );
}
