import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableArea, Text, useIsShortWindow, type StatusTone } from '@/components/ui';
import { STATUS_STYLES } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/useFormatters';

interface AmountTileProps {
  label: string;
  amountCents: number;
  tone?: StatusTone;
  /** Takes less height, as every tile does in a short window, so that the keypad fits. */
  isCompact?: boolean;
  /** With `onSelect`, the tile is one of several amounts, and the keypad edits the selected one. */
  isSelected?: boolean;
  onSelect?: () => void;
}

/** Takes half of a `StatTileRow`. */
export function AmountTile({
  label,
  amountCents,
  tone = 'neutral',
  isCompact,
  isSelected,
  onSelect,
}: AmountTileProps): ReactElement {
  const { formatMoney } = useFormatters();
  const isSmall = useIsShortWindow() || isCompact;
  const { fillClass, textTone, captionTone } = STATUS_STYLES[tone];
  return (
    <PressableArea
      accessible
      role={onSelect ? 'radio' : undefined}
      aria-checked={isSelected}
      onPress={onSelect}
      className={clsx(
        'min-w-[48%] max-w-full grow border-2',
        isSmall ? 'basis-[48%] px-2 py-1.5' : 'gap-1 px-3 py-2.5',
        isSelected ? 'border-primary' : 'border-transparent',
        fillClass,
      )}
    >
      <Text variant="label" tone={captionTone}>
        {label}
      </Text>
      <Text variant={isSmall ? 'amount' : 'heading'} tone={textTone}>
        {formatMoney(Math.max(0, amountCents))}
      </Text>
    </PressableArea>
  );
}

interface ChangeTileProps extends Pick<AmountTileProps, 'isCompact'> {
  /** Negative while too little cash was received. */
  changeCents: number;
}

export function ChangeTile({ changeCents, isCompact }: ChangeTileProps): ReactElement {
  const { t } = useTranslation();
  const isInsufficient = changeCents < 0;
  return (
    <AmountTile
      isCompact={isCompact}
      tone={isInsufficient ? 'warning' : 'success'}
      label={t(isInsufficient ? 'checkout.payment.stillDue' : 'checkout.payment.changeDue')}
      amountCents={Math.abs(changeCents)}
    />
  );
}
