import { screen, waitFor } from '@testing-library/react-native';

import { saleLines, sales } from '@/db/schema';

import { buildItem } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';
import { parseCsv } from '../helpers/readExport';
import { sellItems } from '../helpers/sellItems';
import { createTestDatabase } from '../helpers/testDatabase';

/** Sells through the checkout's mutations, which assign each sale's business date. */
async function recordSales(titlesByInstant: Record<string, string[]>) {
  const { db, adapters, mutate, putRows } = await createTestDatabase();
  for (const [instant, titles] of Object.entries(titlesByInstant)) {
    const items = titles.map((title) => buildItem({ title }));
    await putRows({ items });
    adapters.clock.setTime(instant);
    await mutate(
      sellItems,
      items.map(({ id }) => id),
    );
  }
  return { sales: await db.select().from(sales), saleLines: await db.select().from(saleLines) };
}

async function exportMarch(titlesByInstant: Record<string, string[]>, expectedCountText: string) {
  const { user, adapters } = await renderApp({
    url: '/more',
    rows: await recordSales(titlesByInstant),
    prepare: ({ clock }) => clock.setTime('2027-04-05T10:00:00.000Z'),
  });
  await user.press(await screen.findByRole('button', { name: 'Export' }));
  await user.press(await screen.findByRole('button', { name: 'Previous period' }));
  await screen.findByText('March 2027');
  await screen.findByText(expectedCountText);
  await user.press(screen.getByRole('button', { name: 'Export CSV' }));
  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  const [file] = adapters.sharing.sharedFiles;
  return { fileName: file?.fileName, records: parseCsv(file?.text ?? '') };
}

it('acceptance 11: exporting March gives one row per sale line with date, price, discount and method', async () => {
  const { fileName, records } = await exportMarch(
    { '2027-03-16T10:00:00.000Z': ['Coat', 'Scarf'], '2027-03-20T10:00:00.000Z': ['Lamp'] },
    '3 rows',
  );
  const payment = { price: '25.00', discount: '0.00', method: 'cash' };
  expect(fileName).toBe('relot-sale-lines-2027-03.csv');
  expect(records).toMatchObject([
    { date: '2027-03-16', title: 'Coat', ...payment },
    { date: '2027-03-16', title: 'Scarf', ...payment },
    { date: '2027-03-20', title: 'Lamp', ...payment },
  ]);
});

it('acceptance 11: a sale at 00:30 on 1 April in the shop’s zone stays out of March', async () => {
  const { records } = await exportMarch(
    {
      '2027-03-31T21:30:00.000Z': ['Before midnight'],
      '2027-03-31T22:30:00.000Z': ['After midnight'],
    },
    '1 row',
  );
  expect(records).toMatchObject([
    { date: '2027-03-31', time: '23:30:00', title: 'Before midnight' },
  ]);
});
