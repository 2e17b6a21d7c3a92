import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { shortenName } from '@/domain/shortenName';
import { useItemClaim } from '@/hooks/useCart';
import { useFormatters } from '@/hooks/useFormatters';

import type { ItemRefusal } from './useCartEntry';

interface UnavailableItemNoticeProps extends Omit<ItemRefusal, 'kind'> {
  onTakeOver: () => void;
  /** For an item in the cart, where removing it is the next step. */
  onRemove?: () => void;
  onDismiss?: () => void;
}

/** Says why an item cannot be sold, and offers the next step. */
export function UnavailableItemNotice({
  outcome,
  itemId,
  title,
  onTakeOver,
  onRemove,
  onDismiss,
}: UnavailableItemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const { sale, holder } = useItemClaim(itemId).data ?? {};

  function getDetails(): Omit<ComponentProps<typeof Notice>, 'title'> {
    switch (outcome) {
      case 'already_in_cart':
        return { tone: 'neutral' };
      case 'deleted':
        return { tone: 'danger' };
      case 'reserved':
        return {
          tone: 'warning',
          message: holder && t('checkout.answers.heldBy', holder),
          action: { label: t('checkout.takeOver'), onPress: onTakeOver },
        };
      case 'sold':
        if (!sale) return { tone: 'danger' };
        return {
          tone: 'danger',
          message: t('checkout.answers.soldIn', {
            number: sale.number,
            date: formatDateTime(sale.createdAt),
          }),
          action: {
            label: t('checkout.answers.viewSale'),
            onPress: () => router.push(`/sales/${sale.id}`),
          },
        };
      case 'draft':
        return {
          tone: 'warning',
          message: t('checkout.answers.draft'),
          action: {
            label: t('checkout.answers.setPrice'),
            onPress: () => router.push(`/items/${itemId}/edit`),
          },
        };
      case 'removed':
      case 'returned_to_consignor':
        return {
          tone: 'danger',
          action: {
            label: t('checkout.answers.openItem'),
            onPress: () => router.push(`/items/${itemId}`),
          },
        };
    }
  }

  const details = getDetails();
  const removeAction = onRemove && { label: t('checkout.answers.removeLine'), onPress: onRemove };
  return (
    <Notice
      {...details}
      title={t(`checkout.answers.titles.${outcome}`, { title: shortenName(title) })}
      action={outcome === 'reserved' ? details.action : (removeAction ?? details.action)}
      onDismiss={onDismiss}
    />
  );
}
