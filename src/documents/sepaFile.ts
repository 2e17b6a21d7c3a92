import { parseISO } from 'date-fns';
import { Document } from 'sepa';

import type { Payout } from '@/db/schema';
import { formatPayoutReference } from '@/domain/payout';
import {
  convertToSepaText,
  createSepaTransfer,
  MAX_SEPA_NAME_LENGTH,
  type SepaTransfer,
} from '@/domain/sepa';
import { t } from '@/i18n';

/** An id holds 35 characters, and the library appends two indexes to this one. */
const MESSAGE_ID_LENGTH = 24;
const CENTS_PER_EURO = 100;

export type TransferPayout = Pick<Payout, 'id' | 'amountCents' | 'iban' | 'parties'>;

export interface SepaFileInput extends Pick<Payout, 'createdAt' | 'businessDate'> {
  batchId: string;
  debtor: { name: string; iban: string; bic: string | null };
  payouts: TransferPayout[];
}

/** Returns null when the payout has no IBAN in the SEPA area. */
export function createPayoutTransfer(payout: TransferPayout): SepaTransfer | null {
  const { shopName, consignorName } = payout.parties;
  const reference = formatPayoutReference(payout.id);
  const remittance = t('payouts.bank.remittance', { reference, shopName });
  return createSepaTransfer({ ...payout, name: consignorName, remittance });
}

/** Returns a pain.001.001.09 document. Its ids derive from the records, so they never change. */
export function renderSepaFile({ batchId, debtor, payouts, ...batch }: SepaFileInput): string {
  const debtorName = convertToSepaText(debtor.name, MAX_SEPA_NAME_LENGTH);
  const sepaDocument = new Document('pain.001.001.09');
  sepaDocument.grpHdr.id = batchId.replaceAll('-', '').slice(-MESSAGE_ID_LENGTH);
  sepaDocument.grpHdr.created = new Date(batch.createdAt);
  sepaDocument.grpHdr.initiatorName = debtorName;

  const paymentInfo = sepaDocument.createPaymentInfo();
  // The library reads the local date, and parseISO returns local midnight.
  paymentInfo.requestedExecutionDate = parseISO(batch.businessDate);
  paymentInfo.debtorName = debtorName;
  paymentInfo.debtorIBAN = debtor.iban;
  paymentInfo.debtorBIC = debtor.bic ?? '';
  sepaDocument.addPaymentInfo(paymentInfo);

  for (const payout of payouts) {
    const transfer = createPayoutTransfer(payout);
    if (!transfer) throw new Error(`payout ${payout.id} has no IBAN in the SEPA area`);
    const transaction = paymentInfo.createTransaction();
    transaction.end2endId = payout.id.replaceAll('-', '');
    transaction.creditorName = transfer.name;
    transaction.creditorIBAN = transfer.iban;
    transaction.amount = transfer.amountCents / CENTS_PER_EURO;
    transaction.remittanceInfo = transfer.remittance;
    paymentInfo.addTransaction(transaction);
  }
  return sepaDocument.toString();
}
