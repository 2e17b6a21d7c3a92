import type { UnsyncedPayment } from '@/db/queries/unsyncedPayments';

import { buildShop } from '../../tests/helpers/builders';
import { createDocumentFormatter } from './documentFormatter';
import { formatPaymentList } from './paymentList';

const shop = buildShop({ name: 'Vintage Nord', timeZone: 'Europe/Paris' });
const sale: UnsyncedPayment = {
  kind: 'sale',
  subject: 'B-000007',
  amountCents: 2000,
  method: 'cash',
  createdAt: '2027-03-15T10:00:00.000Z',
  lines: [{ sku: 'VIN-1', title: 'Coat', amountCents: 2000 }],
};

function formatPayments(...payments: UnsyncedPayment[]) {
  return formatPaymentList(
    { deviceId: 'device', memberName: 'Sam', shop, payments },
    createDocumentFormatter(shop, { language: 'en', locale: 'en-GB' }),
  );
}

it('writes each payment with its lines in the time zone of the shop', () => {
  const text = formatPayments(sale, {
    ...sale,
    kind: 'out',
    subject: 'Hangers',
    amountCents: 1200,
    method: null,
    lines: [],
  });

  expect(text.split('\n\n')).toEqual([
    expect.stringContaining('Sam recorded these payments for Vintage Nord'),
    'Sale · B-000007 · 15 Mar 2027, 11:00 · Cash · €20.00\n- Coat · VIN-1 · €20.00',
    'Cash out · Hangers · 15 Mar 2027, 11:00 · €12.00',
  ]);
});

it('writes the parts of a split payment', () => {
  const parts = { cashCents: 500, cardCents: 1500, otherCents: 0 };

  expect(formatPayments({ ...sale, method: 'split', parts })).toContain('Cash €5.00 · Card €15.00');
});
