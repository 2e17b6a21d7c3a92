import { buildCashMovement, buildItem } from '../helpers/builders';
import { buildSaleRows, mergeRows } from '../helpers/saleRows';

/** A cash sale of 75.00: a discounted coat and a custom line. */
export const SALE = mergeRows(
  buildSaleRows({ id: 'sale', number: 'A-000007' }, [
    {
      id: 'coat-line',
      itemId: 'coat',
      titleSnapshot: 'Wool coat',
      priceCents: 8000,
      discountCents: 1500,
    },
    { titleSnapshot: 'Untagged item', priceCents: 1000 },
  ]),
  {
    items: [
      buildItem({ id: 'coat', status: 'sold', soldByLineId: 'coat-line' }),
      buildItem({ title: 'Mantel clock' }),
    ],
  },
);

/** A register that was opened with 100.00. */
export const OPEN_DAY = {
  cashMovements: [
    buildCashMovement({
      kind: 'opening',
      amountCents: 10000,
      createdAt: '2027-03-15T08:00:00.000Z',
    }),
  ],
};
