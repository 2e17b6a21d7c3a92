import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler, type ComponentProps } from 'react';

import type * as ListRowModule from '@/components/ui/ListRow';

import { buildConsignor, buildItem } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';
import { buildSaleRows, mergeRows } from '../helpers/saleRows';

const mockRenderedTitles = new Set<string>();

function MockProfiledRow(props: ComponentProps<typeof ListRowModule.ListRow>) {
  const { ListRow } = jest.requireActual<typeof ListRowModule>('@/components/ui/ListRow');
  return (
    <Profiler id={props.title} onRender={(title) => mockRenderedTitles.add(title)}>
      <ListRow {...props} />
    </Profiler>
  );
}

jest.mock('@/components/ui/ListRow', () => ({
  ...jest.requireActual<object>('@/components/ui/ListRow'),
  ListRow: MockProfiledRow,
}));

const TITLES = ['Wool coat', 'Wool scarf', 'Desk lamp'];
const items = TITLES.map((title, index) =>
  buildItem({ title, createdAt: `2027-01-0${index + 1}T10:00:00.000Z` }),
);

function buildSaleOf(titleSnapshot: string, hour: number) {
  const { businessDate } = buildSaleRows().sales[0]!;
  return buildSaleRows({ createdAt: `${businessDate}T0${hour}:00:00.000Z` }, [{ titleSnapshot }]);
}

const rows = mergeRows(
  { items, consignors: TITLES.map((name) => buildConsignor({ name })) },
  ...TITLES.map((title, index) => buildSaleOf(title, index + 1)),
);

/** Opens `url`, and starts recording once the rows are shown and the device has synced. */
async function openList(url: string) {
  const app = await renderApp({ url, rows });
  await screen.findByText('Desk lamp');
  await waitFor(() => expect(app.server.requests.at(-1)?.path).toBe('/sync/pull'));
  mockRenderedTitles.clear();
  return app;
}

describe('typing a search', () => {
  it.each(['/inventory', '/sales', '/consignors'])(
    'renders none of the remaining rows of %s',
    async (url) => {
      const { user } = await openList(url);

      await user.type(screen.getByLabelText(/^Search/), 'woo');
      await waitFor(() => expect(screen.queryByText('Desk lamp')).toBeNull());

      expect(screen.getByText('Wool coat')).toBeOnTheScreen();
      expect([...mockRenderedTitles]).toEqual([]);
    },
  );
});

describe('a pulled sale', () => {
  it.each(['/', '/sales'])('renders only its own row on %s', async (url) => {
    const { server } = await openList(url);

    act(() => server.shop.putRows(buildSaleOf('Teapot', 4)));
    await screen.findByText('Teapot');

    expect([...mockRenderedTitles]).toEqual(['Teapot']);
  });

  it("renders only the sold item's row in the inventory", async () => {
    const { server } = await openList('/inventory');
    const soldItem = { ...items[0]!, status: 'sold' as const };

    act(() => server.shop.putRows({ ...buildSaleOf('Wool coat', 4), items: [soldItem] }));
    await screen.findByText('Sold');

    expect([...mockRenderedTitles]).toEqual(['Wool coat']);
  });
});
