import { Client } from 'pg';

import { createItems } from '@/db/mutations/items';

import { onTestFinished } from '../helpers/cleanup';
import { sellItems } from '../helpers/sellItems';
import type { Credentials, TestDevice } from '../helpers/TestDevice';
import { createDevice } from '../sync/fixtures';

interface Shop {
  device: TestDevice;
  credentials: Credentials;
  itemIds: [string, string, string];
}

/** A new shop with three items, and its owner's synced device. */
export async function createStockedShop(apiUrl: string): Promise<Shop> {
  const device = createDevice(apiUrl);
  const credentials = await device.createShop();
  const items = ['Coat', 'Hat', 'Scarf'].map((title) => ({ title, priceCents: 2500 }));
  const rows = await device.mutate(createItems, { items });
  await device.sync();
  return { device, credentials, itemIds: rows.map(({ id }) => id) as Shop['itemIds'] };
}

export async function addDevice(apiUrl: string, credentials: Credentials): Promise<TestDevice> {
  const device = createDevice(apiUrl);
  await device.logIn(credentials);
  await device.sync();
  return device;
}

export function sellItem(device: TestDevice, itemId: string): Promise<string> {
  return device.mutate(sellItems, [itemId]);
}

export async function listSaleNumbers(device: TestDevice): Promise<string[]> {
  return (await device.listRows('sales')).map(({ number }) => number).sort();
}

export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}
