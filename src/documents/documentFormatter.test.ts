import { createDocumentFormatter } from './documentFormatter';

const SHOP = { currency: 'EUR', fractionDigits: 2, timeZone: 'UTC' };

it('writes dates in the document’s language when the phone has another', () => {
  const { formatDate } = createDocumentFormatter(SHOP, { language: 'fr', locale: 'en-IE' });

  expect(formatDate('2027-03-28', 'long')).toBe('28 mars 2027');
});
