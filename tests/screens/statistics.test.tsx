import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildCategory,
  buildItem,
  buildLocation,
  buildMember,
  buildShop,
} from '../helpers/builders';
import { renderApp } from '../helpers/renderApp';
import { buildDatedSaleRows, mergeRows } from '../helpers/saleRows';

const category = buildCategory();
const branch = buildLocation({ name: 'Market stall' });
const ROWS = {
  ...mergeRows(
    buildDatedSaleRows('2027-02-10', [{ priceCents: 5000, refundDate: '2027-03-02' }]),
    buildDatedSaleRows('2027-02-20', [{ priceCents: 90_000 }]),
    buildDatedSaleRows('2027-03-01', [
      { titleSnapshot: 'Parka', priceCents: 8000, categoryId: category.id },
    ]),
    buildDatedSaleRows('2027-03-15', [{ titleSnapshot: 'Vase', priceCents: 3000 }], {
      locationId: branch.id,
    }),
  ),
  categories: [category],
};

async function findChart() {
  const chart = await screen.findByRole('slider', { name: 'Revenue chart' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 350 } } });
  return chart;
}

function fireGesture(testId: string, events: { x: number }[]) {
  return act(() => Promise.resolve(fireGestureHandler(getByGestureTestId(testId), events)));
}

describe('statistics', () => {
  it('compares a running month with the same part of the month before', async () => {
    await renderApp({ url: '/statistics', rows: ROWS });
    expect(await screen.findByText('€50.00 by this time last month')).toBeOnTheScreen();
    expect(screen.getByText('+20%')).toBeOnTheScreen();
  });

  it('offers no period after the running one', async () => {
    await renderApp({ url: '/statistics' });
    expect(await screen.findByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  it('shows the figures of a tapped point', async () => {
    await renderApp({ url: '/statistics', rows: ROWS });
    await findChart();
    await fireGesture('chart-tap', [{ x: 0 }]);
    expect(await screen.findByText(/1 Mar · 1 sale/)).toBeOnTheScreen();
  });

  it('stops a drag at today', async () => {
    await renderApp({ url: '/statistics', rows: ROWS });
    await findChart();
    await fireGesture('chart-drag', [{ x: 50 }, { x: 60 }, { x: 349 }]);
    expect(await screen.findByText(/15 Mar · 1 sale/)).toBeOnTheScreen();
  });

  it('reads the next point to a screen reader', async () => {
    await renderApp({ url: '/statistics', rows: ROWS });
    const chart = await findChart();
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({
      text: /^-€50.00, .*2 Mar · 0\ssales, €50.00 refunded/,
    });
  });

  it('opens the lines behind a category', async () => {
    const { user } = await renderApp({ url: '/statistics', rows: ROWS });
    await user.press(await screen.findByRole('button', { name: 'Jackets, €80.00' }));
    expect(await screen.findByText('Parka')).toBeOnTheScreen();
  });

  it('opens the sales behind a payment method', async () => {
    const { user } = await renderApp({ url: '/statistics', rows: ROWS });
    await user.press(await screen.findByRole('button', { name: 'Cash, €60.00' }));
    expect(await screen.findByText('Vase')).toBeOnTheScreen();
  });

  it('opens the items of an age', async () => {
    const items = [buildItem({ intakeDate: '2027-02-01' })];
    const { user } = await renderApp({ url: '/statistics', rows: { items } });
    await user.press(await screen.findByRole('button', { name: '31–60 days, 1 item, €25' }));
    expect(await screen.findByText('42 days in stock')).toBeOnTheScreen();
  });

  it('filters by location', async () => {
    const { user } = await renderApp({
      url: '/statistics',
      rows: { ...ROWS, locations: [branch] },
    });
    await user.press(await screen.findByRole('button', { name: 'Location' }));
    await user.press(await screen.findByRole('radio', { name: 'Market stall' }));
    expect(await screen.findByRole('button', { name: 'Cash, €30.00' })).toBeOnTheScreen();
  });

  it('takes a custom start date', async () => {
    const { user } = await renderApp({ url: '/statistics', rows: ROWS });
    await user.press(await screen.findByRole('radio', { name: 'Custom' }));
    await user.press(screen.getByRole('button', { name: /^From/ }));
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-02-15');
    expect(await screen.findByRole('button', { name: 'Cash, €960.00' })).toBeOnTheScreen();
  });

  it.each(['from=2027-02-30&to=2027-03-01', 'from=2027-02-01&to=9999-01-01'])(
    'falls back to this month for a link with %s',
    async (range) => {
      await renderApp({ url: `/statistics?kind=custom&${range}` });
      expect(await screen.findByText('March 2027')).toBeOnTheScreen();
    },
  );

  it('works offline after the plan has expired', async () => {
    await renderApp({
      url: '/statistics',
      rows: { ...ROWS, shops: [buildShop({ plan: 'expired' })] },
      prepare: ({ network }) => network.setOnline(false),
    });
    expect(await screen.findByRole('button', { name: 'Cash, €60.00' })).toBeOnTheScreen();
  });
});

it.each(['/statistics', '/statistics/earnings', '/export'])(
  'keeps staff out of %s',
  async (url) => {
    await renderApp({ url, rows: { members: [buildMember({ role: 'staff' })] } });
    expect(await screen.findByText('Only for owners')).toBeOnTheScreen();
  },
);

describe('export', () => {
  const FEBRUARY_URL = '/export?kind=month&from=2027-02-01&to=2027-02-28';

  it('presets semicolons where the decimal separator is a comma', async () => {
    const { user, adapters } = await renderApp({
      url: '/export',
      rows: ROWS,
      prepare: ({ device }) => Object.assign(device, { decimalSeparator: ',' }),
    });
    await user.press(await screen.findByRole('button', { name: 'Export CSV' }));
    await waitFor(() => expect(adapters.sharing.sharedFiles[0]?.text).toContain(';Parka;80,00;'));
  });

  it('exports the items of all periods on request', async () => {
    const items = [
      buildItem({ intakeDate: '2020-01-01', status: 'removed', removedDate: '2020-02-01' }),
    ];
    const { user } = await renderApp({ url: '/export', rows: { items } });
    await user.press(await screen.findByRole('button', { name: /^Data/ }));
    await user.press(await screen.findByRole('radio', { name: /^Items/ }));
    await user.press(await screen.findByRole('switch', { name: /^All items/ }));
    expect(await screen.findByText('relot-items-all.csv')).toBeOnTheScreen();
  });

  it('names only the device that has not synced since the period ended in the shop’s zone', async () => {
    const { user, server } = await renderApp({ url: '/more' });
    const device = { memberName: 'Sam', isCurrent: false, signedInAt: '2027-01-01T10:00:00.000Z' };
    const devices = [
      { ...device, name: 'Old tablet', lastSyncedAt: '2027-02-28T22:59:00.000Z' },
      { ...device, name: 'Counter', lastSyncedAt: '2027-02-28T23:01:00.000Z' },
    ];
    server.intercept = ({ path, body }) =>
      path === '/devices' && !body.id ? { status: 200, body: { devices } } : undefined;
    await user.press(await screen.findByRole('button', { name: 'Export' }));
    await user.press(await screen.findByRole('button', { name: 'Previous period' }));
    expect(
      await screen.findByText('1 device hasn’t synced since the period ended'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Sam · Old tablet/)).toBeOnTheScreen();
  });

  it('says offline that other devices could not be checked', async () => {
    await renderApp({ url: FEBRUARY_URL, prepare: ({ network }) => network.setOnline(false) });
    expect(await screen.findByText('Other devices couldn’t be checked')).toBeOnTheScreen();
  });

  it('points out margin-scheme lines without a cost', async () => {
    const rows = buildDatedSaleRows('2027-03-01', [
      { vatScheme: 'margin', vatRatePct: 20, vatCents: 417 },
    ]);
    await renderApp({ url: '/export', rows });
    expect(await screen.findByText('1 line had no cost')).toBeOnTheScreen();
  });

  it('mentions no VAT to a shop without it', async () => {
    const { user } = await renderApp({ url: '/export', rows: ROWS });
    await screen.findByText('2 rows');
    await user.press(screen.getByRole('button', { name: /^Data/ }));
    await screen.findByRole('radio', { name: /^Refunds/ });
    expect(screen.queryByText(/VAT/)).toBeNull();
  });

  it('says when the file could not be written', async () => {
    const { user, adapters } = await renderApp({ url: '/export' });
    jest.spyOn(adapters.files, 'writeTemporaryText').mockRejectedValue(new Error('ENOSPC'));
    await user.press(await screen.findByRole('button', { name: 'Export CSV' }));
    expect(await screen.findByText(/couldn’t be exported/)).toBeOnTheScreen();
  });

  it('shares nothing after a cancellation', async () => {
    const { user, adapters } = await renderApp({ url: '/export' });
    let finishWriting = (_uri: string) => {};
    jest
      .spyOn(adapters.files, 'writeTemporaryText')
      .mockReturnValue(new Promise((resolve) => (finishWriting = resolve)));
    const shareFile = jest.spyOn(adapters.sharing, 'shareFile');
    await user.press(await screen.findByRole('button', { name: 'Export CSV' }));
    await user.press(await screen.findByRole('button', { name: 'Cancel' }));
    finishWriting('file:///partial.csv');
    await screen.findByRole('button', { name: 'Export CSV', busy: false });
    expect(shareFile).not.toHaveBeenCalled();
  });
});
