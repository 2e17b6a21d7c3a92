import { and, asc, between, eq, sql, type SQL } from 'drizzle-orm';

import type { PlainDate } from '@/domain/period';
import { AGE_BANDS, getIntakeRange, type AgeBand } from '@/domain/statistics';

import type { Db } from '../localDatabase';
import { isUncontestedLine, type ReportScope } from '../queries/lineFigures';
import { createPage, PAGE_SIZE, type Page } from '../queries/page';
import { items, saleLines, type Item } from '../schema';
import { sumColumn } from '../sumColumn';
import { selectLinesRefundedAfter } from './refundedLines';

export interface StockScope {
  today: PlainDate;
  locationId: string | null;
}

export interface StockBand extends AgeBand {
  itemCount: number;
  /** The sum of the prices. */
  valueCents: number;
}

export type StockCursor = Pick<Item, 'intakeDate' | 'id'>;

/** Written with literals, as the partial index `items_stock_age` requires. */
const isInStock = sql`${items.status} = 'in_stock' and ${items.deletedAt} is null`;
const stockSource = sql`${items} indexed by items_stock_age`;

function matchLocation(locationId: string | null | undefined): SQL {
  return locationId ? eq(items.locationId, locationId) : sql`true`;
}

function matchBand(band: AgeBand, { today, locationId }: StockScope): SQL {
  const { from, to } = getIntakeRange(band, today);
  return sql`${isInStock} and ${between(items.intakeDate, from, to)} and ${matchLocation(locationId)}`;
}

/** Counts the stock at the end of `scope.to` by undoing what has happened to items since. */
export async function countEndStock(db: Db, { to, locationId }: ReportScope): Promise<number> {
  const wasTakenIn = sql`${items.intakeDate} <= ${to} and ${items.deletedAt} is null
    and ${matchLocation(locationId)}`;
  const [itemCount] = await db.get<[number]>(sql`select
    (select count(*) from ${stockSource} where ${isInStock} and ${wasTakenIn})
    + (select count(*) from ${items} indexed by items_removed
      where ${items.removedDate} > ${to} and ${wasTakenIn}
        and ${items.status} in ('removed', 'returned_to_consignor'))
    + (select count(*) from ${saleLines} cross join ${items} on ${items.id} = ${saleLines.itemId}
      where ${saleLines.businessDate} > ${to} and ${wasTakenIn}
        and not ${saleLines.refunded} and ${isUncontestedLine})
    - (select count(*) from ${saleLines} cross join ${items} on ${items.id} = ${saleLines.itemId}
      where ${saleLines}.rowid in (${selectLinesRefundedAfter(to)})
        and +${saleLines.businessDate} <= ${to} and ${wasTakenIn} and ${isUncontestedLine})`);
  return itemCount;
}

/** Groups today's stock by the days since intake. */
export function listStockBands(db: Db, scope: StockScope): Promise<StockBand[]> {
  return Promise.all(
    AGE_BANDS.map(async (band) => {
      const [itemCount, valueCents] = await db.get<[number, number]>(
        sql`select count(*), ${sumColumn(items.priceCents)} from ${stockSource}
          where ${matchBand(band, scope)}`,
      );
      return { ...band, itemCount, valueCents };
    }),
  );
}

/** Lists the items of one band, oldest first. */
export async function listBandItems(
  db: Db,
  { band, ...scope }: StockScope & { band: AgeBand },
  cursor?: StockCursor,
): Promise<Page<Item, StockCursor>> {
  const isAfterCursor =
    cursor && sql`(${items.intakeDate}, ${items.id}) > (${cursor.intakeDate}, ${cursor.id})`;
  const rows = await db
    .select()
    .from(items)
    .where(and(matchBand(band, scope), isAfterCursor))
    .orderBy(asc(items.intakeDate), asc(items.id))
    .limit(PAGE_SIZE);
  return createPage(rows, ({ intakeDate, id }) => ({ intakeDate, id }));
}
