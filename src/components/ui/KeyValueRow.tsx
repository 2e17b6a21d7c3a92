import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';
import type { TextTone } from './tones';

interface KeyValueRowProps {
  label: string;
  /** For a label that is the user's own text, such as an item's title. */
  maxLabelLineCount?: number;
  value: string;
  valueTone?: TextTone;
  /** The emphasized last row of a sum, without a rule below it. */
  isTotal?: boolean;
  /** Omits the rule, for the row that ends a `Card`. */
  isLast?: boolean;
  onPress?: () => void;
}

/** Has no gutter: group these rows in a `View` inside a `Section` or `Card`. */
export function KeyValueRow({
  label,
  maxLabelLineCount,
  value,
  valueTone,
  isTotal,
  isLast,
  onPress,
}: KeyValueRowProps): ReactElement {
  return (
    <PressableArea
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 py-2.5',
        !isTotal && !isLast && 'border-b border-border',
      )}
    >
      <Text
        variant={isTotal ? 'amount' : 'body'}
        tone={isTotal ? 'foreground' : 'muted'}
        numberOfLines={maxLabelLineCount}
        className={clsx('max-w-[60%]', isTotal && 'uppercase')}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'strong'} tone={valueTone} className="flex-1 text-right">
        {value}
      </Text>
      {onPress ? <Icon name="chevron-right" size={18} tone="muted" /> : null}
    </PressableArea>
  );
}
