import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildMember, TEST_INSTANT } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';
import { coat, coats, lamp, rows, scarf } from './inventoryRows';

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
    await app.pressButton('Status');
    await app.chooseOption(/Sold/);
    await waitFor(() => expect(screen.queryByText('Wool coat')).toBeNull());
    expect(screen.getByText('Desk lamp')).toBeOnTheScreen();
  });

  it('clears the filters from the first chip', async () => {
    const app = await renderApp({ url: '/inventory?status=sold', rows });
    await app.pressButton('Clear filters');
    expect(await screen.findByText('Wool coat')).toBeOnTheScreen();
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
    await app.pressButton(/Wool coat/);
    expect(await screen.findByRole('button', { name: 'Back to Inventory' })).toBeOnTheScreen();
  });

  it('clears a link’s filters that match nothing', async () => {
    const app = await renderApp({ url: `/inventory?categoryId=${coats.id}`, rows });
    await app.pressButton('Show all items');
    expect(await screen.findByText('Wool coat')).toBeOnTheScreen();
  });

  it('lists only stock when sorted by time in stock', async () => {
    const app = await renderApp({ url: '/inventory', rows });
    await app.pressButton('Newest first');
    await app.chooseOption(/Longest in stock/);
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
    await app.scanCodes('', ...Array<string>(5).fill(coat.sku));
    await screen.findByRole('heading', { name: 'Wool coat' });
    expect(app.adapters.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  it('opens one screen for two codes in view', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await app.scanCodes(coat.sku, scarf.sku);
    await screen.findByRole('heading', { name: 'Wool coat' });
    act(() => router.back());
    expect(app.getPathname()).toBe('/scan');
  });

  it('releases the camera behind another screen', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await app.scanCodes(coat.sku);
    await screen.findByRole('heading', { name: 'Wool coat' });
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('reads the same code again after going back', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await app.scanCodes(coat.sku);
    await app.pressButton('Back to Scanner');
    await app.scanCodes(coat.sku);
    expect(await screen.findByRole('heading', { name: 'Wool coat' })).toBeOnTheScreen();
  });

  it('opens a container by its code', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await app.scanCodes('BOX-2');
    expect(await screen.findByText('Silk scarf')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const app = await renderApp({ url: '/scan', rows });
    await app.pressButton('Turn the torch on');
    expect(app.adapters.scanner.isTorchOn).toBe(true);
  });

  describe('without the camera permission', () => {
    const renderDeniedScanner = () =>
      renderApp({ url: '/scan', rows, prepare: ({ scanner }) => (scanner.permission = 'denied') });

    it('links to the system settings', async () => {
      const app = await renderDeniedScanner();
      await app.pressButton('Open Settings');
      expect(app.adapters.links.openSettings).toHaveBeenCalledTimes(1);
    });

    it('takes a typed code', async () => {
      const app = await renderDeniedScanner();
      await app.user.paste(await screen.findByLabelText('Or type the code'), 'vin-a0001');
      await app.pressButton('Look up');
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

describe('bulk actions', () => {
  async function selectAll() {
    const app = await renderApp({ url: '/items/select', rows });
    await app.pressButton('Select all');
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
    await app.pressButton('Select by scanning');
    await app.scanCodes(coat.sku, 'BOX-2');
    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });

  it('refuses a scanned item that is sold', async () => {
    const app = await renderApp({ url: '/items/select', rows });
    await app.pressButton('Select by scanning');
    await app.scanCodes(lamp.sku);
    expect(await screen.findByText('“Desk lamp” is no longer in the shop.')).toBeOnTheScreen();
  });

  it('reduces prices', async () => {
    const app = await selectAll();
    await app.pressButton('Change…');
    await app.pressButton(/Reduce prices/);
    await app.pressButton('20%');
    await app.pressButton('Reduce prices');
    expect(await screen.findByText('€96.00')).toBeOnTheScreen();
    expect(screen.getByText('€20.00')).toBeOnTheScreen();
  });

  it('changes the category', async () => {
    const app = await selectAll();
    await app.pressButton('Change…');
    await app.pressButton(/Change category/);
    await app.chooseOption(/Coats/);
    await screen.findByText('Category changed for 2 items');
    act(() => router.push(`/items/${scarf.id}`));
    await screen.findByRole('heading', { name: 'Silk scarf' });
    await waitFor(() => expect(screen.getAllByText('Coats')).toHaveLength(1));
  });

  it('creates a category for the selection', async () => {
    const app = await selectAll();
    await app.pressButton('Change…');
    await app.pressButton(/Change category/);
    await app.pressButton(/New category/);
    await app.user.paste(await screen.findByLabelText('Name'), 'Winter');
    await app.pressButton('Save');
    expect(await screen.findByText('Category changed for 2 items')).toBeOnTheScreen();
  });

  it('removes the selection from stock', async () => {
    const app = await selectAll();
    await app.pressButton('Change…');
    await app.pressButton(/Remove from stock/);
    await app.chooseOption('Lost');
    await app.pressButton('Remove');
    expect(await screen.findByText('No items found')).toBeOnTheScreen();
  });

  it('offers staff no removal', async () => {
    const members = [buildMember({ role: 'staff' })];
    const app = await renderApp({
      url: `/items/select?itemId=${coat.id}`,
      rows: { ...rows, members },
    });
    await app.pressButton('Change…');
    await screen.findByText('Reduce prices');
    expect(screen.queryByText('Remove from stock')).toBeNull();
  });

  it('prints labels from the chosen position', async () => {
    const app = await selectAll();
    await app.pressButton('Print labels');
    await app.pressButton('Next row');
    await app.pressButton('Print 2 labels');
    await waitFor(() =>
      expect(app.adapters.printer.dialogJobs[0]?.html).toContain('left: 7.2mm; top: 53.25mm'),
    );
  });
});
