import { parse } from 'papaparse';

import { createDataSet, generateExport } from '@/db/exports';
import type { Db } from '@/db/localDatabase';
import type { Refund, RefundLine, Sale, SaleLine } from '@/db/schema';
import type { DataSetName } from '@/domain/exportRequest';
import { sumCents } from '@/domain/money';
import type { DateRange } from '@/domain/period';
import { getNetCents } from '@/domain/refund';

import { buildRefund, buildRefundLine, buildSale, buildSaleLine } from './builders';

interface SaleRows {
  sales: Sale[];
  saleLines: SaleLine[];
  refunds: Refund[];
  refundLines: RefundLine[];
}

/** With `refundDate`, the line is refunded in cash on that date. */
type LineFields = Partial<SaleLine> & { refundDate?: string };

/** A cash sale on `businessDate` whose lines, total and refunds agree. */
export function buildSaleRows(
  businessDate: string,
  lines: LineFields[],
  saleFields: Partial<Sale> = {},
): SaleRows {
  const createdAt = `${businessDate}T10:00:00.000Z`;
  const draft = buildSale({ businessDate, createdAt, ...saleFields });
  const { id: saleId, locationId } = draft;
  const rows: SaleRows = { sales: [], saleLines: [], refunds: [], refundLines: [] };

  for (const [lineIndex, { refundDate, ...fields }] of lines.entries()) {
    const refunded = refundDate !== undefined;
    const line = buildSaleLine({
      saleId,
      lineIndex,
      businessDate,
      locationId,
      refunded,
      ...fields,
    });
    rows.saleLines.push(line);
    if (!refunded) continue;
    const amountCents = getNetCents(line);
    const refund = buildRefund({
      saleId,
      locationId,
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

  const totalCents = sumCents(rows.saleLines.map(getNetCents));
  rows.sales.push({ ...draft, totalCents, cashCents: totalCents, ...saleFields });
  return rows;
}

export function mergeSaleRows(...groups: SaleRows[]): SaleRows {
  return {
    sales: groups.flatMap((group) => group.sales),
    saleLines: groups.flatMap((group) => group.saleLines),
    refunds: groups.flatMap((group) => group.refunds),
    refundLines: groups.flatMap((group) => group.refundLines),
  };
}

export type CsvRecord = Record<string, string>;

export function parseCsv(text: string): CsvRecord[] {
  return parse<CsvRecord>(text, { header: true, skipEmptyLines: true }).data;
}

/** Exports with commas, in euros and in the test shop's zone, and parses the file again. */
export async function readExport(
  db: Db,
  name: DataSetName,
  range: DateRange,
): Promise<CsvRecord[]> {
  const options = { dialect: 'comma', fractionDigits: 2, timeZone: 'Europe/Paris' } as const;
  let text = '';
  for await (const chunk of generateExport(db, createDataSet(name, range), options)) text += chunk;
  return parseCsv(text);
}
