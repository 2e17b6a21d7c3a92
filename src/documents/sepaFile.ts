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

/** An id holds 35 characters, and the library appends two indexes to this one. */
const MESSAGE_ID_LENGTH = 24;
const CENTS_PER_EURO = 100;

type TransferPayout = Pick<Payout, 'id' | 'amountCents' | 'iban' | 'parties'>;

export type SepaFilePayout = TransferPayout &
  Pick<Payout, 'batchId' | 'batch' | 'createdAt' | 'businessDate'>;

/** Returns null when the payout has no IBAN in the SEPA area. */
export function createPayoutTransfer(payout: TransferPayout): SepaTransfer | null {
  const { shopName, consignorName } = payout.parties;
  // Untranslated, so that the transfer is the same on every device.
  const remittance = `${formatPayoutReference(payout.id)} ${shopName}`;
  return createSepaTransfer({ ...payout, name: consignorName, remittance });
}

/**
 * Returns the pain.001.001.09 document of one batch. It depends only on the payouts' own records, so
 * it is the same text on every device and at any later time.
 */
export function renderSepaFile(payouts: readonly SepaFilePayout[]): string {
  const [firstPayout] = payouts;
  if (!firstPayout?.batchId || firstPayout.batch?.payoutCount !== payouts.length) {
    throw new Error(`payouts (${payouts.length}) is not one complete batch`);
  }
  const { batchId, batch, parties, createdAt, businessDate } = firstPayout;
  const debtorName = convertToSepaText(parties.shopName, MAX_SEPA_NAME_LENGTH);
  const sepaDocument = new Document('pain.001.001.09');
  sepaDocument.grpHdr.id = batchId.replaceAll('-', '').slice(-MESSAGE_ID_LENGTH);
  // The library writes local times. parseISO reads a time without a zone as local, which cancels out.
  sepaDocument.grpHdr.created = parseISO(createdAt.replace('Z', ''));
  sepaDocument.grpHdr.initiatorName = debtorName;

  const paymentInfo = sepaDocument.createPaymentInfo();
  paymentInfo.requestedExecutionDate = parseISO(businessDate);
  paymentInfo.debtorName = debtorName;
  paymentInfo.debtorIBAN = batch.debtorIban;
  paymentInfo.debtorBIC = batch.debtorBic ?? '';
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
