import { createFormatter } from '@/domain/format';
import { formatMoneyInput, parseMoney } from '@/domain/money';

import {
  createMoneySchema,
  createOptionalMoneySchema,
  createPercentageSchema,
} from './fieldSchemas';

const options = { locale: 'en-GB', currency: 'EUR', fractionDigits: 2, timeZone: 'UTC' };
const formatters = {
  ...createFormatter(options),
  parseMoney: (text: string) => parseMoney(text, options),
  formatMoneyInput: (amountCents: number) => formatMoneyInput(amountCents, options),
};

describe('money schemas', () => {
  const schema = createMoneySchema(formatters, 'Enter a price.');

  it('parses a decimal comma into minor units', () => {
    expect(schema.parse(' 12,50 ')).toBe(1250);
  });

  it('parses an empty optional amount as null', () => {
    expect(createOptionalMoneySchema(formatters).parse('')).toBeNull();
  });

  it.each([
    ['', 'Enter a price.'],
    ['abc', 'Enter an amount such as 12.50.'],
    ['1000000', 'Enter at most €999,999.99.'],
  ])('rejects "%s" with "%s"', (text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('createPercentageSchema', () => {
  it('rejects a percentage above 100', () => {
    expect(createPercentageSchema().safeParse('101').error?.issues[0]?.message).toBe(
      'Enter a percentage from 0 to 100, with at most two decimals.',
    );
  });
});
