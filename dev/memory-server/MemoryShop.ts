import { randomUUID } from 'node:crypto';

import type { ChangeCode, StoredChange, TableKey } from '@/api/types';
import { TABLE_KEY_BY_ENTITY, TABLE_KEYS, type SyncedRows } from '@/db/syncedTables';

type Row = { id: string } & Record<string, unknown>;

export type Outcome =
  | { outcome: 'accepted' }
  | { outcome: 'conflict' | 'rejected'; code: ChangeCode; httpStatus?: number };

interface Author {
  memberId: string;
  deviceId: string;
}

/** Stores rows with versions. It checks nothing: the business rules are in `server/` only. */
export class MemoryShop {
  /** Only accepted changes are applied. */
  decideOutcome: (change: StoredChange) => Outcome = () => ({ outcome: 'accepted' });
  pageSize = 1000;

  private epoch = randomUUID();
  private version = 0;
  private entries = new Map<string, { tableKey: TableKey; row: Row; version: number }>();
  private recordedOutcomes = new Map<string, Outcome>();

  constructor(private readonly onChanged: () => void) {}

  getRows(tableKey: TableKey): Row[] {
    return [...this.entries.values()]
      .filter((entry) => entry.tableKey === tableKey)
      .map(({ row }) => row);
  }

  /** Writes rows as another device would. */
  putRows(rows: SyncedRows): void {
    for (const tableKey of TABLE_KEYS) {
      for (const row of rows[tableKey] ?? []) this.putRow(tableKey, row);
    }
    this.onChanged();
  }

  /** Replaces the contents with `rows` and expires every cursor. */
  restoreBackup(rows: SyncedRows): void {
    this.epoch = randomUUID();
    this.entries.clear();
    this.recordedOutcomes.clear();
    this.putRows(rows);
  }

  isCursorExpired(cursor: string | undefined): boolean {
    return cursor !== undefined && !cursor.startsWith(this.epoch);
  }

  push(changes: StoredChange[], author: Author): (Outcome & { changeId: string })[] {
    const results = changes.map((change) => ({
      changeId: change.id,
      ...(this.recordedOutcomes.get(change.id) ?? this.processChange(change, author)),
    }));
    this.onChanged();
    return results;
  }

  pull(cursor: string | undefined, memberId: string): object {
    const sinceVersion = Number(cursor?.split(':')[1] ?? 0);
    const changedEntries = [...this.entries.values()]
      .filter(({ version }) => version > sinceVersion)
      .sort((first, second) => first.version - second.version);
    const entries = changedEntries.slice(0, this.pageSize);
    const lastVersion = entries.at(-1)?.version ?? sinceVersion;
    const rows: Partial<Record<TableKey, Row[]>> = {};
    for (const { tableKey, row } of entries) (rows[tableKey] ??= []).push(row);
    return {
      cursor: `${this.epoch}:${lastVersion}`,
      hasMore: changedEntries.length > entries.length,
      progressRatio: lastVersion / this.version,
      role: this.entries.get(`members:${memberId}`)?.row.role,
      rows,
    };
  }

  private putRow(tableKey: TableKey, row: Row): void {
    this.entries.set(`${tableKey}:${row.id}`, { tableKey, row, version: ++this.version });
  }

  private updateRow(tableKey: TableKey, id: string, fields: object): void {
    const entry = this.entries.get(`${tableKey}:${id}`);
    if (entry) this.putRow(tableKey, { ...entry.row, ...fields });
  }

  private processChange(change: StoredChange, author: Author): Outcome {
    const outcome = this.decideOutcome(change);
    if (outcome.outcome !== 'rejected') this.recordedOutcomes.set(change.id, outcome);
    if (outcome.outcome === 'accepted') {
      this.applyChange(change, author);
      return outcome;
    }
    this.updateRow(TABLE_KEY_BY_ENTITY[change.entity], change.entityId, {});
    for (const tableKey of TABLE_KEYS) {
      for (const id of change.relatedRows[tableKey] ?? []) this.updateRow(tableKey, id, {});
    }
    return outcome;
  }

  private applyChange(change: StoredChange, author: Author): void {
    const { entity, entityId: id, op, payload, createdAt } = change;
    const tableKey = TABLE_KEY_BY_ENTITY[entity];
    if (op === 'update') return this.updateRow(tableKey, id, payload);
    if (op === 'delete') return this.updateRow(tableKey, id, { deletedAt: createdAt });

    const row = { ...author, createdAt, ...payload, id };
    const lines = (payload.lines ?? []) as Row[];
    this.putRow(tableKey, entity === 'sale' ? { ...row, status: 'completed' } : row);
    if (entity === 'refund') {
      for (const line of lines) this.putRow('refundLines', { ...line, refundId: id });
    }
    if (entity === 'sale') {
      const { businessDate, locationId } = payload;
      for (const [lineIndex, line] of lines.entries()) {
        this.putRow('saleLines', { ...line, saleId: id, lineIndex, businessDate, locationId });
        this.updateRow('items', String(line.itemId), { status: 'sold', soldByLineId: line.id });
      }
    }
  }
}
