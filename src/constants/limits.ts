const MEGABYTE = 1024 * 1024;

/** Input limits. The server enforces the same values. Lengths are in UTF-16 code units. */
export const LIMITS = {
  /** Price, cost or sale total, in minor units. */
  maxAmountCents: 99_999_999,
  /** Title or name. */
  maxNameLength: 200,
  maxBarcodeLength: 512,
  /** Notes or contract terms. */
  maxNotesLength: 10_000,
  maxSaleLineCount: 500,
  maxContractItemCount: 1_000,
  /** Items in one bulk action; checked by the app only. */
  maxSelectedItemCount: 1_000,
  maxPushChangeCount: 500,
  maxPushBytes: 5 * MEGABYTE,
  maxPhotoBytes: 10 * MEGABYTE,
  maxPhotosPerItem: 10,
  maxPhotoSidePixels: 1_600,
  maxImportBytes: 20 * MEGABYTE,
  maxImportRowCount: 50_000,
} as const;
