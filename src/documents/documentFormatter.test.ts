import { setNumberLocale, t } from '@/i18n';

import { createDocumentFormatter } from './documentFormatter';

const SHOP = { currency: 'EUR', fractionDigits: 2, timeZone: 'UTC' };

it('writes dates in the document’s language when the phone has another', () => {
  const { formatDate } = createDocumentFormatter(SHOP, { language: 'fr', locale: 'en-IE' });

  expect(formatDate('2027-03-28', 'long')).toBe('28 mars 2027');
});

describe('on a phone with another number format', () => {
  beforeEach(() => setNumberLocale('en-IE'));

  it('writes counts in the document’s locale', () => {
    const formatter = createDocumentFormatter(SHOP, { language: 'en', locale: 'de-DE' });

    expect(formatter.t('contracts.dayCount', { count: 1095 })).toBe('1.095 days');
  });

  it('leaves the app’s language and counts unchanged', () => {
    createDocumentFormatter(SHOP, { language: 'de', locale: 'de-DE' });

    expect(t('contracts.dayCount', { count: 1095 })).toBe('1,095 days');
  });
});
