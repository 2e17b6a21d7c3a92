import fc from 'fast-check';

import {
  formatContractNumber,
  formatSaleNumber,
  formatSku,
  proposeSkuPrefix,
  SKU_PREFIX_PATTERN,
} from './numbers';

describe('numbers', () => {
  it('writes a SKU', () => {
    expect(formatSku('VIN', 'A', 41)).toBe('VIN-A0041');
  });

  it('lets a SKU outgrow its padding', () => {
    expect(formatSku('VIN', 'AA', 12345)).toBe('VIN-AA12345');
  });

  it('writes a sale number', () => {
    expect(formatSaleNumber('A', 319)).toBe('A-000319');
  });

  it('writes a contract number', () => {
    expect(formatContractNumber('A', 7)).toBe('C-A0007');
  });
});

describe('proposeSkuPrefix', () => {
  it.each([
    ['Vintage Nord', 'VIN'],
    ['Été & Co', 'ETE'],
    ['2nd Life', 'NDL'],
    ['Øl', 'OL'],
    ['古着屋', 'SKU'],
  ])('proposes for %j the prefix %s', (shopName, expectedPrefix) => {
    expect(proposeSkuPrefix(shopName)).toBe(expectedPrefix);
  });

  it('proposes a valid prefix for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (shopName) => {
        expect(proposeSkuPrefix(shopName)).toMatch(SKU_PREFIX_PATTERN);
      }),
      { seed: 2027 },
    );
  });
});
