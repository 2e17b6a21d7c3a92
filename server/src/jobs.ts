import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { AppContext } from './context.js';
import { runDailyBackup, type BackupSettings } from './modules/backups/backup.js';
import { purgeDueShops, purgeExpiredRows } from './modules/deletion/purge.js';
import { purgeRemovedPhotos } from './modules/photos/purge.js';

const HOURLY = '5 * * * *';
const JOB_TIMEOUT_HOURS = 6;

/**
 * Runs each job at start-up and then hourly. The queue is in PostgreSQL, and its `stately` policy
 * lets one run of a job be active at a time across all server processes.
 */
export async function startJobs(
  context: AppContext,
  backupSettings: BackupSettings,
): Promise<{ stop(): Promise<void> }> {
  const jobs = {
    backup: () => runDailyBackup(context, backupSettings),
    'purge-shops': () => purgeDueShops(context),
    'purge-photos': () => purgeRemovedPhotos(context),
    'purge-expired-rows': () => purgeExpiredRows(context),
  };

  const boss = new PgBoss({ connectionString: context.databaseUrl, max: 2 });
  boss.on('error', (error) => context.logger.error({ err: error }, 'The job queue failed'));
  // Processes that create the same queue concurrently deadlock, so they take turns.
  await context.db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('relot_job_queues'))`);
    await boss.start();
    for (const name of Object.keys(jobs)) await boss.createQueue(name, { name, policy: 'stately' });
  });

  for (const [name, runJob] of Object.entries(jobs)) {
    const options = { retryLimit: 0, expireInHours: JOB_TIMEOUT_HOURS };
    await boss.schedule(name, HOURLY, {}, options);
    await boss.send(name, {}, options);
    await boss.work(name, () =>
      runJob().catch((error: unknown) => context.logger.error({ err: error, name }, 'Job failed')),
    );
  }
  return { stop: () => boss.stop() };
}
