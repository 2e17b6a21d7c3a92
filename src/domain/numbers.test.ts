import { formatContractNumber, formatSaleNumber, formatSku } from './numbers';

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
