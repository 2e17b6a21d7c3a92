import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { Client } from 'pg';

import { startServer } from '../helpers/startServer';
import { runSeed } from './runSeed';
import { Simulation } from './Simulation';

const PROGRESS_INTERVAL = 25;
const SEED_TIMEOUT_MS = 120_000;

async function rejectAfterTimeout(): Promise<never> {
  await delay(SEED_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`the seed did not finish within ${SEED_TIMEOUT_MS} ms`);
}

function parseCount(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new RangeError(`--${name} (${text}) must be 1 or more`);
  return Number(text);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '6' },
      'first-seed': { type: 'string', default: '1' },
      verbose: { type: 'boolean', default: false },
    },
  });
  const seedCount = parseCount('seeds', values.seeds);
  const firstSeed = parseCount('first-seed', values['first-seed']);

  const server = await startServer();
  const postgres = new Client(server.databaseUrl);
  const eventCounts = new Map<string, number>();
  let runCount = 0;
  let failureCount = 0;
  // An interrupt ends the run after the current seed, so that its database is still dropped.
  const interrupt = new AbortController();
  process.on('SIGINT', () => interrupt.abort());
  try {
    await postgres.connect();
    while (runCount < seedCount && !interrupt.signal.aborted) {
      const seed = firstSeed + runCount++;
      const simulation = new Simulation(seed, server.apiUrl, postgres, (event, deviceName) => {
        eventCounts.set(event, (eventCounts.get(event) ?? 0) + 1);
        if (values.verbose) console.log(simulation.now.toISOString(), deviceName ?? '', event);
      });
      await Promise.race([runSeed(simulation), rejectAfterTimeout()]).catch((error: unknown) => {
        failureCount++;
        console.error(`Seed ${seed} failed:`, error);
        console.error(`npm run test:simulation -- --first-seed ${seed} --seeds 1 --verbose`);
      });
      if (runCount % PROGRESS_INTERVAL === 0) {
        console.log(`${runCount} seeds run, ${failureCount} failed`);
      }
    }
  } finally {
    await postgres.end();
    await server.stop();
  }

  const counts = [...eventCounts].map(([event, count]) => `${event}: ${count}`);
  console.log(counts.sort().join(', '));
  console.log(`${runCount - failureCount} of ${runCount} seeds passed`);
  process.exitCode = failureCount === 0 && runCount === seedCount ? 0 : 1;
}

void main();
