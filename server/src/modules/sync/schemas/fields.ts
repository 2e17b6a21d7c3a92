import { z } from 'zod';

export const LIMITS = {
  amountCents: 99_999_999,
  /** For sums over many sales. Far below 2^53, so that sums of them stay exact. */
  totalCents: 999_999_999_999,
  nameLength: 200,
  barcodeLength: 512,
  notesLength: 10_000,
  saleLineCount: 500,
  contractItemCount: 1000,
  itemPhotoCount: 10,
  /** For the lists of ids in a payout or a register closing. */
  idListLength: 50_000,
  pushChangeCount: 500,
  pushBytes: 5 * 1024 * 1024,
} as const;

const DATE_RANGE_MESSAGE = 'must be between the years 1970 and 2999';
const isYearInRange = (isoText: string): boolean => isoText >= '1970' && isoText < '3000';

const isoInstant = z.iso.datetime({ offset: true }).refine(isYearInRange, DATE_RANGE_MESSAGE);
const id = z.guid().toLowerCase();
/**
 * Replaces what PostgreSQL cannot store, which must not reject a sale: a pasted or imported NUL,
 * and half of an emoji that a text field has cut at its length limit.
 */
const text = z.string().overwrite((value) => value.toWellFormed().replaceAll('\0', '\uFFFD'));

export const field = {
  id,
  idList: z.array(id).max(LIMITS.idListLength),
  name: text.trim().min(1).max(LIMITS.nameLength),
  shortText: text.max(LIMITS.nameLength),
  barcode: text.max(LIMITS.barcodeLength),
  longText: text.max(LIMITS.notesLength),
  amountCents: z.int().min(0).max(LIMITS.amountCents),
  totalCents: z.int().min(0).max(LIMITS.totalCents),
  signedCents: z.int().min(-LIMITS.totalCents).max(LIMITS.totalCents),
  percentage: z
    .number()
    .min(0)
    .max(100)
    .refine((value) => Number(value.toFixed(2)) === value, 'must have at most 2 decimals'),
  plainDate: z.iso.date().refine(isYearInRange, DATE_RANGE_MESSAGE),
  /** An instant in a response. */
  isoInstant: z.iso.datetime(),
  /** An instant in a request. */
  instant: isoInstant.transform((isoText) => new Date(isoText)),
};

/** When a record was made. Both default to the `createdAt` of the change. */
export const recordTimeInputFields = {
  businessDate: field.plainDate.optional(),
  createdAt: field.instant.optional(),
};

export const recordTimeFields = { businessDate: field.plainDate, createdAt: field.isoInstant };
