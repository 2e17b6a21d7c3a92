import type { Consignor, Contract, Item } from '@/db/schema';
import { buildContractItem } from '@/domain/contract';
import { buildParties } from '@/domain/parties';

import { buildContract, buildItem, buildShop } from './builders';

/** A 90-day contract at 40% that ends on 2027-05-30, with its linked and frozen items. */
export function buildSignedContract(
  consignor: Consignor,
  itemFields: Partial<Item>[],
  contractFields: Partial<Contract> = {},
): { contract: Contract; items: Item[] } {
  const consignorId = consignor.id;
  const contract = buildContract({
    consignorId,
    status: 'signed',
    signedAt: '2027-03-01T10:00:00.000Z',
    endDate: '2027-05-30',
    terms: 'Shares are paid monthly.',
    parties: buildParties(buildShop(), consignor),
    ...contractFields,
  });
  const items = itemFields.map((fields) =>
    buildItem({ consignorId, contractId: contract.id, ...fields }),
  );
  const frozenItems = items.map((item) =>
    buildContractItem({ ...item, priceCents: item.priceCents ?? 0 }, contract.commissionPct),
  );
  return {
    contract: { ...contract, itemIds: items.map(({ id }) => id), items: frozenItems },
    items,
  };
}
