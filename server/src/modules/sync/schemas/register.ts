import { z } from 'zod';
import { cashMovements } from '../../../db/schema/index.js';
import { discountSchema, heldCartLineSchema } from './embedded.js';
import { field, LIMITS, recordTimeFields, recordTimeInputFields } from './fields.js';

const heldCartFields = {
  locationId: field.id,
  name: field.shortText.nullable(),
  lines: z.array(heldCartLineSchema).max(LIMITS.saleLineCount),
  cartDiscount: z.union([discountSchema, z.null()]),
};

export const heldCartSchema = z
  .object({
    id: field.id,
    ...heldCartFields,
    memberId: field.id,
    deviceId: field.id,
    createdAt: field.isoInstant,
    deletedAt: field.isoInstant.nullable(),
  })
  .meta({ id: 'HeldCart' });

export const heldCartCreateSchema = z
  .object({ ...heldCartFields, createdAt: field.instant })
  .partial({ name: true, cartDiscount: true, createdAt: true })
  .meta({ id: 'HeldCartCreatePayload' });

const cashMovementFields = {
  locationId: field.id,
  kind: z.enum(cashMovements.kind.enumValues),
  amountCents: field.signedCents,
  reason: field.longText,
};

export const cashMovementSchema = z
  .object({ id: field.id, ...cashMovementFields, memberId: field.id, ...recordTimeFields })
  .meta({ id: 'CashMovement' });

export const cashMovementCreateSchema = z
  .object({
    ...cashMovementFields,
    kind: cashMovementFields.kind.exclude(['payout']),
    ...recordTimeInputFields,
  })
  .partial({ reason: true })
  .meta({ id: 'CashMovementCreatePayload' });

const registerClosingFields = {
  locationId: field.id,
  openingCashCents: field.totalCents,
  cashSalesCents: field.totalCents,
  cardSalesCents: field.totalCents,
  otherSalesCents: field.totalCents,
  cashRefundsCents: field.totalCents,
  cardRefundsCents: field.totalCents,
  otherRefundsCents: field.totalCents,
  cashPayoutsCents: field.signedCents.meta({ description: 'Paid out, less voided payouts.' }),
  cashInCents: field.totalCents,
  cashOutCents: field.totalCents,
  expectedCashCents: field.signedCents,
  countedCashCents: field.totalCents,
  saleIds: field.idList,
  refundIds: field.idList,
  cashMovementIds: field.idList,
  note: field.longText,
};

export const registerClosingSchema = z
  .object({
    id: field.id,
    ...registerClosingFields,
    memberId: field.id,
    openedAt: field.isoInstant,
    ...recordTimeFields,
  })
  .meta({ id: 'RegisterClosing' });

export const registerClosingCreateSchema = z
  .object({ ...registerClosingFields, openedAt: field.instant, ...recordTimeInputFields })
  .partial({ saleIds: true, refundIds: true, cashMovementIds: true, note: true })
  .meta({ id: 'RegisterClosingCreatePayload' });
