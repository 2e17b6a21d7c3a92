import { act, screen } from '@testing-library/react-native';

import { buildMember, buildShop } from '../helpers/builders';
import { renderApp, renderOffline } from '../helpers/renderApp';
import { buildSaleConflictRows, buildSaleRows } from '../helpers/saleRows';
import { SALE } from './salesRows';

const STAFF = { members: [buildMember({ role: 'staff' })] };

describe('Dashboard', () => {
  it('compares today’s revenue with last week', async () => {
    const lastWeek = { businessDate: '2027-03-08', createdAt: '2027-03-08T09:00:00.000Z' };
    await renderOffline('/', SALE, buildSaleRows(lastWeek, [{ priceCents: 5000 }]));
    expect(await screen.findByText('+50%')).toBeOnTheScreen();
  });

  it('omits the comparison with a day that had no revenue', async () => {
    await renderOffline('/', SALE);
    await screen.findByText('Latest sales');
    expect(screen.queryByText(/last Monday/)).toBeNull();
  });

  it('offers an owner the import as a first step', async () => {
    const { pressButton } = await renderOffline('/');
    await pressButton(/^Import a spreadsheet/);
    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  it('offers staff neither the import nor a new consignor', async () => {
    await renderOffline('/', STAFF);
    await screen.findByText('Add your first item');
    expect(screen.queryByText(/Import a spreadsheet|Add a consignor/)).toBeNull();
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

  it('offers no first steps once the plan has ended', async () => {
    await renderOffline('/', { shops: [buildShop({ plan: 'expired' })] });
    await screen.findByText('Today’s revenue');
    expect(screen.queryByText('Add your first item')).toBeNull();
  });

  it('hides payouts due and conflicts from staff', async () => {
    await renderOffline('/', STAFF, buildSaleConflictRows());
    await screen.findByText('Latest sales');
    expect(screen.queryByText(/Payouts due|sale conflict/)).toBeNull();
  });
});
