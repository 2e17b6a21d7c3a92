import { sql } from 'drizzle-orm';

import { buildItem } from '../../tests/helpers/builders';
import { createTestDatabase } from '../../tests/helpers/testDatabase';
import {
  CHECKPOINT_IDLE_DELAY_MS,
  MIN_CHECKPOINT_COMMIT_COUNT,
  startIdleCheckpoints,
} from './checkpoints';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

async function startCheckpoints() {
  const { db, database, putRows } = await createTestDatabase();
  const abortController = new AbortController();
  const checkpoint = jest.spyOn(database, 'checkpoint');
  startIdleCheckpoints(database, abortController.signal);

  async function commit(commitCount: number) {
    for (let index = 0; index < commitCount; index += 1) await putRows({ items: [buildItem()] });
  }
  async function countWalPages() {
    const [row] = await db.values<[isBusy: number, pageCount: number]>(sql`pragma wal_checkpoint`);
    return row![1];
  }
  return { abortController, checkpoint, commit, countWalPages };
}

it('restarts the WAL after a pause', async () => {
  const { commit, countWalPages } = await startCheckpoints();
  await commit(MIN_CHECKPOINT_COMMIT_COUNT);
  await jest.advanceTimersByTimeAsync(CHECKPOINT_IDLE_DELAY_MS);
  await commit(1);
  expect(await countWalPages()).toBeLessThan(MIN_CHECKPOINT_COMMIT_COUNT);
});

it('waits while commits keep arriving', async () => {
  const { checkpoint, commit } = await startCheckpoints();
  for (let index = 0; index < 2 * MIN_CHECKPOINT_COMMIT_COUNT; index += 1) {
    await commit(1);
    await jest.advanceTimersByTimeAsync(CHECKPOINT_IDLE_DELAY_MS - 1);
  }
  expect(checkpoint).not.toHaveBeenCalled();
});

it('runs no checkpoint for a few commits', async () => {
  const { checkpoint, commit } = await startCheckpoints();
  await commit(MIN_CHECKPOINT_COMMIT_COUNT - 1);
  await jest.runAllTimersAsync();
  expect(checkpoint).not.toHaveBeenCalled();
});

it('runs the next checkpoint after one has failed', async () => {
  const { checkpoint, commit } = await startCheckpoints();
  checkpoint.mockRejectedValueOnce(new Error('database or disk is full'));
  await commit(MIN_CHECKPOINT_COMMIT_COUNT);
  await jest.runAllTimersAsync();
  await commit(MIN_CHECKPOINT_COMMIT_COUNT);
  await jest.runAllTimersAsync();
  expect(checkpoint).toHaveBeenCalledTimes(2);
});

it('cancels a scheduled checkpoint when the signal is aborted', async () => {
  const { abortController, checkpoint, commit } = await startCheckpoints();
  await commit(MIN_CHECKPOINT_COMMIT_COUNT);
  abortController.abort();
  await jest.runAllTimersAsync();
  expect(checkpoint).not.toHaveBeenCalled();
});
