import {
  buildConsignor,
  buildConsignorAdjustment,
  TEST_INSTANT,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import type { LocalDatabase } from '../localDatabase';
import { PAGE_SIZE } from '../queries/page';
import { consignors } from '../schema';
import { getConsignorTotals, listConsignorNames, searchConsignors } from './searchConsignors';

const zoe = buildConsignor({ name: 'Zoë Müller', phone: '040 123 456', email: null });
const anna = buildConsignor({ name: 'Anna Weber', phone: null, email: 'anna@example.com' });

async function findNames(database: LocalDatabase, searchText = '') {
  return (await searchConsignors(database, searchText)).rows.map(({ name }) => name);
}

describe('searchConsignors', () => {
  it.each([
    ['muller zoe', ['Zoë Müller']],
    ['040123', ['Zoë Müller']],
    ['anna@', ['Anna Weber']],
    ['null', []],
    ['%', []],
    ['  ', ['Anna Weber', 'Zoë Müller']],
  ])('finds %j', async (searchText, expectedNames) => {
    const { database } = await createTestDatabase({ consignors: [zoe, anna] });
    expect(await findNames(database, searchText)).toEqual(expectedNames);
  });

  it('sorts by name, ignoring case and accents, and numbers by value', async () => {
    const names = ['Zoe', 'Özil 10', 'Özil 2', 'anna'];
    const { database } = await createTestDatabase({
      consignors: names.map((name) => buildConsignor({ name })),
    });
    expect(await findNames(database)).toEqual(['anna', 'Özil 2', 'Özil 10', 'Zoe']);
  });

  it('lists each namesake once across pages', async () => {
    const namesakes = Array.from({ length: PAGE_SIZE + 1 }, () => buildConsignor({ name: 'Anna' }));
    const { database } = await createTestDatabase({ consignors: namesakes });
    const firstPage = await searchConsignors(database, '');
    const secondPage = await searchConsignors(database, '', firstPage.nextCursor);
    const ids = [...firstPage.rows, ...secondPage.rows].map(({ id }) => id);
    expect(ids).toEqual(namesakes.map(({ id }) => id).sort());
  });

  it.each(['name', 'email', 'phone'])('finds a consignor by an edited %s', async (field) => {
    const { database, putRows } = await createTestDatabase({ consignors: [anna] });
    await findNames(database);
    await putRows({ consignors: [{ ...anna, [field]: '777' }] });
    expect(await findNames(database, '777')).toHaveLength(1);
  });

  it('lists a consignor whose row was swept and then pulled again', async () => {
    const { database, putRows } = await createTestDatabase({ consignors: [anna] });
    await database.runTransaction((db) => db.delete(consignors));
    await putRows({ consignors: [anna] });
    expect(await findNames(database)).toEqual(['Anna Weber']);
  });

  it('lists a deleted consignor whose balance is not zero', async () => {
    const { database } = await createTestDatabase({
      consignors: [{ ...anna, deletedAt: TEST_INSTANT }],
      consignorAdjustments: [
        buildConsignorAdjustment({ consignorId: anna.id, amountCents: -6000 }),
      ],
    });
    expect((await searchConsignors(database, '')).rows).toMatchObject([{ balanceCents: -6000 }]);
  });
});

describe('getConsignorTotals', () => {
  it.each([
    ['', { consignorCount: 2, dueCents: 500 }],
    ['zoe', { consignorCount: 1, dueCents: 0 }],
    ['nobody', { consignorCount: 0, dueCents: 0 }],
  ])('sums the positive balances of the matches of %j', async (searchText, expectedTotals) => {
    const { database } = await createTestDatabase({
      consignors: [zoe, anna],
      consignorAdjustments: [
        buildConsignorAdjustment({ consignorId: anna.id, amountCents: 500 }),
        buildConsignorAdjustment({ consignorId: zoe.id, amountCents: -200 }),
      ],
    });
    expect(await getConsignorTotals(database, searchText)).toEqual(expectedTotals);
  });
});

describe('listConsignorNames', () => {
  it('lists the consignors that are not deleted, by name', async () => {
    const { database } = await createTestDatabase({
      consignors: [zoe, buildConsignor({ deletedAt: TEST_INSTANT }), anna],
    });
    expect(await listConsignorNames(database)).toMatchObject([{ id: anna.id }, { id: zoe.id }]);
  });
});
