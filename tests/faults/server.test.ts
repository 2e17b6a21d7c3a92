import type { Client } from 'pg';

import { assertEqualsServer } from '../helpers/assertEqualsServer';
import { onTestFinished } from '../helpers/cleanup';
import { startServer, startServerProcess, type TestServer } from '../helpers/startServer';
import type { TestDevice } from '../helpers/TestDevice';
import { waitUntil } from '../helpers/waitUntil';
import {
  addDevice,
  connectToDatabase,
  createStockedShop,
  listSaleNumbers,
  sellItem,
} from './fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

/** Ends every other connection to the test's own database. */
async function terminateConnections(postgres: Client) {
  await postgres.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
}

/**
 * Pushes while a trigger blocks the transaction, after its writes (`immediate`) or inside its
 * COMMIT (`deferred`), and runs `injectFault` at that moment.
 */
async function interruptPush(
  device: TestDevice,
  timing: 'immediate' | 'deferred',
  injectFault: (postgres: Client) => Promise<void>,
) {
  const postgres = await connectToDatabase(server.databaseUrl);
  await postgres.query(`
    create or replace function wait_for_test() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(1); return null; end';
    create constraint trigger wait_for_test after insert on sales
      deferrable initially ${timing} for each row execute function wait_for_test();
    select pg_advisory_lock(1)`);
  const sync = device.session.syncNow();
  await waitUntil(async () => {
    const { rowCount } = await postgres.query(`select from pg_locks
      where locktype = 'advisory' and not granted
        and database = (select oid from pg_database where datname = current_database())`);
    return rowCount === 1;
  });
  await injectFault(postgres);
  // Dropping the trigger waits for the interrupted transaction to end.
  await postgres.query('select pg_advisory_unlock(1); drop trigger wait_for_test on sales');
  await sync;
}

async function countStoredSales(device: TestDevice) {
  const postgres = await connectToDatabase(server.databaseUrl);
  const { deviceId } = device.session;
  return (await postgres.query('select from sales where device_id = $1', [deviceId])).rowCount;
}

async function expectTwoSalesOnce(device: TestDevice) {
  expect(await listSaleNumbers(device)).toEqual(['A-000001', 'A-000002']);
  expect(device.status).toMatchObject({ pendingChangeCount: 0, conflictCount: 0 });
  await assertEqualsServer(device);
}

describe('a server that is killed', () => {
  it.each([
    ['after the writes of a push', 'immediate', 0],
    ['during the commit of a push', 'deferred', 2],
  ] as const)('%s stores each sale once', async (_name, timing, expectedCountAfterKill) => {
    const killedProcess = await startServerProcess(server);
    onTestFinished(() => killedProcess.kill());
    const { device, itemIds } = await createStockedShop(killedProcess.apiUrl);
    await sellItem(device, itemIds[0]);
    await sellItem(device, itemIds[1]);

    await interruptPush(device, timing, () => killedProcess.kill('SIGKILL'));
    expect(device.status.pendingChangeCount).toBe(2);
    expect(await countStoredSales(device)).toBe(expectedCountAfterKill);

    device.adapters.transport.apiUrl = server.apiUrl;
    await device.restart();
    await device.sync();
    await expectTwoSalesOnce(device);
  });
});

describe('database connections that are terminated', () => {
  it.each([
    ['after the writes of a push', 'immediate'],
    ['during the commit of a push', 'deferred'],
  ] as const)('%s leave each sale to its retry', async (_name, timing) => {
    const { device, itemIds } = await createStockedShop(server.apiUrl);
    await sellItem(device, itemIds[0]);
    await sellItem(device, itemIds[1]);

    await interruptPush(device, timing, terminateConnections);
    expect(device.status).toMatchObject({ pendingChangeCount: 2, hasSyncFailed: true });

    await device.sync();
    await expectTwoSalesOnce(device);
  });
});

describe('two server processes', () => {
  async function startDevicesOnBothProcesses() {
    const secondProcess = await startServerProcess(server);
    onTestFinished(() => secondProcess.kill());
    const { device: first, credentials, itemIds } = await createStockedShop(server.apiUrl);
    const second = await addDevice(secondProcess.apiUrl, credentials);
    for (const device of [first, second]) {
      device.session.start();
      await device.sync();
    }
    return { first, second, itemIds };
  }

  function waitForSaleCount(device: TestDevice, saleCount: number) {
    return waitUntil(async () => (await device.listRows('sales')).length === saleCount);
  }

  it('pass live events in both directions', async () => {
    const { first, second, itemIds } = await startDevicesOnBothProcesses();
    await sellItem(first, itemIds[0]);
    await waitForSaleCount(second, 1);
    await sellItem(second, itemIds[1]);
    await waitForSaleCount(first, 2);

    expect(await listSaleNumbers(first)).toEqual(['A-000001', 'B-000001']);
  });

  it('pass live events after their database connections were terminated', async () => {
    const { first, second, itemIds } = await startDevicesOnBothProcesses();
    await terminateConnections(await connectToDatabase(server.databaseUrl));
    await sellItem(first, itemIds[0]);
    await waitForSaleCount(second, 1);

    expect(await listSaleNumbers(second)).toEqual(['A-000001']);
  });

  it('let one of two simultaneous sales of an item stand', async () => {
    const { first, second, itemIds } = await startDevicesOnBothProcesses();
    for (const device of [first, second]) device.adapters.network.setOnline(false);
    for (const device of [first, second]) await sellItem(device, itemIds[0]);
    for (const device of [first, second]) device.adapters.network.setOnline(true);
    await Promise.all([first.sync(), second.sync()]);
    await first.sync();
    const lines = await first.listRows('saleLines');
    expect(lines.map(({ conflictStatus }) => conflictStatus).sort()).toEqual([null, 'open']);
  });
});
