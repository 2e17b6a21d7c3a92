import { buildShop } from '../../tests/helpers/builders';
import { createDocumentFormatter } from './documentFormatter';
import { formatPaymentList } from './paymentList';

it('writes each payment with its lines in the time zone of the shop', () => {
  const shop = buildShop({ name: 'Vintage Nord', timeZone: 'Europe/Paris' });
  const createdAt = '2027-03-15T10:00:00.000Z';
  const lines = [{ sku: 'VIN-1', title: 'Coat', amountCents: 2000 }];

  const text = formatPaymentList(
    {
      deviceId: 'device',
      memberName: 'Sam',
      shop,
      payments: [
        { kind: 'sale', subject: 'B-000007', amountCents: 2000, method: 'cash', createdAt, lines },
        { kind: 'out', subject: 'Hangers', amountCents: 1200, method: null, createdAt, lines: [] },
      ],
    },
    createDocumentFormatter(shop, { language: 'en', locale: 'en-GB' }),
  );

  expect(text.split('\n\n')).toEqual([
    expect.stringContaining('Sam recorded these payments for Vintage Nord'),
    'Sale · B-000007 · 15 Mar 2027, 11:00 · Cash · €20.00\n- Coat · VIN-1 · €20.00',
    'Cash out · Hangers · 15 Mar 2027, 11:00 · €12.00',
  ]);
});
