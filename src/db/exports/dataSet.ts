import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { CsvColumn, CsvRow, CsvType } from '@/documents/csv';
import type { DateRange } from '@/domain/period';

import type { Db } from '../localDatabase';
import { getCategoryPaths } from '../queries/categoryPaths';
import { members, shops } from '../schema';

export const CHUNK_ROW_COUNT = 500;

/** The rows of one export, for one date range. */
export interface DataSet {
  columns: CsvColumn[];
  /** The tables whose changes can alter the row count. */
  tables: SQLiteTable[];
  countRows: (db: Db) => Promise<number>;
  readChunks: (db: Db) => AsyncIterable<CsvRow[]>;
}

/** Resolves to a function that turns a selected id into the text that the file shows. */
type LoadIdFormatter = (db: Db) => Promise<(id: string) => string | null>;

type ColumnDefinition = [type: CsvType, value: SQLWrapper, loadIdFormatter?: LoadIdFormatter];

interface QueryDefinition {
  /** By header, in file order. */
  columns: Record<string, ColumnDefinition>;
  tables: SQLiteTable[];
  /** A FROM clause. */
  source: SQLWrapper;
  /** Unique for each row, never null, and best the prefix of an index. */
  sortKey: [SQLiteColumn, ...SQLiteColumn[]];
  /** Bounds the first column of `sortKey`. */
  range?: DateRange;
  condition?: SQL;
}

/** Selects `column` of the row with that `id`, which may be deleted. */
export function lookUp(column: SQLiteColumn, id: SQLiteColumn): SQL {
  return sql`(select ${column} from ${column.table} where ${column.table}.id = ${id})`;
}

export function lookUpMemberName(memberId: SQLiteColumn): ColumnDefinition {
  return ['text', lookUp(members.displayName, memberId)];
}

export function lookUpCategoryPath(categoryId: SQLiteColumn): ColumnDefinition {
  const loadFormatter: LoadIdFormatter = async (db) => {
    const paths = await getCategoryPaths(db);
    return (id) => paths.get(id) ?? null;
  };
  return ['text', categoryId, loadFormatter];
}

export const CURRENCY_COLUMN: ColumnDefinition = [
  'text',
  sql`(select ${shops.currency} from ${shops})`,
];

function listCsvColumns(columns: Record<string, [CsvType, ...unknown[]]>): CsvColumn[] {
  return Object.entries(columns).map(([header, [type]]) => ({ header, type }));
}

function joinList(values: SQLWrapper[]): SQL {
  return sql.join(values, sql`, `);
}

function matchRows({ sortKey, range, condition }: QueryDefinition, cursor?: CsvRow): SQL {
  // With two lower bounds, SQLite could start each chunk's index scan at the earlier one.
  const lowerBound = cursor
    ? sql`(${joinList(sortKey)}) > (${joinList(cursor.map((value) => sql.param(value)))})
        and ${sortKey[0]} >= ${cursor[0]}`
    : range && sql`${sortKey[0]} >= ${range.from}`;
  const upperBound = range && sql`${sortKey[0]} <= ${range.to}`;
  return sql`${lowerBound ?? sql`true`} and ${upperBound ?? sql`true`} and (${condition ?? sql`true`})`;
}

async function* readQueryChunks(db: Db, definition: QueryDefinition): AsyncGenerator<CsvRow[]> {
  const { source, sortKey } = definition;
  const columns = Object.values(definition.columns);
  const selection = joinList([...columns.map(([, value]) => value), ...sortKey]);
  const idFormatters = await Promise.all(columns.map(async ([, , load]) => load?.(db)));

  let cursor: CsvRow | undefined;
  do {
    const rows = await db.all<CsvRow>(sql`select ${selection} from ${source}
      where ${matchRows(definition, cursor)}
      order by ${joinList(sortKey)} limit ${CHUNK_ROW_COUNT}`);
    cursor = rows[CHUNK_ROW_COUNT - 1]?.slice(columns.length);
    yield rows.map((row) =>
      idFormatters.map((formatId, index) => {
        const value = row[index] ?? null;
        return formatId && typeof value === 'string' ? formatId(value) : value;
      }),
    );
  } while (cursor);
}

/** Reads with one keyset query for each chunk, so that sales and syncs can run in between. */
export function createQueryDataSet(definition: QueryDefinition): DataSet {
  return {
    columns: listCsvColumns(definition.columns),
    tables: definition.tables,
    async countRows(db) {
      const [rowCount] = await db.get<[number]>(
        sql`select count(*) from ${definition.source} where ${matchRows(definition)}`,
      );
      return rowCount;
    },
    readChunks: (db) => readQueryChunks(db, definition),
  };
}

interface ListDefinition<Row> {
  columns: Record<string, [type: CsvType, getValue: (row: Row) => CsvRow[number]]>;
  tables: SQLiteTable[];
  listRows: (db: Db) => Promise<Row[]>;
}

/** Reads all rows at once, for a list that does not grow with sales. Appends the currency. */
export function createListDataSet<Row>({
  columns,
  tables,
  listRows,
}: ListDefinition<Row>): DataSet {
  return {
    columns: listCsvColumns({ ...columns, currency: CURRENCY_COLUMN }),
    tables,
    countRows: async (db) => (await listRows(db)).length,
    async *readChunks(db) {
      const [currency] = await db.get<[string]>(sql`select ${CURRENCY_COLUMN[1]}`);
      const getters = Object.values(columns).map(([, getValue]) => getValue);
      yield (await listRows(db)).map((row) => [
        ...getters.map((getValue) => getValue(row)),
        currency,
      ]);
    },
  };
}
