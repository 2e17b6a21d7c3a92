import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { StatusTone } from './tones';
import { useGoBack } from './useGoBack';
import { useIsShortWindow } from './windowSize';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: StatusTone;
  /** Omits the icon, below content that fills most of the screen. */
  isCompact?: boolean;
  /** Buttons that offer the next step. */
  actions?: ReactNode;
  /** Rendered below the buttons, such as a `TextLink`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact,
  actions,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View
      className={clsx(
        'grow items-center justify-center px-gutter',
        isCompact || isShortWindow ? 'py-5' : 'py-10',
      )}
    >
      {isCompact ? null : (
        <IconTile icon={icon} size={isShortWindow ? 'medium' : 'large'} tone={tone} />
      )}
      <Text
        role="heading"
        variant="heading"
        className={clsx('max-w-full text-center', !isCompact && 'mt-5')}
      >
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="mt-2 w-full max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {actions ? (
        <View className="mt-6 w-full max-w-[280px]">
          <ButtonRow>{actions}</ButtonRow>
        </View>
      ) : null}
      {children ? <View className="mt-3 w-full max-w-[280px] items-center">{children}</View> : null}
    </View>
  );
}

interface StateTextProps {
  title?: string;
  message?: string;
}

export function ErrorState({
  title,
  message,
  onRetry,
  children,
}: StateTextProps & { onRetry: () => void; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="danger"
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      actions={<Button icon="refresh-cw" label={t('common.actions.retry')} onPress={onRetry} />}
    >
      {children}
    </EmptyState>
  );
}

function GoBackButton(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <Button variant="secondary" label={t('common.actions.goBack')} onPress={goBack} />;
}

export function DeletedState({ title, message }: StateTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-2"
      title={title ?? t('common.deleted.title')}
      message={message ?? t('common.deleted.message')}
      actions={<GoBackButton />}
    />
  );
}

export function NotAllowedState({ title, message }: StateTextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      title={title ?? t('common.notAllowed.title')}
      message={message ?? t('common.notAllowed.message')}
      actions={<GoBackButton />}
    />
  );
}
