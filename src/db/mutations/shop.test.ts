import { buildItem, buildMember } from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { AccessDeniedError } from '../errors';
import { CurrencyFixedError, updateShop } from './shop';

describe('updateShop', () => {
  it('queues only the fields that differ', async () => {
    const { mutate, listQueuedChanges } = await createTestDatabase();

    await mutate(updateShop, { name: 'Second Story', currency: 'EUR' });

    const changes = await listQueuedChanges();
    expect(changes.map(({ payload }) => payload)).toEqual([{ name: 'Second Story' }]);
  });

  it('changes fractionDigits with the currency', async () => {
    const { mutate, listQueuedChanges } = await createTestDatabase();

    await mutate(updateShop, { currency: 'JPY' });

    expect(await listQueuedChanges()).toMatchObject([
      { payload: { currency: 'JPY', fractionDigits: 0 } },
    ]);
  });

  it('refuses another currency once an item exists', async () => {
    const { mutate } = await createTestDatabase({ items: [buildItem()] });

    await expect(mutate(updateShop, { currency: 'GBP' })).rejects.toThrow(CurrencyFixedError);
  });

  it('refuses staff', async () => {
    const { mutate } = await createTestDatabase({ members: [buildMember({ role: 'staff' })] });

    await expect(mutate(updateShop, { name: 'Mine' })).rejects.toThrow(AccessDeniedError);
  });
});
