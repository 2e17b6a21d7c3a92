import { screen, waitFor } from '@testing-library/react-native';

import {
  buildConsignor,
  buildMember,
  buildPayout,
  buildRegisterClosing,
} from '../helpers/builders';
import { renderOffline } from '../helpers/renderApp';
import { buildRefundConflictRows, buildSaleConflictRows, buildSaleRows } from '../helpers/saleRows';
import { OPEN_DAY, SALE } from './salesRows';

const STAFF = { members: [buildMember({ role: 'staff' })] };

describe('Sales history', () => {
  it('finds a sale by an item', async () => {
    const { user } = await renderOffline('/sales', SALE, buildSaleRows());
    await screen.findByText('Today · 2 sales');
    await user.paste(screen.getByRole('searchbox'), 'coat');
    await waitFor(() => expect(screen.queryByText('Denim jacket')).toBeNull());
    expect(screen.getByText('Wool coat + 1 more')).toBeOnTheScreen();
  });

  it('clears a period without sales', async () => {
    const { pressButton } = await renderOffline('/sales?from=2027-01-01&to=2027-01-31', SALE);
    await pressButton('Show all sales');
    expect(await screen.findByText('Today · 1 sale')).toBeOnTheScreen();
  });
});

describe('Sale', () => {
  it('shares the receipt again', async () => {
    const { pressButton, adapters } = await renderOffline('/sales/sale', SALE);
    await pressButton('Share receipt');
    await waitFor(() =>
      expect(adapters.sharing.sharedFiles).toMatchObject([{ fileName: 'Receipt A-000007.pdf' }]),
    );
  });

  it('tells staff who can refund', async () => {
    await renderOffline('/sales/sale', STAFF, SALE);
    expect(await screen.findByText(/^Only an owner can refund/)).toBeOnTheScreen();
  });

  it('links a custom line to an item', async () => {
    const { pressButton } = await renderOffline('/sales/sale', SALE);
    await pressButton(/Untagged item/);
    await pressButton(/Mantel clock/);
    await pressButton('Link item');
    expect(await screen.findByText('Item linked to the sale')).toBeOnTheScreen();
  });
});

describe('Refund', () => {
  it('refunds the chosen line and shows its receipt', async () => {
    const { pressButton, pressControl } = await renderOffline('/sales/sale/refund', SALE);
    await pressControl('checkbox', /Wool coat/);
    await pressButton('Refund €65.00');
    await pressButton('Confirm refund');
    expect(await screen.findByText('Refund for sale A-000007')).toBeOnTheScreen();
  });

  it('offers an adjustment after a consigned item came back damaged', async () => {
    const line = { itemId: 'coat', consignorId: 'anna', consignorShareCents: 1500 };
    const { pressButton, pressControl } = await renderOffline(
      '/sales/sale/refund',
      buildSaleRows({ id: 'sale' }, [line]),
    );
    await pressControl('switch', 'Damaged');
    await pressButton('Refund €25.00');
    await pressButton('Confirm refund');
    await pressButton('Adjust their balance');
    expect(await screen.findByDisplayValue('15.00')).toBeOnTheScreen();
  });

  it('names the share that a consignor has already been paid', async () => {
    const consignor = buildConsignor({ name: 'Anna Weber' });
    const line = { id: 'line', consignorId: consignor.id, consignorShareCents: 1500 };
    const payout = buildPayout({ consignorId: consignor.id, amountCents: 1500, lineIds: ['line'] });
    await renderOffline('/sales/sale/refund', buildSaleRows({ id: 'sale' }, [line]), {
      consignors: [consignor],
      payouts: [payout],
    });
    expect(await screen.findByText('€15.00 comes off their next payout.')).toBeOnTheScreen();
  });

  it('asks for a line when none is chosen', async () => {
    const { pressButton } = await renderOffline('/sales/sale/refund', SALE);
    await pressButton('Refund €0.00');
    expect(screen.getByText('Choose at least one item to refund.')).toBeOnTheScreen();
  });

  it('returns a split payment in its original parts', async () => {
    const split = buildSaleRows({ id: 'sale', method: 'split', cashCents: 1000, cardCents: 1500 });
    const { pressButton } = await renderOffline('/sales/sale/refund', split);
    await pressButton('Refund €25.00');
    await pressButton('Confirm refund');
    await screen.findByText('Refunded in two parts');
    expect(screen.getByText('Cash €10.00 · Card €15.00')).toBeOnTheScreen();
  });

  it('warns when a method refunds more than it paid', async () => {
    const split = buildSaleRows({ id: 'sale', method: 'split', cashCents: 1000, cardCents: 1500 });
    const { chooseOption } = await renderOffline('/sales/sale/refund', split);
    await chooseOption('Card');
    expect(
      await screen.findByText(/^€10\.00 of this refund was paid another way/),
    ).toBeOnTheScreen();
  });

  it('says so when the refund cannot be saved', async () => {
    const { pressButton, adapters } = await renderOffline('/sales/sale/refund', SALE);
    await pressButton('Whole sale');
    await pressButton('Refund €75.00');
    adapters.databases.failNextWrite();
    await pressButton('Confirm refund');
    expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  });

  it('is closed to staff', async () => {
    await renderOffline('/sales/sale/refund', SALE, STAFF);
    expect(await screen.findByText('Only for owners')).toBeOnTheScreen();
  });
});

describe('Conflicts', () => {
  it('keeps a sale', async () => {
    const { pressButton } = await renderOffline(
      '/conflicts/sales/second-line',
      buildSaleConflictRows(),
    );
    await pressButton(/Keep the sale/);
    await pressButton('Keep sale');
    expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  });

  it('voids a duplicate refund', async () => {
    const { pressButton } = await renderOffline('/', buildRefundConflictRows());
    await pressButton('1 double refund');
    await pressButton(/Void the second refund/);
    await pressButton('Void refund');
    expect(await screen.findByText('Refund voided')).toBeOnTheScreen();
  });
});

describe('Register closing', () => {
  it('adds cash in to the expected cash', async () => {
    const { pressButton, user } = await renderOffline('/register', OPEN_DAY);
    await pressButton('Cash in');
    await user.paste(await screen.findByLabelText('Amount'), '20,50');
    await user.paste(screen.getByLabelText('Reason'), 'Change');
    await pressButton('Save');
    expect(await screen.findByText('€120.50')).toBeOnTheScreen();
  });

  it('includes the sales that were made before the day was opened', async () => {
    const { pressButton, fillFields } = await renderOffline('/register', SALE);
    await screen.findByText('The day isn’t open');
    await pressButton('Open the day');
    await screen.findByRole('checkbox', { name: 'Include today’s 1 sale', checked: true });
    await fillFields({ 'Opening cash': '100' });
    await pressButton('Open day');
    expect(await screen.findByText('€175.00')).toBeOnTheScreen();
  });

  it('opens the day from the dashboard on the day after a close', async () => {
    const yesterday = { businessDate: '2027-03-14', createdAt: '2027-03-14T18:00:00.000Z' };
    const rows = { registerClosings: [buildRegisterClosing(yesterday)] };
    const { pressButton, fillFields } = await renderOffline('/', rows);
    await pressButton('Open the day');
    await fillFields({ 'Opening cash': '100' });
    await pressButton('Open day');
    expect(await screen.findByText('Day open · €100.00 in cash')).toBeOnTheScreen();
  });

  it('warns offline that sales from other devices may be missing', async () => {
    await renderOffline('/register/close', OPEN_DAY);
    expect(await screen.findByText(/^Sales from other devices may be missing/)).toBeOnTheScreen();
  });

  it('needs a reason for cash out', async () => {
    const { pressButton } = await renderOffline('/register', OPEN_DAY);
    await pressButton('Cash out');
    await pressButton('Save');
    expect(await screen.findByText('Say what the cash was for.')).toBeOnTheScreen();
  });

  it('lets staff close from the dashboard, and shows the shortfall', async () => {
    const { pressButton, user } = await renderOffline('/', STAFF, OPEN_DAY, SALE);
    await pressButton('Day open · €175.00 in cash');
    await pressButton('Close the day');
    await user.paste(await screen.findByLabelText('Counted cash'), '170');
    await pressButton('Close day');
    expect(await screen.findByText('€5.00 short')).toBeOnTheScreen();
  });

  it('shows a sale that the close does not include as late', async () => {
    const closing = buildRegisterClosing({ id: 'closing', countedCashCents: 7500 });
    await renderOffline('/register/closing', SALE, { registerClosings: [closing] });
    expect(await screen.findByText(/the difference would be €0\.00/)).toBeOnTheScreen();
  });
});
