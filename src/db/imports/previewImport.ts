import { isActiveStatus } from '@/domain/itemStatus';
import { canLocationTakeItems, getDefaultLocationId } from '@/domain/plan';
import { interpretTable, listUnknownLocations, type ImportShop } from '@/import/questions';
import type { Problem, ReadContext } from '@/import/RowReader';
import type { Table } from '@/import/Table';

import type { Db } from '../localDatabase';
import { findDeviceContext, listLocations, resolveLocationId } from '../queries/device';
import {
  yieldToEventLoop,
  type ImportBatch,
  type PlannedConsignor,
  type PlannedItem,
} from './batches';
import { planConsignors } from './planConsignors';
import { planItems } from './planItems';

export interface ImportPreview {
  /** Items or consignors to be written. */
  recordCount: number;
  draftCount: number;
  existingCount: number;
  leftOutRowCount: number;
  /** The prices of the items in the shop, or the opening balances. */
  totalCents: number;
  /** The first records only. */
  items: PlannedItem[];
  consignors: PlannedConsignor[];
  newNames: Record<'locations' | 'categories' | 'containers' | 'consignors', string[]>;
  problems: Problem[];
}

const SAMPLE_SIZE = 100;

export async function getImportShop(db: Db): Promise<ImportShop> {
  const deviceContext = await findDeviceContext(db);
  if (!deviceContext) throw new Error('an import needs the shop of the first sync');
  const { shop, settings } = deviceContext;
  const locations = await listLocations(db);
  const deviceLocationId = resolveLocationId(settings.locationId, locations) ?? locations[0]!.id;
  return {
    id: shop.id,
    currency: shop.currency,
    fractionDigits: shop.fractionDigits,
    locations: locations.filter(({ id }) => canLocationTakeItems(shop, id)),
    defaultLocationId: getDefaultLocationId(shop, deviceLocationId),
    canAddLocation: shop.plan !== 'single',
  };
}

export async function createReadContext(db: Db, table: Table): Promise<ReadContext> {
  const shop = await getImportShop(db);
  return { table, shop, answers: interpretTable(table, shop).answers };
}

export function listNewLocations({ table, shop, answers }: ReadContext): string[] {
  return answers.unknownLocations === 'create' ? listUnknownLocations(table, shop) : [];
}

export function planImport(db: Db, context: ReadContext): AsyncGenerator<ImportBatch> {
  return (context.table.settings.kind === 'items' ? planItems : planConsignors)(db, context);
}

function addBatch(preview: ImportPreview, batch: ImportBatch, sampleSize: number): void {
  for (const planned of batch.items) {
    const { status = 'draft', priceCents } = planned.item;
    if (preview.items.length < sampleSize) preview.items.push(planned);
    if (status === 'draft') preview.draftCount++;
    if (isActiveStatus(status)) preview.totalCents += priceCents ?? 0;
  }
  for (const planned of batch.consignors) {
    if (preview.consignors.length < sampleSize) preview.consignors.push(planned);
    if (planned.adjustmentId) preview.totalCents += planned.balanceCents;
  }
  for (const key of ['categories', 'containers', 'consignors'] as const) {
    preview.newNames[key].push(...batch.references[key].map(({ name }) => name));
  }
  const errors = batch.problems.filter(({ isLeftOut }) => isLeftOut);
  preview.leftOutRowCount += new Set(errors.map(({ rowNumber }) => rowNumber)).size;
  preview.recordCount += batch.items.length + batch.consignors.length;
  preview.existingCount += batch.existingCount;
  preview.problems.push(...batch.problems);
}

/** Resolves to what `runImport` would do. Writes nothing. */
export async function previewImport(
  db: Db,
  table: Table,
  sampleSize = SAMPLE_SIZE,
): Promise<ImportPreview> {
  const context = await createReadContext(db, table);
  const newLocations = listNewLocations(context);
  const locations = [
    ...context.shop.locations,
    ...newLocations.map((name) => ({ id: name, name })),
  ];
  const preview: ImportPreview = {
    recordCount: 0,
    draftCount: 0,
    existingCount: 0,
    leftOutRowCount: 0,
    totalCents: 0,
    items: [],
    consignors: [],
    newNames: { locations: newLocations, categories: [], containers: [], consignors: [] },
    problems: [],
  };
  for await (const batch of planImport(db, { ...context, shop: { ...context.shop, locations } })) {
    addBatch(preview, batch, sampleSize);
    await yieldToEventLoop();
  }
  return preview;
}
