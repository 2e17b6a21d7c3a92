import { and, isNull, sql } from 'drizzle-orm';

import { LIMITS } from '@/constants/limits';
import { isSameName } from '@/domain/names';
import { createVariantResolver, readItemRow, type ItemRecord } from '@/import/readItemRow';
import { RowReader, type ReadContext } from '@/import/RowReader';

import { inList } from '../bulk';
import type { Db } from '../localDatabase';
import { isActiveItem } from '../queries/catalog';
import { items } from '../schema';
import { splitIntoBatches, type ImportBatch, type PlannedItem } from './batches';
import { deriveId, ReferenceResolver } from './ReferenceResolver';

interface Candidate {
  reader: RowReader;
  record: ItemRecord;
  /** One for each copy. */
  ids: string[];
}

interface StoredItems {
  ids: Set<string>;
  titlesBySku: Map<string, string>;
  titlesByBarcode: Map<string | null, string>;
}

/** Returns a function that gives a row its ids and checks it against the file's earlier rows. */
function createCandidateReader(context: ReadContext): (reader: RowReader) => Candidate[] {
  const { table, shop, answers } = context;
  const rowNumbersBySku = new Map<string, number>();
  const rowNumbersByBarcode = new Map<string, number>();
  const copyCountsByRowId = new Map<string, number>();
  let itemCount = 0;

  return (reader) => {
    const record = readItemRow(reader);
    if (!record) return [];
    const { sku, barcode, quantity, fields, categoryPath, location, container, consignor } = record;
    const skuRowNumber = rowNumbersBySku.get(sku?.toUpperCase() ?? '');
    if (skuRowNumber) reader.report('sku', 'duplicateSku', skuRowNumber);
    if (itemCount + quantity > LIMITS.maxImportRowCount) {
      reader.report('quantity', 'tooManyItems', LIMITS.maxImportRowCount);
    }
    if (reader.isLeftOut) return [];

    itemCount += quantity;
    if (sku) rowNumbersBySku.set(sku.toUpperCase(), reader.row.rowNumber);
    const barcodeRowNumber = rowNumbersByBarcode.get(barcode ?? '');
    if (barcodeRowNumber)
      record.barcode = reader.report('barcode', 'duplicateBarcode', barcodeRowNumber);
    else if (barcode) rowNumbersByBarcode.set(barcode, reader.row.rowNumber);

    // A row without a SKU is identified by its values, and identical rows count as copies.
    const { title, size, priceCents, costCents, notes, intakeDate } = fields;
    const values = [barcode, size, priceCents, costCents, notes, intakeDate, categoryPath];
    // The cell, so that another answer to the vendor question gives the same ids.
    const supplier = table.getText(reader.row, 'consignor') || table.getText(reader.row, 'vendor');
    const identity = sku ?? [...values, location, container, supplier, consignor?.account];
    const rowId = deriveId(shop.id, 'item', answers.store, title, identity);
    const firstCopyIndex = copyCountsByRowId.get(rowId) ?? 0;
    if (!sku) copyCountsByRowId.set(rowId, firstCopyIndex + quantity);
    const ids = Array.from({ length: quantity }, (_value, index) =>
      firstCopyIndex + index === 0 ? rowId : deriveId(rowId, firstCopyIndex + index),
    );
    return [{ reader, record, ids }];
  };
}

async function findStoredItems(db: Db, candidates: readonly Candidate[]): Promise<StoredItems> {
  const { id, sku, barcode, title } = items;
  const ids = candidates.flatMap((candidate) => candidate.ids);
  const skus = candidates.flatMap(({ record }) => record.sku ?? []);
  const barcodes = candidates.flatMap(({ record }) => record.barcode ?? []);
  const imported = await db.select({ id }).from(items).where(inList(id, ids));
  const skuHolders = await db
    .select({ sku, title })
    .from(items)
    .where(and(inList(sku, skus), isNull(items.deletedAt)));
  const barcodeHolders = await db
    .select({ barcode, title, isActive: sql`${isActiveItem}`.mapWith(Boolean) })
    .from(items)
    .where(inList(barcode, barcodes));
  return {
    ids: new Set(imported.map((row) => row.id)),
    titlesBySku: new Map(skuHolders.map((row) => [row.sku, row.title])),
    titlesByBarcode: new Map(
      barcodeHolders.filter((row) => row.isActive).map((row) => [row.barcode, row.title]),
    ),
  };
}

/** Returns the codes that the row's first copy keeps, or null when the row creates nothing. */
function resolveCodes(
  { reader, record, ids }: Candidate,
  stored: StoredItems,
): { sku?: string; barcode?: string | null } | null {
  if (stored.ids.has(ids[0]!)) return {};
  const skuHolder = stored.titlesBySku.get(record.sku ?? '');
  if (skuHolder !== undefined) {
    if (!isSameName(skuHolder, record.fields.title))
      return reader.report('sku', 'skuTaken', skuHolder);
    // Another location's stock of the same product consists of further copies.
    return reader.context.answers.store ? {} : null;
  }
  const barcodeHolder = stored.titlesByBarcode.get(record.barcode);
  if (barcodeHolder !== undefined) reader.report('barcode', 'barcodeTaken', barcodeHolder);
  return { sku: record.sku ?? undefined, barcode: barcodeHolder ? null : record.barcode };
}

function planCopies(
  candidate: Candidate,
  stored: StoredItems,
  resolver: ReferenceResolver,
): PlannedItem[] {
  const { reader, record, ids } = candidate;
  const newIds = ids.filter((id) => !stored.ids.has(id));
  const codes = newIds.length > 0 ? resolveCodes(candidate, stored) : null;
  if (!codes) return [];
  const consignor = record.consignor && resolver.resolveConsignor(record.consignor)?.consignor;
  if (consignor === undefined) {
    reader.report('consignor', 'ambiguousConsignor');
    return [];
  }
  const { categoryPath } = record;
  const fields = {
    ...record.fields,
    ...resolver.resolvePlacement(record),
    categoryId: resolver.resolveCategoryId(categoryPath),
    consignorId: consignor?.id ?? null,
  };
  return newIds.map((id) => ({
    rowNumber: reader.row.rowNumber,
    item: { ...fields, ...(id === ids[0] && codes), id },
    categoryPath,
    consignorName: consignor?.name ?? null,
  }));
}

/** Reads the database but never writes, so the preview and the import share it. */
export async function* planItems(db: Db, context: ReadContext): AsyncGenerator<ImportBatch> {
  const resolver = await ReferenceResolver.load(db, context);
  const resolveVariant = createVariantResolver(context.table);
  const readCandidate = createCandidateReader(context);

  for (const rows of splitIntoBatches(context.table.iterateRows())) {
    const readers = rows
      .flatMap((row) => resolveVariant(row) ?? [])
      .map((row) => new RowReader(context, row));
    const candidates = readers.flatMap(readCandidate);
    const stored = await findStoredItems(db, candidates);
    const plannedItems = candidates.flatMap((candidate) => planCopies(candidate, stored, resolver));
    const acceptedIds = candidates.flatMap(({ reader, ids }) => (reader.isLeftOut ? [] : ids));
    yield {
      references: resolver.takeNewReferences(),
      items: plannedItems,
      consignors: [],
      problems: readers.flatMap(({ problems }) => problems),
      existingCount: acceptedIds.length - plannedItems.length,
    };
  }
}
