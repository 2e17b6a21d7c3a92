import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

export interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export function Toast({
  message,
  isError,
  action,
}: ToastOptions & { message: string }): ReactElement {
  const tone = isError ? 'danger' : 'primary-foreground';
  return (
    <View
      role="status"
      className={`min-h-12 flex-row items-center gap-3 rounded-control px-4 ${isError ? 'bg-danger-fill' : 'bg-primary'}`}
    >
      <Icon name={isError ? 'alert-triangle' : 'check'} size={18} tone={tone} />
      <Text variant="strong" tone={tone} numberOfLines={6} className="my-3 flex-1">
        {message}
      </Text>
      {action ? <TextLink {...action} tone={tone} isUnderlined /> : null}
    </View>
  );
}
