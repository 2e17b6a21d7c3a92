import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { shortenName } from '@/domain/shortenName';

import { UnavailableItemNotice } from './UnavailableItemNotice';
import type { CartEntry, Refusal } from './useCartEntry';

const MAX_SHOWN_CODE_LENGTH = 40;

export function RefusalNotice({
  refusal,
  entry,
}: {
  refusal: Refusal;
  entry: CartEntry;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  switch (refusal.kind) {
    case 'item':
      return (
        <UnavailableItemNotice
          {...refusal}
          onTakeOver={() => void entry.addItem({ itemId: refusal.itemId, isTakeOver: true })}
          onDismiss={entry.reset}
        />
      );
    case 'container':
      return (
        <Notice
          title={t('checkout.answers.containerTitle', {
            name: shortenName(refusal.container.name),
          })}
          message={t('checkout.answers.containerMessage')}
          onDismiss={entry.reset}
        />
      );
    case 'unknown': {
      const { barcode } = refusal;
      const params = { cart: '1', ...(barcode.length <= LIMITS.maxBarcodeLength && { barcode }) };
      return (
        <Notice
          tone="warning"
          title={t('checkout.answers.unknownTitle')}
          message={barcode.length <= MAX_SHOWN_CODE_LENGTH ? barcode : undefined}
          action={{
            label: t('checkout.answers.addItem'),
            onPress: () => router.push({ pathname: '/items/new', params }),
          }}
          onDismiss={entry.reset}
        />
      );
    }
  }
}
