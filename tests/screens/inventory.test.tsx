import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildCategory,
  buildConsignor,
  buildContainer,
  buildItem,
  buildMember,
  TEST_INSTANT,
} from '../helpers/builders';
import { renderApp, type RenderedApp } from '../helpers/renderApp';

const anna = buildConsignor({ name: 'Anna Weber' });
const rail = buildContainer({ name: 'Rail 2', code: 'BOX-2' });
const coats = buildCategory({ name: 'Coats' });
const coat = buildItem({
  title: 'Wool coat',
  sku: 'VIN-A0001',
  priceCents: 12000,
  consignorId: anna.id,
  commissionPct: 40,
});
const scarf = buildItem({
  title: 'Silk scarf',
  brand: 'Hermès',
  barcode: '884912129741',
  containerId: rail.id,
});
const lamp = buildItem({ title: 'Desk lamp', sku: 'VIN-A0003', status: 'sold' });
const rows = {
  consignors: [anna],
  containers: [rail],
  categories: [coats],
  items: [coat, scarf, lamp],
};

async function pressButton({ user }: RenderedApp, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

async function choose({ user }: RenderedApp, name: string | RegExp) {
  await user.press(await screen.findByRole('radio', { name }));
}

async function scanCodes({ adapters }: RenderedApp, ...codes: string[]) {
  await screen.findByTestId('camera');
  act(() => codes.forEach((code) => adapters.scanner.scanCode(code)));
}

async function submitSearch(text: string) {
  fireEvent(await screen.findByLabelText('Search'), 'submitEditing', { nativeEvent: { text } });
}

describe('list', () => {
  it('searches as the text is typed', async () => {
    const { user } = await renderApp({ url: '/inventory', rows });
    await screen.findByText('Wool coat');
    await user.paste(screen.getByLabelText('Search'), 'hermes');
    await waitFor(() => expect(screen.queryByText('Wool coat')).toBeNull());
    expect(screen.getByText('Silk scarf')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    const app = await renderApp({ url: '/inventory', rows });
    await pressButton(app, 'Status');
    await choose(app, /Sold/);
    await waitFor(() => expect(screen.queryByText('Wool coat')).toBeNull());
    expect(screen.getByText('Desk lamp')).toBeOnTheScreen();
  });

  it('drops an item from the reserved ones when its lease ends', async () => {
    const reservedUntil = new Date(Date.parse(TEST_INSTANT) + 500).toISOString();
    const { adapters } = await renderApp({
      url: '/inventory?status=reserved',
      rows: { items: [{ ...scarf, reservedUntil }] },
    });
    await screen.findByText('Silk scarf');
    adapters.clock.advanceTime(500);
    expect(await screen.findByText('No items found')).toBeOnTheScreen();
  });

  it('is named by the back button of an item', async () => {
    const app = await renderApp({ url: '/inventory', rows });
    await pressButton(app, /Wool coat/);
    expect(await screen.findByRole('button', { name: 'Back to Inventory' })).toBeOnTheScreen();
  });

  it('clears a link’s filters that match nothing', async () => {
    const app = await renderApp({ url: `/inventory?categoryId=${coats.id}`, rows });
    await pressButton(app, 'Show all items');
    expect(await screen.findByText('Wool coat')).toBeOnTheScreen();
  });

  it('lists only stock when sorted by time in stock', async () => {
    const app = await renderApp({ url: '/inventory', rows });
    await pressButton(app, 'Newest first');
    await choose(app, /Longest in stock/);
    await waitFor(() => expect(screen.queryByText('Desk lamp')).toBeNull());
    expect(screen.getByText('Wool coat')).toBeOnTheScreen();
  });

  it('opens the item whose code a Bluetooth scanner types', async () => {
    await renderApp({ url: '/inventory', rows });
    await submitSearch('0884912129741');
    expect(await screen.findByRole('heading', { name: 'Silk scarf' })).toBeOnTheScreen();
  });

  it('opens a new item for an unknown barcode that a Bluetooth scanner types', async () => {
    await renderApp({ url: '/inventory', rows });
    await submitSearch('4006381333931');
    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('4006381333931');
  });
});

describe('scanner', () => {
  it('acts once on five identical events and an empty one', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await scanCodes(app, '', ...Array<string>(5).fill(coat.sku));
    await screen.findByRole('heading', { name: 'Wool coat' });
    expect(app.adapters.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  it('opens one screen for two codes in view', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await scanCodes(app, coat.sku, scarf.sku);
    await screen.findByRole('heading', { name: 'Wool coat' });
    act(() => router.back());
    expect(app.getPathname()).toBe('/scan');
  });

  it('releases the camera behind another screen', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await scanCodes(app, coat.sku);
    await screen.findByRole('heading', { name: 'Wool coat' });
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('reads the same code again after going back', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await scanCodes(app, coat.sku);
    await pressButton(app, 'Back to Scanner');
    await scanCodes(app, coat.sku);
    expect(await screen.findByRole('heading', { name: 'Wool coat' })).toBeOnTheScreen();
  });

  it('opens a container by its code', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await scanCodes(app, 'BOX-2');
    expect(await screen.findByText('Silk scarf')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await pressButton(app, 'Turn the torch on');
    expect(app.adapters.scanner.isTorchOn).toBe(true);
  });

  describe('without the camera permission', () => {
    const renderDeniedScanner = () =>
      renderApp({ url: '/scan', rows, prepare: ({ scanner }) => (scanner.permission = 'denied') });

    it('links to the system settings', async () => {
      const app = await renderDeniedScanner();
      await pressButton(app, 'Open Settings');
      expect(app.adapters.links.openSettings).toHaveBeenCalledTimes(1);
    });

    it('takes a typed code', async () => {
      const app = await renderDeniedScanner();
      await app.user.paste(await screen.findByLabelText('Or type the code'), 'vin-a0001');
      await pressButton(app, 'Look up');
      expect(await screen.findByRole('heading', { name: 'Wool coat' })).toBeOnTheScreen();
    });

    it('asks again while the system still prompts', async () => {
      await renderApp({
        url: '/scan',
        rows,
        prepare: ({ scanner }) => {
          scanner.permission = 'denied';
          scanner.requestPermission = () => Promise.resolve('granted');
        },
      });
      expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    });

    it('starts the camera once it is allowed', async () => {
      const { adapters } = await renderDeniedScanner();
      await screen.findByText('Relot can’t use the camera');
      adapters.scanner.permission = 'granted';
      act(() => adapters.lifecycle.enterForeground());
      expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    });
  });
});

describe('item detail', () => {
  const url = `/items/${coat.id}`;

  async function chooseAction(app: RenderedApp, name: RegExp) {
    await pressButton(app, 'More actions');
    await pressButton(app, name);
  }

  async function removeAsLost(app: RenderedApp) {
    await chooseAction(app, /Remove from stock/);
    await choose(app, 'Lost');
    await pressButton(app, 'Remove');
  }

  it('shows the consignor’s share', async () => {
    await renderApp({ url, rows });
    expect(await screen.findByText('Anna Weber gets €72.00')).toBeOnTheScreen();
  });

  it('adds the item to the cart while offline', async () => {
    const app = await renderApp({ url, rows, prepare: ({ network }) => network.setOnline(false) });
    await pressButton(app, 'Add to cart');
    expect(await screen.findByText('In your cart')).toBeOnTheScreen();
  });

  it('moves the item to a container', async () => {
    const app = await renderApp({ url, rows });
    await chooseAction(app, /Move/);
    await choose(app, /Rail 2/);
    expect(await screen.findByText('Main store · Rail 2')).toBeOnTheScreen();
  });

  it('records a return in the history while offline', async () => {
    const app = await renderApp({ url, rows, prepare: ({ network }) => network.setOnline(false) });
    await chooseAction(app, /Return to consignor/);
    await pressButton(app, 'Return');
    expect(await screen.findByText('Returned to the consignor')).toBeOnTheScreen();
  });

  it('asks for the reason of a removal', async () => {
    const app = await renderApp({ url, rows });
    await chooseAction(app, /Remove from stock/);
    await pressButton(app, 'Remove');
    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('offers the owner an adjustment of the share after a removal', async () => {
    await removeAsLost(await renderApp({ url, rows }));
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(/72\.00/);
  });

  it('offers staff no adjustment', async () => {
    const app = await renderApp({
      url,
      rows: { ...rows, members: [buildMember({ role: 'staff' })] },
    });
    await removeAsLost(app);
    await screen.findByText('Removed');
    await pressButton(app, 'More actions');
    await screen.findByText('Put back in stock');
    expect(screen.queryByText(/Adjust/)).toBeNull();
  });

  it('says that the item was deleted', async () => {
    await renderApp({ url, rows: { items: [{ ...coat, deletedAt: TEST_INSTANT }] } });
    expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
  });

  it('prints its label on the chosen stock', async () => {
    const app = await renderApp({ url, rows });
    await pressButton(app, 'Print label code');
    await pressButton(app, /^Label paper/);
    await choose(app, /Dymo 11354/);
    await pressButton(app, 'Print 1 label');
    await waitFor(() =>
      expect(app.adapters.printer.dialogJobs).toEqual([
        {
          html: expect.stringContaining('VIN-A0001'),
          page: { widthPt: 162, heightPt: 91, marginPt: 0 },
        },
      ]),
    );
  });
});

describe('bulk actions', () => {
  async function selectAll() {
    const app = await renderApp({ url: '/items/select', rows });
    await pressButton(app, 'Select all');
    await screen.findByText('2 selected');
    return app;
  }

  it('starts with the row that was pressed and held', async () => {
    const { user } = await renderApp({ url: '/inventory', rows });
    await user.longPress(await screen.findByText('Wool coat'));
    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Wool coat/);
  });

  it('selects an item and a container’s contents by scanning', async () => {
    const app = await renderApp({ url: '/items/select', rows });
    await pressButton(app, 'Select by scanning');
    await scanCodes(app, coat.sku, 'BOX-2');
    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  it('refuses a scanned item that is sold', async () => {
    const app = await renderApp({ url: '/items/select', rows });
    await pressButton(app, 'Select by scanning');
    await scanCodes(app, lamp.sku);
    expect(await screen.findByText('“Desk lamp” is no longer in the shop.')).toBeOnTheScreen();
  });

  it('reduces prices', async () => {
    const app = await selectAll();
    await pressButton(app, 'Change…');
    await pressButton(app, /Reduce prices/);
    await pressButton(app, '20%');
    await pressButton(app, 'Reduce prices');
    expect(await screen.findByText('€96.00')).toBeOnTheScreen();
    expect(screen.getByText('€20.00')).toBeOnTheScreen();
  });

  it('changes the category', async () => {
    const app = await selectAll();
    await pressButton(app, 'Change…');
    await pressButton(app, /Change category/);
    await choose(app, /Coats/);
    await screen.findByText('Category changed for 2 items');
    act(() => router.push(`/items/${scarf.id}`));
    await screen.findByRole('heading', { name: 'Silk scarf' });
    await waitFor(() => expect(screen.getAllByText('Coats')).toHaveLength(1));
  });

  it('creates a category for the selection', async () => {
    const app = await selectAll();
    await pressButton(app, 'Change…');
    await pressButton(app, /Change category/);
    await pressButton(app, /New category/);
    await app.user.paste(await screen.findByLabelText('Name'), 'Winter');
    await pressButton(app, 'Save');
    expect(await screen.findByText('Category changed for 2 items')).toBeOnTheScreen();
  });

  it('removes the selection from stock', async () => {
    const app = await selectAll();
    await pressButton(app, 'Change…');
    await pressButton(app, /Remove from stock/);
    await choose(app, 'Lost');
    await pressButton(app, 'Remove');
    expect(await screen.findByText('No items found')).toBeOnTheScreen();
  });

  it('offers staff no removal', async () => {
    const members = [buildMember({ role: 'staff' })];
    const app = await renderApp({
      url: `/items/select?itemId=${coat.id}`,
      rows: { ...rows, members },
    });
    await pressButton(app, 'Change…');
    await screen.findByText('Reduce prices');
    expect(screen.queryByText('Remove from stock')).toBeNull();
  });

  it('prints labels from the chosen position', async () => {
    const app = await selectAll();
    await pressButton(app, 'Print labels');
    await pressButton(app, 'Next row');
    await pressButton(app, 'Print 2 labels');
    await waitFor(() =>
      expect(app.adapters.printer.dialogJobs[0]?.html).toContain('left: 7.2mm; top: 53.25mm'),
    );
  });
});
