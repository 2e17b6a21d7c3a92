import { or, sql } from 'drizzle-orm';

import { formatSku } from '@/domain/numbers';

import { inList } from '../bulk';
import { BarcodeTakenError } from '../catalogErrors';
import type { Db } from '../localDatabase';
import { isActiveItem } from '../queries/catalog';
import { items, type Item } from '../schema';
import type { MutationContext } from './context';

/** Returns `skuCount` SKUs that are neither in `reservedCodes` nor any item's SKU or barcode. */
export async function allocateSkus(
  context: MutationContext,
  skuCount: number,
  reservedCodes: readonly (string | null | undefined)[],
): Promise<string[]> {
  const { db, shop, registerCode } = context;
  const takenCodes = new Set(reservedCodes);
  let skus: string[] = [];
  while (skus.length < skuCount) {
    const missingCount = skuCount - skus.length;
    const lastSequence = await context.incrementCounter('sku', missingCount);
    const candidates = Array.from({ length: missingCount }, (_value, index) =>
      formatSku(shop.skuPrefix, registerCode, lastSequence - missingCount + index + 1),
    );
    const holders = await db
      .select({ sku: items.sku, barcode: items.barcode })
      .from(items)
      .where(or(inList(items.sku, candidates), inList(items.barcode, candidates)));
    for (const { sku, barcode } of holders) takenCodes.add(sku).add(barcode);
    skus = skus.concat(candidates.filter((sku) => !takenCodes.has(sku)));
  }
  return skus;
}

/**
 * Frees the barcodes of `claimants`, which must not be written yet, from items that have left the
 * shop. Resolves to those items' ids by claimant id. Throws BarcodeTakenError for any other holder.
 */
export async function claimBarcodes(
  db: Db,
  claimants: readonly Item[],
): Promise<Map<string, string[]>> {
  const claimantsByBarcode = new Map<string, Item>();
  for (const claimant of claimants) {
    if (claimant.barcode === null) continue;
    const earlierClaimant = claimantsByBarcode.get(claimant.barcode);
    if (earlierClaimant) throw new BarcodeTakenError(earlierClaimant);
    claimantsByBarcode.set(claimant.barcode, claimant);
  }

  const holderIdsByClaimantId = new Map<string, string[]>();
  if (claimantsByBarcode.size === 0) return holderIdsByClaimantId;
  const hasClaimedBarcode = inList(items.barcode, [...claimantsByBarcode.keys()]);
  const { id, sku, title, barcode } = items;
  const holders = await db
    .select({ id, sku, title, barcode, isActive: sql`${isActiveItem}`.mapWith(Boolean) })
    .from(items)
    .where(hasClaimedBarcode);
  for (const holder of holders) {
    if (holder.isActive) throw new BarcodeTakenError(holder);
    const claimant = claimantsByBarcode.get(holder.barcode ?? '');
    if (claimant) holderIdsByClaimantId.set(claimant.id, [holder.id]);
  }
  if (holders.length > 0) await db.update(items).set({ barcode: null }).where(hasClaimedBarcode);
  return holderIdsByClaimantId;
}
