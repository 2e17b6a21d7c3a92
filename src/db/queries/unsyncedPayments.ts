import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Entity } from '@/api/types';
import { getNetCents, sumParts, type PaymentParts } from '@/domain/refund';

import type { Db } from '../localDatabase';
import {
  cashMovements,
  consignorAdjustments,
  consignors,
  payouts,
  pendingChanges,
  refundLines,
  refunds,
  saleLines,
  sales,
  type CashMovement,
  type Payout,
  type Sale,
} from '../schema';

export interface UnsyncedPayment {
  kind: 'sale' | 'refund' | 'payout' | 'adjustment' | CashMovement['kind'];
  /** The sale's number, the consignor's name or the reason. */
  subject: string | null;
  amountCents: number;
  method: Sale['method'] | Payout['method'] | null;
  /** Present for a sale or refund. */
  parts?: PaymentParts;
  createdAt: string;
  lines: { sku: string | null; title: string; amountCents: number }[];
}

function isUnsynced(entity: Entity, id: SQLiteColumn): SQL {
  const isUnsyncedCreate = and(
    eq(pendingChanges.entity, entity),
    eq(pendingChanges.op, 'create'),
    inArray(pendingChanges.status, ['pending', 'rejected']),
  );
  return sql`${id} in (select ${pendingChanges.entityId} from ${pendingChanges} where ${isUnsyncedCreate})`;
}

async function listSales(db: Db): Promise<UnsyncedPayment[]> {
  const rows = await db.select().from(sales).where(isUnsynced('sale', sales.id));
  const lines = await db
    .select()
    .from(saleLines)
    .where(isUnsynced('sale', saleLines.saleId))
    .orderBy(saleLines.lineIndex);
  return rows.map((sale) => ({
    kind: 'sale',
    subject: sale.number,
    amountCents: sale.totalCents,
    method: sale.method,
    parts: sumParts([sale]),
    createdAt: sale.createdAt,
    lines: lines
      .filter(({ saleId }) => saleId === sale.id)
      .map((line) => ({
        sku: line.skuSnapshot,
        title: line.titleSnapshot,
        amountCents: getNetCents(line),
      })),
  }));
}

async function listRefunds(db: Db): Promise<UnsyncedPayment[]> {
  const rows = await db
    .select({ refund: refunds, saleNumber: sales.number })
    .from(refunds)
    .leftJoin(sales, eq(sales.id, refunds.saleId))
    .where(isUnsynced('refund', refunds.id));
  const lines = await db
    .select({
      ...getTableColumns(refundLines),
      sku: saleLines.skuSnapshot,
      title: saleLines.titleSnapshot,
    })
    .from(refundLines)
    .innerJoin(saleLines, eq(saleLines.id, refundLines.saleLineId))
    .where(isUnsynced('refund', refundLines.refundId));
  return rows.map(({ refund, saleNumber }) => {
    const ownLines = lines.filter(({ refundId }) => refundId === refund.id);
    return {
      kind: 'refund',
      subject: saleNumber,
      amountCents: refund.amountCents,
      method: refund.method,
      parts: sumParts(ownLines),
      createdAt: refund.createdAt,
      lines: ownLines.map(({ sku, title, amountCents }) => ({ sku, title, amountCents })),
    };
  });
}

async function listPayouts(db: Db): Promise<UnsyncedPayment[]> {
  const { amountCents, method, createdAt } = payouts;
  const rows = await db
    .select({ subject: consignors.name, amountCents, method, createdAt })
    .from(payouts)
    .leftJoin(consignors, eq(consignors.id, payouts.consignorId))
    .where(isUnsynced('payout', payouts.id));
  return rows.map((row) => ({ ...row, kind: 'payout', lines: [] }));
}

async function listAdjustments(db: Db): Promise<UnsyncedPayment[]> {
  const { amountCents, createdAt } = consignorAdjustments;
  const rows = await db
    .select({ subject: consignors.name, amountCents, createdAt })
    .from(consignorAdjustments)
    .leftJoin(consignors, eq(consignors.id, consignorAdjustments.consignorId))
    .where(isUnsynced('consignorAdjustment', consignorAdjustments.id));
  return rows.map((row) => ({ ...row, kind: 'adjustment', method: null, lines: [] }));
}

async function listCashMovements(db: Db): Promise<UnsyncedPayment[]> {
  const { kind, reason, amountCents, createdAt } = cashMovements;
  const rows = await db
    .select({ kind, subject: reason, amountCents, createdAt })
    .from(cashMovements)
    .where(isUnsynced('cashMovement', cashMovements.id));
  return rows.map((row) => ({ ...row, method: null, lines: [] }));
}

/** The records of money that the server has not accepted, oldest first. */
export async function listUnsyncedPayments(db: Db): Promise<UnsyncedPayment[]> {
  const listFunctions = [listSales, listRefunds, listPayouts, listAdjustments, listCashMovements];
  const lists = await Promise.all(listFunctions.map((listPayments) => listPayments(db)));
  return lists
    .flat()
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}
