import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActionBarHeight } from '@/components/ui/actionBarHeight';
import { Toast, ToastContext, type ToastOptions } from '@/components/ui/Toast';
import { MOTION_DURATION_MS } from '@/constants/theme';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;
// Clears the tab bar and its raised checkout button.
const MIN_BOTTOM_OFFSET = 92;
const ACTION_BAR_GAP = 12;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(MIN_BOTTOM_OFFSET, useActionBarHeight() + ACTION_BAR_GAP);
  const [toast, setToast] = useState<(ToastOptions & { message: string }) | null>(null);

  const showToast = useCallback((message: string, { isError, action }: ToastOptions = {}) => {
    AccessibilityInfo.announceForAccessibility(message);
    const runAction = (): void => {
      setToast(null);
      action?.onPress();
    };
    setToast({ message, isError, action: action && { label: action.label, onPress: runAction } });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.isError || toast.action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          pointerEvents={toast.action ? 'box-none' : 'none'}
          style={{ position: 'absolute', left: 0, right: 0, bottom: insets.bottom + bottomOffset }}
        >
          <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
            <View className="w-full max-w-readable self-center px-gutter">
              <Toast {...toast} />
            </View>
          </Animated.View>
        </KeyboardStickyView>
      ) : null}
    </ToastContext>
  );
}
