import { buildContractItem, type ContractItem } from '@/domain/contract';
import { buildParties, type Parties } from '@/domain/parties';
import { addPlainDays, type PlainDate } from '@/domain/period';

import type { Db } from '../localDatabase';
import type { Contract, Item, Shop } from '../schema';
import { findConsignor } from './consignors';
import { listEligibleItems } from './contractItems';
import { findContract, listUndecidedItems } from './contracts';

/** What the document shows: frozen for a signed contract, and as of today for a draft. */
export interface ContractContent {
  items: ContractItem[];
  terms: string;
  parties: Parties;
  endDate: PlainDate;
}

export interface ContractDetail {
  contract: Contract;
  content: ContractContent;
  undecidedItems: Item[];
}

export interface ContractDetailOptions {
  shop: Shop;
  today: PlainDate;
  /** Used while the shop has no terms of its own. */
  defaultTerms: string;
}

async function listDraftItems(db: Db, draft: Contract, today: PlainDate): Promise<ContractItem[]> {
  const { consignorId, itemIds, commissionPct } = draft;
  const eligibleItems = await listEligibleItems(db, { consignorId, today, draftItemIds: itemIds });
  const selectedIds = new Set(itemIds);
  return eligibleItems
    .filter(({ id }) => selectedIds.has(id))
    .map((item) => buildContractItem(item, commissionPct));
}

export async function getContractDetail(
  db: Db,
  id: string,
  { shop, today, defaultTerms }: ContractDetailOptions,
): Promise<ContractDetail | null> {
  const contract = await findContract(db, id);
  const consignor = contract && (await findConsignor(db, contract.consignorId));
  if (!contract || !consignor) return null;
  return {
    contract,
    content: {
      items: contract.items ?? (await listDraftItems(db, contract, today)),
      terms: contract.terms ?? shop.contractTerms ?? defaultTerms,
      parties: contract.parties ?? buildParties(shop, consignor),
      endDate: contract.endDate ?? addPlainDays(today, contract.durationDays),
    },
    undecidedItems: await listUndecidedItems(db, id),
  };
}
