import { screen, waitFor } from '@testing-library/react-native';

import type { SyncedRows } from '@/db/syncedTables';

import {
  buildConsignor,
  buildConsignorAdjustment,
  buildContract,
  buildItem,
  buildMember,
  buildShop,
  TEST_DATE,
} from '../helpers/builders';
import { buildSignedContract } from '../helpers/contracts';
import { renderApp } from '../helpers/renderApp';

const consignor = buildConsignor({ phone: '+33 4 72 00', email: 'claire@example.com' });
const consignorId = consignor.id;
const consignorUrl = `/consignors/${consignorId}`;
const consignorAdjustments = [buildConsignorAdjustment({ consignorId, amountCents: 6000 })];

async function openRoute(url: string, rows: SyncedRows = {}) {
  const app = await renderApp({ url, rows: { consignors: [consignor], ...rows } });
  return {
    ...app,
    expectPushed: (changes: object[]) =>
      waitFor(() => expect(app.server.pushedChanges).toMatchObject(changes)),
  };
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it.each([
  '/consignors',
  '/consignors/new',
  '/consignors/1',
  '/consignors/1/edit',
  '/consignors/1/intake',
  '/contracts',
  '/contracts/new',
  '/contracts/1',
  '/contracts/1/edit',
  '/contracts/1/unsold',
  '/settings/contract-terms',
])('keeps staff out of %s', async (url) => {
  await openRoute(url, { members: [buildMember({ role: 'staff' })] });
  await expectText('Only for owners');
});

describe('consignors', () => {
  it('are listed with their balance', async () => {
    await openRoute('/consignors', { consignorAdjustments });
    expect(await screen.findByRole('button', { name: /Claire Martin/ })).toHaveTextContent(
      /€60\.00/,
    );
  });

  it('are called from their page', async () => {
    const { pressButton, adapters } = await openRoute(consignorUrl);
    await pressButton('Call Claire Martin');
    expect(adapters.links.openUrl).toHaveBeenCalledWith('tel:+3347200');
  });

  it('show a message when no app handles the email link', async () => {
    const { pressButton, adapters } = await openRoute(consignorUrl);
    adapters.links.openUrl.mockRejectedValue(new Error('no handler for mailto'));
    await pressButton('Write to Claire Martin');
    await expectText('No app on this device could open claire@example.com.');
  });

  it('are duplicated only after a confirmation', async () => {
    const { pressButton, fillFields, server, expectPushed } = await openRoute('/consignors/new');
    await fillFields({ Name: 'claire  MARTIN' });
    await expectText('You already have a consignor called Claire Martin');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Save anyway' });
    expect(server.pushedChanges).toEqual([]);
    await pressButton('Save anyway');
    await expectPushed([{ entity: 'consignor', op: 'create' }]);
  });

  it('save an IBAN in its electronic form', async () => {
    const { pressButton, fillFields, expectPushed } = await openRoute(`${consignorUrl}/edit`);
    await fillFields({ IBAN: 'de89 3704 0044 0532 0130 00' });
    await pressButton('Save');
    await expectPushed([{ payload: { iban: 'DE89370400440532013000' } }]);
  });

  it.each([
    [{ consignorAdjustments }, '€60.00 is still due', /still in the shop/],
    [{ items: [buildItem({ consignorId })] }, '1 item is still in the shop', /still due/],
  ])('name only the reason that blocks a deletion (%#)', async (rows, reason, otherReason) => {
    const { pressButton } = await openRoute(`${consignorUrl}/edit`, rows);
    await pressButton('Delete consignor');
    await expectText(reason);
    expect(screen.queryByText(otherReason)).toBeNull();
  });

  it('have a long name shortened in the deletion question', async () => {
    const consignors = [{ ...consignor, name: 'Maximiliane Freifrau von und zu Hohenberg' }];
    const { pressButton } = await openRoute(`${consignorUrl}/edit`, { consignors });
    await pressButton('Delete consignor');
    await expectText('Delete Maximiliane Freifrau von und…?');
  });

  it('return to the list after a deletion', async () => {
    const { pressButton } = await openRoute(`${consignorUrl}/edit`);
    await pressButton('Delete consignor');
    await pressButton('Delete');
    await expectText('No consignors yet');
  });
});

it('leads an intake from the first item to the labels', async () => {
  const { pressButton, fillFields } = await openRoute(consignorUrl);
  await pressButton('Start drop-off');
  await fillFields({ Title: 'Wool coat' });
  await fillFields({ Price: '100' });
  await pressButton('Save, finish');
  await pressButton('Make contract');
  await pressButton('Save and preview');
  await expectText('Share €60.00');
  await pressButton('Mark signed');
  await pressButton('Yes, it’s signed');
  await pressButton('Print labels');
  expect(await screen.findByRole('heading', { name: 'Print labels' })).toBeOnTheScreen();
});

it('resumes an intake at the items that have no contract', async () => {
  const { pressButton } = await openRoute(consignorUrl, { items: [buildItem({ consignorId })] });
  await screen.findByText('In stock');
  await pressButton('Start drop-off');
  await expectText('1 item without a contract');
});

describe('going back in an intake', () => {
  async function openContractForm() {
    const app = await openRoute(consignorUrl, { items: [buildItem({ consignorId })] });
    await screen.findByText('In stock');
    await app.pressButton('Start drop-off');
    await app.pressButton('Make contract');
    await screen.findByRole('button', { name: 'Save and preview' });
    return app;
  }

  it('leads from the contract form to the items', async () => {
    const { pressButton } = await openContractForm();
    await pressButton(/^(Back|Close)/);
    await expectText('1 item without a contract');
  });

  it('leads from the saved contract to the consignor', async () => {
    const { pressButton, fillFields } = await openContractForm();
    await fillFields({ Commission: '35' });
    await pressButton('Save and preview');
    await screen.findByRole('button', { name: 'Mark signed' });
    await pressButton(/^Back/);
    expect(await screen.findByRole('button', { name: 'Start drop-off' })).toBeOnTheScreen();
  });
});

describe('a draft contract', () => {
  const item = buildItem({ consignorId, commissionPct: 40 });
  const draft = buildContract({ consignorId, itemIds: [item.id] });
  const rows = { items: [item], contracts: [draft] };

  it('needs at least one item', async () => {
    const { pressButton } = await openRoute(`/contracts/${draft.id}/edit`, rows);
    await pressButton('Select none');
    await pressButton('Save and preview');
    await expectText('Select at least one item.');
  });

  it('keeps the commission of an item that has a rate of its own', async () => {
    const { pressButton, fillFields, expectPushed } = await openRoute(
      `/contracts/${draft.id}/edit`,
      { ...rows, items: [{ ...item, commissionPct: 25 }] },
    );
    await fillFields({ Commission: '35' });
    await pressButton('Save and preview');
    await expectPushed([{ entity: 'contract', payload: { commissionPct: 35 } }]);
  });

  it('applies a changed commission to its items', async () => {
    const { pressButton, fillFields, expectPushed } = await openRoute(
      `/contracts/${draft.id}/edit`,
      rows,
    );
    await fillFields({ Commission: '35' });
    await pressButton('Save and preview');
    await expectPushed([
      { entity: 'item', payload: { commissionPct: 35 } },
      { entity: 'contract', payload: { commissionPct: 35 } },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    const { pressButton, expectPushed } = await openRoute(`/contracts/${draft.id}`, rows);
    await pressButton('More actions');
    await pressButton('Delete draft');
    await pressButton('Delete');
    await expectPushed([{ entity: 'contract', op: 'delete' }]);
  });
});

describe('an expired contract', () => {
  const { contract, items } = buildSignedContract(
    consignor,
    [{ title: 'Coat' }, { title: 'Hat' }],
    {
      endDate: TEST_DATE,
      unsoldRule: 'donate',
    },
  );
  const rows = { items, contracts: [contract] };

  it('opens from the Dashboard', async () => {
    const { pressButton } = await openRoute('/', rows);
    await pressButton('1 contract expired');
    await pressButton(/C-Z0001/);
    await expectText('2 items are unsold');
  });

  it('closes when its rule is applied to all items', async () => {
    const { pressButton } = await openRoute(`/contracts/${contract.id}/unsold`, rows);
    await pressButton('Donate 2 items');
    await pressButton('Donate');
    await expectText('Contract closed');
  });

  it('selects the remaining items after a partial decision', async () => {
    const { pressButton, pressControl, chooseOption } = await openRoute(
      `/contracts/${contract.id}/unsold`,
      rows,
    );
    await chooseOption('Reduce price');
    await pressControl('checkbox', /Hat/);
    await pressButton('Reduce 1 price');
    await pressButton('Reduce price');
    await expectText('1 of 1 selected');
  });
});

it('restores the default contract terms', async () => {
  const shops = [buildShop({ contractTerms: 'Our terms' })];
  const { pressButton, expectPushed } = await openRoute('/settings/contract-terms', { shops });
  await pressButton('Restore default text');
  await pressButton('Save');
  await expectPushed([{ entity: 'shop', payload: { contractTerms: null } }]);
});
