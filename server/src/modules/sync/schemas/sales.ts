import { z } from 'zod';
import { refundLines, refunds, saleLines, sales, VAT_SCHEMES } from '../../../db/schema/index.js';
import { field, LIMITS, recordTimeFields, recordTimeInputFields } from './fields.js';

/** What a sale line copies from its item, and the amounts that follow from that. */
const itemSnapshotFields = {
  skuSnapshot: field.shortText.nullable(),
  brandSnapshot: field.shortText.nullable(),
  categoryId: field.id.nullable(),
  costCents: field.amountCents.nullable(),
  consignorId: field.id.nullable(),
  commissionPct: field.percentage.nullable(),
  consignorShareCents: field.amountCents,
  vatCents: field.amountCents,
};
const saleLineFields = {
  id: field.id,
  titleSnapshot: field.shortText,
  priceCents: field.amountCents,
  discountCents: field.amountCents,
};
const saleLineDetailFields = {
  itemId: field.id.nullable(),
  ...itemSnapshotFields,
  vatScheme: z.enum(VAT_SCHEMES),
  vatRatePct: field.percentage,
};

export const saleLineSchema = z
  .object({
    ...saleLineFields,
    ...saleLineDetailFields,
    saleId: field.id,
    lineIndex: z.int(),
    businessDate: field.plainDate,
    locationId: field.id,
    refunded: z.boolean(),
    conflictStatus: z.enum(saleLines.conflictStatus.enumValues).nullable(),
  })
  .meta({ id: 'SaleLine' });

export const saleLineCreateSchema = z
  .object(saleLineDetailFields)
  .partial()
  .extend(saleLineFields)
  .meta({ id: 'SaleLineCreatePayload' });

export const saleLineUpdateSchema = z
  .discriminatedUnion('resolution', [
    z.object({ resolution: z.literal('keep'), vatCents: field.amountCents.optional() }),
    z
      .object(itemSnapshotFields)
      .partial()
      .extend({ resolution: z.literal('reassign'), itemId: field.id }),
  ])
  .meta({ id: 'SaleLineUpdatePayload' });

const saleFields = {
  locationId: field.id,
  number: field.name,
  totalCents: field.amountCents,
  discountCents: field.totalCents,
  method: z.enum(sales.method.enumValues),
};
const paymentPartFields = {
  cashCents: field.amountCents,
  cardCents: field.amountCents,
  otherCents: field.amountCents,
};
const paymentFields = {
  ...paymentPartFields,
  cashReceivedCents: field.totalCents.nullable(),
  cardPaymentRef: field.shortText.nullable(),
};
const authorFields = { memberId: field.id, deviceId: field.id };

export const saleSchema = z
  .object({
    id: field.id,
    shopId: field.id,
    ...saleFields,
    ...paymentFields,
    ...authorFields,
    status: z.enum(sales.status.enumValues),
    ...recordTimeFields,
  })
  .meta({ id: 'Sale' });

export const saleCreateSchema = z
  .object(paymentFields)
  .partial()
  .extend({
    ...saleFields,
    ...recordTimeInputFields,
    lines: z.array(saleLineCreateSchema).min(1).max(LIMITS.saleLineCount),
  })
  .meta({ id: 'SaleCreatePayload' });

const refundLineFields = {
  id: field.id,
  saleLineId: field.id,
  amountCents: field.amountCents,
  ...paymentPartFields,
  removeItem: z.boolean(),
};

export const refundLineSchema = z
  .object({
    ...refundLineFields,
    refundId: field.id,
    conflictStatus: z.enum(refundLines.conflictStatus.enumValues).nullable(),
  })
  .meta({ id: 'RefundLine' });

const refundLineCreateSchema = z
  .object(refundLineFields)
  .partial({ cashCents: true, cardCents: true, otherCents: true, removeItem: true })
  .meta({ id: 'RefundLineCreatePayload' });

export const refundLineUpdateSchema = z
  .object({ resolution: z.enum(['void', 'keep']) })
  .meta({ id: 'RefundLineUpdatePayload' });

const refundFields = {
  saleId: field.id,
  locationId: field.id,
  amountCents: field.amountCents,
  method: z.enum(refunds.method.enumValues),
  reason: field.longText,
};

export const refundSchema = z
  .object({ id: field.id, ...refundFields, ...authorFields, ...recordTimeFields })
  .meta({ id: 'Refund' });

export const refundCreateSchema = z
  .object({
    ...refundFields,
    ...recordTimeInputFields,
    lines: z.array(refundLineCreateSchema).min(1).max(LIMITS.saleLineCount),
  })
  .partial({ locationId: true, reason: true })
  .meta({ id: 'RefundCreatePayload' });
