import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableArea } from './PressableArea';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { STATUS_STYLES, type StatusTone } from './tones';

const DEFAULT_ICONS: Record<StatusTone, IconName> = {
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert-triangle',
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: StatusTone;
  icon?: IconName;
  /** A link below the text. */
  action?: { label: string; onPress: () => void };
  /** Makes the whole notice a button with a chevron; an alternative to `action`. */
  onPress?: () => void;
  /** Adds a close button; not together with `onPress`. */
  onDismiss?: () => void;
}

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
  onPress,
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const { fillClass, textTone, captionTone } = STATUS_STYLES[tone];
  return (
    <PressableArea
      role={tone === 'danger' && !onPress ? 'alert' : undefined}
      aria-live="polite"
      onPress={onPress}
      className={clsx(
        'flex-row gap-3 px-3.5 pt-3',
        action ? 'items-start' : 'items-center pb-3',
        fillClass,
      )}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={textTone} />
      <View className="flex-1">
        <Text variant="strong" tone={textTone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone={captionTone}>
            {message}
          </Text>
        ) : null}
        {action ? (
          <TextLink {...action} tone={textTone} isUnderlined className="self-start" />
        ) : null}
      </View>
      {onPress ? <Icon name="chevron-right" size={18} tone={textTone} /> : null}
      {onDismiss ? (
        <View className="-m-3">
          <IconButton
            variant="plain"
            icon="x"
            label={t('common.actions.close')}
            onPress={onDismiss}
          />
        </View>
      ) : null}
    </PressableArea>
  );
}
