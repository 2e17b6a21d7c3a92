import { normalizeSearchText, splitSearchTerms } from './text';

describe('normalizeSearchText', () => {
  it.each([
    ['Hermès', 'hermes'],
    ['Herme\u0300s', 'hermes'],
    ['Bang & Ølufsen', 'bang & olufsen'],
    ['STRAẞE', 'strasse'],
    ['Levi’s', "levi's"],
    ['İpek', 'ipek'],
    [' wool\u00a0\t coat ', 'wool coat'],
    ['100% "silk" *', '100% "silk" *'],
  ])('normalizes %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('splitSearchTerms', () => {
  it('splits a query into normalized words', () => {
    expect(splitSearchTerms('Scarf  HERMÈS')).toEqual(['scarf', 'hermes']);
  });

  it('finds no term in a blank query', () => {
    expect(splitSearchTerms('  ')).toEqual([]);
  });
});
