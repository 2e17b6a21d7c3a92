import { and, count, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';

import { splitSearchTerms } from '@/domain/text';

import { decodeRows } from '../decodeRows';
import type { LocalDatabase } from '../localDatabase';
import { consignorBalanceCents } from '../queries/balances';
import type { ConsignorEntry, ConsignorName } from '../queries/consignors';
import { createPage, PAGE_SIZE, type Page } from '../queries/page';
import { consignors } from '../schema';
import { sumColumn } from '../sumColumn';
import { consignorSearchTexts as texts } from './tables';
import { updateConsignorTexts } from './updateConsignorTexts';

export interface ConsignorCursor {
  sortKey: string | null;
  id: string;
}

export interface ConsignorTotals {
  consignorCount: number;
  /** The sum of the positive balances. */
  dueCents: number;
}

const NAME_COLUMNS = { id: consignors.id, name: consignors.name };
const NAME_ORDER = [texts.sortKey, texts.consignorId];
const CONSIGNOR_JOIN = eq(consignors.id, texts.consignorId);

/**
 * Matches the consignors whose name, email or phone number contain every word of `searchText`.
 * A deleted consignor is included while its balance is not zero.
 */
function buildMatchCondition(searchText: string): SQL | undefined {
  return and(
    ...splitSearchTerms(searchText).map((term) => sql`instr(${texts.text}, ${term})`),
    or(isNull(consignors.deletedAt), ne(consignorBalanceCents, 0)),
  );
}

/** By name. */
export async function searchConsignors(
  database: LocalDatabase,
  searchText: string,
  cursor?: ConsignorCursor,
): Promise<Page<ConsignorEntry, ConsignorCursor>> {
  await updateConsignorTexts(database);
  const rows = await database.db
    .select({
      ...NAME_COLUMNS,
      phone: consignors.phone,
      email: consignors.email,
      balanceCents: consignorBalanceCents,
      sortKey: texts.sortKey,
    })
    .from(texts)
    .innerJoin(consignors, CONSIGNOR_JOIN)
    .where(
      and(
        buildMatchCondition(searchText),
        cursor && sql`(${texts.sortKey}, ${texts.consignorId}) > (${cursor.sortKey}, ${cursor.id})`,
      ),
    )
    .orderBy(...NAME_ORDER)
    .limit(PAGE_SIZE);
  return createPage(rows, ({ sortKey, id }) => ({ sortKey, id }));
}

/** Totals all pages of `searchConsignors`. */
export async function getConsignorTotals(
  database: LocalDatabase,
  searchText: string,
): Promise<ConsignorTotals> {
  await updateConsignorTexts(database);
  const [totals] = await database.db
    .select({ consignorCount: count(), dueCents: sumColumn(sql`max(${consignorBalanceCents}, 0)`) })
    .from(texts)
    .innerJoin(consignors, CONSIGNOR_JOIN)
    .where(buildMatchCondition(searchText));
  return totals!;
}

/** The consignors that are not deleted, by name. */
export async function listConsignorNames(database: LocalDatabase): Promise<ConsignorName[]> {
  await updateConsignorTexts(database);
  const valueRows = await database.db
    .select(NAME_COLUMNS)
    .from(texts)
    .innerJoin(consignors, CONSIGNOR_JOIN)
    .where(isNull(consignors.deletedAt))
    .orderBy(...NAME_ORDER)
    .values();
  return decodeRows(NAME_COLUMNS, valueRows);
}
