import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildCashMovement,
  buildItem,
  buildLine,
  buildRegisterClosing,
  buildSale,
  buildUpdate,
} from '../../../../tests/helpers/changes.js';
import {
  pullPage,
  pullRow,
  pullRows,
  pushAccepted,
  pushChange,
  pushChanges,
  sendPush,
} from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

const buildCustomSale = (lineFields = {}, saleFields = {}) =>
  buildSale(owner, [buildLine(null, lineFields)], saleFields);

const INVALID_CHANGES: [name: string, expectedDetail: string, buildChange: () => object][] = [
  ['a huge number', 'payload.priceCents', () => buildItem(owner, { priceCents: 1e300 })],
  ['a price past the limit', 'payload.priceCents', () => buildItem(owner, { priceCents: 1e8 })],
  ['a negative price', 'payload.priceCents', () => buildItem(owner, { priceCents: -1 })],
  ['a fraction of a cent', 'payload.priceCents', () => buildItem(owner, { priceCents: 1.5 })],
  ['a wrong type', 'payload.title', () => buildItem(owner, { title: { text: 'Coat' } })],
  ['a title past the limit', 'payload.title', () => buildItem(owner, { title: 'a'.repeat(201) })],
  ['3 decimals', 'payload.commissionPct', () => buildItem(owner, { commissionPct: 33.333 })],
  [
    'an impossible date',
    'payload.intakeDate',
    () => buildItem(owner, { intakeDate: '2027-02-30' }),
  ],
  ['the status sold', 'payload.status', () => buildItem(owner, { status: 'sold' })],
  [
    'stock without a price',
    'price_cents',
    () => buildItem(owner, { status: 'in_stock', priceCents: null }),
  ],
  ['no payload', 'payload', () => ({ ...buildItem(owner), payload: undefined })],
  ['an unknown entity', 'entity', () => ({ ...buildItem(owner), entity: 'constructor' })],
  ['a malformed entityId', 'entityId', () => ({ ...buildItem(owner), entityId: 'x' })],
  ['a malformed id', 'id', () => ({ ...buildItem(owner), id: '\0' })],
  ['the year 0', 'createdAt', () => ({ ...buildItem(owner), createdAt: '0000-01-01T00:00:00Z' })],
  [
    'malformed relatedRows',
    'relatedRows',
    () => ({ ...buildItem(owner), relatedRows: { items: 1 } }),
  ],
  ['an edit of a sale', 'op', () => buildUpdate('sale', randomUUID(), { totalCents: 1 })],
  [
    'an unknown time zone',
    'timeZone',
    () => buildUpdate('shop', owner.shopId, { timeZone: 'Mars' }),
  ],
  ['a wrong total', 'payload.totalCents', () => buildCustomSale({}, { totalCents: 9999 })],
  ['a wrong discount', 'payload.discountCents', () => buildCustomSale({}, { discountCents: 1 })],
  [
    'too little cash',
    'cash_received_cents',
    () => buildCustomSale({}, { cashReceivedCents: 9999 }),
  ],
  [
    'a short split payment',
    'payment_parts',
    () => buildCustomSale({}, { method: 'split', cashCents: 1 }),
  ],
  [
    'a share without a consignor',
    'consignor_share_cents',
    () => buildCustomSale({ consignorShareCents: 1 }),
  ],
  [
    'a share that is rounded down',
    'consignor_share_cents',
    () =>
      buildCustomSale({
        priceCents: 645,
        consignorId: randomUUID(),
        commissionPct: 30,
        consignorShareCents: 451,
      }),
  ],
  [
    'a discount above the price',
    'discount_cents',
    () => buildSale(owner, [buildLine(null), buildLine(null, { priceCents: 1, discountCents: 2 })]),
  ],
  ['cash taken out as a positive amount', 'sign', () => buildCashMovement(owner, { kind: 'out' })],
  [
    'a cash movement of kind payout',
    'payload.kind',
    () => buildCashMovement(owner, { kind: 'payout' }),
  ],
  [
    'a closing that does not add up',
    'expected_cash_cents',
    () => buildRegisterClosing(owner, { expectedCashCents: 1 }),
  ],
];

it.each(INVALID_CHANGES)(
  'rejects only the change with %s',
  async (_, expectedDetail, buildChange) => {
    const [first, last] = [buildItem(owner), buildItem(owner)];
    expect(await pushChanges(owner, [first, buildChange(), last])).toMatchObject([
      { outcome: 'accepted' },
      {
        outcome: 'rejected',
        httpStatus: 422,
        code: 'invalid_change',
        detail: expect.stringContaining(expectedDetail),
      },
      { outcome: 'accepted' },
    ]);
    expect((await pullPage(owner)).rows).toMatchObject({
      items: [{ id: first.entityId }, { id: last.entityId }],
      sales: [],
      saleLines: [],
    });
  },
);

it('leaves the item in stock when a later line rejects its sale', async () => {
  const itemId = await pushAccepted(owner, buildItem(owner));
  await pushChange(
    owner,
    buildSale(owner, [buildLine(itemId), buildLine(null, { vatCents: 10001 })]),
  );
  expect(await pullRow(owner, 'items', itemId)).toMatchObject({ status: 'in_stock' });
});

it("does not let a sale overwrite another sale's line", async () => {
  const line = buildLine(null);
  const saleId = await pushAccepted(owner, buildSale(owner, [line]));
  expect(await pushChange(owner, buildSale(owner, [line]))).toBe('rejected invalid_change');
  expect(await pullRows(owner, 'saleLines')).toMatchObject([{ saleId }]);
});

it('keeps the order of results when several changes of a push are invalid', async () => {
  const invalidIndexes = [0, 3, 4, 10];
  const sales = Array.from({ length: 11 }, (_, index) =>
    buildCustomSale(
      {},
      { number: `${index}`, cashReceivedCents: invalidIndexes.includes(index) ? 1 : null },
    ),
  );
  const results = await pushChanges(owner, sales);
  expect(results.flatMap(({ outcome }, index) => (outcome === 'rejected' ? index : []))).toEqual([
    0, 3, 4, 10,
  ]);
  expect((await pullRows(owner, 'sales')).map(({ number }) => number).join()).toBe('1,2,5,6,7,8,9');
});

it('stores a sale whose text ends in half an emoji', async () => {
  await pushAccepted(owner, buildCustomSale({ titleSnapshot: 'Hat \ud83c' }));
  expect(await pullRows(owner, 'saleLines')).toMatchObject([{ titleSnapshot: 'Hat \ufffd' }]);
});

it('stores a sale whose text has a NUL character, with a replacement character', async () => {
  await pushAccepted(owner, buildCustomSale({ titleSnapshot: 'a\0b' }));
  expect(await pullRows(owner, 'saleLines')).toMatchObject([{ titleSnapshot: 'a\ufffdb' }]);
});

it('stores an item whose barcode has a NUL character', async () => {
  await pushAccepted(owner, buildItem(owner, { barcode: 'A\0' }));
  expect(await pullRows(owner, 'items')).toMatchObject([{ barcode: 'A\ufffd' }]);
});

it('stores quotes and backslashes as text', async () => {
  const title = `L'été "50%" \\u0000 $1`;
  await pushAccepted(owner, buildItem(owner, { title }));
  expect(await pullRows(owner, 'items')).toMatchObject([{ title }]);
});

describe('the envelope', () => {
  it('gets 422 with more than 500 changes', async () => {
    const changes = Array.from({ length: 501 }, () => buildItem(owner));
    const { body } = await sendPush(owner, changes).expect(422);
    expect(body.errors).toMatchObject([{ field: 'changes' }]);
  });

  it('gets 413 above 5 MB', async () => {
    const { body } = await sendPush(owner, [buildItem(owner, { notes: 'a'.repeat(5_300_000) })]);
    expect(body.code).toBe('payload_too_large');
  });

  it('gets 422 when a change has no id', async () => {
    const { body } = await sendPush(owner, [{ entity: 'item' }]).expect(422);
    expect(body.errors).toMatchObject([{ field: 'changes.0' }]);
  });
});
