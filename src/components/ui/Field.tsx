import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Puts a label above a control, and its hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Lays fields out in equal columns. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => (child ? <View className="flex-1">{child}</View> : null))}
    </View>
  );
}

export function getFieldBoxClass(state: {
  hasError: boolean;
  isFocused?: boolean;
  isDisabled?: boolean;
}): string {
  const idleBorderClass = state.isFocused ? 'border-foreground' : 'border-border';
  return clsx(
    'min-h-12 flex-row items-center rounded-control border bg-surface',
    state.hasError ? 'border-danger' : idleBorderClass,
    state.isDisabled && 'opacity-50',
  );
}

interface FieldButtonProps extends Pick<FieldProps, 'label' | 'error'> {
  /** The chosen value's text; the placeholder shows without it. */
  valueLabel?: string;
  placeholder?: string;
  icon?: IconName;
  maxLineCount?: number;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** The box of a field whose value is chosen in a picker or a sheet. */
export function FieldButton({
  label,
  error,
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  maxLineCount = 1,
  isDisabled,
  onPress,
}: FieldButtonProps): ReactElement {
  const { t } = useTranslation();
  const text = valueLabel ?? placeholder ?? t('common.fields.choose');
  return (
    <Pressable
      role="button"
      aria-label={t('common.fields.labelWithValue', { label, value: text })}
      disabled={isDisabled || !onPress}
      onPress={onPress}
      className={clsx(
        getFieldBoxClass({ hasError: Boolean(error), isDisabled }),
        'gap-2 px-3.5 active:opacity-60',
      )}
    >
      <Text
        tone={valueLabel ? 'foreground' : 'muted'}
        numberOfLines={maxLineCount}
        className="flex-1"
        style={{ fontSize: 16 }}
      >
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </Pressable>
  );
}
