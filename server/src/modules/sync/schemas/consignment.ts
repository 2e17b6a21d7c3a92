import { z } from 'zod';
import { contracts, payouts } from '../../../db/schema/index.js';
import {
  contractItemSchema,
  localizationSchema,
  partiesSchema,
  payoutBatchSchema,
  payoutEntrySchema,
} from './embedded.js';
import { field, LIMITS, recordTimeFields, recordTimeInputFields } from './fields.js';

const MAX_CONTRACT_DURATION_DAYS = 36_500;

const lifetimeFields = { createdAt: field.isoInstant, deletedAt: field.isoInstant.nullable() };

const consignorFields = {
  name: field.name,
  phone: field.shortText.nullable(),
  email: field.shortText.nullable(),
  iban: field.shortText.nullable(),
  address: field.longText.nullable(),
};

export const consignorSchema = z
  .object({ id: field.id, shopId: field.id, ...consignorFields, ...lifetimeFields })
  .meta({ id: 'Consignor' });

export const consignorCreateSchema = z
  .object({ ...consignorFields, createdAt: field.instant })
  .partial()
  .extend({ name: consignorFields.name })
  .meta({ id: 'ConsignorCreatePayload' });

export const consignorUpdateSchema = z
  .object(consignorFields)
  .partial()
  .meta({ id: 'ConsignorUpdatePayload' });

const contractItemIds = z.array(field.id).max(LIMITS.contractItemCount);
const contractIdentityFields = { consignorId: field.id, number: field.name };
const contractTermFields = {
  commissionPct: field.percentage,
  durationDays: z.int().min(1).max(MAX_CONTRACT_DURATION_DAYS),
  unsoldRule: z.enum(contracts.unsoldRule.enumValues),
  itemIds: contractItemIds,
};
const contractStateFields = {
  items: z.array(contractItemSchema).max(LIMITS.contractItemCount).nullable(),
  terms: field.longText.nullable(),
  parties: z.union([partiesSchema, z.null()]),
  localization: z.union([localizationSchema, z.null()]),
  status: z.enum(contracts.status.enumValues),
  signedAt: field.instant.nullable(),
  endDate: field.plainDate.nullable(),
  decidedItemIds: contractItemIds,
};

export const contractSchema = z
  .object({
    id: field.id,
    ...contractIdentityFields,
    ...contractTermFields,
    ...contractStateFields,
    signedAt: field.isoInstant.nullable(),
    ...lifetimeFields,
  })
  .meta({ id: 'Contract' });

export const contractCreateSchema = z
  .object({ ...contractStateFields, createdAt: field.instant })
  .partial()
  .extend({ ...contractIdentityFields, ...contractTermFields })
  .meta({ id: 'ContractCreatePayload' });

export const contractUpdateSchema = z
  .object({ ...contractTermFields, ...contractStateFields })
  .partial()
  .meta({ id: 'ContractUpdatePayload' });

const payoutFields = {
  consignorId: field.id,
  amountCents: field.totalCents.min(1),
  method: z.enum(payouts.method.enumValues),
  lineIds: field.idList,
};
const payoutDetailFields = {
  locationId: field.id,
  entries: z.array(payoutEntrySchema).max(LIMITS.idListLength),
  parties: partiesSchema,
  localization: z.union([localizationSchema, z.null()]),
  iban: field.shortText.nullable(),
  batchId: field.id.nullable(),
  batch: z.union([payoutBatchSchema, z.null()]),
  cashMovementId: field.id.nullable(),
};

export const payoutSchema = z
  .object({
    id: field.id,
    ...payoutFields,
    ...payoutDetailFields,
    memberId: field.id,
    periodFrom: field.plainDate,
    periodTo: field.plainDate,
    duplicateOfPayoutId: field.id.nullable(),
    duplicateDismissed: z.boolean(),
    ...recordTimeFields,
  })
  .meta({ id: 'Payout' });

const periodBound = z
  .union([field.plainDate, field.instant])
  .meta({ description: 'A business date, or an instant, which is stored as its business date.' });

export const payoutCreateSchema = z
  .object(payoutDetailFields)
  .partial()
  .extend({
    ...payoutFields,
    periodFrom: periodBound,
    periodTo: periodBound,
    ...recordTimeInputFields,
  })
  .meta({ id: 'PayoutCreatePayload' });

export const payoutUpdateSchema = z
  .object({ duplicateDismissed: z.boolean() })
  .meta({ id: 'PayoutUpdatePayload' });

const adjustmentFields = {
  consignorId: field.id,
  amountCents: field.signedCents,
  reason: field.longText,
  itemId: field.id.nullable(),
  payoutId: field.id.nullable(),
  cashMovementId: field.id.nullable(),
};

export const consignorAdjustmentSchema = z
  .object({
    id: field.id,
    ...adjustmentFields,
    memberId: field.id,
    businessDate: field.plainDate,
    ...lifetimeFields,
  })
  .meta({ id: 'ConsignorAdjustment' });

export const consignorAdjustmentCreateSchema = z
  .object({ ...adjustmentFields, ...recordTimeInputFields })
  .partial({ reason: true, itemId: true, payoutId: true, cashMovementId: true })
  .meta({ id: 'ConsignorAdjustmentCreatePayload' });
