import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { signUpOwner } from '../tests/helpers/accounts.js';
import { createBackupSettings } from '../tests/helpers/backups.js';
import { setUpTestServer } from '../tests/helpers/testServer.js';
import { backupRuns, shops } from './db/schema/index.js';
import { startJobs } from './jobs.js';
import { DAY_MS } from './time.js';

const server = setUpTestServer();

/** Starts the jobs as `processCount` processes would, and stops them once the queue is empty. */
async function runJobsUntilIdle(processCount: number) {
  const settings = await createBackupSettings(server);
  const runners = await Promise.all(
    Array.from({ length: processCount }, () => startJobs(server.context, settings)),
  );
  const assertQueueIsEmpty = async () => {
    const { rowCount } = await server.db.$client.query(
      `select from pgboss.job where state < 'completed' and name not like '\\_\\_pgboss%'`,
    );
    expect(rowCount).toBe(0);
  };
  await vi.waitFor(assertQueueIsEmpty, { timeout: 50_000, interval: 200 });
  await Promise.all(runners.map((runner) => runner.stop()));
}

it('writes one backup when three processes start together', async () => {
  await runJobsUntilIdle(3);
  expect(await server.db.select().from(backupRuns)).toMatchObject([{ status: 'succeeded' }]);
});

it('deletes a shop whose grace period has ended', async () => {
  const owner = await signUpOwner(server);
  await owner.client.post('/shop/deletion').expect(200);
  server.clock.advance(30 * DAY_MS);
  await runJobsUntilIdle(1);
  expect(await server.db.$count(shops, eq(shops.id, owner.shopId))).toBe(0);
});
