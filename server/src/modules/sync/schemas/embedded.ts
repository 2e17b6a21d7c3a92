import { z } from 'zod';
import { field } from './fields.js';

export const discountSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('amount'), amountCents: field.amountCents }),
    z.object({ kind: z.literal('percentage'), percentage: field.percentage }),
  ])
  .meta({ id: 'Discount' });
export type Discount = z.infer<typeof discountSchema>;

export const heldCartLineSchema = z
  .object({
    itemId: field.id.nullable().default(null),
    title: field.shortText,
    priceCents: field.amountCents,
    categoryId: field.id.nullable().default(null),
    discount: z.union([discountSchema, z.null()]).default(null),
  })
  .meta({ id: 'HeldCartLine' });
export type HeldCartLine = z.infer<typeof heldCartLineSchema>;

export const partiesSchema = z
  .object({
    shopName: field.name,
    shopAddress: field.longText.nullable(),
    shopTaxNumber: field.shortText.nullable(),
    consignorName: field.name,
    consignorAddress: field.longText.nullable(),
    consignorPhone: field.shortText.nullable(),
    consignorEmail: field.shortText.nullable(),
  })
  .meta({ id: 'Parties' });
export type Parties = z.infer<typeof partiesSchema>;

function isLanguageTag(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

const languageTag = field.name.refine(isLanguageTag, 'is not a BCP 47 language tag');

export const localizationSchema = z
  .object({ language: languageTag, locale: languageTag })
  .meta({ id: 'Localization', description: 'The language and formats of a printed record.' });
export type Localization = z.infer<typeof localizationSchema>;

export const payoutBatchSchema = z
  .object({
    debtorIban: field.name,
    debtorBic: field.name.nullable(),
    payoutCount: z.int().positive(),
  })
  .meta({ id: 'PayoutBatch', description: 'The transfer file of a payout, as it was recorded.' });
export type PayoutBatch = z.infer<typeof payoutBatchSchema>;

export const contractItemSchema = z
  .object({
    itemId: field.id,
    sku: field.name,
    title: field.name,
    priceCents: field.amountCents,
    commissionPct: field.percentage,
    consignorShareCents: field.amountCents,
  })
  .meta({ id: 'ContractItem' });
export type ContractItem = z.infer<typeof contractItemSchema>;

export const payoutEntrySchema = z
  .object({
    kind: z.enum(['sale', 'reversal', 'adjustment']),
    sourceId: field.id,
    date: field.plainDate,
    title: field.longText,
    sku: field.shortText.nullable().default(null),
    netCents: field.signedCents.nullable().default(null),
    commissionPct: field.percentage.nullable().default(null),
    amountCents: field.signedCents,
    reason: z
      .enum(['refunded', 'conflict', 'duplicate', 'restored'])
      .optional()
      .meta({ description: 'Why the entry corrects an earlier payout.' }),
  })
  .meta({ id: 'PayoutEntry' });
export type PayoutEntry = z.infer<typeof payoutEntrySchema>;
