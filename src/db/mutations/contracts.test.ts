import {
  buildConsignor,
  buildItem,
  buildMember,
  buildShop,
  TEST_DATE,
} from '../../../tests/helpers/builders';
import { buildSignedContract } from '../../../tests/helpers/contracts';
import { sellItems } from '../../../tests/helpers/sellItems';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { ContractItemsError, ContractSignedError } from '../consignmentErrors';
import { getBalanceCents } from '../queries/balances';
import { getContractDetail } from '../queries/contractDetail';
import { listIntakeItems } from '../queries/contractItems';
import { findContract } from '../queries/contracts';
import { listItemEntries } from '../queries/itemEntries';
import type { SyncedRows } from '../syncedTables';
import { updateConsignor } from './consignors';
import {
  createContract,
  decideUnsoldItems,
  deleteContract,
  setContractTerms,
  signContract,
  updateContract,
  type DraftInput,
  type UnsoldDecision,
} from './contracts';
import { returnItems, updateItem } from './items';

const consignor = buildConsignor();
const consignorId = consignor.id;
const coat = buildItem({ consignorId, title: 'Coat', priceCents: 10000 });
const scarf = buildItem({ consignorId, title: 'Scarf', priceCents: 645, commissionPct: 30 });
const itemIds = [coat.id, scarf.id];
const DRAFT: DraftInput = { commissionPct: 35, durationDays: 90, unsoldRule: 'return', itemIds };
const defaultTerms = 'Default terms';

async function openShop(rows: SyncedRows = {}) {
  const shop = await createTestDatabase({ consignors: [consignor], items: [coat, scarf], ...rows });
  return {
    ...shop,
    create: (input: Partial<DraftInput> = {}) =>
      shop.mutate(createContract, { ...DRAFT, ...input, consignorId }),
    sign: (id: string) => shop.mutate(signContract, { id, defaultTerms }),
    getDetail: (id: string) =>
      getContractDetail(shop.db, id, {
        shop: buildShop(),
        today: TEST_DATE,
        defaultTerms: 'Other',
      }),
  };
}

describe('a draft', () => {
  it('is numbered by register', async () => {
    const { db, create } = await openShop();
    await create();
    expect(await findContract(db, await create())).toMatchObject({ number: 'C-A0002' });
  });

  it('cannot be made by staff', async () => {
    const { create } = await openShop({ members: [buildMember({ role: 'staff' })] });
    await expect(create()).rejects.toMatchObject({ reason: 'role_forbidden' });
  });

  it.each([
    ['no items', [], []],
    ['another consignor’s item', [{ ...coat, consignorId: null }], [coat.id]],
    ['a draft item', [{ ...coat, status: 'draft' as const }], [coat.id]],
  ])('refuses %s', async (_description, items, selectedIds) => {
    const { create } = await openShop({ items });
    await expect(create({ itemIds: selectedIds })).rejects.toThrow(ContractItemsError);
  });

  it('refuses more than 1,000 items', async () => {
    const { create } = await openShop();
    await expect(create({ itemIds: Array(1001).fill(coat.id) })).rejects.toMatchObject({
      limit: 1000,
    });
  });

  it('leaves an item’s own commission in place', async () => {
    const { create, getDetail } = await openShop();
    expect((await getDetail(await create()))?.content.items).toMatchObject([
      { commissionPct: 35, consignorShareCents: 6500 },
      { commissionPct: 30, consignorShareCents: 452 },
    ]);
  });

  it('overrides the items’ commissions on request', async () => {
    const { db, create } = await openShop();
    await create({ overridesItemCommissions: true });
    expect(await listItemEntries(db, [scarf.id])).toMatchObject([{ commissionPct: 35 }]);
  });

  it('takes its items out of the intake', async () => {
    const { db, create } = await openShop();
    await create({ itemIds: [coat.id] });
    expect(await listIntakeItems(db, consignorId)).toMatchObject([{ title: 'Scarf' }]);
  });

  it('returns its items to the intake when deleted', async () => {
    const { db, create, mutate } = await openShop();
    await mutate(deleteContract, await create());
    expect(await listIntakeItems(db, consignorId)).toHaveLength(2);
  });
});

describe('signing', () => {
  it('ends the contract after its duration', async () => {
    const { db, create, sign } = await openShop();
    const id = await create();
    await sign(id);
    expect(await findContract(db, id)).toMatchObject({ status: 'signed', endDate: '2027-06-13' });
  });

  it('queues one change that names the linked items', async () => {
    const { create, sign, listQueuedChanges } = await openShop();
    await sign(await create());
    expect(await listQueuedChanges()).toMatchObject([
      { op: 'create' },
      { op: 'update', relatedRows: { items: itemIds } },
    ]);
  });

  it('freezes terms, parties and prices', async () => {
    const { create, sign, mutate, getDetail } = await openShop();
    await mutate(setContractTerms, 'Our terms');
    const id = await create({ itemIds: [coat.id] });
    await sign(id);
    await mutate(setContractTerms, 'Later terms');
    await mutate(updateConsignor, { id: consignorId, fields: { name: 'Claire Dupont' } });
    await mutate(updateItem, { id: coat.id, fields: { priceCents: 1 } });
    expect((await getDetail(id))?.content).toMatchObject({
      terms: 'Our terms',
      parties: { consignorName: 'Claire Martin' },
      items: [{ priceCents: 10000 }],
    });
  });

  it('applies the contract’s commission to a later sale', async () => {
    const { db, create, sign, mutate } = await openShop();
    await sign(await create());
    await mutate(sellItems, [coat.id]);
    expect(await getBalanceCents(db, consignorId)).toBe(6500);
  });

  it('keeps an item that sold after the draft was made', async () => {
    const { db, create, sign, mutate } = await openShop();
    const id = await create();
    await mutate(sellItems, [scarf.id]);
    await sign(id);
    expect(await findContract(db, id)).toMatchObject({ itemIds });
  });

  it('omits an item that was returned after the draft was made', async () => {
    const { db, create, sign, mutate } = await openShop();
    const id = await create();
    await mutate(returnItems, { itemIds: [scarf.id] });
    await sign(id);
    expect(await findContract(db, id)).toMatchObject({ itemIds: [coat.id] });
  });

  it('puts an item on one running contract at most', async () => {
    const { create, sign } = await openShop();
    const [firstId, secondId] = [await create(), await create()];
    await sign(firstId);
    await expect(sign(secondId)).rejects.toThrow(ContractItemsError);
  });

  it('prevents edits and deletion', async () => {
    const { create, sign, mutate } = await openShop();
    const id = await create();
    await sign(id);
    await expect(mutate(updateContract, { ...DRAFT, id })).rejects.toThrow(ContractSignedError);
    await expect(mutate(deleteContract, id)).rejects.toThrow(ContractSignedError);
  });
});

describe('an expired contract', () => {
  const { contract, items } = buildSignedContract(consignor, [{ priceCents: 230 }, {}], {
    endDate: TEST_DATE,
  });
  const firstItemIds = contract.itemIds.slice(0, 1);

  async function decideFirstItem(decision: UnsoldDecision, rows: SyncedRows = {}) {
    const shop = await openShop({ contracts: [contract], items, ...rows });
    const decide = () =>
      shop.mutate(decideUnsoldItems, { id: contract.id, itemIds: firstItemIds, decision });
    await decide();
    const [item] = await listItemEntries(shop.db, firstItemIds);
    return { item, decide, undecidedItems: (await shop.getDetail(contract.id))?.undecidedItems };
  }

  it.each<[UnsoldDecision, object]>([
    [{ rule: 'return' }, { status: 'returned_to_consignor' }],
    [{ rule: 'donate' }, { status: 'removed', removalReason: 'donated' }],
    [
      { rule: 'reduce_price', reductionPct: 5 },
      { status: 'in_stock', priceCents: 218 },
    ],
  ])('applies %j to the selected item only', async (decision, expectedFields) => {
    const { item, undecidedItems } = await decideFirstItem(decision);
    expect(item).toMatchObject(expectedFields);
    expect(undecidedItems).toMatchObject([{ id: contract.itemIds[1] }]);
  });

  it('does not reduce a price twice', async () => {
    const { decide } = await decideFirstItem({ rule: 'reduce_price', reductionPct: 5 });
    await expect(decide()).rejects.toThrow(ContractItemsError);
  });

  it('returns items after the plan has expired', async () => {
    const shops = [buildShop({ plan: 'expired' })];
    const { item } = await decideFirstItem({ rule: 'return' }, { shops });
    expect(item?.status).toBe('returned_to_consignor');
  });

  it('has no undecided items once they are on a new contract', async () => {
    const { create, sign, getDetail } = await openShop({ contracts: [contract], items });
    await sign(await create({ itemIds: contract.itemIds }));
    expect((await getDetail(contract.id))?.undecidedItems).toEqual([]);
  });
});
