import { act, screen } from '@testing-library/react-native';

import { getDatabaseKeyName } from '@/session/memberDatabase';

import { MEMBER_ID } from '../helpers/builders';
import { renderApp, renderOffline } from '../helpers/renderApp';
import { OPEN_DAY } from './salesRows';

describe('Sync', () => {
  /** Records a cash movement offline, and opens the Sync screen through the banner. */
  async function renderWaitingChange() {
    const app = await renderOffline('/', OPEN_DAY);
    await app.pressButton(/^Day open/);
    await app.pressButton('Cash in');
    await app.user.paste(await screen.findByLabelText('Amount'), '20');
    await app.user.paste(screen.getByLabelText('Reason'), 'Coins');
    await app.pressButton('Save');
    await screen.findByText('Cash in saved');
    await app.pressButton('Back to Dashboard');
    await app.pressButton('Offline · 1 unsynced change');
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
    const { pressButton, getPathname } = await renderRejectedChange();
    await pressButton('See plans');
    expect(getPathname()).toBe('/plan');
  });

  it('retries a refused change', async () => {
    const { pressButton, server } = await renderRejectedChange();
    await pressButton('Try again');
    await screen.findByText('Up to date');
    expect(server.shop.getRows('cashMovements')).toHaveLength(2);
  });

  it('discards a refused change', async () => {
    const { pressButton, server } = await renderRejectedChange();
    await pressButton('Discard');
    await pressButton('Discard change');
    await screen.findByText('Up to date');
    expect(server.shop.getRows('cashMovements')).toHaveLength(1);
  });
});
