import { consignors, type items, type saleLines } from '../../../db/schema/index.js';
import type { ChangeContext } from '../entity.js';
import type { Row } from '../shopStore.js';
import { restoreReference } from './references.js';

type LineSnapshot = Pick<
  Row<typeof saleLines>,
  | 'skuSnapshot'
  | 'brandSnapshot'
  | 'categoryId'
  | 'costCents'
  | 'consignorId'
  | 'commissionPct'
  | 'consignorShareCents'
>;

const BASIS_POINTS_PER_WHOLE = 10_000;

/** Rounds half up, in integers. The product stays below 2^53 for every valid price. */
function calculateConsignorShare(netCents: number, commissionPct: number): number {
  const shareBasisPoints = BASIS_POINTS_PER_WHOLE - Math.round(commissionPct * 100);
  return Math.floor(
    (netCents * shareBasisPoints + BASIS_POINTS_PER_WHOLE / 2) / BASIS_POINTS_PER_WHOLE,
  );
}

/** Takes what the device saw at the time of the sale. The item fills in omitted fields only. */
export function buildLineSnapshot(
  { shop }: ChangeContext,
  input: Partial<LineSnapshot>,
  item: Row<typeof items> | undefined,
  netCents: number,
): LineSnapshot {
  const {
    skuSnapshot = item?.sku ?? null,
    brandSnapshot = item?.brand ?? null,
    categoryId = item?.categoryId ?? null,
    costCents = item?.costCents ?? null,
    consignorId = item?.consignorId ?? null,
  } = input;
  const commissionPct = consignorId
    ? (input.commissionPct ?? item?.commissionPct ?? shop.defaultCommissionPct)
    : null;
  const consignorShareCents =
    input.consignorShareCents ??
    (commissionPct === null ? 0 : calculateConsignorShare(netCents, commissionPct));
  return {
    skuSnapshot,
    brandSnapshot,
    categoryId,
    costCents,
    consignorId,
    commissionPct,
    consignorShareCents,
  };
}

/** A consignor whose balance a line changes is not deleted. An unknown one rejects nothing. */
export async function restoreLineConsignor(
  { store }: ChangeContext,
  { consignorId }: Pick<LineSnapshot, 'consignorId'>,
): Promise<void> {
  const consignor = await store.find(consignors, consignorId);
  await restoreReference(store, consignors, consignor?.id);
}
