import { clsx } from 'clsx';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeScope';
import { useIsNarrowWindow } from './windowSize';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', tone: 'primary-foreground' },
  secondary: { className: 'border-border bg-background', tone: 'foreground' },
  danger: { className: 'border-danger-fill bg-danger-fill', tone: 'danger' },
} as const;

/** Sets whether the enclosing `ButtonRow` may wrap; null outside one. */
const ButtonRowContext = createContext<((canWrap: boolean) => void) | null>(null);

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` in a narrow window, so that an action bar keeps to one row. */
  collapsedIcon?: IconName;
  /** A formatted figure after the label, as in "Charge €42.50". */
  amount?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  collapsedIcon,
  amount,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const setCanRowWrap = useContext(ButtonRowContext);
  const isInRow = setCanRowWrap !== null;
  const isCollapsed = useIsNarrowWindow() && collapsedIcon !== undefined;
  // Wrapping would leave the icon on a line of its own, so the other button's label wraps instead.
  useLayoutEffect(() => {
    if (!isCollapsed) return;
    setCanRowWrap?.(false);
    return () => setCanRowWrap?.(true);
  }, [isCollapsed, setCanRowWrap]);
  const { className, tone } = VARIANTS[variant];
  // In a row the button grows, so less padding only lets two compact buttons fit 320 points.
  const paddingClass = isCompact && isInRow ? 'px-3' : 'px-4';
  return (
    <Pressable
      role="button"
      aria-label={amount ? `${label} ${amount}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full justify-center rounded-control border py-2 active:opacity-70',
        isCollapsed ? 'w-11' : paddingClass,
        isCompact ? 'min-h-11' : 'min-h-[52px]',
        isInRow && !isCollapsed && (amount ? 'shrink grow-[6]' : 'shrink grow'),
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <View
        className={clsx('flex-row items-center justify-center gap-2', isLoading && 'opacity-0')}
      >
        {isCollapsed ? (
          <Icon name={collapsedIcon} tone={tone} />
        ) : (
          <>
            {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
            <Text
              variant={isCompact ? 'captionStrong' : 'button'}
              tone={tone}
              className="shrink text-center"
            >
              {label}
            </Text>
          </>
        )}
        {amount ? (
          <Text variant="amount" tone={tone}>
            {amount}
          </Text>
        ) : null}
      </View>
      {isLoading ? (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[tone]} />
        </View>
      ) : null}
    </Pressable>
  );
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const [canWrap, setCanWrap] = useState(true);
  return (
    <ButtonRowContext value={setCanWrap}>
      <View className={clsx('flex-row gap-2 self-stretch', canWrap && 'flex-wrap')}>
        {children}
      </View>
    </ButtonRowContext>
  );
}
