import type { ConsignorRecord } from '@/import/readConsignorRow';
import type { Problem } from '@/import/RowReader';

import type { ConsignorFields } from '../mutations/consignors';
import type { NewItem } from '../mutations/items';
import type { NewReferences } from './ReferenceResolver';

/** Bounds the time for which one batch blocks the JavaScript thread and the database. */
const BATCH_SIZE = 250;

export interface PlannedItem {
  rowNumber: number;
  item: NewItem;
  categoryPath: string[];
  consignorName: string | null;
}

export interface PlannedConsignor extends ConsignorRecord {
  rowNumber: number;
  id: string;
  /** Details that the shop's existing consignor lacks. */
  missingFields: Partial<ConsignorFields>;
  /** Null when there is no opening balance to record. */
  adjustmentId: string | null;
}

/** What a run of rows adds to the shop. */
export interface ImportBatch {
  references: NewReferences;
  items: PlannedItem[];
  consignors: PlannedConsignor[];
  problems: Problem[];
  /** Items or consignors that the shop already has. */
  existingCount: number;
}

export function* splitIntoBatches<Value>(values: Iterable<Value>): Generator<Value[]> {
  let batch: Value[] = [];
  for (const value of values) {
    batch.push(value);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Lets input events, rendering and a sale's statements run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
