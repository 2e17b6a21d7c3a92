import { createConsignor } from '@/db/mutations/consignors';
import {
  createContract,
  setContractTerms,
  signContract,
  updateContract,
} from '@/db/mutations/contracts';
import { createItem } from '@/db/mutations/items';

import { startServer, type TestServer } from '../helpers/startServer';
import { createDevicePair, syncInTurn } from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

/** Two devices that both know one draft. */
async function startDevices() {
  const [first, second] = await createDevicePair(server.apiUrl);
  const consignorId = await first.mutate(createConsignor, { name: 'Anna', phone: '040 1' });
  const item = await first.mutate(createItem, { title: 'Coat', priceCents: 10000, consignorId });
  const draft = {
    commissionPct: 35,
    durationDays: 90,
    unsoldRule: 'return' as const,
    itemIds: [item.id],
  };
  const id = await first.mutate(createContract, { ...draft, consignorId });
  const syncBoth = () => syncInTurn(first, second);
  await syncBoth();
  return { first, second, id, draft, syncBoth };
}

it('delivers a signed contract and its item links to another device', async () => {
  const { first, second, id, syncBoth } = await startDevices();
  await first.mutate(setContractTerms, 'Our terms');
  await first.mutate(signContract, { id, defaultTerms: '' });
  await syncBoth();
  expect(await second.listRows('contracts')).toMatchObject([
    {
      terms: 'Our terms',
      parties: { consignorName: 'Anna' },
      items: [{ consignorShareCents: 6500 }],
    },
  ]);
  expect(await second.listRows('items')).toMatchObject([{ contractId: id }]);
});

it('keeps the signed terms against another device’s edit of the draft', async () => {
  const { first, second, id, draft, syncBoth } = await startDevices();
  first.adapters.network.setOnline(false);
  await first.mutate(signContract, { id, defaultTerms: 'Terms' });
  await second.mutate(updateContract, { ...draft, id, commissionPct: 50 });
  await second.sync();
  first.adapters.network.setOnline(true);
  await syncBoth();
  expect(await second.listRows('contracts')).toMatchObject([
    { status: 'signed', commissionPct: 35 },
  ]);
});

it('syncs the language and locale in which the contract was signed', async () => {
  const { first, second, id, syncBoth } = await startDevices();
  const localization = { language: 'fr', locale: 'fr-BE' };
  await first.mutate(signContract, { id, defaultTerms: 'Terms', localization });
  await syncBoth();
  expect(await second.listRows('contracts')).toMatchObject([{ localization }]);
});
