import { joinShopSchema, resetPasswordSchema } from './authSchemas';

describe('joinShopSchema', () => {
  it.each(['K7M2P9XWQ4', 'k7m2p-9xwq4', ' K7M2P – 9XWQ4.\n'])('normalizes %j', (code) => {
    expect(joinShopSchema.parse({ code })).toEqual({ code: 'K7M2P9XWQ4' });
  });

  it('names the length of an incomplete code', () => {
    expect(joinShopSchema.safeParse({ code: 'K7M2P' }).error?.issues).toMatchObject([
      { message: 'Enter all 10 letters and digits of the code.' },
    ]);
  });
});

describe('resetPasswordSchema', () => {
  it('ignores spaces in the code', () => {
    const values = { code: '1234 5678', password: 'correct horse' };
    expect(resetPasswordSchema.parse(values).code).toBe('12345678');
  });
});
