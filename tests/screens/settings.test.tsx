import { randomUUID } from 'node:crypto';

import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildProblem } from '../../dev/memory-server/MemoryServer';
import {
  buildCategory,
  buildItem,
  buildLocation,
  buildMember,
  buildShop,
} from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';

const STAFF = { members: [buildMember({ role: 'staff' })] };

/** Opens Settings, then the row `rowName`, whose request to `path` is answered with `body`. */
async function openRowWithReply(rowName: RegExp, path: string, body: object, rows = {}) {
  const app = await renderApp({ url: '/settings', rows });
  app.server.intercept = (request) => (request.path === path ? { status: 200, body } : undefined);
  await app.user.press(await screen.findByRole('button', { name: rowName }));
  return app;
}

describe('route guards', () => {
  it.each([
    '/plan',
    '/team',
    '/team/devices',
    '/settings/shop',
    '/settings/delete-shop',
    '/settings/contract-terms',
    '/consignors',
    '/consignors/new',
    '/contracts',
    '/contracts/new',
    '/payouts',
    '/payouts/new',
    '/payouts/bank',
    '/conflicts',
    '/locations',
    '/export',
    '/statistics',
    '/settings/vat',
  ])('keep staff out of %s', async (url) => {
    await renderApp({ url, rows: STAFF });

    expect(await screen.findByText('Only for owners')).toBeOnTheScreen();
  });

  it.each(['/items/new', '/checkout'])('block %s on an expired plan', async (url) => {
    await renderApp({ url, rows: { shops: [buildShop({ plan: 'expired' })] } });

    expect(await screen.findByRole('heading', { name: 'Your plan has ended' })).toBeOnTheScreen();
  });

  it('tell staff to ask the owner once the plan has ended', async () => {
    const rows = {
      shops: [buildShop({ plan: 'expired' })],
      members: [buildMember({ role: 'staff' })],
    };
    await renderApp({ url: '/items/new', rows });

    expect(
      await screen.findByText(
        'New items and sales need a plan. Ask the shop’s owner to choose one.',
      ),
    ).toBeOnTheScreen();
  });

  it('tell a read-only member to ask the owner', async () => {
    const members = [buildMember({ role: 'staff', isReadOnly: true })];
    await renderApp({
      url: '/items/new',
      rows: { shops: [buildShop({ plan: 'single' })], members },
    });

    expect(await screen.findByText(/Ask the shop’s owner to change the plan/)).toBeOnTheScreen();
  });
});

describe('a read-only member', () => {
  it.each([
    ['/categories', 'New category'],
    ['/containers', 'New container'],
  ])('gets the upgrade prompt instead of the form on %s', async (url, name) => {
    const members = [buildMember({ isReadOnly: true })];
    const { user } = await renderApp({
      url,
      rows: { shops: [buildShop({ plan: 'single' })], members },
    });

    await user.press(await screen.findByRole('button', { name }));

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });
});

describe('the More menu', () => {
  it('counts the categories that are not deleted', async () => {
    const categories = [
      buildCategory({ name: 'Coats' }),
      buildCategory({ name: 'Bags' }),
      buildCategory({ name: 'Hats', deletedAt: '2027-01-01T00:00:00.000Z' }),
    ];
    await renderApp({ url: '/more', rows: { categories } });

    const row = await screen.findByRole('button', { name: 'Categories' });
    expect(await within(row).findByText('2')).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  it('counts the trial’s remaining days on More', async () => {
    const shop = buildShop({ plan: 'trial', trialEndsAt: '2027-03-27T10:00:00.000Z' });
    await renderApp({ url: '/more', rows: { shops: [shop] } });

    expect(await screen.findByText('Free trial · 12 days left')).toBeOnTheScreen();
  });

  it('says that the store is unavailable', async () => {
    await renderApp({
      url: '/plan',
      prepare: ({ billing }) => billing.setPurchaseOutcome('unavailable'),
    });

    expect(await screen.findByText('You can’t subscribe in the app yet')).toBeOnTheScreen();
  });

  it('asks before the single plan makes another member read-only', async () => {
    const members = [buildMember(), buildMember({ id: randomUUID(), role: 'staff' })];
    const { pressButton } = await renderApp({ url: '/plan', rows: { members } });

    await pressButton('Choose Single store');

    expect(await screen.findByText('1 other person will only be able to view')).toBeOnTheScreen();
  });

  it('reports a failed purchase', async () => {
    const { user } = await renderApp({
      url: '/plan',
      prepare: ({ billing }) => billing.setPurchaseOutcome('failed'),
    });

    await user.press(await screen.findByRole('button', { name: 'Choose Single store' }));

    expect(await screen.findByText(/purchase didn’t go through/)).toBeOnTheScreen();
  });

  it('points to Restore when the server misses a purchase', async () => {
    const { user, server } = await renderApp({ url: '/plan' });
    server.intercept = ({ path }) =>
      path === '/subscription/verify' ? buildProblem(503, 'service_unavailable') : undefined;

    await user.press(await screen.findByRole('button', { name: 'Choose Single store' }));

    expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen();
  });

  it('saves the single plan’s main location', async () => {
    const harbour = buildLocation({ name: 'Harbour' });
    const rows = { shops: [buildShop({ plan: 'single' })], locations: [harbour] };
    const { user, server } = await renderApp({ url: '/plan', rows });

    await user.press(await screen.findByRole('button', { name: /Main location/ }));
    await user.press(await screen.findByRole('radio', { name: /Harbour/ }));

    await waitFor(() =>
      expect(server.pushedChanges).toMatchObject([{ payload: { primaryLocationId: harbour.id } }]),
    );
  });
});

describe('shop details', () => {
  it('pushes only the edited field, normalized', async () => {
    const { user, server } = await renderApp({ url: '/settings/shop' });

    await user.paste(await screen.findByLabelText('SKU prefix'), ' sec ');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() =>
      expect(server.pushedChanges.map(({ payload }) => payload)).toEqual([{ skuPrefix: 'SEC' }]),
    );
  });

  it('fixes the currency once an item exists', async () => {
    await renderApp({ url: '/settings/shop', rows: { items: [buildItem()] } });

    expect(await screen.findByRole('button', { name: /Currency/ })).toBeDisabled();
  });
});

describe('VAT settings', () => {
  it('saves scheme and rate', async () => {
    const { pressButton, chooseOption, user } = await renderApp({ url: '/settings' });
    await pressButton(/No VAT/);
    await chooseOption(/^Standard/);
    await user.type(screen.getByLabelText('VAT rate'), '20');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Standard' })).toBeOnTheScreen();
  });

  it('is closed to staff', async () => {
    await renderApp({ url: '/settings/vat', rows: STAFF });
    expect(await screen.findByText('Only for owners')).toBeOnTheScreen();
  });
});

describe('screens that need the server', () => {
  it('say so offline', async () => {
    await renderApp({ url: '/team', prepare: ({ network }) => network.setOnline(false) });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('load when the connection returns', async () => {
    const { adapters, server } = await renderApp({
      url: '/settings/support',
      prepare: ({ network }) => network.setOnline(false),
    });
    const body = { supportEmail: 'help@relot.example' };
    server.intercept = ({ path }) => (path === '/config' ? { status: 200, body } : undefined);
    await screen.findByText('You’re offline');

    act(() => adapters.network.setOnline(true));

    expect(await screen.findByText('help@relot.example')).toBeOnTheScreen();
  });

  it('show a failed backup', async () => {
    const status = {
      lastSucceededAt: null,
      lastFailedAt: '2027-03-15T02:00:00.000Z',
      retentionDays: 30,
    };
    await openRowWithReply(/Backups/, '/backups/status', status);

    expect(await screen.findByText('The last backup failed')).toBeOnTheScreen();
  });

  it('show a backup older than two days as overdue', async () => {
    const status = {
      lastSucceededAt: '2027-03-12T02:00:00.000Z',
      lastFailedAt: null,
      retentionDays: 30,
    };
    await openRowWithReply(/Backups/, '/backups/status', status);

    expect(await screen.findByText('The backup is overdue')).toBeOnTheScreen();
  });

  it.each([
    ['network', 'mailto:help@relot.example?subject=%5BPriority%5D%20Relot'],
    ['single', 'mailto:help@relot.example?subject=Relot'],
  ] as const)('address support on the %s plan as %s', async (plan, expectedPrefix) => {
    const config = { supportEmail: 'help@relot.example' };
    const rows = { shops: [buildShop({ plan })] };
    const { user, adapters } = await openRowWithReply(/Contact support/, '/config', config, rows);

    await user.press(await screen.findByRole('button', { name: 'Write an email' }));

    expect(adapters.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedPrefix));
  });

  it('offer the address to copy when no mail app is set up', async () => {
    const config = { supportEmail: 'help@relot.example' };
    const { pressButton, adapters } = await openRowWithReply(/Contact support/, '/config', config);
    jest.mocked(adapters.links.openUrl).mockRejectedValue(new Error('No handler for mailto:'));

    await pressButton('Write an email');

    expect(await screen.findByText(/^No mail app is set up/)).toBeOnTheScreen();
  });
});

describe('deleting one’s account', () => {
  it('asks the only owner to hand the shop over first', async () => {
    const { user } = await renderApp({ url: '/settings' });

    await user.press(await screen.findByRole('button', { name: 'Delete my account' }));

    expect(await screen.findByText('You’re the only owner')).toBeOnTheScreen();
  });
});
