import { screen, waitFor } from '@testing-library/react-native';

import { buildMember, TEST_INSTANT } from '../helpers/builders';
import { renderApp, type RenderedApp } from '../helpers/renderApp';
import { coat, rows } from './inventoryRows';

describe('item detail', () => {
  const url = `/items/${coat.id}`;

  async function chooseAction(app: RenderedApp, name: RegExp) {
    await app.pressButton('More actions');
    await app.pressButton(name);
  }

  async function removeAsLost(app: RenderedApp) {
    await chooseAction(app, /Remove from stock/);
    await app.chooseOption('Lost');
    await app.pressButton('Remove');
  }

  it('shows the consignor’s share', async () => {
    await renderApp({ url, rows });
    expect(await screen.findByText('Anna Weber gets €72.00')).toBeOnTheScreen();
  });

  it('adds the item to the cart while offline', async () => {
    const app = await renderApp({ url, rows, prepare: ({ network }) => network.setOnline(false) });
    await app.pressButton('Add to cart');
    expect(await screen.findByText('In your cart')).toBeOnTheScreen();
  });

  it('moves the item to a container', async () => {
    const app = await renderApp({ url, rows });
    await chooseAction(app, /Move/);
    await app.chooseOption(/Rail 2/);
    expect(await screen.findByText('Main store · Rail 2')).toBeOnTheScreen();
  });

  it('records a return in the history while offline', async () => {
    const app = await renderApp({ url, rows, prepare: ({ network }) => network.setOnline(false) });
    await chooseAction(app, /Return to consignor/);
    await app.pressButton('Return');
    expect(await screen.findByText('Returned to the consignor')).toBeOnTheScreen();
  });

  it('asks for the reason of a removal', async () => {
    const app = await renderApp({ url, rows });
    await chooseAction(app, /Remove from stock/);
    await app.pressButton('Remove');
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
    await app.pressButton('More actions');
    await screen.findByText('Put back in stock');
    expect(screen.queryByText(/Adjust/)).toBeNull();
  });

  it('says that the item was deleted', async () => {
    await renderApp({ url, rows: { items: [{ ...coat, deletedAt: TEST_INSTANT }] } });
    expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
  });

  it('continues a label sheet after the labels that were printed last', async () => {
    const { pressButton } = await renderApp({ url, rows });
    await pressButton('Print label code');
    await pressButton('Print 1 label');
    await pressButton('Back');
    await pressButton('Print label code');
    await pressButton('Continue the last sheet');
    expect(await screen.findByText('Column 2')).toBeOnTheScreen();
  });

  it('prints its label on the chosen stock', async () => {
    const app = await renderApp({ url, rows });
    await app.pressButton('Print label code');
    await app.pressButton(/^Label paper/);
    await app.chooseOption(/Dymo 11354/);
    await app.pressButton('Print 1 label');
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
