import type { Sale, SaleLine } from '@/db/schema';
import type { SyncedRows } from '@/db/syncedTables';
import { sumCents } from '@/domain/money';
import { getNetCents } from '@/domain/refund';

import { buildItem, buildRefund, buildRefundLine, buildSale, buildSaleLine } from './builders';

type SaleRows = Required<Pick<SyncedRows, 'sales' | 'saleLines'>>;

/** A sale whose amounts follow from `lines`. It is paid in cash unless `fields` say otherwise. */
export function buildSaleRows(
  fields: Partial<Sale> = {},
  lines: Partial<SaleLine>[] = [{}],
): SaleRows {
  const { id, businessDate, locationId } = buildSale(fields);
  const saleLines = lines.map((line, lineIndex) =>
    buildSaleLine({ saleId: id, businessDate, locationId, lineIndex, ...line }),
  );
  const totalCents = sumCents(saleLines.map(getNetCents));
  const discountCents = sumCents(saleLines.map((line) => line.discountCents));
  const method = fields.method ?? 'cash';
  const sale = buildSale({
    totalCents,
    discountCents,
    cashCents: method === 'cash' ? totalCents : 0,
    cardCents: method === 'card' ? totalCents : 0,
    otherCents: method === 'other' ? totalCents : 0,
    ...fields,
    id,
  });
  return { sales: [sale], saleLines };
}

type DatedSaleRows = SaleRows & Required<Pick<SyncedRows, 'refunds' | 'refundLines'>>;

/** A sale on `businessDate`. A line with a `refundDate` is refunded in cash on that date. */
export function buildDatedSaleRows(
  businessDate: string,
  lines: (Partial<SaleLine> & { refundDate?: string })[],
  fields: Partial<Sale> = {},
): DatedSaleRows {
  const saleRows = buildSaleRows(
    { businessDate, createdAt: `${businessDate}T10:00:00.000Z`, ...fields },
    lines.map(({ refundDate, ...line }) => ({ refunded: refundDate !== undefined, ...line })),
  );
  const rows: DatedSaleRows = { ...saleRows, refunds: [], refundLines: [] };
  for (const line of rows.saleLines) {
    const refundDate = lines[line.lineIndex]?.refundDate;
    if (refundDate === undefined) continue;
    const amountCents = getNetCents(line);
    const refund = buildRefund({
      saleId: line.saleId,
      locationId: line.locationId,
      amountCents,
      businessDate: refundDate,
      createdAt: `${refundDate}T14:00:00.000Z`,
    });
    rows.refunds.push(refund);
    rows.refundLines.push(
      buildRefundLine({
        refundId: refund.id,
        saleLineId: line.id,
        amountCents,
        cashCents: amountCents,
      }),
    );
  }
  return rows;
}

/** Concatenates the rows of each table. */
export function mergeRows(...parts: SyncedRows[]): SyncedRows {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const [tableKey, rows] of parts.flatMap((part) => Object.entries(part))) {
    rowsByTable[tableKey] = [...(rowsByTable[tableKey] ?? []), ...rows];
  }
  return rowsByTable;
}

/** The item `watch` at 60.00, sold by line `first-line` and again by `second-line`. */
export function buildSaleConflictRows(lineFields: Partial<SaleLine> = {}): SyncedRows {
  const line = { itemId: 'watch', titleSnapshot: 'Wristwatch', priceCents: 6000, ...lineFields };
  return mergeRows(
    { items: [buildItem({ id: 'watch', status: 'sold', soldByLineId: 'first-line' })] },
    buildSaleRows({ id: 'first', number: 'A-000001' }, [{ ...line, id: 'first-line' }]),
    buildSaleRows({ id: 'second', number: 'B-000001' }, [
      { ...line, id: 'second-line', conflictStatus: 'open' },
    ]),
  );
}

/** A sale of 25.00 that was refunded in cash, and again by the refund line `duplicate-line`. */
export function buildRefundConflictRows(): SyncedRows {
  return {
    ...buildSaleRows({ id: 'sale', status: 'refunded' }, [{ id: 'line', refunded: true }]),
    refunds: ['original', 'duplicate'].map((id) => buildRefund({ id, saleId: 'sale' })),
    refundLines: [
      buildRefundLine({ refundId: 'original', saleLineId: 'line' }),
      buildRefundLine({
        id: 'duplicate-line',
        refundId: 'duplicate',
        saleLineId: 'line',
        conflictStatus: 'open',
      }),
    ],
  };
}
