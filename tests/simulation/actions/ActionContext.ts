import { and, isNull, type SQL } from 'drizzle-orm';

import type { TableKey } from '@/api/types';
import type { MutationContext } from '@/db/mutations/context';
import { locations } from '@/db/schema';
import { SYNCED_TABLES, type SyncedRow, type SyncedTable } from '@/db/syncedTables';

import type { SeededRandom } from '../../../dev/demo/generator/SeededRandom';
import type { Journal } from '../journal';

/** Text as people paste it: a NUL, half of an emoji, quotes, a line break. */
const UNUSUAL_TEXTS = ['a\u0000b', 'coat \ud83e', `O'Neil "\\u0000"`, 'Größe\n38', '🧥'];
/** How often a device takes the first row that matches, as the other devices do too. */
const CONTENTION_PROBABILITY = 0.5;

/** The device has no row that the action needs. */
export class NoRowError extends Error {
  override name = 'NoRowError';
}

export interface ActionContext extends MutationContext {
  random: SeededRandom;
  /** `record` runs only when the action's transaction has committed. */
  onCommit(record: (journal: Journal) => void): void;
}

export interface Action {
  /** The relative frequency; 1 by default. */
  weight?: number;
  run(context: ActionContext): Promise<unknown>;
}

/** Picks a row that is not deleted. */
export async function pickRow<Key extends TableKey>(
  { db, random }: ActionContext,
  tableKey: Key,
  condition?: SQL,
): Promise<SyncedRow<Key>> {
  const table: SyncedTable = SYNCED_TABLES[tableKey];
  const rows = await db
    .select()
    .from(table)
    .where(and(condition, 'deletedAt' in table ? isNull(table.deletedAt) : undefined))
    // The first location's id comes from the server and differs between runs.
    .orderBy(tableKey === 'locations' ? locations.name : table.id);
  if (rows.length === 0) throw new NoRowError(`${tableKey} has no matching row`);
  return random.pickElement(random.nextBoolean(CONTENTION_PROBABILITY) ? rows.slice(0, 1) : rows);
}

export async function pickId(
  context: ActionContext,
  tableKey: TableKey,
  condition?: SQL,
): Promise<string> {
  return (await pickRow(context, tableKey, condition)).id;
}

export function pickOptionalId(context: ActionContext, tableKey: TableKey): Promise<string | null> {
  if (context.random.nextBoolean(0.3)) return Promise.resolve(null);
  return pickId(context, tableKey).catch((error: unknown) => {
    if (error instanceof NoRowError) return null;
    throw error;
  });
}

export function createText({ random }: ActionContext): string {
  const word = random.nextBoolean(0.1) ? random.pickElement(UNUSUAL_TEXTS) : 'Name';
  return `${random.nextDigits(4)} ${word}`;
}

export function createAmountCents({ random }: ActionContext): number {
  return random.nextInteger(1, 20_000);
}

export function createPercentage({ random }: ActionContext): number {
  return random.nextInteger(1, 9_000) / 100;
}
