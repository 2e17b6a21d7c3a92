import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

interface StackHeaderProps {
  title?: string;
  /** `back` shows an arrow; `close` shows a cross, for editors and full-screen flows. */
  variant?: 'back' | 'close';
  /** The previous screen's name for `back` (default "Back"), this one's for `close` (default "Cancel"). */
  backLabel?: string;
  onBack?: () => void;
  /** Icon buttons or chips. */
  actions?: ReactNode;
}

export function StackHeader({
  title,
  variant = 'back',
  backLabel,
  onBack,
  actions,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isClose = variant === 'close';
  const defaultLabel = t(isClose ? 'common.actions.cancel' : 'common.actions.back');
  const accessibleName = backLabel
    ? t(isClose ? 'common.closeScreen' : 'common.backTo', { screen: backLabel })
    : defaultLabel;
  return (
    <View className="px-gutter">
      <View className="flex-row items-center gap-2 py-1">
        <Pressable
          role="button"
          aria-label={accessibleName}
          onPress={() => (onBack ?? goBack)()}
          className="mr-auto min-h-11 shrink flex-row items-center gap-2 pr-2 active:opacity-60"
        >
          <Icon name={isClose ? 'x' : 'arrow-left'} />
          <Text variant="label" tone="foreground" numberOfLines={1} className="shrink">
            {backLabel ?? defaultLabel}
          </Text>
        </Pressable>
        {actions}
      </View>
      {title ? (
        <Text role="heading" variant="title" numberOfLines={2} className="mb-3">
          {title}
        </Text>
      ) : null}
    </View>
  );
}
