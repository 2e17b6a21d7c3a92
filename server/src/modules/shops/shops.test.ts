import { expect, it } from 'vitest';
import { SHOP_INPUT, signUpUser } from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { DAY_MS } from '../../time.js';

const server = setUpTestServer();

async function sendNewShop(overrides: object = {}) {
  const user = await signUpUser(server);
  return user.client.post('/shops').send({ ...SHOP_INPUT, ...overrides });
}

it('creates the shop with its owner and first location', async () => {
  const { body } = await sendNewShop();
  expect(body).toMatchObject({
    shop: { name: 'Vintage Corner', plan: 'trial', defaultCommissionPct: 40 },
    member: { role: 'owner', displayName: 'Mara', active: true, isReadOnly: false },
    location: { name: 'Main Street', address: '1 Main Street' },
  });
});

it('starts a trial of 30 days', async () => {
  const { shop } = (await sendNewShop()).body;
  expect(Date.parse(shop.trialEndsAt) - Date.parse(shop.createdAt)).toBe(30 * DAY_MS);
});

it.each([
  [undefined, { currency: 'EUR', fractionDigits: 2 }],
  ['JPY', { currency: 'JPY', fractionDigits: 0 }],
])('fills in the defaults for the currency %s', async (currency, expectedShop) => {
  const { body } = await sendNewShop({ currency, fractionDigits: undefined });
  expect(body.shop).toMatchObject(expectedShop);
});

it.each([
  ['Vintage Corner', 'VIN'],
  ['Été & Co', 'ETE'],
  ['古着 7', 'SKU'],
])('proposes a SKU prefix for %s', async (name, expectedPrefix) => {
  expect((await sendNewShop({ name })).body.shop.skuPrefix).toBe(expectedPrefix);
});

it.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['defaultCommissionPct', { defaultCommissionPct: 100.5 }],
  ['name', { name: 'x'.repeat(201) }],
  ['location.name', { location: { name: ' ' } }],
])('names an invalid %s', async (field, overrides) => {
  expect((await sendNewShop(overrides)).body).toMatchObject({ status: 422, errors: [{ field }] });
});

it('creates one shop from concurrent requests', async () => {
  const user = await signUpUser(server);
  const send = () => getOutcome(user.client.post('/shops').send(SHOP_INPUT));
  expect((await Promise.all([send(), send()])).sort()).toEqual(['201', '409 already_member']);
});

it('returns the member at the next refresh when the response was lost', async () => {
  const user = await signUpUser(server);
  await user.client.post('/shops').send(SHOP_INPUT).expect(201);
  expect((await user.sendRefresh()).body.member.role).toBe('owner');
});
