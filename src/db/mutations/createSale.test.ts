import {
  buildContract,
  buildItem,
  buildShop,
  LOCATION_ID,
  MEMBER_ID,
} from '../../../tests/helpers/builders';
import { payForCart, sellItems } from '../../../tests/helpers/sellItems';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { AccessDeniedError } from '../errors';
import { findStoredCart } from '../queries/cart';
import { items, saleLines, sales, type Item } from '../schema';
import type { SyncedRows } from '../syncedTables';
import { addCustomSaleLine, addItemToCart, setDiscount } from './cart';
import { CartChangedError, createSale } from './createSale';

const CONSIGNED = { priceCents: 10_000, consignorId: 'consignor', commissionPct: 40 };

/** A cart that holds one item, and the input that pays for it in exact cash. */
async function setUpCart(fields: Partial<Item> = {}, rows: SyncedRows = {}) {
  const item = buildItem(fields);
  const testDatabase = await createTestDatabase({ ...rows, items: [item] });
  await testDatabase.mutate(addItemToCart, { itemId: item.id });
  const { saleId } = (await findStoredCart(testDatabase.db))!;
  const totalCents = item.priceCents!;
  const payment = { method: 'cash', receivedCents: totalCents } as const;
  return { ...testDatabase, item, input: { saleId, totalCents, payment } };
}

async function sellLine(fields: Partial<Item>, rows?: SyncedRows) {
  const { db, mutate, input } = await setUpCart(fields, rows);
  await mutate(createSale, input);
  return db.select().from(saleLines).get();
}

describe('a confirmed sale', () => {
  it('is stored with its number, seller, location and payment', async () => {
    const { db, mutate, input } = await setUpCart();
    await mutate(createSale, { ...input, payment: { method: 'cash', receivedCents: 5000 } });
    expect(await db.select().from(sales)).toMatchObject([
      {
        id: input.saleId,
        number: 'A-000001',
        memberId: MEMBER_ID,
        locationId: LOCATION_ID,
        totalCents: 2500,
        cashCents: 2500,
        cashReceivedCents: 5000,
        businessDate: '2027-03-15',
      },
    ]);
  });

  it('marks its item as sold by the line', async () => {
    const { db, mutate, input } = await setUpCart();
    await mutate(createSale, input);
    const line = await db.select().from(saleLines).get();
    expect(await db.select().from(items)).toMatchObject([
      { status: 'sold', soldByLineId: line!.id },
    ]);
  });

  it('is one change that names its item', async () => {
    const { mutate, input, item, listQueuedChanges } = await setUpCart();
    await mutate(createSale, input);
    expect(await listQueuedChanges()).toMatchObject([
      { entity: 'sale', relatedRows: { items: [item.id] } },
    ]);
  });

  it('empties the cart', async () => {
    const { db, mutate, input } = await setUpCart();
    await mutate(createSale, input);
    expect(await findStoredCart(db)).toBeUndefined();
  });

  it('is made once when confirmed twice', async () => {
    const { db, mutate, input } = await setUpCart();
    await Promise.all([mutate(createSale, input), mutate(createSale, input)]);
    expect(await db.$count(sales)).toBe(1);
  });

  it('leaves the next cart alone when confirmed again', async () => {
    const { db, mutate, input } = await setUpCart();
    await mutate(createSale, input);
    await mutate(addCustomSaleLine, { title: 'Lamp', priceCents: 2500, categoryId: null });
    await mutate(createSale, input);
    expect((await findStoredCart(db))?.lines).toMatchObject([{ title: 'Lamp' }]);
  });
});

describe('a sale line', () => {
  it('copies the item and computes the share', async () => {
    expect(
      await sellLine({ ...CONSIGNED, sku: 'VIN-A0041', brand: 'Levi’s', costCents: 0 }),
    ).toMatchObject({
      titleSnapshot: 'Denim jacket',
      skuSnapshot: 'VIN-A0041',
      brandSnapshot: 'Levi’s',
      costCents: 0,
      consignorId: 'consignor',
      commissionPct: 40,
      consignorShareCents: 6000,
    });
  });

  it('takes the contract’s commission when the item has none', async () => {
    const contract = buildContract({ commissionPct: 25, status: 'signed' });
    const fields = { ...CONSIGNED, commissionPct: null, contractId: contract.id };
    expect(await sellLine(fields, { contracts: [contract] })).toMatchObject({
      consignorShareCents: 7500,
    });
  });

  it('has no share without a consignor', async () => {
    expect(await sellLine({ commissionPct: 40 })).toMatchObject({
      commissionPct: null,
      consignorShareCents: 0,
    });
  });

  it.each([
    ['standard', { priceCents: 10_000, costCents: 4000 }, 1667],
    ['margin', { priceCents: 10_000, costCents: 4000 }, 1000],
    ['margin', CONSIGNED, 667],
    ['margin', { priceCents: 3000, costCents: 4000 }, 0],
  ] as const)(
    'under the %s scheme at 20%% for %j holds %i of VAT',
    async (vatScheme, fields, vatCents) => {
      const shops = [buildShop({ vatScheme, vatRatePct: 20 })];
      expect(await sellLine(fields, { shops })).toMatchObject({
        vatScheme,
        vatRatePct: 20,
        vatCents,
      });
    },
  );

  it('carries its part of the cart discount', async () => {
    const { db, mutate } = await setUpCart({ priceCents: 600 });
    await mutate(addCustomSaleLine, { title: 'Mug', priceCents: 400, categoryId: 'kitchen' });
    await mutate(setDiscount, { lineId: null, discount: { kind: 'amount', amountCents: 100 } });
    await mutate(payForCart, undefined);
    expect(await db.select().from(saleLines).orderBy(saleLines.lineIndex)).toMatchObject([
      { discountCents: 60 },
      { discountCents: 40, itemId: null, categoryId: 'kitchen' },
    ]);
  });
});

describe('a refused sale', () => {
  it.each<[string, Partial<Item>]>([
    ['was sold', { status: 'sold' }],
    ['was repriced', { priceCents: 2000 }],
    ['was reserved', { reservedByDeviceId: 'other', reservedUntil: '2027-03-15T10:15:00.000Z' }],
  ])('reports that an item %s meanwhile', async (_description, fields) => {
    const { mutate, putRows, input, item } = await setUpCart();
    await putRows({ items: [{ ...item, ...fields }] });
    await expect(mutate(createSale, input)).rejects.toThrow(CartChangedError);
  });

  it('reports too little cash', async () => {
    const { mutate, input } = await setUpCart();
    const payment = { method: 'cash', receivedCents: 2499 } as const;
    await expect(mutate(createSale, { ...input, payment })).rejects.toThrow('insufficient_cash');
  });

  it('reports an expired plan', async () => {
    const { mutate, putRows, input } = await setUpCart();
    await putRows({ shops: [buildShop({ plan: 'expired' })] });
    await expect(mutate(createSale, input)).rejects.toThrow(AccessDeniedError);
  });

  it.each(['sales', 'sale_lines', 'items', 'pending_changes', 'carts'])(
    'keeps the cart and its number when the write to %s fails',
    async (tableName) => {
      const { db, adapters, mutate, input } = await setUpCart();
      adapters.databases.failNextWrite(new RegExp(`"${tableName}"`));
      await expect(mutate(createSale, input)).rejects.toThrow();
      await mutate(createSale, input);
      expect(await db.select().from(sales)).toMatchObject([{ number: 'A-000001' }]);
    },
  );
});

it('numbers sales consecutively', async () => {
  const stock = [buildItem(), buildItem()];
  const { db, mutate } = await createTestDatabase({ items: stock });
  for (const { id } of stock) await mutate(sellItems, [id]);
  expect(await db.select().from(sales).orderBy(sales.createdAt)).toMatchObject([
    { number: 'A-000001' },
    { number: 'A-000002' },
  ]);
});
