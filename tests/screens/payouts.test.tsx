import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SyncedRows } from '@/db/syncedTables';
import { draftPayout } from '@/domain/payout';
import { setLanguage, t } from '@/i18n';

import {
  buildConsignor,
  buildConsignorAdjustment,
  buildMember,
  buildPayout,
  buildSaleLine,
  buildShop,
  TEST_DATE,
} from '../helpers/builders';
import { onTestFinished } from '../helpers/cleanup';
import { renderOffline } from '../helpers/renderApp';

const SHOP_IBAN = 'DE89370400440532013000';
const claire = buildConsignor({ name: 'Claire Martin', iban: 'FR1420041010050500013M02606' });
const omar = buildConsignor({ name: 'Omar Haddad' });
const share = { priceCents: 10000, commissionPct: 40, consignorShareCents: 6000 };
const coat = buildSaleLine({ ...share, consignorId: claire.id, businessDate: '2027-02-10' });
const dress = buildSaleLine({ ...share, consignorId: claire.id });
const lamp = buildSaleLine({ ...share, consignorId: omar.id });
const coatPayout = buildPayout({
  ...draftPayout({ lines: [coat], adjustments: [], payouts: [] }, TEST_DATE),
  consignorId: claire.id,
  iban: claire.iban,
});
const duplicatePayout = { ...coatPayout, id: buildPayout().id, duplicateOfPayoutId: coatPayout.id };

const RECORD_URL = `/payouts/new?consignorId=${claire.id}`;
const STATEMENT_URL = `/payouts/${coatPayout.id}`;

/** Renders offline, since payouts need no connection. */
function openScreen(url: string, rows: SyncedRows = {}) {
  return renderOffline(url, {
    consignors: [claire, omar],
    saleLines: [coat, dress, lamp],
    ...rows,
  });
}

describe('Payouts', () => {
  it('lists everyone who is due, and the total', async () => {
    await openScreen('/payouts');
    expect(await screen.findByRole('button', { name: 'Claire Martin' })).toHaveTextContent(
      /€120\.00/,
    );
    expect(screen.getByRole('button', { name: 'Omar Haddad' })).toHaveTextContent(/€60\.00/);
    expect(screen.getByText('€180.00')).toBeVisible();
  });

  it('is closed to staff', async () => {
    await openScreen('/payouts', { members: [buildMember({ role: 'staff' })] });
    expect(await screen.findByText('Only for owners')).toBeVisible();
  });

  it('asks about a payout that was recorded twice until the owner keeps both', async () => {
    const { pressButton } = await openScreen('/payouts', {
      payouts: [coatPayout, duplicatePayout],
    });
    await pressButton(/A payout was recorded twice/);
    await pressButton('Both were paid');
    await waitFor(() => expect(screen.queryByText('A payout was recorded twice')).toBeNull());
  });
});

describe('Record payout', () => {
  it('pays up to periodTo and opens the statement', async () => {
    const { pressButton } = await openScreen(RECORD_URL);
    await pressButton(/Sales up to and including/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-02-28');
    await screen.findByText('€60.00 from after this date stays for the next payout.');
    await pressButton('Record payout €60.00');
    expect(await screen.findByText('Paid to Claire Martin')).toBeVisible();
  });

  it('pays once after a double tap', async () => {
    await openScreen(RECORD_URL);
    const button = await screen.findByRole('button', { name: 'Record payout €120.00' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Paid to Claire Martin');
    expect(
      await screen.findByText(/1 unsynced change$/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("keeps this device's language for the statement", async () => {
    const { pressButton, adapters } = await openScreen(RECORD_URL);
    await pressButton('Record payout €120.00');
    await screen.findByText('Paid to Claire Martin');
    act(() => setLanguage('de'));
    onTestFinished(() => act(() => setLanguage('en')));
    await pressButton(t('documents.sharePdf'));
    await waitFor(() => expect(adapters.sharing.sharedFiles[0]?.text).toContain('Amount paid'));
  });

  it('shows a failed save and stays open', async () => {
    const { pressButton, adapters } = await openScreen(RECORD_URL);
    await screen.findByText('Pay Claire Martin');
    adapters.databases.failNextWrite();
    await pressButton('Record payout €120.00');
    expect(await screen.findByText(/couldn’t be saved/)).toBeVisible();
  });

  it('explains a negative balance and offers no payout', async () => {
    await openScreen(RECORD_URL, {
      saleLines: [{ ...coat, refunded: true }],
      payouts: [coatPayout],
    });
    expect(await screen.findByText(/come to €60\.00 more than was earned/)).toBeVisible();
    expect(screen.getByText('Refunded after payout')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Record payout .*€/ })).toBeNull();
  });

  it('deducts one adjustment after another', async () => {
    const { pressButton, user } = await openScreen(RECORD_URL);
    for (const expectedLabel of ['Record payout €111.50', 'Record payout €103.00']) {
      await pressButton('Adjust');
      await user.press(await screen.findByRole('radio', { name: 'Deduct' }));
      await user.type(screen.getByLabelText('Amount'), '8,50');
      await user.type(screen.getByLabelText('Reason'), 'Cleaning');
      await pressButton('Save adjustment');
      await waitFor(() => expect(screen.queryByText('Adjust balance')).toBeNull());
      expect(await screen.findByRole('button', { name: expectedLabel })).toBeVisible();
    }
  });
});

describe('Statement', () => {
  it('is shared as a PDF', async () => {
    const { pressButton, adapters } = await openScreen(STATEMENT_URL, { payouts: [coatPayout] });
    await pressButton('Share PDF');
    await waitFor(() =>
      expect(adapters.sharing.sharedFiles).toMatchObject([
        {
          fileName: 'Statement 2027-03-15 Claire Martin.pdf',
          text: expect.stringContaining('€60.00'),
        },
      ]),
    );
  });

  it('is printed in the formats of the device that recorded it', async () => {
    const payouts = [{ ...coatPayout, localization: { language: 'en', locale: 'de-DE' } }];
    const { pressButton, adapters } = await openScreen(STATEMENT_URL, { payouts });
    await pressButton('Share PDF');
    await waitFor(() => expect(adapters.sharing.sharedFiles[0]?.text).toMatch(/60,00\s€/));
  });

  it('is voided after a confirmation, and then offers no transfer', async () => {
    const { pressButton } = await openScreen(STATEMENT_URL, { payouts: [coatPayout] });
    await pressButton('More actions');
    await pressButton(/For a payout that was recorded but not paid/);
    await screen.findByText('Void this payout?');
    await pressButton('Void payout');
    expect(await screen.findByText(/^Voided on/)).toBeVisible();
    expect(screen.queryByText('Pay with your banking app')).toBeNull();
  });

  it('tells a read-only owner about the plan instead of asking to void', async () => {
    const members = [buildMember({ isReadOnly: true })];
    const { pressButton } = await openScreen(STATEMENT_URL, { members, payouts: [coatPayout] });
    await pressButton('More actions');
    await pressButton(/For a payout that was recorded but not paid/);
    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });

  it('shows the QR code of a transfer, with details to copy', async () => {
    const { pressButton, adapters } = await openScreen(STATEMENT_URL, { payouts: [coatPayout] });
    await pressButton(/Pay with your banking app/);
    await screen.findByLabelText('QR code for the transfer to Claire Martin');
    await pressButton('Copy IBAN');
    await screen.findByText('IBAN copied');
    expect(adapters.clipboard.copyText).toHaveBeenCalledWith(claire.iban);
  });
});

describe('Bank payouts', () => {
  const shops = [buildShop({ iban: SHOP_IBAN })];
  const batchId = buildPayout().id;
  const batchFields = {
    batchId,
    batch: { debtorIban: SHOP_IBAN, debtorBic: null, payoutCount: 1 },
  };

  it("asks for the shop's IBAN first, and accepts it as typed", async () => {
    const { pressButton, user } = await openScreen('/payouts/bank');
    await pressButton('Add your IBAN');
    await user.type(await screen.findByLabelText('IBAN'), 'de89 37040044 0532013000');
    await pressButton('Save');
    expect(await screen.findByText('DE89 3704 0044 0532 0130 00')).toBeVisible();
  });

  it('lists a consignor without an IBAN', async () => {
    await openScreen('/payouts/bank', { shops });
    expect(await screen.findByRole('button', { name: 'Omar Haddad' })).toHaveTextContent(/No IBAN/);
  });

  it('records nobody who is deselected', async () => {
    const { user } = await openScreen('/payouts/bank', { shops });
    await user.press(await screen.findByRole('checkbox', { name: /Claire Martin/ }));
    expect(screen.getByRole('button', { name: 'Record 0 payouts €0.00' })).toBeDisabled();
  });

  it('records the payouts and shares the same file twice', async () => {
    const { pressButton, adapters } = await openScreen('/payouts/bank', { shops });
    const { sharedFiles } = adapters.sharing;
    await pressButton('Record 1 payout €120.00');
    await pressButton('Record payouts');
    for (const fileCount of [1, 2]) {
      await pressButton('Share file');
      await waitFor(() => expect(sharedFiles).toHaveLength(fileCount));
    }
    expect(sharedFiles[0]?.text).toContain('<InstdAmt Ccy="EUR">120.00</InstdAmt>');
    expect(sharedFiles[1]?.text).toBe(sharedFiles[0]?.text);
  });

  it('withholds a file while one of its payouts is an undecided duplicate', async () => {
    const payouts = [coatPayout, { ...duplicatePayout, ...batchFields }];
    await openScreen(`/payouts/batches/${batchId}`, { shops, payouts });
    await screen.findByText('Decide the double payout first');
    expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();
  });

  it('withholds a file once one of its payouts is voided', async () => {
    const batch = { ...batchFields.batch, payoutCount: 2 };
    const payouts = [coatPayout, buildPayout()].map((payout) => ({ ...payout, batchId, batch }));
    const consignorAdjustments = [buildConsignorAdjustment({ payoutId: coatPayout.id })];
    await openScreen(`/payouts/batches/${batchId}`, { shops, payouts, consignorAdjustments });
    await screen.findByText('This file can’t be shared any more');
    expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();
  });

  it('offers the amounts of a voided file for a new one', async () => {
    const payouts = [{ ...coatPayout, ...batchFields }];
    const { pressButton } = await openScreen(`/payouts/batches/${batchId}`, { shops, payouts });
    await pressButton('Void all');
    await pressButton('Void payouts');
    await pressButton('Make a new file');
    expect(await screen.findByRole('button', { name: 'Record 1 payout €120.00' })).toBeVisible();
  });
});
