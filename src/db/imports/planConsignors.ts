import { t } from '@/i18n';
import { readConsignorRow, type ConsignorRecord } from '@/import/readConsignorRow';
import { RowReader, type ReadContext } from '@/import/RowReader';

import type { Db } from '../localDatabase';
import type { ConsignorFields } from '../mutations/consignors';
import { consignorAdjustments } from '../schema';
import { splitIntoBatches, type ImportBatch, type PlannedConsignor } from './batches';
import { deriveId, ReferenceResolver, type ConsignorDetails } from './ReferenceResolver';

function pickMissingFields(
  consignor: ConsignorDetails,
  record: ConsignorRecord,
): Partial<ConsignorFields> {
  const fields: Partial<ConsignorFields> = {};
  for (const field of ['email', 'phone', 'iban', 'address'] as const) {
    if (record[field] && !consignor[field]) fields[field] = record[field];
  }
  // An item file with only account numbers has created the consignor under that number.
  const isUnnamed = consignor.name === t('import.accountName', { account: record.account ?? '' });
  if (isUnnamed && record.name) fields.name = record.name;
  return fields;
}

/** Reads the database but never writes. A consignor gets one opening balance at most. */
export async function* planConsignors(db: Db, context: ReadContext): AsyncGenerator<ImportBatch> {
  const resolver = await ReferenceResolver.load(db, context);
  const adjustments = await db.select({ id: consignorAdjustments.id }).from(consignorAdjustments);
  const adjustmentIds = new Set(adjustments.map(({ id }) => id));
  const rowNumbersById = new Map<string, number>();

  function planConsignor(reader: RowReader): PlannedConsignor | null {
    const record = readConsignorRow(reader);
    if (!record) return null;
    const match = resolver.resolveConsignor(record, { iban: record.iban, address: record.address });
    if (!match) return reader.report('name', 'ambiguousConsignor');

    const { id } = match.consignor;
    const { rowNumber } = reader.row;
    const earlierRowNumber = rowNumbersById.get(id);
    if (earlierRowNumber) return reader.report('name', 'duplicateConsignor', earlierRowNumber);
    rowNumbersById.set(id, rowNumber);

    const balanceId = deriveId(context.shop.id, 'openingBalance', id);
    const hasNewBalance = record.balanceCents !== 0 && !adjustmentIds.has(balanceId);
    const missingFields = pickMissingFields(match.consignor, record);
    if (!match.isNew && !hasNewBalance && Object.keys(missingFields).length === 0) return null;
    return {
      ...record,
      rowNumber,
      id,
      missingFields,
      adjustmentId: hasNewBalance ? balanceId : null,
    };
  }

  for (const rows of splitIntoBatches(context.table.iterateRows())) {
    const readers = rows.map((row) => new RowReader(context, row));
    const consignors = readers.flatMap((reader) => planConsignor(reader) ?? []);
    yield {
      references: resolver.takeNewReferences(),
      items: [],
      consignors,
      problems: readers.flatMap(({ problems }) => problems),
      existingCount: readers.filter(({ isLeftOut }) => !isLeftOut).length - consignors.length,
    };
  }
}
