import assert from 'node:assert/strict';

import { getBalanceCents } from '@/db/queries/balances';
import { listChanges } from '@/db/queries/changes';
import { getDeviceSettings } from '@/db/queries/device';
import { getLedger } from '@/db/queries/ledger';
import { listOpenEntries } from '@/domain/ledger';
import { sumAmounts } from '@/domain/payout';

import { assertEqualsServer } from '../helpers/assertEqualsServer';
import { calculateExpectedBalances } from './balances';
import type { SimulatedDevice } from './SimulatedDevice';
import type { Simulation } from './Simulation';

async function selectColumn(
  { postgres, shopId }: Simulation,
  expression: string,
  tableName: string,
): Promise<string[]> {
  const { rows } = await postgres.query<{ value: string }>(
    `select ${expression} as value from ${tableName} where shop_id = $1`,
    [shopId],
  );
  return rows.map(({ value }) => value).sort();
}

async function assertQueueIsEmpty({ db, name }: SimulatedDevice): Promise<void> {
  for (const status of ['pending', 'rejected'] as const) {
    const { rows } = await listChanges(db, status);
    const changes = rows.map(({ entity, op, code, detail }) => ({ entity, op, code, detail }));
    assert.deepEqual(changes, [], `${name} has ${status} changes: ${JSON.stringify(changes)}`);
  }
}

async function assertPaymentsStoredOnce(simulation: Simulation): Promise<void> {
  for (const [tableName, amountColumn] of [
    ['sales', 'total_cents'],
    ['refunds', 'amount_cents'],
    ['payouts', 'amount_cents'],
  ] as const) {
    assert.deepEqual(
      await selectColumn(simulation, `id || ' ' || ${amountColumn}`, tableName),
      simulation.journal[tableName].map(({ id, amountCents }) => `${id} ${amountCents}`).sort(),
    );
  }
  assert.deepEqual(
    await selectColumn(simulation, 'id', 'sale_lines'),
    simulation.journal.sales.flatMap(({ lines }) => lines.map(({ id }) => id)).sort(),
  );
}

/** An item is sold exactly when it has a standing line, and it has at most one. */
async function assertStandingLines(device: SimulatedDevice): Promise<void> {
  const standingLines = (await device.listRows('saleLines')).filter(
    ({ itemId, refunded, conflictStatus }) => itemId && !refunded && conflictStatus !== 'open',
  );
  const soldItems = (await device.listRows('items')).filter(({ status }) => status === 'sold');
  assert.deepEqual(
    standingLines.map(({ itemId, id }) => `${itemId} ${id}`).sort(),
    soldItems.map(({ id, soldByLineId }) => `${id} ${soldByLineId}`).sort(),
  );
}

async function assertNumbers(simulation: Simulation): Promise<void> {
  for (const [column, tableName] of [
    ['number', 'sales'],
    ['number', 'contracts'],
    ['sku', 'items'],
    ['code', 'containers'],
  ] as const) {
    const numbers = await selectColumn(simulation, column, tableName);
    assert.deepEqual(numbers, [...new Set(numbers)]);
  }
  const saleNumbers = await selectColumn(simulation, 'number', 'sales');
  assert.deepEqual(saleNumbers, simulation.journal.sales.map(({ number }) => number).sort());
  for (const number of saleNumbers) {
    const [registerCode, sequence] = number.split('-');
    const saleCount = saleNumbers.filter((other) => other.startsWith(`${registerCode}-`)).length;
    assert.ok(Number(sequence) <= saleCount, `sale numbers before ${number} have a gap`);
  }
}

async function assertBalances({ journal }: Simulation, device: SimulatedDevice): Promise<void> {
  const expectedBalances = calculateExpectedBalances(journal, await device.listRows('saleLines'));
  for (const { id } of await device.listRows('consignors')) {
    const expectedCents = expectedBalances.get(id) ?? 0;
    const balanceCents = await getBalanceCents(device.db, id);
    const openEntryCents = sumAmounts(listOpenEntries(await getLedger(device.db, id)));
    assert.deepEqual(
      { id, balanceCents, openEntryCents },
      { id, balanceCents: expectedCents, openEntryCents: expectedCents },
    );
  }
}

export async function assertInvariants(simulation: Simulation): Promise<void> {
  const { devices, journal } = simulation;
  assert.deepEqual(journal.serverErrors, []);
  for (const device of devices) await assertQueueIsEmpty(device);
  await assertPaymentsStoredOnce(simulation);
  await assertNumbers(simulation);
  for (const device of devices) await assertEqualsServer(device);
  await assertStandingLines(devices[0]!);
  for (const device of devices) {
    const { syncedRole } = await getDeviceSettings(device.db);
    if (syncedRole === 'owner') await assertBalances(simulation, device);
  }
}
