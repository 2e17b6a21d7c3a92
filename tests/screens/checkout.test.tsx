import { act, screen, waitFor } from '@testing-library/react-native';

import type { SyncedRows } from '@/db/syncedTables';

import { buildDevice, buildItem, buildSale, buildSaleLine, buildShop } from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';

const dress = buildItem({ title: 'Midi dress', sku: 'VIN-A0001', priceCents: 3250 });

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function openCheckout(rows: SyncedRows = { items: [dress] }, url = '/checkout') {
  return renderApp({ url, rows });
}

async function openPayment() {
  const app = await openCheckout();
  await app.scanCodes('VIN-A0001');
  await app.pressButton('Charge €32.50');
  await findButton('Confirm cash payment');
  return app;
}

describe('the cart', () => {
  it('cannot be charged while empty', async () => {
    await openCheckout();
    expect(await findButton('Charge €0.00')).toBeDisabled();
  });

  it('takes a search result', async () => {
    const { pressButton, user } = await openCheckout();
    await user.type(await screen.findByLabelText('Search or type a code'), 'midi');
    await pressButton(/Midi dress/);
    expect(await findButton('Charge €32.50')).toBeEnabled();
  });

  it('takes a typed code', async () => {
    const { user } = await openCheckout();
    const field = await screen.findByLabelText('Search or type a code');
    await user.type(field, 'vin-a0001', { submitEditing: true });
    expect(await findButton('Charge €32.50')).toBeEnabled();
  });

  it('takes a custom line in two taps and the amount', async () => {
    const { pressButton, user } = await openCheckout();
    await pressButton('Sell without a label');
    await user.type(await screen.findByLabelText('Price'), '1');
    await pressButton('Add to cart');
    expect(await findButton('Charge €1.00')).toBeEnabled();
  });

  it('adds a custom line once when the return key is pressed twice', async () => {
    const { pressButton, user } = await openCheckout();
    await pressButton('Sell without a label');
    const field = await screen.findByLabelText('Price');
    await user.type(field, '1', { submitEditing: true });
    await user.type(field, '', { submitEditing: true });
    await pressButton('Charge €1.00');
    await pressButton('Confirm cash payment');
    expect(await screen.findAllByText('Untagged item')).toHaveLength(1);
  });

  it('applies a suggested percentage to a line', async () => {
    const { pressButton, scanCodes } = await openCheckout();
    await scanCodes('VIN-A0001');
    await pressButton(/Tap for a discount/);
    await pressButton('10%');
    expect(await findButton('Charge €29.25')).toBeEnabled();
  });

  it('refuses a cart discount above the subtotal', async () => {
    const { pressButton, scanCodes, user } = await openCheckout();
    await scanCodes('VIN-A0001');
    await pressButton('Add cart discount');
    await user.type(await screen.findByLabelText('Amount off €32.50'), '40');
    await pressButton('Apply');
    expect(await screen.findByText('The discount can’t be more than €32.50.')).toBeOnTheScreen();
  });

  it('is held and resumed', async () => {
    const { pressButton, scanCodes } = await openCheckout();
    await scanCodes('VIN-A0001');
    await pressButton('Hold');
    await pressButton('Hold cart');
    await findButton('Charge €0.00');
    await pressButton('Held · 1');
    await pressButton(/1 item/);
    expect(await findButton('Charge €32.50')).toBeEnabled();
  });

  it('is blocked by an expired plan', async () => {
    await openCheckout({ shops: [buildShop({ plan: 'expired' })] });
    expect(await findButton('See plans')).toBeOnTheScreen();
  });
});

describe('a scan that adds nothing', () => {
  it('names the sale of a sold item', async () => {
    const sale = buildSale({ number: 'B-000093' });
    const line = buildSaleLine({ saleId: sale.id, itemId: dress.id });
    const items = [{ ...dress, status: 'sold' as const, soldByLineId: line.id }];
    const { scanCodes } = await openCheckout({ items, sales: [sale], saleLines: [line] });
    await scanCodes('VIN-A0001');
    expect(await screen.findByText(/^Sale B-000093/)).toBeOnTheScreen();
  });

  it('leads from a draft to its editor', async () => {
    const items = [{ ...dress, status: 'draft' as const, priceCents: null }];
    const { pressButton, scanCodes, getPathname } = await openCheckout({ items });
    await scanCodes('VIN-A0001');
    await pressButton('Set a price');
    expect(getPathname()).toBe(`/items/${dress.id}/edit`);
  });

  it('leads from an unknown code to a new item', async () => {
    const { pressButton, scanCodes } = await openCheckout();
    await scanCodes('4006381333931');
    await pressButton('Add it as a new item');
    expect(await screen.findByDisplayValue('4006381333931')).toBeOnTheScreen();
  });

  it('returns to the cart with the new item in it', async () => {
    const { pressButton, scanCodes, fillFields } = await openCheckout();
    await scanCodes('4006381333931');
    await pressButton('Add it as a new item');
    await fillFields({ Title: 'Paperback', Price: '4' });
    await pressButton('Save and add to cart');
    expect(await findButton('Charge €4.00')).toBeOnTheScreen();
  });

  it('names who holds a reserved item and takes it over', async () => {
    const device = buildDevice();
    const lease = { reservedByDeviceId: device.id, reservedUntil: '2027-03-15T10:10:00.000Z' };
    const { pressButton, scanCodes } = await openCheckout({
      items: [{ ...dress, ...lease }],
      devices: [device],
    });
    await scanCodes('VIN-A0001');
    await screen.findByText('Olivia has it at register B.');
    await pressButton('Take over');
    expect(await findButton('Charge €32.50')).toBeEnabled();
  });
});

describe('payment', () => {
  it('takes three taps from the dashboard for exact cash', async () => {
    const { pressButton, scanCodes, user } = await openCheckout({ items: [dress] }, '/');
    await user.press(await screen.findByRole('tab', { name: 'Checkout' }));
    await scanCodes('VIN-A0001');
    await pressButton('Charge €32.50');
    await pressButton('Confirm cash payment');
    expect(await screen.findByText('A-000001')).toBeOnTheScreen();
  });

  it('cannot be confirmed with too little cash', async () => {
    const { pressButton } = await openPayment();
    await pressButton('9');
    expect(await findButton('Confirm cash payment')).toBeDisabled();
  });

  it('reads an amount that ends in the decimal separator', async () => {
    const { pressButton } = await openPayment();
    for (const key of ['4', '0', 'Decimal point']) await pressButton(key);
    expect(screen.getByText('€7.50')).toBeOnTheScreen();
  });

  it('cannot be confirmed by card once the connection is lost', async () => {
    const { chooseOption, adapters } = await openPayment();
    await chooseOption('Card');
    act(() => adapters.network.setOnline(false));
    await screen.findByText(/^The connection dropped/);
    expect(await findButton('Confirm card payment')).toBeDisabled();
  });

  it('disables card offline, with the reason', async () => {
    const { adapters } = await openPayment();
    act(() => adapters.network.setOnline(false));
    await screen.findByText(/^Card needs a connection/);
    expect(screen.getByRole('radio', { name: 'Card' })).toBeDisabled();
  });

  it('splits between cash and card', async () => {
    const { pressButton, chooseOption } = await openPayment();
    await chooseOption('Split');
    await chooseOption(/Card part/);
    for (const key of ['2', '0']) await pressButton(key);
    await pressButton('Confirm split payment');
    expect(await screen.findByText('€12.50 in cash and €20.00 by card')).toBeOnTheScreen();
  });

  it('prints the card reference of a split payment on the receipt', async () => {
    const { pressButton, chooseOption, user, adapters } = await openPayment();
    const openPrintDialog = jest.spyOn(adapters.printer, 'openPrintDialog');
    await chooseOption('Split');
    await pressButton('5');
    await user.paste(screen.getByLabelText('Card reference'), 'TX573539');
    await pressButton('Confirm split payment');
    await pressButton('Print');
    await waitFor(() => expect(JSON.stringify(openPrintDialog.mock.calls)).toContain('TX573539'));
  });

  it('reports a failed write and succeeds on the next tap', async () => {
    const { pressButton, adapters } = await openPayment();
    adapters.databases.failNextWrite(/"sales"/);
    await pressButton('Confirm cash payment');
    await screen.findByText(/^The sale wasn’t saved/);
    await pressButton('Confirm cash payment');
    expect(await screen.findByText('A-000001')).toBeOnTheScreen();
  });
});

describe('the receipt', () => {
  it('is shared as a PDF named after the sale', async () => {
    const { pressButton, adapters } = await openPayment();
    await pressButton('Confirm cash payment');
    await pressButton('Share PDF');
    await waitFor(() =>
      expect(adapters.sharing.sharedFiles).toMatchObject([{ fileName: 'Receipt A-000001.pdf' }]),
    );
  });

  it('reports a printer failure', async () => {
    const { pressButton, adapters } = await openPayment();
    jest.spyOn(adapters.printer, 'openPrintDialog').mockRejectedValue(new Error('no printer'));
    await pressButton('Confirm cash payment');
    await pressButton('Print');
    expect(await screen.findByText(/couldn’t be printed/)).toBeOnTheScreen();
  });

  it('leads back to an empty cart', async () => {
    const { pressButton } = await openPayment();
    await pressButton('Confirm cash payment');
    await pressButton('New sale');
    expect(await screen.findByText('Scan the first item')).toBeOnTheScreen();
  });
});
