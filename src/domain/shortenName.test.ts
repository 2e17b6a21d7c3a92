import { shortenName } from './shortenName';

describe('shortenName', () => {
  it('keeps a name of 28 characters', () => {
    expect(shortenName('a'.repeat(28))).toBe('a'.repeat(28));
  });

  it('ends a longer name with an ellipsis', () => {
    expect(shortenName('Hand-embroidered silk dress with sash')).toBe(
      'Hand-embroidered silk dress…',
    );
  });

  it('does not split a surrogate pair', () => {
    expect(shortenName(`a${'👗'.repeat(40)}`)).toBe(`a${'👗'.repeat(27)}…`);
  });
});
