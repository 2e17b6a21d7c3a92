import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useDisclosure } from '@/components/ui';
import type { Payout } from '@/db/schema';
import { createPayoutTransfer } from '@/documents/sepaFile';
import { SEPA_CURRENCY } from '@/domain/sepa';
import { useShop } from '@/hooks/useShop';

import { TransferQrSheet } from './TransferQrSheet';

/** Leads to the payout's transfer file or else to its QR code. Offering both could pay twice. */
export function TransferNotice({ payout }: { payout: Payout }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { currency } = useShop();
  const qrSheet = useDisclosure();
  if (payout.batchId) {
    return (
      <Notice
        icon="file-text"
        title={t('payouts.bank.partOfFile')}
        message={t('payouts.bank.partOfFileMessage')}
        onPress={() => router.push(`/payouts/batches/${payout.batchId}`)}
      />
    );
  }

  const transfer = currency === SEPA_CURRENCY ? createPayoutTransfer(payout) : null;
  if (!transfer) return null;
  return (
    <>
      <Notice
        icon="maximize"
        title={t('payouts.qr.open')}
        message={t('payouts.qr.openMessage')}
        onPress={qrSheet.open}
      />
      <TransferQrSheet {...qrSheet.sheetProps} transfer={transfer} />
    </>
  );
}
