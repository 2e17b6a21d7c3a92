import { act, screen, waitFor } from '@testing-library/react-native';

import type { SyncedRows } from '@/db/syncedTables';
import { getDatabaseKeyName } from '@/session/memberDatabase';

import {
  buildCashMovement,
  buildItem,
  buildMember,
  buildRegisterClosing,
  MEMBER_ID,
} from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';
import {
  buildRefundConflictRows,
  buildSaleConflictRows,
  buildSaleRows,
  mergeRows,
} from '../helpers/saleRows';

const STAFF = { members: [buildMember({ role: 'staff' })] };
const SALE = mergeRows(
  buildSaleRows({ id: 'sale', number: 'A-000007' }, [
    {
      id: 'coat-line',
      itemId: 'coat',
      titleSnapshot: 'Wool coat',
      priceCents: 8000,
      discountCents: 1500,
    },
    { titleSnapshot: 'Untagged item', priceCents: 1000 },
  ]),
  {
    items: [
      buildItem({ id: 'coat', status: 'sold', soldByLineId: 'coat-line' }),
      buildItem({ title: 'Mantel clock' }),
    ],
  },
);
const OPEN_DAY = {
  cashMovements: [
    buildCashMovement({
      kind: 'opening',
      amountCents: 10000,
      createdAt: '2027-03-15T08:00:00.000Z',
    }),
  ],
};

async function renderOffline(url: string, ...rows: SyncedRows[]) {
  const app = await renderApp({
    url,
    rows: mergeRows(...rows),
    prepare: (adapters) => adapters.network.setOnline(false),
  });
  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, press };
}

describe('Dashboard', () => {
  it('compares today’s revenue with last week', async () => {
    const lastWeek = { businessDate: '2027-03-08', createdAt: '2027-03-08T09:00:00.000Z' };
    await renderOffline('/', SALE, buildSaleRows(lastWeek, [{ priceCents: 5000 }]));
    expect(await screen.findByText('+50%')).toBeOnTheScreen();
  });

  it('starts a new day at the shop’s midnight', async () => {
    const { adapters } = await renderOffline('/', SALE);
    await screen.findByRole('button', { name: /15.*€75\.00, 1 sale$/ });
    adapters.clock.setTime('2027-03-15T23:00:00.000Z');
    act(() => adapters.lifecycle.enterForeground());
    expect(await screen.findByRole('button', { name: /16.*€0\.00, 0 sales$/ })).toBeOnTheScreen();
  });

  it('shows a sale from another device', async () => {
    const { server } = await renderApp();
    await screen.findByText('Add your first item');
    act(() => server.shop.putRows(SALE));
    expect(await screen.findByText('Wool coat + 1 more')).toBeOnTheScreen();
  });

  it('hides payouts due and conflicts from staff', async () => {
    await renderOffline('/', STAFF, buildSaleConflictRows());
    await screen.findByText('Latest sales');
    expect(screen.queryByText(/Payouts due|sale conflict/)).toBeNull();
  });
});

describe('Sales history', () => {
  it('finds a sale by an item', async () => {
    const { user } = await renderOffline('/sales', SALE, buildSaleRows());
    await screen.findByText('Today · 2 sales');
    await user.paste(screen.getByRole('searchbox'), 'coat');
    await waitFor(() => expect(screen.queryByText('Denim jacket')).toBeNull());
    expect(screen.getByText('Wool coat + 1 more')).toBeOnTheScreen();
  });

  it('clears a period without sales', async () => {
    const { press } = await renderOffline('/sales?from=2027-01-01&to=2027-01-31', SALE);
    await press('Show all sales');
    expect(await screen.findByText('Today · 1 sale')).toBeOnTheScreen();
  });
});

describe('Sale', () => {
  it('shares the receipt again', async () => {
    const { press, adapters } = await renderOffline('/sales/sale', SALE);
    await press('Share receipt');
    await waitFor(() =>
      expect(adapters.sharing.sharedFiles).toMatchObject([{ fileName: 'Receipt A-000007.pdf' }]),
    );
  });

  it('links a custom line to an item', async () => {
    const { press } = await renderOffline('/sales/sale', SALE);
    await press(/Untagged item/);
    await press(/Mantel clock/);
    await press('Link item');
    expect(await screen.findByText('Item linked to the sale')).toBeOnTheScreen();
  });
});

describe('Refund', () => {
  it('refunds the chosen line and shows its receipt', async () => {
    const { press } = await renderOffline('/sales/sale/refund', SALE);
    await press(/Wool coat/, 'checkbox');
    await press('Refund €65.00');
    await press('Confirm refund');
    expect(await screen.findByText('Refund for sale A-000007')).toBeOnTheScreen();
  });

  it('offers an adjustment after a consigned item came back damaged', async () => {
    const line = { itemId: 'coat', consignorId: 'anna', consignorShareCents: 1500 };
    const { press } = await renderOffline(
      '/sales/sale/refund',
      buildSaleRows({ id: 'sale' }, [line]),
    );
    await press('Damaged', 'switch');
    await press('Refund €25.00');
    await press('Confirm refund');
    await press('Adjust their balance');
    expect(await screen.findByDisplayValue('15.00')).toBeOnTheScreen();
  });

  it('asks for a line when none is chosen', async () => {
    const { press } = await renderOffline('/sales/sale/refund', SALE);
    await press('Refund €0.00');
    expect(screen.getByText('Choose at least one item to refund.')).toBeOnTheScreen();
  });

  it('returns a split payment in its original parts', async () => {
    const split = buildSaleRows({ id: 'sale', method: 'split', cashCents: 1000, cardCents: 1500 });
    const { press } = await renderOffline('/sales/sale/refund', split);
    await press('Refund €25.00');
    await press('Confirm refund');
    await screen.findByText('Refunded in two parts');
    expect(screen.getByText('Cash €10.00 · Card €15.00')).toBeOnTheScreen();
  });

  it('warns when a method refunds more than it paid', async () => {
    const split = buildSaleRows({ id: 'sale', method: 'split', cashCents: 1000, cardCents: 1500 });
    const { press } = await renderOffline('/sales/sale/refund', split);
    await press('Card', 'radio');
    expect(
      await screen.findByText(/^€10\.00 of this refund was paid another way/),
    ).toBeOnTheScreen();
  });

  it('says so when the refund cannot be saved', async () => {
    const { press, adapters } = await renderOffline('/sales/sale/refund', SALE);
    await press('Whole sale');
    await press('Refund €75.00');
    adapters.databases.failNextWrite();
    await press('Confirm refund');
    expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  });

  it('is closed to staff', async () => {
    await renderOffline('/sales/sale/refund', SALE, STAFF);
    expect(await screen.findByText('Only for owners')).toBeOnTheScreen();
  });
});

describe('Conflicts', () => {
  it('keeps a sale', async () => {
    const { press } = await renderOffline('/conflicts/sales/second-line', buildSaleConflictRows());
    await press(/Keep the sale/);
    await press('Keep sale');
    expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  });

  it('voids a duplicate refund', async () => {
    const { press } = await renderOffline('/', buildRefundConflictRows());
    await press('1 double refund');
    await press(/Void the second refund/);
    await press('Void refund');
    expect(await screen.findByText('Refund voided')).toBeOnTheScreen();
  });
});

describe('Register closing', () => {
  it('adds cash in to the expected cash', async () => {
    const { press, user } = await renderOffline('/register', OPEN_DAY);
    await press('Cash in');
    await user.paste(await screen.findByLabelText('Amount'), '20,50');
    await user.paste(screen.getByLabelText('Reason'), 'Change');
    await press('Save');
    expect(await screen.findByText('€120.50')).toBeOnTheScreen();
  });

  it('needs a reason for cash out', async () => {
    const { press } = await renderOffline('/register', OPEN_DAY);
    await press('Cash out');
    await press('Save');
    expect(await screen.findByText('Say what the cash was for.')).toBeOnTheScreen();
  });

  it('lets staff close from the dashboard, and shows the shortfall', async () => {
    const { press, user } = await renderOffline('/', STAFF, OPEN_DAY, SALE);
    await press('Day open · €175.00 in cash');
    await press('Close the day');
    await user.paste(await screen.findByLabelText('Counted cash'), '170');
    await press('Close day');
    expect(await screen.findByText('€5.00 short')).toBeOnTheScreen();
  });

  it('shows a sale that the close does not include as late', async () => {
    const closing = buildRegisterClosing({ id: 'closing', countedCashCents: 7500 });
    await renderOffline('/register/closing', SALE, { registerClosings: [closing] });
    expect(await screen.findByText(/the difference would be €0\.00/)).toBeOnTheScreen();
  });
});

describe('Sync', () => {
  /** Records a cash movement offline, and opens the Sync screen through the banner. */
  async function renderWaitingChange() {
    const app = await renderOffline('/', OPEN_DAY);
    await app.press(/^Day open/);
    await app.press('Cash in');
    await app.user.paste(await screen.findByLabelText('Amount'), '20');
    await app.user.paste(screen.getByLabelText('Reason'), 'Coins');
    await app.press('Save');
    await screen.findByText('Cash in saved');
    await app.press('Back');
    await app.press('Offline · 1 unsynced change');
    return app;
  }

  async function renderRejectedChange() {
    const app = await renderWaitingChange();
    app.server.shop.decideOutcome = () => ({ outcome: 'rejected', code: 'plan_limit' });
    act(() => app.adapters.network.setOnline(true));
    await screen.findByText('Not accepted');
    app.server.shop.decideOutcome = () => ({ outcome: 'accepted' });
    return app;
  }

  it('warns in the banner that the database was reset', async () => {
    const { user } = await renderApp({
      prepare: (adapters) => adapters.secureStorage.removeItem(getDatabaseKeyName(MEMBER_ID)),
    });
    await user.press(await screen.findByText('This device’s data was loaded again'));
    expect(await screen.findByText(/Changes that hadn’t synced are lost/)).toBeOnTheScreen();
  });

  it('lists what is waiting', async () => {
    await renderWaitingChange();
    expect(await screen.findByText('Coins')).toBeOnTheScreen();
  });

  it('offers the plans for a change that the plan refused', async () => {
    const { press, getPathname } = await renderRejectedChange();
    await press('See plans');
    expect(getPathname()).toBe('/plan');
  });

  it('retries a refused change', async () => {
    const { press, server } = await renderRejectedChange();
    await press('Try again');
    await screen.findByText('Up to date');
    expect(server.shop.getRows('cashMovements')).toHaveLength(2);
  });

  it('discards a refused change', async () => {
    const { press, server } = await renderRejectedChange();
    await press('Discard');
    await press('Discard change');
    await screen.findByText('Up to date');
    expect(server.shop.getRows('cashMovements')).toHaveLength(1);
  });
});
