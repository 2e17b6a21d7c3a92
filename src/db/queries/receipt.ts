import { asc, eq } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { locations, members, saleLines, sales, type Sale, type SaleLine } from '../schema';

export interface Receipt {
  sale: Sale;
  lines: SaleLine[];
  locationName: string | null;
  sellerName: string | null;
}

export async function getReceipt(db: Db, saleId: string): Promise<Receipt | null> {
  const header = await db
    .select({ sale: sales, locationName: locations.name, sellerName: members.displayName })
    .from(sales)
    .leftJoin(locations, eq(locations.id, sales.locationId))
    .leftJoin(members, eq(members.id, sales.memberId))
    .where(eq(sales.id, saleId))
    .get();
  if (!header) return null;
  const lines = await db
    .select()
    .from(saleLines)
    .where(eq(saleLines.saleId, saleId))
    .orderBy(asc(saleLines.lineIndex));
  return { ...header, lines };
}
