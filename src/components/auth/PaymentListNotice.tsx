import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useDisclosure, useToast } from '@/components/ui';
import { useDeletePaymentList, useSharePaymentList } from '@/hooks/usePaymentLists';
import type { PaymentList } from '@/session/paymentLists';

import { RequestSheet } from './RequestSheet';

export function PaymentListNotice({ list }: { list: PaymentList }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const deleteSheet = useDisclosure();
  const shareList = useSharePaymentList();
  const deleteList = useDeletePaymentList();
  const onError = (): void => showToast(t('auth.paymentList.shareFailed'), { isError: true });
  return (
    <>
      <Notice
        tone="danger"
        title={t('auth.paymentList.title', { count: list.payments.length })}
        message={t('auth.paymentList.message', { shopName: list.shop.name })}
        action={{
          label: t('auth.paymentList.share'),
          onPress: () => shareList.mutate(list, { onError }),
        }}
        onDismiss={deleteSheet.open}
      />
      <RequestSheet
        {...deleteSheet.sheetProps}
        isDestructive
        title={t('auth.paymentList.deleteTitle')}
        message={t('auth.paymentList.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        mutation={deleteList}
        input={list}
      />
    </>
  );
}
