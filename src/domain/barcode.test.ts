import fc from 'fast-check';

import { normalizeBarcode } from './barcode';

describe('normalizeBarcode', () => {
  it.each([
    ['a UPC-A', '884912129741', '884912129741'],
    ['a UPC-A reported as EAN-13', '0884912129741', '884912129741'],
    ['a UPC-A padded to GTIN-14', '00884912129741', '884912129741'],
    ['a UPC-A that starts with zero', '0042100005264', '042100005264'],
    ['a UPC-A without its leading zero', '42100005264', '042100005264'],
    ['eleven digits that are no UPC-A', '42100005265', '42100005265'],
    ['an EAN-13', '4006381333931', '4006381333931'],
    ['an EAN-8', '96385074', '96385074'],
    ['a UPC-E in mode 1', '04252614', '042100005264'],
    ['a UPC-E in mode 3', '01234531', '012300000451'],
    ['a UPC-E in mode 4', '01234543', '012340000053'],
    ['a UPC-E in mode 6', '01234565', '012345000065'],
    ['eight digits that are no UPC-E', '01234560', '01234560'],
    ['a hyphenated ISBN', '978-3-16-148410-0', '9783161484100'],
    ['a SKU in lower case with whitespace', ' vin-a0041\r\n', 'VIN-A0041'],
    ['a numeric code with a hyphen', '12-0345', '12-0345'],
  ])('normalizes %s', (_description, text, expectedCode) => {
    expect(normalizeBarcode(text)).toBe(expectedCode);
  });

  it('is idempotent', () => {
    const codeArbitrary = fc.oneof(fc.string(), fc.stringMatching(/^0{0,3}\d{7,12}$/));
    fc.assert(
      fc.property(codeArbitrary, (text) => {
        expect(normalizeBarcode(normalizeBarcode(text))).toBe(normalizeBarcode(text));
      }),
      { seed: 2027, numRuns: 2000 },
    );
  });
});
