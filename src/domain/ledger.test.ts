import { buildConsignorAdjustment, buildPayout, buildSaleLine } from '../../tests/helpers/builders';
import { listOpenEntries, type Ledger, type LedgerLine } from './ledger';
import { draftPayout } from './payout';

const coat = buildSaleLine({
  titleSnapshot: 'Coat',
  skuSnapshot: 'VIN-A0001',
  businessDate: '2027-03-05',
  priceCents: 10000,
  commissionPct: 40,
  consignorShareCents: 6000,
});
const dress = buildSaleLine({
  titleSnapshot: 'Dress',
  skuSnapshot: 'VIN-A0002',
  businessDate: '2027-04-10',
  priceCents: 15000,
  commissionPct: 40,
  consignorShareCents: 9000,
});

function createLedger(...lines: LedgerLine[]): Ledger {
  return { lines, adjustments: [], payouts: [] };
}

function addPayout(ledger: Ledger, periodTo = '2027-04-30'): Ledger {
  return { ...ledger, payouts: [...ledger.payouts, buildPayout(draftPayout(ledger, periodTo))] };
}

function repeatLastPayout(ledger: Ledger): Ledger {
  const repeated = { ...ledger.payouts.at(-1)!, id: buildPayout().id };
  return { ...ledger, payouts: [...ledger.payouts, repeated] };
}

function voidFirstPayout(ledger: Ledger): Ledger {
  const { id: payoutId, amountCents } = ledger.payouts[0]!;
  return { ...ledger, adjustments: [buildConsignorAdjustment({ payoutId, amountCents })] };
}

function summarizeOpenEntries(ledger: Ledger) {
  return listOpenEntries(ledger).map(({ title, amountCents, reason }) =>
    [title, amountCents, reason].join(' ').trim(),
  );
}

const paidCoat = addPayout(createLedger(coat));

describe('listOpenEntries', () => {
  it('lists unpaid lines, oldest first', () => {
    expect(summarizeOpenEntries(createLedger(dress, coat))).toEqual(['Coat 6000', 'Dress 9000']);
  });

  it('omits a paid line', () => {
    expect(summarizeOpenEntries(paidCoat)).toEqual([]);
  });

  it('omits a line in open conflict', () => {
    expect(summarizeOpenEntries(createLedger({ ...coat, conflictStatus: 'open' }))).toEqual([]);
  });

  it('lists a share of zero until a payout has named it', () => {
    const ledger = createLedger({ ...coat, consignorShareCents: 0 }, dress);
    expect(summarizeOpenEntries(ledger)).toEqual(['Coat 0', 'Dress 9000']);
    expect(summarizeOpenEntries(addPayout(ledger))).toEqual([]);
  });

  it.each([
    ['refunded', [{ ...coat, refunded: true }], ['Coat -6000 refunded']],
    ['found in conflict', [{ ...coat, conflictStatus: 'open' }], ['Coat -6000 conflict']],
    ['kept, or reassigned to another consignor', [], ['Coat -6000 conflict']],
    [
      'reassigned to another item with another share',
      [{ ...coat, skuSnapshot: 'VIN-A0003', consignorShareCents: 7000 }],
      ['Coat -6000 conflict', 'Coat 7000'],
    ],
    [
      'reassigned to another item with the same share',
      [{ ...coat, skuSnapshot: 'VIN-A0003' }],
      ['Coat -6000 conflict', 'Coat 6000'],
    ],
  ])('corrects a paid line that is then %s', (_event, lines, expectedEntries) => {
    expect(summarizeOpenEntries({ ...paidCoat, lines })).toEqual(expectedEntries);
  });

  it('reverses a refunded line only once', () => {
    const ledger = addPayout({ ...paidCoat, lines: [{ ...coat, refunded: true }, dress] });
    expect(summarizeOpenEntries(ledger)).toEqual([]);
  });

  it('reopens the lines of a voided payout, without an entry for the void', () => {
    expect(summarizeOpenEntries(voidFirstPayout(paidCoat))).toEqual(['Coat 6000']);
  });

  it('restores a reversal when the payout that it corrected is voided', () => {
    const ledger = addPayout({ ...paidCoat, lines: [{ ...coat, refunded: true }, dress] });
    expect(summarizeOpenEntries(voidFirstPayout(ledger))).toEqual(['Coat 6000 restored']);
  });

  it('reverses a line that was paid twice', () => {
    expect(summarizeOpenEntries(repeatLastPayout(paidCoat))).toEqual(['Coat -6000 duplicate']);
  });

  it('returns a deduction that was made twice', () => {
    const adjustments = [buildConsignorAdjustment({ reason: 'Cleaning', amountCents: -800 })];
    const ledger = repeatLastPayout(addPayout({ ...createLedger(coat), adjustments }));
    expect(summarizeOpenEntries(ledger)).toEqual([
      'Coat -6000 duplicate',
      'Cleaning 800 duplicate',
    ]);
  });

  it('settles the lines of a payout that has only lineIds', () => {
    const payouts = [buildPayout({ lineIds: [coat.id], amountCents: 6000 })];
    expect(summarizeOpenEntries({ ...createLedger(coat, dress), payouts })).toEqual(['Dress 9000']);
  });

  it('carries the difference when such a payout does not match its lines', () => {
    const payouts = [buildPayout({ lineIds: [coat.id], amountCents: 5000 })];
    expect(listOpenEntries({ ...createLedger(coat), payouts })).toMatchObject([
      { amountCents: 1000 },
    ]);
  });
});

describe('draftPayout', () => {
  it('includes periodTo and nothing later', () => {
    expect(draftPayout(createLedger(coat, dress), '2027-03-05')).toMatchObject({
      amountCents: 6000,
      lineIds: [coat.id],
    });
  });

  it('deducts a refunded line that was sold after periodTo but is paid already', () => {
    const ledger = {
      ...addPayout(createLedger(dress)),
      lines: [coat, { ...dress, refunded: true }],
    };
    expect(draftPayout(ledger, '2027-03-31').amountCents).toBe(-3000);
  });

  it('starts the first period at the first entry', () => {
    expect(draftPayout(createLedger(coat, dress), '2027-04-30').periodFrom).toBe('2027-03-05');
  });

  it('starts a period on the day after the previous one', () => {
    const ledger = addPayout(createLedger(coat, dress), '2027-03-31');
    expect(draftPayout(ledger, '2027-04-30').periodFrom).toBe('2027-04-01');
  });

  it('extends the period back to a sale that synced late', () => {
    const ledger = { ...addPayout(createLedger(dress)), lines: [coat, dress] };
    expect(draftPayout(ledger, '2027-05-31')).toMatchObject({
      periodFrom: '2027-03-05',
      amountCents: 6000,
    });
  });
});
