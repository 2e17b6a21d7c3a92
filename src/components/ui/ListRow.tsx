import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableArea } from './PressableArea';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import type { TextTone } from './tones';

interface ListRowProps {
  title: string;
  caption?: string;
  maxCaptionLineCount?: number;
  /** A 56-point photo or tile. */
  leading?: ReactNode;
  /** A small icon tile, used instead of `leading`. */
  icon?: IconName;
  amount?: string;
  amountTone?: TextTone;
  /** Moves a long `amount` to a line of its own, so that `title` and `caption` stay readable. */
  canWrapAmount?: boolean;
  /** Struck through below `amount`. */
  previousAmount?: string;
  /** Muted text at the end of the row, such as a count. */
  detail?: string;
  badge?: ReactNode;
  /** Puts `badge` before `amount` on its line, and below it only when both do not fit. */
  isBadgeInline?: boolean;
  hasChevron?: boolean;
  /** When defined, the row is a checkbox or, with `selectionRole`, a radio button. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  /** A separate control, such as an icon button, outside the row's own touch target. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  caption,
  maxCaptionLineCount = 2,
  leading,
  icon,
  amount,
  amountTone,
  canWrapAmount,
  previousAmount,
  detail,
  badge,
  isBadgeInline,
  hasChevron,
  isSelected,
  selectionRole = 'checkbox',
  trailing,
  isDestructive,
  onPress,
  onLongPress,
}: ListRowProps): ReactElement {
  const isSelectable = isSelected !== undefined;
  const hasSummary = [amount, previousAmount, detail, badge].some(Boolean);
  // Between an icon and a chevron, `detail` wraps so that a long word in `title` does not break.
  const isMenuDetail = Boolean(icon && hasChevron && detail && !amount && !badge);
  return (
    <View className="flex-row items-center border-b border-border">
      <PressableArea
        role={isSelectable ? selectionRole : undefined}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        className={clsx(
          'min-h-14 flex-1 flex-row items-center gap-x-3 py-2.5 pl-gutter',
          canWrapAmount && 'flex-wrap',
          !trailing && 'pr-gutter',
        )}
      >
        {leading}
        {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} /> : null}
        <View className={clsx('flex-1', canWrapAmount && 'min-w-[37%]')}>
          <Text variant="strong" tone={isDestructive ? 'danger' : undefined} numberOfLines={2}>
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" numberOfLines={maxCaptionLineCount}>
              {caption}
            </Text>
          ) : null}
        </View>
        <View
          className={clsx(
            'gap-y-0.5',
            !hasSummary && 'hidden',
            canWrapAmount && 'ml-auto',
            isMenuDetail ? 'max-w-[30%]' : 'max-w-[50%]',
            isBadgeInline ? 'flex-row-reverse flex-wrap items-center gap-x-2' : 'items-end',
          )}
        >
          {amount ? (
            <Text variant="amount" tone={amountTone}>
              {amount}
            </Text>
          ) : null}
          {previousAmount ? (
            <Text variant="caption" className="line-through">
              {previousAmount}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="caption" numberOfLines={2} className="text-right">
              {detail}
            </Text>
          ) : null}
          {badge}
        </View>
        {hasChevron ? <Icon name="chevron-right" size={18} tone="muted" /> : null}
        {isSelectable ? <SelectionMark role={selectionRole} isSelected={isSelected} /> : null}
      </PressableArea>
      {trailing ? <View className="flex-row pr-2">{trailing}</View> : null}
    </View>
  );
}

type MenuRowProps = Pick<ListRowProps, 'title' | 'icon' | 'caption' | 'detail' | 'badge'> & {
  onPress: () => void;
};

/** A row that opens another screen. */
export function MenuRow(props: MenuRowProps): ReactElement {
  return <ListRow {...props} hasChevron />;
}
