import { clsx } from 'clsx';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { getFieldBoxClass } from './Field';
import { useTheme } from './ThemeScope';

export interface InputBoxProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  isStrong?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function InputBox({
  ref,
  autoFocus = false,
  leading,
  trailing,
  hasError = false,
  isStrong,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  // Android applies autoFocus before a modal's window has the focus, and then shows no keyboard.
  const [isFocusDeferred] = useState(autoFocus && Platform.OS === 'android');
  useEffect(() => {
    if (!isFocusDeferred) return;
    const timer = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocusDeferred]);

  return (
    <View className={getFieldBoxClass({ hasError, isFocused, isDisabled: inputProps.readOnly })}>
      {leading ? <View className="pl-3.5">{leading}</View> : null}
      <TextInput
        ref={inputRef}
        autoFocus={autoFocus && !isFocusDeferred}
        placeholderTextColor={colors.muted}
        cursorColor={colors.foreground}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        className={clsx(
          'min-w-0 flex-1 text-input text-foreground outline-none',
          inputProps.multiline ? 'max-h-60 min-h-28 py-3' : 'min-h-[46px] py-2',
          leading ? 'pl-2' : 'pl-3.5',
          trailing ? 'pr-1' : 'pr-3.5',
          isStrong ? 'font-strong' : 'font-body',
        )}
      />
      {trailing}
    </View>
  );
}
